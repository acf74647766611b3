import { importRows } from "@/lib/import/import-rows";

import {
  ALL_TITLES,
  deleteAllTasks,
  getConvergedTitles,
  importFile,
  previewRows,
} from "./import-file";
import { DAY_MS, editTask, signIn, syncDevices, SyncFixture, type Device } from "./sync-devices";

let fixture: SyncFixture;
let first: Device;
let second: Device;
beforeEach(async () => {
  fixture = new SyncFixture();
  [first, second] = [await fixture.loadDevice(), await fixture.loadDevice()];
  await syncDevices(first, second);
});

const getFirstId = (device: Device) => device.tasks.getSnapshot()[0]!.id;

test("the id of an imported task does not follow from its row", async () => {
  await importFile(first);
  await importFile(second);

  expect(getFirstId(second)).not.toBe(getFirstId(first));
});

test("the hash of an imported row stays on the device", async () => {
  await importFile(first);
  const { title, importKey } = first.tasks.getSnapshot()[0]!;

  await syncDevices(first);

  const sentText = JSON.stringify(fixture.server.requests);
  expect(sentText).toContain(title);
  expect(sentText).not.toContain(importKey);
});

describe("importing a file", () => {
  test("again adds nothing, although another device has edited its tasks", async () => {
    await importFile(first);
    await syncDevices(first, second);
    await editTask(second, getFirstId(first), { title: "Call roofer" });
    await syncDevices(second, first);

    await importFile(first);

    expect(await getConvergedTitles(first, second)).toEqual(["Call roofer", "Draft quote"]);
  });

  test("on a second device that has received its tasks adds nothing", async () => {
    await importFile(first);
    await syncDevices(first, second);

    await importFile(second);

    expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
  });

  test("on two devices before they sync keeps the tasks of both", async () => {
    await importFile(first);

    await importFile(second);

    expect(await getConvergedTitles(first, second)).toEqual([...ALL_TITLES, ...ALL_TITLES].sort());
  });

  test("offline adds the tasks that the account had deleted before", async () => {
    await importFile(first);
    await deleteAllTasks(first);
    await syncDevices(first);

    await importFile(second);

    expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
  });

  test("adds the tasks that a device with a fast clock had deleted", async () => {
    await importFile(first);
    first.clock.skewMs = DAY_MS;
    await deleteAllTasks(first);
    await syncDevices(first, second);

    await importFile(second);

    expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
  });
});

describe("Undo removes the import from every device", () => {
  test("after a sync", async () => {
    const undo = await importFile(first);
    await syncDevices(first, second);

    await undo();

    expect(await getConvergedTitles(first, second)).toEqual([]);
  });

  test("while it is being uploaded", async () => {
    const undo = await importFile(first);

    fixture.interceptRequest("POST /sync/push", undo);
    await syncDevices(first);

    expect(await getConvergedTitles(first, second)).toEqual([]);
  });

  test("when an earlier import of the file was deleted", async () => {
    await importFile(first);
    await deleteAllTasks(first);
    await syncDevices(first, second);
    const undo = await importFile(second);
    await syncDevices(second, first);

    await undo();

    expect(await getConvergedTitles(first, second)).toEqual([]);
  });

  test("when an earlier import of the file was purged", async () => {
    await importFile(first);
    await deleteAllTasks(first);
    await syncDevices(first);
    fixture.advanceTime(40 * DAY_MS);
    fixture.server.purgeTombstones();
    const undo = await importFile(second);
    await syncDevices(second, first);

    await undo();

    expect(await getConvergedTitles(first, second)).toEqual([]);
  });
});

describe("Undo leaves the account's import of the same file", () => {
  beforeEach(async () => {
    await importFile(first);
    await syncDevices(first);
  });

  test("when it comes before this device's next sync", async () => {
    const undo = await importFile(second);

    await undo();

    expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
  });

  test("when it comes after this device's next sync", async () => {
    const undo = await importFile(second);
    await syncDevices(second);

    await undo();

    expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
  });

  test("when it comes before the first sign-in", async () => {
    second = await fixture.loadSignedOutDevice();
    const undo = await importFile(second);

    await undo();
    await signIn(second);

    expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
  });

  test("when that arrived between the preview and the import", async () => {
    const rows = await previewRows(second);
    await syncDevices(second);
    const undo = await importRows(second, rows);

    await undo();

    expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
  });
});

test("Undo leaves the import of a device that was offline meanwhile", async () => {
  await importFile(first);
  const undo = await importFile(second);
  await syncDevices(second);

  await undo();

  expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
});

test("Undo leaves the import that another device uploaded afterwards", async () => {
  const undo = await importFile(first);
  await importFile(second);
  await syncDevices(first, second);

  await undo();

  expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
});

test.each(["before", "after"])(
  "Undo leaves a task whose edit on another device is uploaded %s it",
  async (order) => {
    const undo = await importFile(second);
    await syncDevices(second, first);
    await editTask(first, getFirstId(first), { title: "Call roofer" });

    await undo();
    await syncDevices(order === "before" ? first : second);

    expect(await getConvergedTitles(first, second)).toEqual(["Call roofer"]);
  },
);
