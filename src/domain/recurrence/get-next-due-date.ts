import dayjs from "dayjs";

import type { Recurrence } from "@/domain/task/task";
import { addDays, countDaysBetween, getWeekday, type LocalDate } from "@/domain/time/local-date";

const DAYS_PER_WEEK = 7;
const WEEKDAYS_PER_WEEK = 5;

function getNextByDays(anchorDate: LocalDate, stepDays: number, afterDate: LocalDate): LocalDate {
  const stepCount = Math.floor(countDaysBetween(anchorDate, afterDate) / stepDays) + 1;
  return addDays(anchorDate, Math.max(0, stepCount) * stepDays);
}

/** Each date is computed from the anchor, so a short month does not shift the ones after it. */
function getNextByMonths(
  anchorDate: LocalDate,
  stepMonths: number,
  afterDate: LocalDate,
): LocalDate {
  const anchor = dayjs(anchorDate);
  const after = dayjs(afterDate);
  const monthCount = (after.year() - anchor.year()) * 12 + after.month() - anchor.month();
  const stepCount = Math.max(0, Math.floor(monthCount / stepMonths));
  const getDate = (count: number): LocalDate =>
    anchor.add(count * stepMonths, "month").format("YYYY-MM-DD");
  return getDate(stepCount) > afterDate ? getDate(stepCount) : getDate(stepCount + 1);
}

/** Numbers the days from Monday to Friday, starting with the anchor's week. */
function getNextByWeekdays(anchorDate: LocalDate, step: number, afterDate: LocalDate): LocalDate {
  const anchorDayIndex = (getWeekday(anchorDate) + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const monday = addDays(anchorDate, -anchorDayIndex);
  const dayCount = countDaysBetween(monday, afterDate);
  const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
  // An anchor at the weekend counts as the next Monday, and `afterDate` as the previous Friday.
  const anchorIndex = Math.min(anchorDayIndex, WEEKDAYS_PER_WEEK);
  const afterIndex =
    weekCount * WEEKDAYS_PER_WEEK +
    Math.min(dayCount - weekCount * DAYS_PER_WEEK, WEEKDAYS_PER_WEEK - 1);
  const stepCount = Math.max(0, Math.floor((afterIndex - anchorIndex) / step) + 1);
  const nextIndex = anchorIndex + stepCount * step;
  const nextWeekCount = Math.floor(nextIndex / WEEKDAYS_PER_WEEK);
  return addDays(monday, nextWeekCount * DAYS_PER_WEEK + (nextIndex % WEEKDAYS_PER_WEEK));
}

/** The first date of the series that is later than `afterDate`. The series starts at its anchor. */
export function getNextDueDate(rule: Recurrence, afterDate: LocalDate): LocalDate {
  const { anchorDate, frequency, interval } = rule;
  switch (frequency) {
    case "daily":
      return getNextByDays(anchorDate, interval, afterDate);
    case "weekdays":
      return getNextByWeekdays(anchorDate, interval, afterDate);
    case "weekly":
      return getNextByDays(anchorDate, interval * DAYS_PER_WEEK, afterDate);
    case "monthly":
      return getNextByMonths(anchorDate, interval, afterDate);
    case "yearly":
      return getNextByMonths(anchorDate, interval * 12, afterDate);
  }
}
