import fc from "fast-check";

import { createDerivedTask } from "@/domain/task/derived-task";
import type { Task } from "@/domain/task/task";
import { addMinutes } from "@/domain/time/interval";
import { toLocalDate } from "@/domain/time/local-date";

import {
  getExpectedReminders,
  getTaskReminder,
  MAX_REMINDER_COUNT,
  type EarlyReminder,
  type ReminderOptions,
} from "./get-expected-reminders";
import { buildTask, toIsoInstant } from "../../../test/support/build-task";

const NOW = new Date("2027-02-10T08:00");
const OPTIONS = {
  isEnabled: true,
  leadMin: 10,
  dueTime: "09:00",
  snoozesByTaskId: {},
  deliveredReminders: [],
};
const START = toIsoInstant("2027-02-10T13:00");

const getFireTimes = (tasks: Task[], options: Partial<ReminderOptions> = {}) =>
  getExpectedReminders(tasks, { ...OPTIONS, ...options }, NOW).map(({ fireAt }) => fireAt);

test("a block is announced the lead time before it starts, and not on its due date", () => {
  const task = buildTask({ scheduledStart: START, dueDate: "2027-02-11" });

  expect(getFireTimes([task])).toEqual([new Date("2027-02-10T12:50")]);
});

test("a block that was planned within the lead time is announced at its start", () => {
  const task = buildTask({ scheduledStart: toIsoInstant("2027-02-10T08:05") });
  task.fieldUpdatedAt.scheduledStart = NOW.toISOString();

  expect(getFireTimes([task])).toEqual([new Date("2027-02-10T08:05")]);
});

test("a block that was imported within the lead time is announced at its start", () => {
  const draft = buildTask({ scheduledStart: toIsoInstant("2027-02-10T08:05") });
  const task = createDerivedTask(draft, { instant: NOW.toISOString(), deviceId: "a" });

  expect(getFireTimes([task])).toEqual([new Date("2027-02-10T08:05")]);
});

test("an unscheduled task is announced at the local due time, also when the clocks change", () => {
  expect(getFireTimes([buildTask({ dueDate: "2027-03-28" })])).toEqual([
    new Date("2027-03-28T07:00Z"),
  ]);
});

test.each([
  ["undated", {}],
  ["overdue", { dueDate: "2027-02-09" }],
  ["done", { scheduledStart: START, completedAt: NOW.toISOString() }],
  ["deleted", { scheduledStart: START, deletedAt: NOW.toISOString() }],
])("a task that is %s has no reminder", (_name, fields) => {
  expect(getFireTimes([buildTask(fields)])).toEqual([]);
});

function buildDeliveredReminder({ id, scheduledStart }: Task): EarlyReminder {
  return { taskId: id, scheduledStart: scheduledStart!, fireAt: toIsoInstant("2027-02-10T07:55") };
}

test("a task that is already announced has no reminder", () => {
  const task = buildTask({ scheduledStart: toIsoInstant("2027-02-10T08:05") });

  expect(getFireTimes([task], { deliveredReminders: [buildDeliveredReminder(task)] })).toEqual([]);
});

test("a block that was announced with a longer lead time does not count toward the limit", () => {
  const announcedTask = buildTask({ scheduledStart: toIsoInstant("2027-02-10T08:55") });
  const laterTasks = Array.from({ length: MAX_REMINDER_COUNT }, () =>
    buildTask({ scheduledStart: START }),
  );
  const deliveredReminders = [buildDeliveredReminder(announcedTask)];

  expect(getFireTimes([announcedTask, ...laterTasks], { deliveredReminders })).toHaveLength(
    MAX_REMINDER_COUNT,
  );
});

test("nothing is expected while reminders are off", () => {
  expect(getFireTimes([buildTask({ scheduledStart: START })], { isEnabled: false })).toEqual([]);
});

test("a snooze ends when the task is moved", () => {
  const task = buildTask({ scheduledStart: START });
  const snooze = {
    taskTime: toIsoInstant("2027-02-10T07:55"),
    until: toIsoInstant("2027-02-10T08:05"),
  };

  expect(getFireTimes([task], { snoozesByTaskId: { [task.id]: snooze } })).toEqual([
    new Date("2027-02-10T12:50"),
  ]);
});

test("of many tasks, exactly the earliest reminders are expected", () => {
  const taskArbitrary = fc
    .tuple(fc.boolean(), fc.integer({ min: -500, max: 4000 }))
    .map(([isScheduled, offsetMin]) => {
      const start = addMinutes(NOW, offsetMin);
      return buildTask(
        isScheduled ? { scheduledStart: start.toISOString() } : { dueDate: toLocalDate(start) },
      );
    });
  fc.assert(
    fc.property(fc.array(taskArbitrary, { minLength: 200, maxLength: 250 }), (tasks) => {
      const expectedTimes = tasks
        .map((task) => getTaskReminder(task, OPTIONS, NOW)!.fireAt)
        .filter((fireAt) => fireAt > NOW)
        .sort((first, second) => first.getTime() - second.getTime());
      expect(getFireTimes(tasks)).toEqual(expectedTimes.slice(0, MAX_REMINDER_COUNT));
    }),
    { seed: 1, numRuns: 10 },
  );
});
