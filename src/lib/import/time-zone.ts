import type { Recurrence } from "@/domain/task/task";
import {
  addDays,
  countDaysBetween,
  type ClockTime,
  type LocalDate,
} from "@/domain/time/local-date";

export type WallClock = { date: LocalDate; time: ClockTime };

/** Converts between instants and the clock of one time zone. */
export type TimeZone = {
  toWallClock: (instant: Date) => WallClock;
  toInstant: (wallClock: WallClock) => Date;
};

function createFormat(timeZone: string | undefined): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hour12: true,
  });
}

function createTimeZone(format: Intl.DateTimeFormat): TimeZone {
  const toWallClock: TimeZone["toWallClock"] = (instant) => {
    // "02/15/2027, 09:30 PM". Engines differ in how they write midnight on a 24-hour clock.
    const text = format.format(instant);
    const [month, day, year, hourText, minute] = text.match(/\d+/g) ?? [];
    const hour = (Number(hourText) % 12) + (text.includes("PM") ? 12 : 0);
    return { date: `${year}-${month}-${day}`, time: `${String(hour).padStart(2, "0")}:${minute}` };
  };
  const readAsUtc = ({ date, time }: WallClock): number => Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (timeMs: number): number => readAsUtc(toWallClock(new Date(timeMs))) - timeMs;

  return {
    toWallClock,
    toInstant: (wallClock) => {
      const utcMs = readAsUtc(wallClock);
      // The second pass corrects the offset near a change of daylight saving time.
      return new Date(utcMs - getOffsetMs(utcMs - getOffsetMs(utcMs)));
    },
  };
}

/** Returns a cached look-up by IANA name. "" is the device's zone, and an unknown name is null. */
export function createTimeZoneLookup(): (name: string) => TimeZone | null {
  const zonesByName = new Map<string, TimeZone | null>();
  return (name) => {
    if (!zonesByName.has(name)) {
      try {
        zonesByName.set(name, createTimeZone(createFormat(name || undefined)));
      } catch {
        zonesByName.set(name, null);
      }
    }
    return zonesByName.get(name) ?? null;
  };
}

/** Moves a series whose block is on `sourceDate` in its own time zone and on `deviceDate` here. */
export function shiftRecurrence(
  rule: Recurrence,
  sourceDate: LocalDate,
  deviceDate: LocalDate,
): Recurrence {
  return {
    ...rule,
    anchorDate: addDays(rule.anchorDate, countDaysBetween(sourceDate, deviceDate)),
  };
}
