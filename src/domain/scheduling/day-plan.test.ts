import { countTasksInWeek, getDayPlan, getUnscheduledTasks } from "./day-plan";
import { buildTask, toIsoInstant } from "../../../test/support/build-task";
import { setTimeZone } from "../../../test/support/set-time-zone";

const TODAY = "2027-02-10";
const noon = toIsoInstant("2027-02-10T12:00");

test("a block that crosses midnight is on both days", () => {
  const tasks = [buildTask({ scheduledStart: toIsoInstant("2027-02-10T23:45") })];

  expect(getDayPlan(tasks, TODAY).scheduledTasks).toEqual(tasks);
  expect(getDayPlan(tasks, "2027-02-11").scheduledTasks).toEqual(tasks);
});

test("a block that ends at midnight is not on the next day", () => {
  const tasks = [buildTask({ scheduledStart: toIsoInstant("2027-02-10T23:30") })];

  expect(getDayPlan(tasks, "2027-02-11").scheduledTasks).toEqual([]);
});

test("progress counts blocks, tasks due on the day and tasks completed on it", () => {
  const tasks = [
    buildTask({ scheduledStart: noon }),
    buildTask({ dueDate: TODAY }),
    buildTask({ completedAt: noon }),
    buildTask({ dueDate: "2027-02-12" }),
    buildTask({ scheduledStart: noon, deletedAt: noon }),
  ];

  expect(getDayPlan(tasks, TODAY)).toMatchObject({ doneCount: 1, totalCount: 3 });
});

test("today lists every open task by due date, with undated ones last", () => {
  const dueDates = [null, "2027-02-12", "2027-02-01", TODAY];
  const tasks = [
    ...dueDates.map((dueDate) => buildTask({ dueDate })),
    buildTask({ scheduledStart: noon }),
    buildTask({ completedAt: noon }),
  ];

  const listedDates = getUnscheduledTasks(tasks, TODAY, TODAY).map(({ dueDate }) => dueDate);

  expect(listedDates).toEqual(["2027-02-01", TODAY, "2027-02-12", null]);
});

test("another day lists only the tasks that are due on it", () => {
  const dueTask = buildTask({ dueDate: "2027-02-12" });
  const tasks = [dueTask, buildTask(), buildTask({ dueDate: TODAY })];

  expect(getUnscheduledTasks(tasks, "2027-02-12", TODAY)).toEqual([dueTask]);
});

test("a task due on 10 February stays there after a move from New York to Los Angeles", () => {
  setTimeZone("America/New_York");
  const tasks = [buildTask({ dueDate: TODAY })];

  setTimeZone("America/Los_Angeles");

  expect(getUnscheduledTasks(tasks, TODAY, "2027-02-08")).toEqual(tasks);
  expect(getUnscheduledTasks(tasks, "2027-02-09", "2027-02-08")).toEqual([]);
});

test("the week counts a task on the local day of its block, or else on its due date", () => {
  const tasks = [
    buildTask({ scheduledStart: toIsoInstant("2027-02-09T00:10"), dueDate: TODAY }),
    buildTask({ dueDate: "2027-02-14" }),
    buildTask({ dueDate: "2027-02-15" }),
    buildTask({ scheduledStart: toIsoInstant("2027-02-07T23:00") }),
    buildTask({ scheduledStart: toIsoInstant("2027-02-15T00:00") }),
  ];

  expect(countTasksInWeek(tasks, "2027-02-08")).toEqual([0, 1, 0, 0, 0, 0, 1]);
});
