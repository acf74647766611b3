import { getNextOccurrenceId } from "@/domain/recurrence/occurrence-id";
import { isTaskActive } from "@/domain/task/task-status";

import { toIsoInstant } from "../../support/build-task";
import { editTask, syncDevices, SyncFixture, type Device } from "../sync/sync-devices";

const completeTask = (device: Device, id: string) =>
  editTask(device, id, { completedAt: device.services.getNow().toISOString() });
const getOpenStart = ({ tasks }: Device) => tasks.getSnapshot().find(isTaskActive)?.scheduledStart;

/** A daily block whose open occurrence is on 28 March 2027, when Berlin skips 02:00 to 03:00. */
async function createSeries(time: string) {
  const { first, second, id } = await new SyncFixture().shareTask({
    recurrence: { anchorDate: "2027-03-27", frequency: "daily", interval: 1 },
    dueDate: "2027-03-27",
    scheduledStart: toIsoInstant(`2027-03-27T${time}`),
  });
  await completeTask(first, id);
  await syncDevices(first, second);
  return { device: second, id: getNextOccurrenceId(id) };
}

test.each(["02:00", "02:30", "03:30"])(
  "a daily block at %s has that time after the clocks skip an hour",
  async (time) => {
    const { device, id } = await createSeries(time);

    await completeTask(device, id);

    expect(getOpenStart(device)).toBe(toIsoInstant(`2027-03-29T${time}`));
  },
);

test("a daily block that is moved on the day of the skipped hour keeps its new time", async () => {
  const { device, id } = await createSeries("02:30");
  await editTask(device, id, { scheduledStart: toIsoInstant("2027-03-28T03:45") });

  await completeTask(device, id);

  expect(getOpenStart(device)).toBe(toIsoInstant("2027-03-29T03:45"));
});
