import { getNextOccurrenceId } from "@/domain/recurrence/occurrence-id";
import type { Recurrence } from "@/domain/task/task";
import { isTaskActive } from "@/domain/task/task-status";

import { toIsoInstant } from "../../support/build-task";
import {
  addTask,
  DAY_MS,
  deleteTask,
  editTask,
  HOUR_MS,
  syncDevices,
  SyncFixture,
  type Device,
} from "../sync/sync-devices";

// The fixture's clock starts on Wednesday 10 February 2027.
const DAILY: Recurrence = { anchorDate: "2027-02-10", frequency: "daily", interval: 1 };
const WEEKLY: Recurrence = { ...DAILY, frequency: "weekly" };

let fixture: SyncFixture;
let device: Device;
let otherDevice: Device;
let id: string;
let nextId: string;
beforeEach(async () => {
  fixture = new SyncFixture();
  const shared = await fixture.shareTask({ recurrence: DAILY, dueDate: "2027-02-10" });
  ({ first: device, second: otherDevice, id } = shared);
  nextId = getNextOccurrenceId(id);
});

const completeTask = (owner: Device, taskId: string) =>
  editTask(owner, taskId, { completedAt: owner.services.getNow().toISOString() });
const reopenTask = () => editTask(device, id, { completedAt: null, scheduledStart: null });
const getOpenTasks = (owner = device) => owner.tasks.getSnapshot().filter(isTaskActive);
const getOpenDates = (owner = device) => getOpenTasks(owner).map(({ dueDate }) => dueDate);

async function purgeNextOccurrence() {
  const undo = await completeTask(device, id);
  await undo();
  await syncDevices(device);
  fixture.advanceTime(40 * DAY_MS);
  fixture.server.purgeTombstones();
  await syncDevices(device);
}

describe("completing a repeating task", () => {
  test("creates the next one with the same content", async () => {
    await editTask(device, id, { notes: "Side door", priority: "high", durationMin: 45 });

    await completeTask(device, id);

    expect(getOpenTasks()).toMatchObject([
      { id: nextId, notes: "Side door", priority: "high", durationMin: 45, recurrence: DAILY },
    ]);
  });

  test("monthly from 30 January twice gives 28 February, then 30 March", async () => {
    const recurrence = { anchorDate: "2027-01-30", frequency: "monthly", interval: 1 } as const;
    await editTask(device, id, { recurrence, dueDate: "2027-01-30" });

    await completeTask(device, id);
    expect(getOpenDates()).toEqual(["2027-02-28"]);
    await completeTask(device, nextId);
    expect(getOpenDates()).toEqual(["2027-03-30"]);
  });

  test("late makes no backlog", async () => {
    fixture.advanceTime(5 * DAY_MS);

    await completeTask(device, id);

    expect(getOpenDates()).toEqual(["2027-02-16"]);
  });

  test("keeps the local time across the change to daylight saving time", async () => {
    const scheduledStart = toIsoInstant("2027-03-27T09:00");
    await editTask(device, id, { dueDate: "2027-03-27", scheduledStart });

    await completeTask(device, id);

    expect(getOpenTasks()[0]?.scheduledStart).toBe("2027-03-28T07:00:00.000Z");
  });

  test("whose due date was moved returns to the days of the series", async () => {
    await editTask(device, id, { recurrence: WEEKLY, dueDate: "2027-02-13" });

    await completeTask(device, id);

    expect(getOpenDates()).toEqual(["2027-02-17"]);
  });

  test("without a due date follows its block", async () => {
    await editTask(device, id, { dueDate: null, scheduledStart: toIsoInstant("2027-02-12T09:00") });

    await completeTask(device, id);

    expect(getOpenTasks()[0]?.scheduledStart).toBe(toIsoInstant("2027-02-13T09:00"));
  });

  test("on the last possible date ends the series", async () => {
    await editTask(device, id, { dueDate: "9999-12-31" });

    await completeTask(device, id);

    expect(getOpenTasks()).toEqual([]);
  });
});

test("deleting a repeating task ends the series", async () => {
  await deleteTask(device, id);

  expect(getOpenTasks()).toEqual([]);
});

describe("taking a completion back", () => {
  test("by Undo removes the next occurrence", async () => {
    const undo = await completeTask(device, id);

    await undo();

    expect(getOpenTasks()).toMatchObject([{ id }]);
  });

  test("and completing again later gives one occurrence with current values", async () => {
    const undo = await completeTask(device, id);
    await undo();
    fixture.advanceTime(2 * DAY_MS);
    await editTask(device, id, { title: "Call the roofer" });

    await completeTask(device, id);

    expect(getOpenTasks()).toMatchObject([{ dueDate: "2027-02-13", title: "Call the roofer" }]);
  });

  test("that a fast clock made, and completing again, continues the series", async () => {
    otherDevice.clock.skewMs = HOUR_MS;
    await completeTask(otherDevice, id);
    await syncDevices(otherDevice, device);
    await reopenTask();

    await completeTask(device, id);

    expect(getOpenDates()).toEqual(["2027-02-11"]);
  });

  test("works a second time", async () => {
    for (let count = 0; count < 2; count += 1) {
      const undo = await completeTask(device, id);
      await undo();
    }

    expect(getOpenTasks()).toMatchObject([{ id }]);
  });

  test("by reopening can itself be undone", async () => {
    await completeTask(device, id);
    fixture.advanceTime(3 * DAY_MS);
    const undo = await reopenTask();
    expect(getOpenDates()).toEqual(["2027-02-10"]);

    await undo();

    expect(getOpenDates()).toEqual(["2027-02-11"]);
  });

  test("keeps a next occurrence that the user has edited, and adds no second one", async () => {
    await completeTask(device, id);
    await editTask(device, nextId, { notes: "Bring the key" });

    await reopenTask();
    await completeTask(device, id);

    expect(getOpenTasks()).toMatchObject([{ id: nextId, notes: "Bring the key" }]);
  });

  test("after deleting the next occurrence lets a new completion continue the series", async () => {
    await completeTask(device, id);
    await deleteTask(device, nextId);
    await reopenTask();

    await completeTask(device, id);

    expect(getOpenDates()).toEqual(["2027-02-11"]);
  });

  test("and undoing that leaves a deleted next occurrence deleted", async () => {
    await completeTask(device, id);
    fixture.advanceTime(HOUR_MS);
    await deleteTask(device, nextId);

    const undo = await reopenTask();
    await undo();

    expect(getOpenTasks()).toEqual([]);
  });

  test.each(["before", "after"])(
    "keeps a next occurrence whose edit on another device is uploaded %s it",
    async (order) => {
      await completeTask(device, id);
      await syncDevices(device, otherDevice);
      await editTask(otherDevice, nextId, { notes: "Bring the key" });
      await reopenTask();

      const devices = order === "before" ? [otherDevice, device] : [device, otherDevice];
      await syncDevices(...devices, ...devices);

      expect(getOpenTasks(otherDevice)).toMatchObject([{ id }, { notes: "Bring the key" }]);
    },
  );

  test("removes a next occurrence that was saved under a replacement id", async () => {
    await purgeNextOccurrence();
    const undo = await completeTask(device, id);
    await syncDevices(device);

    await undo();

    expect(getOpenTasks()).toMatchObject([{ id }]);
  });

  test("and completing after the server's purge continues the series", async () => {
    await purgeNextOccurrence();

    await completeTask(device, id);
    await syncDevices(device, device, otherDevice);

    expect(getOpenDates(otherDevice)).toEqual(["2027-03-23"]);
  });
});

describe("two offline devices that complete the same occurrence", () => {
  test.each(["first", "second"])(
    "make one next occurrence with the first one's edit when the %s syncs first",
    async (order) => {
      await completeTask(device, id);
      await editTask(device, nextId, { title: "Call the roofer", dueDate: "2027-02-20" });
      fixture.advanceTime(DAY_MS);
      await completeTask(otherDevice, id);

      const devices = order === "first" ? [device, otherDevice] : [otherDevice, device];
      await syncDevices(...devices, ...devices);

      const expected = [{ title: "Call the roofer", dueDate: "2027-02-20", syncState: "synced" }];
      expect(getOpenTasks(device)).toMatchObject(expected);
      expect(getOpenTasks(otherDevice)).toMatchObject(expected);
    },
  );

  test("keep the series when the earlier completion was undone", async () => {
    const undo = await completeTask(device, id);
    await undo();
    fixture.advanceTime(HOUR_MS);
    await completeTask(otherDevice, id);

    await syncDevices(device, otherDevice, device);

    expect(getOpenTasks()).toMatchObject([{ id: nextId }]);
  });

  test("do not bring back a next occurrence that one of them deleted", async () => {
    await completeTask(device, id);
    await deleteTask(device, nextId);
    fixture.advanceTime(DAY_MS);
    await completeTask(otherDevice, id);

    await syncDevices(device, otherDevice);

    expect(getOpenTasks(otherDevice)).toEqual([]);
  });
});

test("completing a task that does not repeat creates nothing", async () => {
  const singleId = await addTask(device, "Draft quote");

  await completeTask(device, singleId);

  expect(device.tasks.getSnapshot()).toHaveLength(2);
});
