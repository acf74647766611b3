import dayjs from "dayjs";
import fc from "fast-check";

import { addMinutes, hasOverlap, type Interval } from "@/domain/time/interval";
import { addDays, getWeekday, toInstant, toLocalDate } from "@/domain/time/local-date";

import { findFreeSlots, type FindFreeSlotsOptions } from "./find-free-slots";
import { setTimeZone } from "../../../test/support/set-time-zone";

// Each date is three days before a daylight saving change, where the zone has one.
const ZONES_AND_DATES = [
  ["Europe/Berlin", "2027-03-25"],
  ["Europe/Berlin", "2027-10-28"],
  ["America/Los_Angeles", "2027-03-11"],
  ["America/Los_Angeles", "2027-11-04"],
  ["America/Santiago", "2027-09-02"],
  ["Australia/Lord_Howe", "2027-04-01"],
  ["Asia/Kathmandu", "2027-02-10"],
] as const;

const clockTimes = fc
  .tuple(fc.nat(23), fc.constantFrom("00", "07", "30"))
  .map(([hours, minutes]) => `${String(hours).padStart(2, "0")}:${minutes}`);

function generateOptions(origin: Date): fc.Arbitrary<FindFreeSlotsOptions> {
  const busyInterval = fc
    .tuple(fc.nat(8 * 1440), fc.integer({ min: 1, max: 900 }))
    .map(([offsetMin, lengthMin]): Interval => ({
      start: addMinutes(origin, offsetMin),
      end: addMinutes(origin, offsetMin + lengthMin),
    }));
  return fc.record({
    now: fc.nat(4 * 86_400_000).map((offsetMs) => new Date(origin.getTime() + offsetMs)),
    durationMin: fc.integer({ min: 5, max: 480 }),
    minGapMin: fc.nat(60),
    busyIntervals: fc.array(busyInterval, { maxLength: 40, size: "max" }),
    workStart: clockTimes,
    workEnd: clockTimes,
    workDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  });
}

function listWindows({ now, workStart, workEnd, workDays }: FindFreeSlotsOptions): Interval[] {
  return Array.from({ length: 10 }, (_, index) => addDays(toLocalDate(now), index - 1))
    .filter((date) => workDays.includes(getWeekday(date)))
    .map((date) => {
      const end = toInstant(workEnd > workStart ? date : addDays(date, 1), workEnd);
      const nextStart = toInstant(addDays(date, 1), workStart);
      return { start: toInstant(date, workStart), end: end < nextStart ? end : nextStart };
    });
}

function isInside(slot: Interval, range: Interval): boolean {
  return slot.start >= range.start && slot.end <= range.end;
}

function isBusy(slot: Interval, { busyIntervals, minGapMin }: FindFreeSlotsOptions): boolean {
  return busyIntervals.some(({ start, end }) =>
    hasOverlap(slot, { start, end: addMinutes(end, minGapMin) }),
  );
}

function getWeekAhead(now: Date): Interval {
  return { start: now, end: dayjs(now).add(7, "day").toDate() };
}

/** The reference: try every multiple of 5 minutes. */
function findFirstSlotByTrial(options: FindFreeSlotsOptions): Interval | undefined {
  const windows = listWindows(options);
  const week = getWeekAhead(options.now);
  let start = new Date(Math.ceil(options.now.getTime() / 300_000) * 300_000);
  for (; start < week.end; start = addMinutes(start, 5)) {
    const slot = { start, end: addMinutes(start, options.durationMin) };
    const isAllowed = isInside(slot, week) && windows.some((window) => isInside(slot, window));
    if (isAllowed && !isBusy(slot, options)) return slot;
  }
  return undefined;
}

describe.each(ZONES_AND_DATES)("in %s from %s", (timeZone, date) => {
  function assertProperty(check: (slots: Interval[], options: FindFreeSlotsOptions) => void) {
    setTimeZone(timeZone);
    const property = fc.property(generateOptions(toInstant(date)), (options) =>
      check(findFreeSlots(options), options),
    );
    fc.assert(property);
  }

  test("a slot never overlaps a busy interval or the gap after it", () => {
    assertProperty((slots, options) => {
      expect(slots.filter((slot) => isBusy(slot, options))).toEqual([]);
    });
  });

  test("a slot never leaves working hours", () => {
    assertProperty((slots, options) => {
      const windows = listWindows(options);
      expect(slots.filter((slot) => windows.some((window) => isInside(slot, window)))).toEqual(
        slots,
      );
    });
  });

  test("a slot never lies in the past or more than 7 days ahead", () => {
    assertProperty((slots, { now }) => {
      expect(slots.filter((slot) => isInside(slot, getWeekAhead(now)))).toEqual(slots);
    });
  });

  test("the first slot is the earliest time that fits", () => {
    assertProperty((slots, options) => {
      expect(slots[0]).toEqual(findFirstSlotByTrial(options));
    });
  });
});
