import fc from "fast-check";

import { importRows } from "@/lib/import/import-rows";
import { previewFile } from "@/lib/import/preview-file";
import type { Undo } from "@/lib/tasks/task-repository";

import {
  DAY_MS,
  deleteTask,
  editTask,
  getTitles,
  HOUR_MS,
  signIn,
  syncDevices,
  SyncFixture,
  type Device,
} from "./sync-devices";

const FILE = "TYPE,CONTENT,PRIORITY,DATE\ntask,Call plumber,4,tomorrow\ntask,Draft quote,4,";
const ALL_TITLES = ["Call plumber", "Draft quote"];

let fixture: SyncFixture;
let first: Device;
let second: Device;
async function loadDevices() {
  fixture = new SyncFixture();
  [first, second] = [await fixture.loadDevice(), await fixture.loadDevice()];
  await syncDevices(first, second);
}
beforeEach(loadDevices);

async function previewRows(device: Device) {
  const preview = await previewFile(device.tasks, FILE, { now: device.services.getNow() });
  return "rows" in preview ? preview.rows : [];
}

async function importFile(device: Device) {
  fixture.advanceTime(HOUR_MS);
  return importRows(device, await previewRows(device));
}

const getFirstId = (device: Device) => device.tasks.getSnapshot()[0]!.id;

async function deleteAllTasks(device: Device) {
  for (const { id } of device.tasks.getSnapshot()) await deleteTask(device, id);
}

/** The server handles the next request to `route`, and the device gets no response. */
async function syncWithLostResponse(device: Device, route: string) {
  fixture.interceptRequest(route, () => Promise.reject(new Error("connection reset")));
  await device.sync.run();
  fixture.server.beforeResponse = undefined;
}

async function expectTitlesEverywhere(expectedTitles: string[]) {
  await syncDevices(second, first, second);
  expect(getTitles(first.tasks.getSnapshot())).toEqual(expectedTitles);
  expect(getTitles(second.tasks.getSnapshot())).toEqual(expectedTitles);
}

describe("importing a file", () => {
  test("on a second device neither duplicates nor overwrites", async () => {
    await importFile(first);
    await editTask(first, getFirstId(first), { title: "Call roofer" });

    await importFile(second);

    await expectTitlesEverywhere(["Call roofer", "Draft quote"]);
  });

  test("offline adds the tasks that the account had deleted before", async () => {
    await importFile(first);
    await deleteAllTasks(first);
    await syncDevices(first);

    await importFile(second);

    await expectTitlesEverywhere(ALL_TITLES);
  });

  test("offline does not bring back a task that was deleted afterwards", async () => {
    await importFile(first);
    await importFile(second);
    fixture.advanceTime(HOUR_MS);

    await deleteTask(first, getFirstId(first));
    await syncDevices(first);

    await expectTitlesEverywhere(["Draft quote"]);
  });

  test("adds the tasks that a device with a fast clock had deleted", async () => {
    await importFile(first);
    first.clock.skewMs = DAY_MS;
    await deleteAllTasks(first);
    await syncDevices(first, second);

    await importFile(second);

    await expectTitlesEverywhere(ALL_TITLES);
  });
});

describe("Undo removes the import from every device", () => {
  test("after a sync", async () => {
    const undo = await importFile(first);
    await syncDevices(first, second);

    await undo();

    await expectTitlesEverywhere([]);
  });

  test("while it is being uploaded", async () => {
    const undo = await importFile(first);

    fixture.interceptRequest("POST /sync/push", undo);
    await syncDevices(first);

    await expectTitlesEverywhere([]);
  });

  test("when it had brought back deleted tasks", async () => {
    await importFile(first);
    await deleteAllTasks(first);
    await syncDevices(first, second);
    const undo = await importFile(second);
    await syncDevices(second, first);

    await undo();

    await expectTitlesEverywhere([]);
  });

  test("when sync has moved it to replacement ids", async () => {
    await importFile(first);
    await deleteAllTasks(first);
    await syncDevices(first);
    fixture.advanceTime(40 * DAY_MS);
    fixture.server.purgeTombstones();
    const undo = await importFile(second);
    await syncDevices(second, first);

    await undo();

    await expectTitlesEverywhere([]);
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

    await expectTitlesEverywhere(ALL_TITLES);
  });

  test("when it comes after this device's next sync", async () => {
    const undo = await importFile(second);
    await syncDevices(second);

    await undo();

    await expectTitlesEverywhere(ALL_TITLES);
  });

  test("when it comes before the first sign-in", async () => {
    second = await fixture.loadSignedOutDevice();
    const undo = await importFile(second);

    await undo();
    await signIn(second);

    await expectTitlesEverywhere(ALL_TITLES);
  });

  test("when that arrived between the preview and the import", async () => {
    const rows = await previewRows(second);
    await syncDevices(second);
    const undo = await importRows(second, rows);

    await undo();

    await expectTitlesEverywhere(ALL_TITLES);
  });
});

test("Undo leaves the import of a device that was offline meanwhile", async () => {
  await importFile(first);
  const undo = await importFile(second);
  await syncDevices(second);

  await undo();

  await expectTitlesEverywhere(ALL_TITLES);
});

test.each(["before", "after"])(
  "Undo leaves a task whose edit on another device is uploaded %s it",
  async (order) => {
    const undo = await importFile(second);
    await syncDevices(second, first);
    await editTask(first, getFirstId(first), { title: "Call roofer" });

    await undo();
    await syncDevices(order === "before" ? first : second);

    await expectTitlesEverywhere(["Call roofer"]);
  },
);

describe("after any series of imports, Undos and failed syncs on one device", () => {
  const historyArbitrary = fc.constantFrom("none", "deleted", "undone");
  const stepsArbitrary = fc.array(
    fc.constantFrom("importOrUndo", "sync", "GET /sync/pull", "POST /sync/push"),
    { maxLength: 12 },
  );

  async function loadDevicesWithHistory(history: string) {
    await loadDevices();
    if (history === "none") return;
    const undo = await importFile(first);
    await syncDevices(first);
    await (history === "undone" ? undo() : deleteAllTasks(first));
    await syncDevices(first, second);
  }

  /** Resolves with the Undo of the last import, unless that import was undone. */
  async function runSteps(steps: string[]) {
    let undo: Undo | undefined;
    for (const step of steps) {
      fixture.advanceTime(DAY_MS);
      if (step === "sync") await syncDevices(second);
      else if (step !== "importOrUndo") await syncWithLostResponse(second, step);
      else undo = undo ? await undo().then(() => undefined) : await importFile(second);
    }
    return undo;
  }

  const checkProperty = (predicate: (steps: string[]) => Promise<void>) =>
    fc.assert(
      fc.asyncProperty(historyArbitrary, stepsArbitrary, async (history, steps) => {
        await loadDevicesWithHistory(history);
        await predicate(steps);
      }),
      { seed: 1, numRuns: 300 },
    );

  test("the last of them decides", () =>
    checkProperty(async (steps) => {
      const undo = await runSteps(steps);

      await expectTitlesEverywhere(undo ? ALL_TITLES : []);
    }));

  test("another device's synced import remains", () =>
    checkProperty(async (steps) => {
      await importFile(first);
      await syncDevices(first);

      await runSteps(steps);

      await expectTitlesEverywhere(ALL_TITLES);
    }));

  test("another device's offline import remains", () =>
    checkProperty(async (steps) => {
      await importFile(first);

      await runSteps(steps);

      await expectTitlesEverywhere(ALL_TITLES);
    }));
});
