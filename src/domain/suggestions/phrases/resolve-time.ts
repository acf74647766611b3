import type { DayPart, Fields } from "../grammar/fields";

const MINUTES_PER_DAY = 1440;
const HALF_DAY = MINUTES_PER_DAY / 2;
/** "3 at night" is after midnight, and "9 at night" is before it. */
const LAST_NIGHT_HOUR = 4;
/** The hours that an activity decides: "dinner at 8", but not "buy party hats at 11". */
const ACTIVITY_HOURS = [4, 5, 6, 7, 8, 9];

/** What decides between morning and evening when the time itself does not. */
type ClockHints = {
  dayPart?: DayPart;
  likelyMeridiem?: Fields["likelyMeridiem"];
  lastAfternoonHour: number;
  /** The current minute of the day, if the task may be today. */
  currentMinute?: number;
};

/** Both in minutes. `length` is set for a range. */
type ResolvedTime = { minuteOfDay: number; length: number | undefined };

function getHour({ hour, compactTime = 0 }: Fields): number {
  return hour ?? Math.floor(compactTime / 100);
}

function wrapMinutes(minutes: number, period = MINUTES_PER_DAY): number {
  return ((minutes % period) + period) % period;
}

/** The minute of the day as written, before any shift into the afternoon. */
function getWrittenMinute(fields: Fields): number {
  const { minute, compactTime = 0, minutesAfter = 0, minutesBefore = 0 } = fields;
  return getHour(fields) * 60 + (minute ?? compactTime % 100) + minutesAfter - minutesBefore;
}

function isSecondHalfOfDay(hour: number, dayPart: DayPart): boolean {
  if (dayPart === "morning") return hour === 12;
  if (dayPart === "night") return hour > LAST_NIGHT_HOUR && hour < 12;
  return dayPart === "afternoon" || hour < 12;
}

function shiftToHalfOfDay(fields: Fields, isSecondHalf: boolean): number {
  const hourShift = (isSecondHalf ? 12 : 0) - (getHour(fields) === 12 ? 12 : 0);
  return wrapMinutes(getWrittenMinute(fields) + hourShift * 60);
}

/** Undefined when the time could be in either half of the day. */
function resolveExplicitClock(fields: Fields, dayPart = fields.dayPart): number | undefined {
  const hour = getHour(fields);
  if (hour === 0 || hour > 12) return wrapMinutes(getWrittenMinute(fields));
  if (fields.meridiem) return shiftToHalfOfDay(fields, fields.meridiem === "pm");
  if (fields.isLiteralHour && !fields.dayPart) return wrapMinutes(getWrittenMinute(fields));
  return dayPart && shiftToHalfOfDay(fields, isSecondHalfOfDay(hour, dayPart));
}

function resolveClock(fields: Fields, hints: ClockHints): number {
  const explicitMinute = resolveExplicitClock(fields, fields.dayPart ?? hints.dayPart);
  if (explicitMinute !== undefined) return explicitMinute;
  const hour = getHour(fields);
  const [morningMinute, eveningMinute] = [
    shiftToHalfOfDay(fields, false),
    shiftToHalfOfDay(fields, true),
  ];
  if (hints.likelyMeridiem && ACTIVITY_HOURS.includes(hour)) {
    return hints.likelyMeridiem === "pm" ? eveningMinute : morningMinute;
  }
  if (hour === 12 || hour <= hints.lastAfternoonHour) return eveningMinute;
  const { currentMinute = -1 } = hints;
  const isOnlyEveningAhead = morningMinute <= currentMinute && currentMinute < eveningMinute;
  return isOnlyEveningAhead && !fields.isDigital ? eveningMinute : morningMinute;
}

/** In a range, an end that is clear decides the half of the day for the other end. */
export function resolveTime(fields: Fields, hints: ClockHints): ResolvedTime {
  const { end } = fields;
  if (!end) return { minuteOfDay: resolveClock(fields, hints), length: undefined };
  const shortestLength =
    wrapMinutes(getWrittenMinute(end) - getWrittenMinute(fields), HALF_DAY) || HALF_DAY;
  const endMinute = resolveExplicitClock(end);
  if (endMinute === undefined) {
    return {
      minuteOfDay: resolveClock(fields, { ...hints, currentMinute: undefined }),
      length: shortestLength,
    };
  }
  const isTwentyFourHourRange = getHour(end) > 12 && !end.meridiem;
  const minuteOfDay =
    resolveExplicitClock(fields) ??
    wrapMinutes(isTwentyFourHourRange ? getWrittenMinute(fields) : endMinute - shortestLength);
  return { minuteOfDay, length: wrapMinutes(endMinute - minuteOfDay) };
}

export function resolveMinutes(fields: Fields): number {
  const { hours = 0, tenths = 0, hundredths = 0, quarters = 0, minutes = 0 } = fields;
  return (
    Math.round((hours + tenths / 10 + hundredths / 100 + quarters / 4) * 60) +
    minutes +
    (fields.hundredMinutes ?? 0) * 100
  );
}
