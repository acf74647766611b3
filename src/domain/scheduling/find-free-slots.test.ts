import dayjs from "dayjs";

import { findFreeSlots, type FindFreeSlotsOptions } from "./find-free-slots";
import { countFreeMinutes } from "./free-gaps";
import { buildInterval } from "../../../test/support/build-event";
import { setTimeZone } from "../../../test/support/set-time-zone";

const WORKING_HOURS = { workStart: "09:00", workEnd: "18:00", workDays: [0, 1, 2, 3, 4, 5, 6] };

/** Each slot's day of the month and time, searched on Wednesday 10 February. */
function findStarts(overrides: Partial<FindFreeSlotsOptions> = {}) {
  return findFreeSlots({
    ...WORKING_HOURS,
    now: new Date("2027-02-10T08:00"),
    durationMin: 60,
    minGapMin: 5,
    busyIntervals: [],
    ...overrides,
  }).map(({ start }) => dayjs(start).format("D HH:mm"));
}

test("an empty week gives one slot on each of the first three days", () => {
  expect(findStarts()).toEqual(["10 09:00", "11 09:00", "12 09:00"]);
});

test("an exact fit counts, and the minimum gap follows a busy interval only", () => {
  const busyIntervals = [buildInterval("10:00", "11:00")];

  expect(findStarts({ busyIntervals })).toEqual(["10 09:00", "10 11:05", "11 09:00"]);
});

test("the fit is tested after rounding up to 5 minutes", () => {
  const busyIntervals = [buildInterval("09:00", "09:56"), buildInterval("11:02", "18:00")];

  expect(findStarts({ busyIntervals })[0]).toBe("11 09:00");
});

test("the gap after an interval that ends at the start of work still applies", () => {
  expect(findStarts({ busyIntervals: [buildInterval("08:00", "09:00")] })[0]).toBe("10 09:05");
});

test("the first slot starts at the next multiple of 5 minutes from now", () => {
  expect(findStarts({ now: new Date("2027-02-10T11:40:01") })[0]).toBe("10 11:45");
});

test("an interval inside a longer one opens no gap", () => {
  const busyIntervals = [buildInterval("10:00", "10:30"), buildInterval("09:00", "15:00")];

  expect(findStarts({ busyIntervals })[0]).toBe("10 15:05");
});

test("an interval of zero length is not busy", () => {
  expect(findStarts({ busyIntervals: [buildInterval("09:30", "09:30")] })).toEqual(findStarts());
});

test("days off are skipped", () => {
  expect(findStarts({ workDays: [1, 5] })).toEqual(["12 09:00", "15 09:00"]);
});

test("with working hours 22:00–06:00 at 01:00, the first slot is 01:00", () => {
  const now = new Date("2027-02-10T01:00");

  expect(findStarts({ now, workStart: "22:00", workEnd: "06:00" })[0]).toBe("10 01:00");
});

test("an overnight window belongs to the day on which it starts", () => {
  const now = new Date("2027-02-10T01:00");

  const starts = findStarts({ now, workStart: "22:00", workEnd: "06:00", workDays: [3] });

  expect(starts).toEqual(["10 22:00"]);
});

test("equal start and end times mean a window of a whole day", () => {
  expect(findStarts({ workEnd: "09:00" })).toEqual(["10 08:00", "10 09:00", "11 09:00"]);
});

test("a slot that would end after the seventh day is not offered", () => {
  const busyIntervals = [buildInterval("00:00", "2027-02-17T09:00")];

  expect(findStarts({ now: new Date("2027-02-10T10:00"), busyIntervals })).toEqual([]);
});

test("a search range limits the slots to its day", () => {
  const searchRange = buildInterval("2027-03-01T00:00", "2027-03-02T00:00");

  expect(findStarts({ searchRange })).toEqual(["1 09:00"]);
});

test("a search range in the past gives no slot", () => {
  const searchRange = buildInterval("2027-02-09T00:00", "2027-02-10T00:00");

  expect(findStarts({ searchRange })).toEqual([]);
});

test("work starts at the same clock time after the clocks go forward", () => {
  setTimeZone("America/New_York");

  const starts = findStarts({ now: new Date("2027-03-13T08:00") });

  expect(starts).toEqual(["13 09:00", "14 09:00", "15 09:00"]);
});

test("free time is the working time that is neither busy nor past", () => {
  const freeMinutes = countFreeMinutes({
    ...WORKING_HOURS,
    now: new Date("2027-02-10T11:40"),
    busyIntervals: [buildInterval("12:00", "12:45"), buildInterval("12:15", "13:00")],
    searchRange: buildInterval("00:00", "2027-02-11T00:00"),
  });

  expect(freeMinutes).toBe(5 * 60 + 20);
});
