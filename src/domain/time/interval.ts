import { addDays, toInstant, type LocalDate } from "./local-date";

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** Half-open: it includes `start` and excludes `end`. */
export type Interval = { start: Date; end: Date };

export function addMinutes(instant: Date, minuteCount: number): Date {
  return new Date(instant.getTime() + minuteCount * MS_PER_MINUTE);
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

/** From local midnight to the next one: 23 or 25 hours when daylight saving changes. */
export function getDayInterval(date: LocalDate): Interval {
  return { start: toInstant(date), end: toInstant(addDays(date, 1)) };
}
