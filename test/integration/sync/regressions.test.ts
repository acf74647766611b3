import { getTaskStatus } from "@/domain/task/task-status";
import { TASK_KEY_PREFIX } from "@/lib/tasks/task-repository";

import {
  addTask,
  addTasks,
  DAY_MS,
  deleteTask,
  editTask,
  getTitles,
  HOUR_MS,
  restartDevice,
  SUBJECT,
  syncDevices,
  SyncFixture,
} from "./sync-devices";

let fixture: SyncFixture;
beforeEach(() => {
  fixture = new SyncFixture();
});

test("a task completed on one device is done on a stale device that opens after its end", async () => {
  const scheduledStart = "2027-02-10T13:00:00.000Z";
  const { first, second, id } = await fixture.shareTask({ scheduledStart, durationMin: 30 });
  fixture.nowMs = Date.parse("2027-02-10T13:20:00Z");
  await editTask(first, id, { completedAt: "2027-02-10T13:20:00.000Z" });
  await syncDevices(first);

  fixture.nowMs = Date.parse("2027-02-10T14:00:00Z");
  await syncDevices(second, first);

  for (const { tasks } of [first, second]) {
    expect(getTaskStatus(tasks.getTask(id)!, new Date(fixture.nowMs))).toBe("done");
  }
});

test("offline edits of different fields both survive", async () => {
  const { first, second, id } = await fixture.shareTask();
  await editTask(first, id, { notes: "Kitchen tap" });
  await editTask(second, id, { priority: "high" });

  await syncDevices(first, second, first);

  const expected = { notes: "Kitchen tap", priority: "high", syncState: "synced" };
  expect(first.tasks.getTask(id)).toMatchObject(expected);
  expect(second.tasks.getTask(id)).toMatchObject(expected);
});

test("a device whose clock was six months ahead for one edit still receives new tasks", async () => {
  const { first, second, id } = await fixture.shareTask();
  first.clock.skewMs = 180 * DAY_MS;
  await editTask(first, id, { priority: "high" });
  await syncDevices(first);
  first.clock.skewMs = 0;

  await addTask(second, "Draft quote");
  await syncDevices(second, first);

  expect(getTitles(first.tasks.getSnapshot())).toEqual(["Call plumber", "Draft quote"]);
});

test("a rename on a device that is an hour slow reaches every device", async () => {
  const { first, second, id } = await fixture.shareTask();
  second.clock.skewMs = -HOUR_MS;
  await editTask(second, id, { title: "Call electrician" });

  await syncDevices(second, first);

  expect(first.tasks.getTask(id)?.title).toBe("Call electrician");
  expect(second.tasks.getTask(id)?.title).toBe("Call electrician");
});

test("a device that returns after 45 days loses a purged task and uploads its new one", async () => {
  const { first, second, id } = await fixture.shareTask();
  await deleteTask(first, id);
  await syncDevices(first);
  await addTask(second, "Draft quote");
  fixture.advanceTime(45 * DAY_MS);
  fixture.server.purgeTombstones();

  await syncDevices(second);

  expect(second.tasks.getTask(id)).toBeUndefined();
  expect(getTitles(fixture.server.getTasks(SUBJECT))).toEqual(["Draft quote"]);
});

test("an unreadable record is kept, the others load, and no deletion is pushed", async () => {
  const { first, id } = await fixture.shareTask();
  await addTask(first, "Draft quote");
  await syncDevices(first, first);
  await first.services.storage.setItem(TASK_KEY_PREFIX + id, "{");

  const restarted = await restartDevice(first);
  await syncDevices(restarted);

  expect(await first.services.storage.getItem(TASK_KEY_PREFIX + id)).toBe("{");
  expect(getTitles(restarted.tasks.getSnapshot())).toEqual(["Draft quote"]);
  expect(getTitles(fixture.server.getTasks(SUBJECT))).toEqual(["Call plumber", "Draft quote"]);
});

test("500 pulled tasks with 5,000-character notes load after a restart, one key a task", async () => {
  const first = await fixture.loadDevice();
  const second = await fixture.loadDevice();
  await addTasks(first, 500, { notes: "n".repeat(5000) });
  await syncDevices(first, second);

  const restarted = await restartDevice(second);

  const keys = await second.services.storage.getAllKeys();
  expect(restarted.tasks.getSnapshot()).toHaveLength(500);
  expect(keys.filter((key) => key.startsWith(TASK_KEY_PREFIX))).toHaveLength(500);
});
