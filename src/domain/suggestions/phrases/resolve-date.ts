import dayjs, { type Dayjs } from "dayjs";

import type { Fields } from "../grammar/fields";

const DAYS_PER_WEEK = 7;
const MONDAY = 1;
const CENTURY = 2000;
/** 29 February can be eight years away. */
const MAX_YEARS_AHEAD = 8;
/** Any weekday falls on any day of the month within this many months. */
const MAX_MONTHS_AHEAD = 24;

/** `month` 1 is January, and later months run into the next years. Null for 31 April. */
function createDate(year: number, month: number, day: number): Dayjs | null {
  const date = dayjs(new Date(year, month - 1, day));
  return date.date() === day ? date : null;
}

/** `date.add(dayCount, "day")` copies `date` three times, which is slow on an interpreter. */
function shiftDate(date: Dayjs, dayCount: number): Dayjs {
  return dayjs(date.toDate().setDate(date.date() + dayCount));
}

function getWeekdayInWeek(date: Dayjs, weekday: number): Dayjs {
  const countFromMonday = (day: number): number => (day + DAYS_PER_WEEK - MONDAY) % DAYS_PER_WEEK;
  return shiftDate(date, countFromMonday(weekday) - countFromMonday(date.day()));
}

function getNextWeekday(today: Dayjs, weekday: number, includesToday = false): Dayjs {
  const dayCount = (weekday - today.day() + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return shiftDate(today, dayCount === 0 && !includesToday ? DAYS_PER_WEEK : dayCount);
}

function getDayInMonth(year: number, month: number, fields: Fields): Dayjs | null {
  const { day = 1, nth, weekday, frequency } = fields;
  if (nth === undefined && frequency !== "monthly") return createDate(year, month, day);
  const firstDate = dayjs(new Date(year, month - 1, 1));
  // A monthly repeat falls on the last day of a month that is too short for `day`.
  if (nth === undefined) return firstDate.date(Math.min(day, firstDate.daysInMonth()));
  const days = Array.from({ length: firstDate.daysInMonth() }, (_, index) => index + 1).filter(
    (candidate) =>
      weekday === undefined || (firstDate.day() + candidate - 1) % DAYS_PER_WEEK === weekday,
  );
  const nthDay = days.at(nth > 0 ? nth - 1 : nth);
  return nthDay ? createDate(year, month, nthDay) : null;
}

/** The first date from today on among the months `month`, `month + step` and so on. */
function findUpcomingDate(
  fields: Fields,
  today: Dayjs,
  { month, step, stepCount }: { month: number; step: number; stepCount: number },
): Dayjs | null {
  let firstDate: Dayjs | null = null;
  for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
    const date = getDayInMonth(today.year(), month + stepIndex * step, fields);
    if (!date || date.valueOf() < today.valueOf()) continue;
    if (fields.weekday === undefined || date.day() === fields.weekday) return date;
    firstDate ??= date;
  }
  return firstDate;
}

function getStatedYear(fields: Fields, today: Dayjs): number | undefined {
  const { year, yearOfCentury, shortYear, yearOffset, month, end } = fields;
  if (yearOffset !== undefined) return today.year() + yearOffset;
  if (yearOfCentury !== undefined) return CENTURY + yearOfCentury;
  if (shortYear !== undefined) {
    const yearsAhead = CENTURY + shortYear - today.year();
    if (yearsAhead >= 0 && yearsAhead <= MAX_YEARS_AHEAD) return CENTURY + shortYear;
  }
  if (year !== undefined || end?.year === undefined) return year;
  return month !== undefined && month > (end.month ?? month) ? end.year - 1 : end.year;
}

/** "12 to 14 March" names its month only at the end. */
export function getMonth({ month, end }: Fields): number | undefined {
  return month ?? end?.month;
}

function resolveCalendarDate(fields: Fields, today: Dayjs): Dayjs | null {
  const month = getMonth(fields);
  const year = getStatedYear(fields, today);
  const currentMonth = today.month() + 1;
  if (month === undefined) {
    if (fields.monthOffset)
      return getDayInMonth(today.year(), currentMonth + fields.monthOffset, fields);
    return findUpcomingDate(fields, today, {
      month: currentMonth,
      step: 1,
      stepCount: MAX_MONTHS_AHEAD,
    });
  }
  if (year !== undefined) return getDayInMonth(year, month, fields);
  const stepCount = fields.weekday === undefined ? MAX_YEARS_AHEAD : 1;
  return findUpcomingDate(fields, today, { month, step: 12, stepCount });
}

function countWeekdaysFrom(
  origin: Dayjs,
  { weekday = MONDAY, nth = 1, isSubtracted }: Fields,
): Dayjs {
  return isSubtracted
    ? getNextWeekday(origin.subtract(1, "week"), weekday, true)
    : getNextWeekday(origin, weekday).add(nth - 1, "week");
}

function resolveBaseDate(fields: Fields, today: Dayjs): Dayjs | null {
  if (fields.origin) {
    const origin = resolveCalendarDate(fields.origin, today);
    return origin && countWeekdaysFrom(origin, fields);
  }
  const { day, nth, weekday, dayOffset, weekOffset, includesToday } = fields;
  if (day !== undefined || nth !== undefined) return resolveCalendarDate(fields, today);
  if (dayOffset !== undefined) return shiftDate(today, dayOffset);
  if (weekOffset !== undefined)
    return getWeekdayInWeek(shiftDate(today, weekOffset * DAYS_PER_WEEK), weekday ?? MONDAY);
  return weekday === undefined ? today : getNextWeekday(today, weekday, includesToday);
}

export function hasDateFields({
  day,
  nth,
  weekday,
  dayOffset,
  weekOffset,
  count,
}: Fields): boolean {
  return (day ?? nth ?? weekday ?? dayOffset ?? weekOffset ?? count) !== undefined;
}

/** `today` is the start of the day. The result is null for a date that does not exist. */
export function resolveDate(fields: Fields, today: Dayjs): Dayjs | null {
  const baseDate = resolveBaseDate(fields, today);
  if (!baseDate || fields.count === undefined) return baseDate;
  const count = (fields.isSubtracted ? -fields.count : fields.count) - (fields.countsBase ? 1 : 0);
  const date = fields.unitMonths
    ? baseDate.add(count * fields.unitMonths, "month")
    : shiftDate(baseDate, count * (fields.unitDays ?? 0) + (fields.extraDays ?? 0));
  return fields.target?.weekday === undefined
    ? date
    : getWeekdayInWeek(date, fields.target.weekday);
}
