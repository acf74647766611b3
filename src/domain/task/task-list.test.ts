import { filterTasks, insertDueGroups, searchTasks } from "./task-list";
import { buildTask } from "../../../test/support/build-task";

const NOW = new Date("2027-02-10T12:00");

test("open tasks are sorted by due date, with undated ones last", () => {
  const tasks = [null, "2027-03-01", "2027-02-01"].map((dueDate) => buildTask({ dueDate }));

  expect(filterTasks(tasks, "open", NOW).map((task) => task.dueDate)).toEqual([
    "2027-02-01",
    "2027-03-01",
    null,
  ]);
});

test("done tasks start with the latest", () => {
  const olderTask = buildTask({ dueDate: "2026-05-01", completedAt: "2026-05-01T10:00:00.000Z" });
  const undatedTask = buildTask({ completedAt: "2027-02-10T10:00:00.000Z" });

  expect(filterTasks([olderTask, undatedTask], "done", NOW)).toEqual([undatedTask, olderTask]);
});

test("a search matches words in any order across title and notes", () => {
  const matchingTask = buildTask({ title: "Book café", notes: "Table for Zoë" });

  expect(searchTasks([matchingTask, buildTask({ title: "Book train" })], "zoe CAFE")).toEqual([
    matchingTask,
  ]);
});

test("each due group is named once", () => {
  const dueDates = ["2027-02-09", "2027-02-10", "2027-02-11", "2027-02-17", "2027-02-18", null];
  const items = insertDueGroups(
    dueDates.map((dueDate) => buildTask({ dueDate })),
    "2027-02-10",
  );

  expect(items.filter((item) => typeof item === "string")).toEqual([
    "overdue",
    "today",
    "soon",
    "later",
    "undated",
  ]);
});
