import dayjs, { type Dayjs } from "dayjs";

/** `today` is the start of the day of `now`, and `currentMinute` its minute on the wall clock. */
export type Clock = { now: Date; today: Dayjs; currentMinute: number };

export function createClock(now: Date): Clock {
  const today = dayjs(new Date(now.getFullYear(), now.getMonth(), now.getDate()));
  return { now, today, currentMinute: now.getHours() * 60 + now.getMinutes() };
}
