import { getDayInterval } from "@/domain/time/interval";
import { toClockTime } from "@/domain/time/local-date";

import {
  buildTimelineEntries,
  findEventConflicts,
  getAllDayEvents,
  getTappedStart,
} from "./timeline-entries";
import { buildEvent } from "../../../test/support/build-event";
import { buildTask, toIsoInstant } from "../../../test/support/build-task";

const day = getDayInterval("2027-02-10");
const now = new Date("2027-02-10T08:00");

function getSpans(start: string, end: string, date = "2027-02-10") {
  return buildTimelineEntries([], [buildEvent(start, end)], getDayInterval(date)).map(
    ({ startMin, endMin }) => [startMin, endMin],
  );
}

test("an event of zero length is drawn at the minimum length", () => {
  expect(getSpans("00:00", "00:00")).toEqual([[0, 20]]);
});

test("a short event before midnight is drawn inside the day", () => {
  expect(getSpans("23:55", "23:59")).toEqual([[1420, 1440]]);
});

test("a multi-day event is cut at the bounds of each day", () => {
  expect(getSpans("15:00", "2027-02-12T10:00")).toEqual([[900, 1440]]);
  expect(getSpans("15:00", "2027-02-12T10:00", "2027-02-12")).toEqual([[0, 600]]);
});

test.each([
  ["23", "2027-03-28", 8 * 60],
  ["25", "2027-10-31", 10 * 60],
])("on a day of %s hours a block lies at the elapsed time", (_hourCount, date, startMin) => {
  expect(getSpans(`${date}T09:00`, `${date}T10:00`, date)).toEqual([[startMin, startMin + 60]]);
});

test("occurrences that share an event id get different keys", () => {
  const overrides = { eventId: "recurring" };
  const events = [buildEvent("09:00", "10:00", overrides), buildEvent("15:00", "16:00", overrides)];

  const [first, second] = buildTimelineEntries([], events, day);

  expect(first!.key).not.toBe(second!.key);
});

test("an all-day event is above the grid and not on it", () => {
  const events = [buildEvent("00:00", "2027-02-11T00:00", { allDay: true })];

  expect(getAllDayEvents(events, day)).toEqual(events);
  expect(buildTimelineEntries([], events, day)).toEqual([]);
});

describe("findEventConflicts", () => {
  const task = buildTask({ scheduledStart: toIsoInstant("2027-02-10T10:30") });
  const event = buildEvent("10:00", "11:00");

  test("a task that an event overlaps is a conflict", () => {
    const entries = buildTimelineEntries([task], [event], day);

    expect(findEventConflicts(entries, now)).toEqual([{ task, event }]);
  });

  test("an event that ends as the task starts is not a conflict", () => {
    const entries = buildTimelineEntries([task], [buildEvent("10:25", "10:30")], day);

    expect(findEventConflicts(entries, now)).toEqual([]);
  });

  test("a task whose time has passed is not a conflict", () => {
    const entries = buildTimelineEntries([task], [event], day);

    expect(findEventConflicts(entries, event.end)).toEqual([]);
  });
});

describe("getTappedStart", () => {
  test("a tap gives the quarter hour that holds it", () => {
    expect(toClockTime(getTappedStart(14 * 60 + 28, { day, entries: [], now }))).toBe("14:15");
  });

  test("a tap just below a block gives the end of that block", () => {
    const entries = buildTimelineEntries([], [buildEvent("13:00", "14:20")], day);

    expect(toClockTime(getTappedStart(14 * 60 + 28, { day, entries, now }))).toBe("14:20");
  });

  test("a tap just below the current time is not in the past", () => {
    const options = { day, entries: [], now: new Date("2027-02-10T14:22") };

    expect(toClockTime(getTappedStart(14 * 60 + 28, options))).toBe("14:25");
  });
});
