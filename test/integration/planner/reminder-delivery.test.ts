import { runBackgroundRefresh } from "@/lib/background/run-background-refresh";
import { restoreTasks } from "@/lib/backup/restore-tasks";
import { importRows } from "@/lib/import/import-rows";
import { previewFile } from "@/lib/import/preview-file";
import { registerNotificationHandler } from "@/lib/reminders/handle-notification-response";
import { reconcileReminders } from "@/lib/reminders/reconcile-reminders";
import type { ReminderSettings } from "@/lib/reminders/reminder-state";

import { buildTask } from "../../support/build-task";
import {
  addTask,
  DAY_MS,
  editTask,
  restartDevice,
  syncDevices,
  SyncFixture,
  type Device,
} from "../sync/sync-devices";

/** Every `time` in this file is in UTC. The fixture's clock starts at 12:00. */
const toUtcInstant = (time: string) => `2027-02-10T${time}:00.000Z`;

const START = toUtcInstant("13:00");

let fixture: SyncFixture;
let device: Device;
let deliveryTimes: string[];
beforeEach(async () => {
  fixture = new SyncFixture();
  device = await fixture.loadDevice();
  deliveryTimes = [];
  device.services.notifications.permission = "granted";
  registerNotificationHandler(device.services.notifications, async () => device);
  await updateSettings({ isEnabled: true, leadMin: 30 });
});

async function updateSettings(changes: Partial<ReminderSettings>) {
  await device.reminders.settings.update((settings) => ({ ...settings, ...changes }));
  await reconcileReminders(device);
}

function setClock(time: string) {
  fixture.nowMs = Date.parse(toUtcInstant(time));
}

/** Reconciles, then records and dismisses each notification that fires by `time`. */
async function runUntil(time: string) {
  await reconcileReminders(device);
  setClock(time);
  const { notifications } = device.services;
  for (const [notificationId, { fireAt }] of notifications.remindersById) {
    if (fireAt.getTime() > fixture.nowMs) continue;
    deliveryTimes.push(fireAt.toISOString().slice(11, 16));
    await notifications.remove(notificationId);
  }
}

describe("a block that arrives within its lead time is announced once, at its start", () => {
  test("by sync", async () => {
    const otherDevice = await fixture.loadDevice();
    await addTask(otherDevice, "Call plumber", { scheduledStart: START });
    await runUntil("12:45");

    await syncDevices(otherDevice, device);
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["13:00"]);
  });

  test("by sync, moved from a start that was already announced", async () => {
    const otherDevice = await fixture.loadDevice();
    const id = await addTask(device, "Call plumber", { scheduledStart: toUtcInstant("12:50") });
    await syncDevices(device, otherDevice);
    await runUntil("12:25");
    await editTask(otherDevice, id, { scheduledStart: START });
    await runUntil("12:45");

    await syncDevices(otherDevice, device);
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["12:20", "13:00"]);
  });

  test("by an import that repeats an undone one", async () => {
    const importFile = async () => {
      const text = "TYPE,CONTENT,PRIORITY,DATE,TIMEZONE\ntask,Call plumber,4,2027-02-10 13:00,UTC";
      const preview = await previewFile(device.tasks, text, { now: device.services.getNow() });
      if (preview.format === "backup") throw new Error("text is a backup; expected CSV");
      return importRows(device, preview.rows);
    };
    const undoImport = await importFile();
    await undoImport();
    await runUntil("12:45");

    await importFile();
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["13:00"]);
  });

  test("by a restore", async () => {
    await runUntil("12:45");

    const backupTasks = [buildTask({ scheduledStart: START })];
    await restoreTasks(device.tasks, backupTasks, { includesDeleted: false });
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["13:00"]);
  });

  test("by a queued assistant command", async () => {
    const taskId = await addTask(device, "Call plumber");
    const requestedAt = toUtcInstant("12:10");
    const command = { type: "scheduleTask", taskId, scheduledStart: START, requestedAt };
    device.services.sharedStore.queueCommand({ id: "schedule", json: JSON.stringify(command) });
    await runUntil("12:45");

    await runBackgroundRefresh(device);
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["13:00"]);
  });

  test("as the next occurrence of a queued completion", async () => {
    fixture.advanceTime(-DAY_MS);
    const taskId = await addTask(device, "Water plants", {
      scheduledStart: "2027-02-09T13:00:00.000Z",
      recurrence: { anchorDate: "2027-02-09", frequency: "daily", interval: 1 },
    });
    const command = { type: "completeTask", taskId, requestedAt: "2027-02-09T14:00:00.000Z" };
    device.services.sharedStore.queueCommand({ id: "complete", json: JSON.stringify(command) });
    setClock("12:45");

    await runBackgroundRefresh(device);
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["13:00"]);
  });
});

describe("a block whose reminder did not fire at its lead time is announced at its start", () => {
  let id: string;
  beforeEach(async () => {
    id = await addTask(device, "Call plumber", { scheduledStart: START });
  });

  test("when it was done then", async () => {
    await runUntil("12:10");
    const undoCompletion = await editTask(device, id, { completedAt: toUtcInstant("12:10") });
    await runUntil("12:45");

    await undoCompletion();
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["13:00"]);
  });

  test("when notifications were denied then", async () => {
    device.services.notifications.permission = "denied";
    await runUntil("12:45");

    device.services.notifications.permission = "granted";
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["13:00"]);
  });

  test("when the system refused to schedule it", async () => {
    device.services.notifications.isFailing = true;
    await runUntil("12:45");

    device.services.notifications.isFailing = false;
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["13:00"]);
  });
});

describe("a dismissed reminder does not come again", () => {
  let id: string;
  beforeEach(async () => {
    id = await addTask(device, "Call plumber", { scheduledStart: START });
    await runUntil("12:40");
  });

  test("after a restart", async () => {
    device = await restartDevice(device);
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["12:30"]);
  });

  test.each([5, 60])("after the lead time changes to %i minutes", async (leadMin) => {
    await updateSettings({ leadMin });
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["12:30"]);
  });

  test("after reminders are turned off and on", async () => {
    await updateSettings({ isEnabled: false });
    await updateSettings({ isEnabled: true });
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["12:30"]);
  });

  test.each([
    ["rename", { title: "Call the roofer" }],
    ["completion", { completedAt: toUtcInstant("12:40") }],
    ["move", { scheduledStart: toUtcInstant("16:00") }],
  ])("after a %s is undone", async (_name, changes) => {
    const undoEdit = await editTask(device, id, changes);
    await runUntil("12:41");

    await undoEdit();
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["12:30"]);
  });
});

describe("a reminder that fired at its lead time", () => {
  beforeEach(async () => {
    await addTask(device, "Call plumber", { scheduledStart: START });
    await reconcileReminders(device);
  });

  test("stays on display after the block has started", async () => {
    setClock("13:10");

    await reconcileReminders(device);
    await reconcileReminders(device);

    expect(device.services.notifications.listReminders()).toHaveLength(1);
  });

  test("is removed from storage once it is dismissed and the block has started", async () => {
    await runUntil("13:10");

    await reconcileReminders(device);

    expect(device.reminders.settings.getSnapshot().earlyReminders).toEqual([]);
  });

  test("comes once more after Snooze", async () => {
    setClock("12:35");

    await device.services.notifications.respond("Call plumber", "snooze");
    await runUntil("12:50");
    await runUntil("13:30");

    expect(deliveryTimes).toEqual(["12:45"]);
  });
});

test("reconciling without a change writes nothing", async () => {
  await addTask(device, "Call plumber", { scheduledStart: START });
  await runUntil("12:10");
  const setItem = jest.spyOn(device.services.storage, "setItem");

  await runUntil("12:40");
  await runUntil("12:50");

  expect(setItem).not.toHaveBeenCalled();
});

test("a reminder fires at its lead time while storage refuses writes", async () => {
  await addTask(device, "Call plumber", { scheduledStart: START });
  device.services.storage.isFull = true;

  await runUntil("12:40");

  expect(deliveryTimes).toEqual(["12:30"]);
});

test("a shorter lead time takes effect although its reminder could not be recorded", async () => {
  await addTask(device, "Call plumber", { scheduledStart: START });
  await runUntil("12:10");
  await device.reminders.settings.update((settings) => ({ ...settings, leadMin: 5 }));
  device.services.storage.isFull = true;

  await runUntil("12:40");
  await runUntil("12:58");

  expect(deliveryTimes).toEqual(["12:55"]);
});

test("an edit of the text leaves a reminder that is on display or being delivered", async () => {
  const id = await addTask(device, "Call plumber", { scheduledStart: START });
  await runUntil("12:10");
  setClock("12:31");

  await editTask(device, id, { title: "Call roofer", durationMin: 45, dueDate: "2027-02-12" });
  await runUntil("13:30");

  expect(deliveryTimes).toEqual(["12:30"]);
});
