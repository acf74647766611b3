import dayjs from "dayjs";

/** A calendar date, "YYYY-MM-DD". It has no time zone, and sorts as a string. */
export type LocalDate = string;

/** A wall-clock time, "HH:mm". */
export type ClockTime = string;

export function toLocalDate(instant: Date | string): LocalDate {
  return dayjs(instant).format("YYYY-MM-DD");
}

export function toClockTime(instant: Date | string): ClockTime {
  return dayjs(instant).format("HH:mm");
}

/** The instant at which the device's clock shows `time` on `date`. */
export function toInstant(date: LocalDate, time: ClockTime = "00:00"): Date {
  return dayjs(`${date}T${time}`).toDate();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs(date).add(dayCount, "day").format("YYYY-MM-DD");
}

/** Calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs(endDate).diff(startDate, "day");
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return dayjs(date).day();
}

/** The seven dates of the week that holds `date`. `firstWeekday` 0 is Sunday. */
export function getWeekDates(date: LocalDate, firstWeekday: number): LocalDate[] {
  const firstDate = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return Array.from({ length: 7 }, (_, dayIndex) => addDays(firstDate, dayIndex));
}

/** The weekday numbers in the order of a week that starts on `firstWeekday`. */
export function getOrderedWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, dayIndex) => (firstWeekday + dayIndex) % 7);
}
