import { getBusyIntervals } from "./get-busy-intervals";
import { buildEvent, buildInterval } from "../../../test/support/build-event";
import { buildTask, toIsoInstant } from "../../../test/support/build-task";

const scheduledStart = toIsoInstant("2027-02-10T13:00");

test("timed events and scheduled tasks are busy", () => {
  const tasks = [buildTask({ scheduledStart }), buildTask()];

  expect(getBusyIntervals({ tasks, events: [buildEvent("10:00", "11:00")] })).toMatchObject([
    { ...buildInterval("10:00", "11:00"), title: "Design review" },
    { ...buildInterval("13:00", "13:30"), title: "Call plumber" },
  ]);
});

test("an all-day event is not busy", () => {
  const events = [buildEvent("00:00", "2027-02-11T00:00", { allDay: true })];

  expect(getBusyIntervals({ tasks: [], events })).toEqual([]);
});

test.each(["completedAt", "deletedAt"])("a task with %s is not busy", (field) => {
  const tasks = [buildTask({ scheduledStart, [field]: scheduledStart })];

  expect(getBusyIntervals({ tasks, events: [] })).toEqual([]);
});

test("the block of the task being placed is not busy", () => {
  const task = buildTask({ scheduledStart });

  expect(getBusyIntervals({ tasks: [task], events: [], excludedTaskIds: [task.id] })).toEqual([]);
});
