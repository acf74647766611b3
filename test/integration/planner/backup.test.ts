import { readFileSync } from "node:fs";

import fc from "fast-check";

import { createTask } from "@/domain/task/create-task";
import { FREQUENCIES, PRIORITIES, sharedTaskSchema, type Task } from "@/domain/task/task";
import { readBackup, serializeBackup } from "@/lib/backup/backup-file";
import { exportBackup } from "@/lib/backup/export-backup";
import { restoreTasks } from "@/lib/backup/restore-tasks";
import { previewFile } from "@/lib/import/preview-file";

import { buildTask } from "../../support/build-task";
import { loadTestRuntime, type TestRuntime } from "../../support/load-test-runtime";
import {
  DAY_MS,
  deleteTask,
  editTask,
  getTitles,
  signIn,
  syncDevices,
  SyncFixture,
} from "../sync/sync-devices";

const VERSION_1_BACKUP = readFileSync("test/fixtures/import/backup-version-1.json", "utf8");
const NOW = new Date("2027-02-10T08:00");

async function exportText(runtime: TestRuntime) {
  await exportBackup(runtime);
  return runtime.services.textFiles.sharedFiles.at(-1)!.text;
}

async function restoreText(runtime: TestRuntime, text: string, includesDeleted = false) {
  await restoreTasks(runtime.tasks, (await readBackup(text)).tasks, { includesDeleted });
}

const indexById = (tasks: readonly Task[]) =>
  Object.fromEntries(tasks.map((task) => [task.id, sharedTaskSchema.parse(task)]));

test("export followed by restore is the identity", async () => {
  const instantArbitrary = fc
    .date({ min: new Date(0), max: new Date("2999-01-01"), noInvalidDate: true })
    .map((date) => date.toISOString());
  const dateArbitrary = instantArbitrary.map((instant) => instant.slice(0, 10));
  const draftArbitrary = fc.record({
    id: fc.uuid({ version: 4 }),
    source: fc.constantFrom("typed", "voice", "scan", "assistant"),
    title: fc.string({ unit: "binary", maxLength: 50 }).map((text) => `x${text}`),
    notes: fc.string({ unit: "binary" }),
    priority: fc.constantFrom(...PRIORITIES),
    dueDate: fc.option(dateArbitrary),
    durationMin: fc.integer({ min: 5, max: 480 }),
    scheduledStart: fc.option(instantArbitrary),
    completedAt: fc.option(instantArbitrary),
    recurrence: fc.option(
      fc.record({
        anchorDate: dateArbitrary,
        frequency: fc.constantFrom(...FREQUENCIES),
        interval: fc.integer({ min: 1, max: 99 }),
      }),
    ),
  });
  const taskArbitrary = fc
    .tuple(draftArbitrary, instantArbitrary)
    .map(([draft, instant]) => createTask(draft, { instant, deviceId: "device" }));

  await fc.assert(
    fc.asyncProperty(fc.uniqueArray(taskArbitrary, { selector: ({ id }) => id }), async (tasks) => {
      const newDevice = await loadTestRuntime();
      await restoreText(newDevice, await exportText(await loadTestRuntime({ tasks })));
      expect(indexById(newDevice.tasks.getSnapshot())).toEqual(indexById(tasks));
    }),
    { seed: 1 },
  );
});

test("a backup in version 1 of the format opens", async () => {
  const { tasks, skippedRows } = await readBackup(VERSION_1_BACKUP);

  expect(skippedRows).toEqual([]);
  expect(tasks).toMatchObject([
    { title: "Pay the rent", dueDate: "2027-02-28", recurrence: { frequency: "monthly" } },
    { title: "Réserver le café ☕", completedAt: "2027-02-03T16:20:00.000Z" },
  ]);
});

test("a backup leaves out deleted tasks and this device's sync state", () => {
  const tasks = [
    buildTask({ title: "Kept", conflictText: { title: "Lost edit" } }),
    buildTask({ title: "Deleted", deletedAt: NOW.toISOString() }),
  ];

  expect(serializeBackup(tasks, NOW)).toMatch(/Kept/);
  expect(serializeBackup(tasks, NOW)).not.toMatch(/Deleted|Lost edit|syncState/);
});

test("a backup that could not be restored for its size is not exported", async () => {
  const task = buildTask({ notes: "€".repeat(5000) });
  const tasks = Array.from({ length: 3400 }, () => ({ ...task, id: buildTask().id }));

  expect(await exportBackup(await loadTestRuntime({ tasks }))).toBe("tooLarge");
});

test("a damaged task is reported, and the others are read", async () => {
  const { tasks, skippedRows } = await readBackup(VERSION_1_BACKUP.replace('"high"', '"top"'));

  expect(tasks).toHaveLength(1);
  expect(skippedRows).toEqual([{ rowNumber: null, title: "Pay the rent", reason: "invalid" }]);
});

test.each([
  ["damagedBackup", VERSION_1_BACKUP.slice(0, 500)],
  ["newerBackup", VERSION_1_BACKUP.replace('"version":1', '"version":2')],
  ["unknownFormat", '{"tasks":[]}'],
])("a file is refused as %s", async (cause, text) => {
  await expect(readBackup(text)).rejects.toMatchObject({ problem: { cause } });
});

describe("restoring", () => {
  async function createBackedUpDevices() {
    const fixture = new SyncFixture();
    const shared = await fixture.shareTask();
    return { fixture, ...shared, text: await exportText(shared.first) };
  }

  test("twice writes nothing the second time", async () => {
    const runtime = await loadTestRuntime();
    await restoreText(runtime, VERSION_1_BACKUP);
    const tasks = runtime.tasks.getSnapshot();

    await restoreText(runtime, VERSION_1_BACKUP);

    expect(runtime.tasks.getSnapshot()).toBe(tasks);
  });

  test("takes the backup's newer field and keeps this device's newer one", async () => {
    const { first, second, id } = await createBackedUpDevices();
    await editTask(first, id, { notes: "From the backup" });
    await editTask(second, id, { title: "Newer title" });

    await restoreText(second, await exportText(first));

    expect(second.tasks.getSnapshot()).toMatchObject([
      { title: "Newer title", notes: "From the backup" },
    ]);
  });

  test("on a new phone does not overwrite the account's newer edit", async () => {
    const { fixture, first, id, text } = await createBackedUpDevices();
    await editTask(first, id, { title: "Newer title" });
    await syncDevices(first);
    const newDevice = await fixture.loadSignedOutDevice();

    await restoreText(newDevice, text);
    await signIn(newDevice);
    await syncDevices(newDevice);

    expect(newDevice.tasks.getSnapshot()).toMatchObject([
      { title: "Newer title", syncState: "synced" },
    ]);
  });

  test("lists a task that was deleted since, and leaves it deleted", async () => {
    const { first, id, text } = await createBackedUpDevices();
    await deleteTask(first, id);

    const preview = await previewFile(first.tasks, text, { now: NOW });
    await restoreText(first, text);

    expect(preview).toMatchObject({ addedTasks: [], deletedTasks: [{ id }] });
    expect(getTitles(first.tasks.getSnapshot())).toEqual([]);
  });

  test("brings a deleted task back on every device when asked to", async () => {
    const { first, second, id, text } = await createBackedUpDevices();
    await deleteTask(first, id);
    await syncDevices(first, second);

    await restoreText(first, text, true);
    await syncDevices(first, second);

    expect(getTitles(second.tasks.getSnapshot())).toEqual(["Call plumber"]);
  });

  test("brings back a task that this device has purged and the server has not", async () => {
    const { fixture, first, second, id, text } = await createBackedUpDevices();
    await deleteTask(first, id);
    fixture.advanceTime(40 * DAY_MS);
    await syncDevices(first, first, first);
    expect(first.tasks.getTask(id)).toBeUndefined();

    await restoreText(first, text);
    await syncDevices(first, second);

    expect(getTitles(second.tasks.getSnapshot())).toEqual(["Call plumber"]);
  });

  test("on a new phone leaves the account's recent deletion", async () => {
    const { fixture, first, id, text } = await createBackedUpDevices();
    await deleteTask(first, id);
    await syncDevices(first);
    const newDevice = await fixture.loadDevice();

    await restoreText(newDevice, text);
    await syncDevices(newDevice);

    expect(getTitles(newDevice.tasks.getSnapshot())).toEqual([]);
  });

  test("brings back a task whose deletion was purged, once", async () => {
    const { fixture, first, second, id, text } = await createBackedUpDevices();
    await deleteTask(first, id);
    await syncDevices(first);
    fixture.advanceTime(40 * DAY_MS);
    fixture.server.purgeTombstones();
    await syncDevices(first, second);

    for (const device of [first, first, second]) {
      await restoreText(device, text);
      await syncDevices(device, device, first, second);
    }

    expect(getTitles(second.tasks.getSnapshot())).toEqual(["Call plumber"]);
  });
});
