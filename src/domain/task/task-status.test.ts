import { getScheduledInterval, getTaskStatus } from "./task-status";
import { buildTask } from "../../../test/support/build-task";

const START = "2027-02-10T13:00:00.000Z";

test("the scheduled end is the start plus the duration", () => {
  const task = buildTask({ scheduledStart: START, durationMin: 45 });

  expect(getScheduledInterval(task)?.end).toEqual(new Date("2027-02-10T13:45:00Z"));
});

test.each([
  ["open", "13:29", {}],
  ["scheduled", "13:29", { scheduledStart: START }],
  ["missed", "13:30", { scheduledStart: START }],
  ["done", "14:00", { scheduledStart: START, completedAt: START }],
  ["deleted", "14:00", { completedAt: START, deletedAt: START }],
])("the status is %s at %s with %j", (expectedStatus, time, fields) => {
  expect(getTaskStatus(buildTask(fields), new Date(`2027-02-10T${time}Z`))).toBe(expectedStatus);
});
