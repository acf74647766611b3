import { registerNotificationHandler } from "@/lib/reminders/handle-notification-response";
import { reconcileReminders } from "@/lib/reminders/reconcile-reminders";

import type { FakeNotifications } from "../../fakes/FakeNotifications";
import { buildTask } from "../../support/build-task";
import {
  editTask,
  HOUR_MS,
  restartDevice,
  syncDevices,
  SyncFixture,
  type Device,
} from "../sync/sync-devices";

// One hour after the start of the fixture's clock.
const START = "2027-02-10T13:00:00.000Z";

let fixture: SyncFixture;
let device: Device;
let otherDevice: Device;
let id: string;
let notifications: FakeNotifications;
beforeEach(async () => {
  fixture = new SyncFixture();
  ({ first: device, second: otherDevice, id } = await fixture.shareTask({ scheduledStart: START }));
  notifications = device.services.notifications;
  notifications.permission = "granted";
  registerNotificationHandler(notifications, async () => device);
  await device.reminders.settings.update((settings) => ({ ...settings, isEnabled: true }));
  await reconcileReminders(device);
});

const getFireTimes = () => notifications.listReminders().map(({ fireAt }) => fireAt.toISOString());

describe("reconciling", () => {
  test("again without a change schedules nothing", async () => {
    await Promise.all([reconcileReminders(device), reconcileReminders(device)]);

    expect(notifications.scheduleCount).toBe(1);
  });

  test("in a new process sets the alarms again, without a duplicate", async () => {
    await reconcileReminders(await restartDevice(device));

    expect(notifications.scheduleCount).toBe(2);
    expect(getFireTimes()).toEqual([START]);
  });

  test("replaces the reminder of a renamed task", async () => {
    await editTask(device, id, { title: "Call the roofer" });

    await reconcileReminders(device);

    expect(notifications.listReminders()).toMatchObject([{ title: "Call the roofer" }]);
  });

  test("removes the reminder of a task that another device completed", async () => {
    await editTask(otherDevice, id, { completedAt: otherDevice.services.getNow().toISOString() });
    await syncDevices(otherDevice, device);

    await reconcileReminders(device);

    expect(getFireTimes()).toEqual([]);
  });

  test("keeps a reminder that is on display or late", async () => {
    fixture.advanceTime(2 * HOUR_MS);

    await reconcileReminders(device);

    expect(getFireTimes()).toEqual([START]);
  });

  test("removes every reminder once they are turned off", async () => {
    await device.reminders.settings.update((settings) => ({ ...settings, isEnabled: false }));

    await reconcileReminders(device);

    expect(getFireTimes()).toEqual([]);
  });

  test("schedules the later reminders when the system refuses the first", async () => {
    await editTask(device, id, { title: "Call the roofer" });
    await device.tasks.createTasks([buildTask({ dueDate: "2027-02-11" })]);
    jest.spyOn(notifications, "schedule").mockRejectedValueOnce(new Error("fireAt has passed"));

    await reconcileReminders(device);

    expect(notifications.listReminders()).toMatchObject([{ dueDate: "2027-02-11" }]);
  });

  test("records a refusal by the system, and recovers at the next call", async () => {
    await editTask(device, id, { title: "Call the roofer" });
    notifications.isFailing = true;
    await reconcileReminders(device);
    expect(device.reminders.hasFailed.getSnapshot()).toBe(true);

    notifications.isFailing = false;
    await reconcileReminders(device);

    expect(device.reminders.hasFailed.getSnapshot()).toBe(false);
    expect(getFireTimes()).toEqual([START]);
  });
});

describe("without a screen", () => {
  beforeEach(() => fixture.advanceTime(HOUR_MS - 1000));

  test("Done completes the task and removes its notification", async () => {
    await notifications.respond("Call plumber", "complete");

    expect(device.tasks.getTask(id)?.completedAt).toBe(START);
    expect(getFireTimes()).toEqual([]);
  });

  test("Done takes the task off the widgets", async () => {
    await notifications.respond("Call plumber", "complete");

    expect(device.services.sharedStore.snapshot).toMatchObject({ tasks: [], doneCount: 1 });
  });

  test("Done reaches the other devices", async () => {
    await notifications.respond("Call plumber", "complete");
    await syncDevices(otherDevice);

    expect(otherDevice.tasks.getTask(id)?.completedAt).toBe(START);
  });

  test("Done keeps the time of an earlier tap in the widget", async () => {
    const command = { type: "completeTask", taskId: id, requestedAt: "2027-02-10T12:30:00.000Z" };
    device.services.sharedStore.queueCommand({ id: "tap", json: JSON.stringify(command) });

    await notifications.respond("Call plumber", "complete");

    expect(device.tasks.getTask(id)?.completedAt).toBe(command.requestedAt);
  });

  test("Done on a repeating task schedules the next occurrence", async () => {
    const recurrence = { anchorDate: "2027-02-10", frequency: "daily", interval: 1 } as const;
    await editTask(device, id, { recurrence });

    await notifications.respond("Call plumber", "complete");

    expect(getFireTimes()).toEqual(["2027-02-11T13:00:00.000Z"]);
  });

  test("Done leaves an earlier completion as it is", async () => {
    await editTask(device, id, { completedAt: "2027-02-10T12:30:00.000Z" });

    await notifications.respond("Call plumber", "complete");

    expect(device.tasks.getTask(id)?.completedAt).toBe("2027-02-10T12:30:00.000Z");
  });

  test("Snooze keeps the reminder of a task that the assistant has moved meanwhile", async () => {
    const scheduledStart = "2027-02-12T13:00:00.000Z";
    const requestedAt = "2027-02-10T12:30:00.000Z";
    const command = { type: "scheduleTask", taskId: id, scheduledStart, requestedAt };
    device.services.sharedStore.queueCommand({ id: "move", json: JSON.stringify(command) });

    await notifications.respond("Call plumber", "snooze");

    expect(getFireTimes()).toEqual([scheduledStart]);
  });

  test("Snooze reminds again after 10 minutes, also across a restart", async () => {
    await notifications.respond("Call plumber", "snooze");

    await reconcileReminders(await restartDevice(device));

    expect(getFireTimes()).toEqual(["2027-02-10T13:10:00.000Z"]);
  });
});

describe("an unreadable reminders record", () => {
  beforeEach(async () => {
    await device.services.storage.setItem("reminders", '{"isEnabled":true,"leadMin":-1}');
    device = await restartDevice(device);
  });

  test("is still reported after Snooze has replaced it", async () => {
    await notifications.respond("Call plumber", "snooze");

    expect((await restartDevice(device)).reminders.settings.wasUnreadable).toBe(true);
  });

  test("that Snooze has replaced is not reported after a rewrite", async () => {
    await notifications.respond("Call plumber", "snooze");
    device = await restartDevice(device);

    await device.reminders.settings.rewrite();

    expect((await restartDevice(device)).reminders.settings.wasUnreadable).toBe(false);
  });

  test("is not reported again by a Snooze that follows a rewrite", async () => {
    await device.reminders.settings.rewrite();

    await notifications.respond("Call plumber", "snooze");

    expect((await restartDevice(device)).reminders.settings.wasUnreadable).toBe(false);
  });
});
