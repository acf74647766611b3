import { DEFAULT_SETTINGS } from "@/lib/settings/settings";

import { describeSlot, isAfterDueDate } from "./describe-slot";
import { buildEvent, buildInterval } from "../../../test/support/build-event";

const busyIntervals = [buildEvent("12:00", "13:00", { title: "Lunch" })];

test.each([
  ["13:05", "13:35", { relation: "after", title: "Lunch" }],
  ["11:15", "11:45", { relation: "before", title: "Lunch" }],
  ["09:00", "09:30", null],
])("the neighbour of %s–%s is %j", (start, end, expectedNeighbour) => {
  const { neighbour } = describeSlot(buildInterval(start, end), busyIntervals, DEFAULT_SETTINGS);

  expect(neighbour).toEqual(expectedNeighbour);
});

test("a slot after midnight lies in the window that began the evening before", () => {
  const settings = { ...DEFAULT_SETTINGS, workStart: "22:00", workEnd: "06:00" };

  const { window } = describeSlot(buildInterval("01:00", "02:00"), [], settings);

  expect(window).toEqual(buildInterval("2027-02-09T22:00", "06:00"));
});

test.each([
  ["2027-02-09", true],
  ["2027-02-10", false],
  [null, false],
])("a slot on 10 February is after the due date %s: %s", (dueDate, isLate) => {
  expect(isAfterDueDate(buildInterval("17:00", "18:00"), dueDate)).toBe(isLate);
});
