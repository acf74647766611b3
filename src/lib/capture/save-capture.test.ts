import { randomUUID } from "node:crypto";

import { PRODUCT_IDS } from "@/domain/billing/plans";
import { purchasePlan } from "@/lib/billing/subscription";

import { ALLOWANCE_KEY } from "./allowance-counters";
import { saveCapture } from "./save-capture";
import { FaultyKeyValueStore } from "../../../test/fakes/FaultyKeyValueStore";
import { loadTestRuntime, type TestRuntime } from "../../../test/support/load-test-runtime";

function buildDrafts(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    title: `Task ${index}`,
  }));
}

async function loadWithCounts(counts = {}) {
  const record = JSON.stringify({ scanSaved: 0, voiceSaved: 0, ...counts });
  const storage = new FaultyKeyValueStore({ [ALLOWANCE_KEY]: record });
  return { storage, runtime: await loadTestRuntime({ services: { storage } }) };
}

const restartApp = ({ services }: TestRuntime) => loadTestRuntime({ services });

describe("counting", () => {
  test.each([
    ["typed", { scanSaved: 0, voiceSaved: 0 }],
    ["scan", { scanSaved: 1, voiceSaved: 0 }],
    ["voice", { scanSaved: 0, voiceSaved: 3 }],
    ["assistant", { scanSaved: 0, voiceSaved: 3 }],
  ] as const)("three %s tasks from one capture count as %j", async (source, expectedCounts) => {
    const runtime = await loadTestRuntime();
    await saveCapture(runtime, { source, drafts: buildDrafts(3) });
    expect(runtime.tasks.getSnapshot().map((task) => task.source)).toEqual([
      source,
      source,
      source,
    ]);
    expect((await restartApp(runtime)).allowance.getSnapshot()).toEqual(expectedCounts);
  });

  test("a double tap on the last free task saves and counts once, and both taps succeed", async () => {
    const { runtime } = await loadWithCounts({ voiceSaved: 2 });
    const capture = { source: "voice", drafts: buildDrafts(1) } as const;
    const results = await Promise.all([
      saveCapture(runtime, capture),
      saveCapture(runtime, capture),
    ]);
    const expectedResult = { status: "saved", tasks: runtime.tasks.getSnapshot() };
    expect(results).toEqual([expectedResult, expectedResult]);
    expect(runtime.allowance.getSnapshot().voiceSaved).toBe(3);
  });

  test("deleting and purging a task gives nothing back", async () => {
    const runtime = await loadTestRuntime();
    const drafts = buildDrafts(1);
    const { id } = drafts[0]!;
    await saveCapture(runtime, { source: "voice", drafts });
    await runtime.tasks.editTasks([{ id, changes: { deletedAt: new Date().toISOString() } }]);
    await runtime.tasks.write(() => ({ removedIds: [id] }));
    expect((await restartApp(runtime)).allowance.getSnapshot().voiceSaved).toBe(1);
  });

  test("a reinstall starts from zero", async () => {
    const { runtime } = await loadWithCounts({ scanSaved: 3, voiceSaved: 3 });
    const { secureStore } = runtime.services;
    const reinstalledRuntime = await loadTestRuntime({ services: { secureStore } });
    expect(reinstalledRuntime.allowance.getSnapshot()).toEqual({ scanSaved: 0, voiceSaved: 0 });
  });
});

describe("the limit", () => {
  test.each(["voice", "assistant", "scan"] as const)(
    "a fourth %s capture is refused",
    async (source) => {
      const { runtime } = await loadWithCounts({ scanSaved: 3, voiceSaved: 3 });
      const result = await saveCapture(runtime, { source, drafts: buildDrafts(1) });
      expect(result).toEqual({ status: "limitReached", remainingCount: 0 });
      expect(runtime.tasks.getSnapshot()).toEqual([]);
    },
  );

  test("typed tasks are saved when both allowances are used up", async () => {
    const { runtime } = await loadWithCounts({ scanSaved: 3, voiceSaved: 3 });
    await saveCapture(runtime, { source: "typed", drafts: buildDrafts(5) });
    expect(runtime.tasks.getSnapshot()).toHaveLength(5);
  });

  test("none of three voice tasks is saved when two are left", async () => {
    const { runtime } = await loadWithCounts({ voiceSaved: 1 });
    const result = await saveCapture(runtime, { source: "voice", drafts: buildDrafts(3) });
    expect(result).toEqual({ status: "limitReached", remainingCount: 2 });
    expect(runtime.tasks.getSnapshot()).toEqual([]);
  });

  test("only one of two concurrent captures gets the last free task", async () => {
    const { runtime } = await loadWithCounts({ voiceSaved: 2 });
    const results = await Promise.all([
      saveCapture(runtime, { source: "voice", drafts: buildDrafts(1) }),
      saveCapture(runtime, { source: "assistant", drafts: buildDrafts(1) }),
    ]);
    expect(results.map(({ status }) => status)).toEqual(["saved", "limitReached"]);
  });

  test("a subscriber saves five scans", async () => {
    const runtime = await loadTestRuntime();
    await purchasePlan(runtime, PRODUCT_IDS.monthly);
    for (const draft of buildDrafts(5))
      await saveCapture(runtime, { source: "scan", drafts: [draft] });
    expect(runtime.tasks.getSnapshot()).toHaveLength(5);
  });
});

describe("failed writes", () => {
  test("a save whose task cannot be written rejects and counts nothing", async () => {
    const { runtime, storage } = await loadWithCounts();
    storage.setFault({ kind: "failure", writeIndex: 1 });
    await expect(
      saveCapture(runtime, { source: "voice", drafts: buildDrafts(1) }),
    ).rejects.toThrow();
    expect(runtime.allowance.getSnapshot().voiceSaved).toBe(0);
    expect((await restartApp(runtime)).allowance.getSnapshot().voiceSaved).toBe(0);
  });

  test("a save whose counter cannot be written succeeds, and counts once over two restarts", async () => {
    const { runtime, storage } = await loadWithCounts();
    storage.setFault({ kind: "failure", writeIndex: 2 });
    const { status } = await saveCapture(runtime, { source: "voice", drafts: buildDrafts(1) });
    storage.setFault(undefined);
    const restartedRuntime = await restartApp(await restartApp(runtime));
    expect(status).toBe("saved");
    expect(restartedRuntime.tasks.getSnapshot()).toHaveLength(1);
    expect(restartedRuntime.allowance.getSnapshot().voiceSaved).toBe(1);
  });

  // Three tasks take five writes: the pending save, each task, and the counters.
  const faults = (["failure", "interruption"] as const).flatMap((kind) =>
    [0, 1, 2, 3, 4].map((writeIndex) => ({ kind, writeIndex })),
  );

  describe.each(faults)("after the $kind of write $writeIndex", (fault) => {
    test.each([
      ["voice", false, { scanSaved: 2, voiceSaved: 3 }],
      ["voice", true, { scanSaved: 2, voiceSaved: 3 }],
      ["scan", false, { scanSaved: 3, voiceSaved: 0 }],
      ["scan", true, { scanSaved: 3, voiceSaved: 0 }],
    ] as const)(
      "a %s retry (restart: %s) counts once",
      async (source, hasRestart, expectedCounts) => {
        const { runtime, storage } = await loadWithCounts({ scanSaved: 2 });
        const capture = { source, drafts: buildDrafts(3) };
        storage.setFault(fault);
        await saveCapture(runtime, capture).catch(() => undefined);
        storage.setFault(undefined);

        await saveCapture(hasRestart ? await restartApp(runtime) : runtime, capture);

        const restartedRuntime = await restartApp(runtime);
        expect(restartedRuntime.tasks.getSnapshot()).toHaveLength(3);
        expect(restartedRuntime.allowance.getSnapshot()).toEqual(expectedCounts);
      },
    );
  });
});
