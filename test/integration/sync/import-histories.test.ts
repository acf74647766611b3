import fc from "fast-check";

import type { Undo } from "@/lib/tasks/task-repository";

import { ALL_TITLES, deleteAllTasks, getConvergedTitles, importFile } from "./import-file";
import { DAY_MS, syncDevices, SyncFixture, type Device } from "./sync-devices";

let fixture: SyncFixture;
let first: Device;
let second: Device;

/** The server handles the next request to `route`, and the device gets no response. */
async function syncWithLostResponse(device: Device, route: string) {
  fixture.interceptRequest(route, () => Promise.reject(new Error("connection reset")));
  await device.sync.run();
  fixture.server.beforeResponse = undefined;
}

describe("after any series of imports, Undos and failed syncs on one device", () => {
  const historyArbitrary = fc.constantFrom("none", "deleted", "undone");
  const stepsArbitrary = fc.array(
    fc.constantFrom("importOrUndo", "sync", "GET /sync/pull", "POST /sync/push"),
    { maxLength: 12 },
  );

  async function loadDevicesWithHistory(history: string) {
    fixture = new SyncFixture();
    [first, second] = [await fixture.loadDevice(), await fixture.loadDevice()];
    await syncDevices(first, second);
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

      expect(await getConvergedTitles(first, second)).toEqual(undo ? ALL_TITLES : []);
    }));

  test("another device's synced import remains", () =>
    checkProperty(async (steps) => {
      await importFile(first);
      await syncDevices(first);

      const undo = await runSteps(steps);
      await undo?.();

      expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
    }));

  test("nothing remains once this device and another have both undone", () =>
    checkProperty(async (steps) => {
      const undoFirst = await importFile(first);
      await syncWithLostResponse(first, "POST /sync/push");
      const undoSecond = await runSteps(steps);

      await undoFirst();
      await undoSecond?.();

      expect(await getConvergedTitles(first, second)).toEqual([]);
    }));

  test("another device's offline import remains", () =>
    checkProperty(async (steps) => {
      await importFile(first);

      const undo = await runSteps(steps);
      await undo?.();

      expect(await getConvergedTitles(first, second)).toEqual(ALL_TITLES);
    }));
});
