import { getReplacementId } from "@/domain/task/replacement-id";

import {
  addTask,
  DAY_MS,
  deleteTask,
  editTask,
  getTitles,
  SUBJECT,
  syncDevices,
  SyncFixture,
} from "./sync-devices";

let fixture: SyncFixture;
beforeEach(() => {
  fixture = new SyncFixture();
});

/** Both devices hold the tombstone, which the server has purged. */
async function purgeSharedTask() {
  const { first, second, id } = await fixture.shareTask();
  await deleteTask(first, id);
  await syncDevices(first, second);
  fixture.advanceTime(31 * DAY_MS);
  fixture.server.purgeTombstones();
  return { first, second, id };
}

test("a later edit on another device does not undo a deletion", async () => {
  const { first, second, id } = await fixture.shareTask();
  await deleteTask(first, id);
  fixture.advanceTime(1000);
  await editTask(second, id, { priority: "high" });

  await syncDevices(first, second);

  expect(getTitles(second.tasks.getSnapshot())).toEqual([]);
});

test("Undo brings a synced deletion back on every device", async () => {
  const { first, second, id } = await fixture.shareTask();
  const undo = await deleteTask(first, id);
  await syncDevices(first, second);

  await undo();
  await syncDevices(first, second);

  expect(getTitles(second.tasks.getSnapshot())).toEqual(["Call plumber"]);
});

describe("a purged task", () => {
  test("is not brought back by a stale edit", async () => {
    const { first, second, id } = await fixture.shareTask();
    await deleteTask(first, id);
    await syncDevices(first);
    await editTask(second, id, { priority: "high" });
    fixture.advanceTime(31 * DAY_MS);
    fixture.server.purgeTombstones();

    await syncDevices(second);

    expect(second.tasks.getSnapshot()).toEqual([]);
  });

  test("that the user restored is saved again under a new id", async () => {
    const { first, second, id } = await purgeSharedTask();
    await editTask(first, id, { deletedAt: null });

    await syncDevices(first, second);

    const expected = [{ id: getReplacementId(id), deletedAt: null, syncState: "synced" }];
    expect(first.tasks.getSnapshot()).toMatchObject(expected);
    expect(second.tasks.getSnapshot()).toMatchObject(expected);
  });

  test("that two devices restored becomes one task with the edits of both", async () => {
    const { first, second, id } = await purgeSharedTask();
    await editTask(first, id, { deletedAt: null, notes: "Kitchen tap" });
    await editTask(second, id, { deletedAt: null, priority: "high" });

    await syncDevices(first, second, first);

    expect(first.tasks.getSnapshot()).toMatchObject([{ notes: "Kitchen tap", priority: "high" }]);
  });
});

describe("a local tombstone", () => {
  test.each([
    [29, 1],
    [30, 0],
  ])("after %i days leaves %i stored tasks when sync was never on", async (dayCount, taskCount) => {
    const device = await fixture.loadSignedOutDevice();
    const id = await addTask(device, "Call plumber");
    fixture.advanceTime(1000);
    await deleteTask(device, id);
    fixture.advanceTime(dayCount * DAY_MS);

    await device.sync.run();

    expect(device.tasks.getSnapshot()).toHaveLength(taskCount);
  });

  test("that is synced is purged after 30 days, even offline", async () => {
    const { first } = await purgeSharedTask();
    fixture.server.isOffline = true;

    await first.sync.run();

    expect(first.tasks.getSnapshot()).toEqual([]);
  });

  test("that is pending outlasts 30 days on a device that has synced", async () => {
    const { first, id } = await fixture.shareTask();
    await deleteTask(first, id);
    fixture.advanceTime(45 * DAY_MS);

    await syncDevices(first);

    expect(getTitles(fixture.server.getTasks(SUBJECT))).toEqual([]);
  });
});

describe("after the server's database is restored", () => {
  test("devices upload what the backup lacks", async () => {
    const { first, id } = await fixture.shareTask();
    const restoreBackup = fixture.server.createBackup();
    await editTask(first, id, { title: "Call electrician" });
    await addTask(first, "Draft quote");
    await syncDevices(first);

    restoreBackup();
    await syncDevices(first);

    const expectedTitles = ["Call electrician", "Draft quote"];
    expect(getTitles(fixture.server.getTasks(SUBJECT))).toEqual(expectedTitles);
    expect(getTitles(first.tasks.getSnapshot())).toEqual(expectedTitles);
  });

  test("a sync that is between its pull and its push still completes", async () => {
    const { first } = await fixture.shareTask();
    await addTask(first, "Draft quote");
    fixture.interceptRequest("GET /sync/pull", fixture.server.createBackup());

    await syncDevices(first);

    expect(getTitles(fixture.server.getTasks(SUBJECT))).toEqual(["Call plumber", "Draft quote"]);
  });
});
