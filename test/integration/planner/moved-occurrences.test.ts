import type { Recurrence, TaskFields } from "@/domain/task/task";
import { isTaskActive } from "@/domain/task/task-status";

import { addTask, editTask, SyncFixture, type Device } from "../sync/sync-devices";

let device: Device;
const getOpenTask = () => device.tasks.getSnapshot().find(isTaskActive)!;
const editOpenTask = (changes: Partial<TaskFields>) => editTask(device, getOpenTask().id, changes);
const completeOpenTask = () =>
  editOpenTask({ completedAt: device.services.getNow().toISOString() });

/** The series starts on 1 March 2027, and the clock stays on 10 February. */
async function createSeries(frequency: Recurrence["frequency"]) {
  device = await new SyncFixture().loadSignedOutDevice();
  const recurrence = { anchorDate: "2027-03-01", frequency, interval: 1 };
  await addTask(device, "Pay rent", { dueDate: "2027-03-01", recurrence });
}

async function moveAndComplete(dueDate: string) {
  await editOpenTask({ dueDate });
  await completeOpenTask();
}

describe("an occurrence that was moved earlier does not return on its original date", () => {
  beforeEach(() => createSeries("monthly"));

  test("when it is the first", async () => {
    await moveAndComplete("2027-02-26");

    expect(getOpenTask().dueDate).toBe("2027-04-01");
  });

  test("when it is a later one", async () => {
    await completeOpenTask();

    await moveAndComplete("2027-03-29");

    expect(getOpenTask().dueDate).toBe("2027-05-01");
  });

  test("when the previous one was moved too", async () => {
    await moveAndComplete("2027-02-26");

    await moveAndComplete("2027-03-29");

    expect(getOpenTask().dueDate).toBe("2027-05-01");
  });
});

test("a postponed occurrence does not replace the next one", async () => {
  await createSeries("monthly");

  await moveAndComplete("2027-03-29");

  expect(getOpenTask().dueDate).toBe("2027-04-01");
});

test("an occurrence that was moved earlier by a whole period leaves no gap", async () => {
  await createSeries("daily");

  await moveAndComplete("2027-02-28");

  expect(getOpenTask().dueDate).toBe("2027-03-01");
});
