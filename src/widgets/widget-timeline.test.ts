import type { Task } from "@/domain/task/task";

import { buildWidgetTimeline } from "./widget-timeline";
import { buildTask, toIsoInstant } from "../../test/support/build-task";
import { buildTestSnapshot } from "../../test/support/build-test-snapshot";

const buildBlock = (title: string, start: string, overrides: Partial<Task> = {}) =>
  buildTask({ title, scheduledStart: toIsoInstant(start), ...overrides });

/** The entry that is on screen at `viewedAt`, when the app last ran at `publishedAt`. */
function getEntry(tasks: Task[], publishedAt: string, viewedAt = publishedAt) {
  const { entries } = buildWidgetTimeline(buildTestSnapshot(tasks, publishedAt), 60);
  const entry = entries.findLast(({ start }) => start <= new Date(viewedAt))!;
  const titles = entry.items.map(
    ({ task, isMissed }) => task.title + (isMissed ? " (missed)" : ""),
  );
  return { ...entry, titles };
}

test("the app was closed on Monday night, and at 07:00 on Tuesday the widget shows Tuesday's tasks", () => {
  const tasks = [
    buildBlock("Monday block", "2027-02-08T22:30"),
    buildBlock("Tuesday block", "2027-02-09T09:00"),
    buildTask({ title: "Due Tuesday", dueDate: "2027-02-09" }),
    buildTask({ title: "Due Wednesday", dueDate: "2027-02-10" }),
    buildTask({ title: "Done on Monday", completedAt: toIsoInstant("2027-02-08T18:00") }),
  ];

  expect(getEntry(tasks, "2027-02-08T22:00", "2027-02-09T07:00")).toMatchObject({
    titles: ["Tuesday block", "Due Tuesday"],
    doneCount: 0,
  });
});

test("blocks ahead come first, then missed blocks, then overdue, due and undated tasks", () => {
  const tasks = [
    buildTask({ title: "Undated" }),
    buildTask({ title: "Due today", dueDate: "2027-02-10" }),
    buildTask({ title: "Overdue", dueDate: "2027-02-01" }),
    buildBlock("Morning", "2027-02-10T09:00"),
    buildBlock("Evening", "2027-02-10T18:00"),
    buildBlock("Running", "2027-02-10T11:30"),
  ];

  expect(getEntry(tasks, "2027-02-10T11:40").titles).toEqual([
    "Running",
    "Evening",
    "Morning (missed)",
    "Overdue",
    "Due today",
    "Undated",
  ]);
});

test.each([
  ["2027-02-10T13:29", ["First", "Second"]],
  ["2027-02-10T13:30", ["Second", "First (missed)"]],
])("without the app, a block that ends at 13:30 is listed at %s as %j", (viewedAt, titles) => {
  const tasks = [buildBlock("First", "2027-02-10T13:00"), buildBlock("Second", "2027-02-10T15:00")];

  expect(getEntry(tasks, "2027-02-10T08:00", viewedAt).titles).toEqual(titles);
});

test("a block that crosses midnight is still listed on the next day", () => {
  const tasks = [buildBlock("Night shift", "2027-02-10T23:00", { durationMin: 120 })];

  expect(getEntry(tasks, "2027-02-10T20:00", "2027-02-11T00:30").titles).toEqual(["Night shift"]);
});

test("the day after a change to daylight saving starts at local midnight", () => {
  const entry = getEntry([], "2027-03-27T20:00", "2027-03-29T00:30");

  expect(entry.start).toEqual(new Date("2027-03-29T00:00"));
});

test("deleted tasks are neither listed nor counted as done", () => {
  const deletedAt = toIsoInstant("2027-02-10T10:00");
  const tasks = [buildTask({ deletedAt }), buildTask({ deletedAt, completedAt: deletedAt })];

  expect(getEntry(tasks, "2027-02-10T11:40")).toMatchObject({ titles: [], doneCount: 0 });
});

test("a timeline that reaches maxEntryCount ends where the next entry would start", () => {
  const snapshot = buildTestSnapshot([buildBlock("Lunch", "2027-02-10T12:00")]);

  expect(buildWidgetTimeline(snapshot, 1).end).toEqual(new Date("2027-02-10T12:30"));
});
