import { readFileSync } from "node:fs";

import fc from "fast-check";

import type { Recurrence, TaskFields } from "@/domain/task/task";
import { restoreTasks } from "@/lib/backup/restore-tasks";
import { FileProblemError } from "@/lib/import/file-problem";
import { importRows } from "@/lib/import/import-rows";
import { previewFile } from "@/lib/import/preview-file";
import { readCsv } from "@/lib/import/read-csv";

import { InMemoryKeyValueStore } from "../../fakes/InMemoryKeyValueStore";
import { loadTestRuntime, type TestRuntime } from "../../support/load-test-runtime";
import { addTask, editTask, getTitles } from "../sync/sync-devices";

const NOW = new Date("2027-02-10T08:00");
const readFixture = (name: string) => readFileSync(`test/fixtures/import/${name}`, "utf8");
const TICKTICK = readFixture("ticktick.csv");
const LONG_FILE = `TYPE,CONTENT,PRIORITY${"\ntask,Call plumber,4".repeat(1200)}`;

const buildDatedFile = (dateCells: string) =>
  `TYPE,CONTENT,PRIORITY,DATE,DEADLINE\ntask,Pay rent,4,${dateCells}`;

async function importText(runtime: TestRuntime, text: string) {
  const preview = await previewFile(runtime.tasks, text, { now: NOW });
  if (preview.format !== "backup") return importRows(runtime, preview.rows);
  await restoreTasks(runtime.tasks, preview.addedTasks, { includesDeleted: false });
  return undefined;
}

const countTasks = ({ tasks }: TestRuntime) => getTitles(tasks.getSnapshot()).length;

test("a file that was imported before has nothing to add", async () => {
  const runtime = await loadTestRuntime();
  await importText(runtime, TICKTICK);

  expect(await previewFile(runtime.tasks, TICKTICK, { now: NOW })).toMatchObject({
    rows: [],
    skippedRows: Array(4).fill({ reason: "exists" }),
  });
});

describe("a row that resembles a task from elsewhere", () => {
  const TWO_ROWS = `TYPE,CONTENT,PRIORITY,DATE${"\ntask,Pay rent,4,2027-03-01".repeat(2)}`;

  async function countNewRows(fields: Partial<TaskFields>) {
    const runtime = await loadTestRuntime();
    await addTask(runtime, "Pay rent", { dueDate: "2027-03-01", ...fields });
    const preview = await previewFile(runtime.tasks, TWO_ROWS, { now: NOW });
    return preview.format === "backup" ? 0 : preview.rows.length;
  }

  test("is left out once for each equal task", async () => {
    expect(await countNewRows({})).toBe(1);
  });

  test.each<Partial<TaskFields>>([
    { notes: "Garage" },
    { dueDate: "2027-02-01" },
    { scheduledStart: "2027-03-01T09:00:00.000Z" },
    { recurrence: { anchorDate: "2027-03-01", frequency: "monthly", interval: 1 } },
    { completedAt: NOW.toISOString() },
    { deletedAt: NOW.toISOString() },
  ])("is added when that task has %j", async (fields) => {
    expect(await countNewRows(fields)).toBe(2);
  });
});

async function previewDueDates(runtime: TestRuntime, dateCells: string, now = NOW) {
  const preview = await previewFile(runtime.tasks, buildDatedFile(dateCells), { now });
  return preview.format === "backup" ? null : preview.rows.map(({ draft }) => draft.dueDate);
}

describe("a repeating row, beside a series from elsewhere that began on Friday 5 February", () => {
  async function loadSeries(frequency: Recurrence["frequency"]) {
    const runtime = await loadTestRuntime();
    const recurrence = { anchorDate: "2027-02-05", frequency, interval: 1 };
    await addTask(runtime, "Pay rent", { dueDate: "2027-02-05", recurrence });
    return runtime;
  }

  test.each([
    ["every day", "daily"],
    ["every Friday", "weekly"],
    ["every month", "monthly"],
  ] as const)("is left out for %j and a %s series", async (dateText, frequency) => {
    expect(await previewDueDates(await loadSeries(frequency), dateText)).toEqual([]);
  });

  test("is added when it names another day", async () => {
    const runtime = await loadSeries("weekly");

    expect(await previewDueDates(runtime, "every Monday")).toEqual(["2027-02-15"]);
  });
});

describe("a Todoist row in a later export", () => {
  test.each([
    ["year", "2027-04-15", "2028-04-15", "2028-04-15"],
    ["deadline", ",2027-04-15", ",2027-10-15", "2027-10-15"],
  ])("is new when its %s has changed", async (_name, dateCells, laterCells, expectedDate) => {
    const runtime = await loadTestRuntime();
    await importText(runtime, buildDatedFile(dateCells));

    expect(await previewDueDates(runtime, laterCells)).toEqual([expectedDate]);
  });

  test("is not new a year later when it names no year", async () => {
    const runtime = await loadTestRuntime();
    await importText(runtime, buildDatedFile("15 Apr"));

    expect(await previewDueDates(runtime, "15 Apr", new Date("2028-02-10T08:00"))).toEqual([]);
  });
});

describe("a Todoist row that equals one from another project", () => {
  const PROJECT = "TYPE,CONTENT,PRIORITY\ntask,Send the invoice,4\ntask,Send the invoice,4";

  async function listCopyRows(runtime: TestRuntime, text = PROJECT) {
    const preview = await previewFile(runtime.tasks, text, { now: NOW });
    return preview.format === "backup" ? [] : preview.copyRows;
  }

  test("can be added for each further project", async () => {
    const runtime = await loadTestRuntime();
    await importText(runtime, PROJECT);

    await importRows(runtime, await listCopyRows(runtime));
    await importRows(runtime, await listCopyRows(runtime));

    expect(countTasks(runtime)).toBe(6);
  });

  test("has no counterpart in a TickTick backup, which holds every list", async () => {
    const runtime = await loadTestRuntime();
    await importText(runtime, TICKTICK);

    expect(await listCopyRows(runtime, TICKTICK)).toEqual([]);
  });
});

test("one Undo removes the whole import and nothing else", async () => {
  const runtime = await loadTestRuntime();
  await importText(runtime, TICKTICK);
  const undo = await importText(runtime, LONG_FILE);

  await undo?.();

  expect(countTasks(runtime)).toBe(4);
});

test("Undo leaves a task that was edited after the import", async () => {
  const runtime = await loadTestRuntime();
  const undo = await importText(runtime, TICKTICK);
  await editTask(runtime, runtime.tasks.getSnapshot()[0]!.id, { title: "Call roofer" });

  await undo?.();

  expect(getTitles(runtime.tasks.getSnapshot())).toEqual(["Call roofer"]);
});

test("a file can be imported again after Undo", async () => {
  const runtime = await loadTestRuntime();
  const undo = await importText(runtime, TICKTICK);
  await undo?.();

  await importText(runtime, TICKTICK);

  expect(countTasks(runtime)).toBe(4);
});

test("an import that is interrupted within a batch and then repeated leaves each task once", async () => {
  class FillingStore extends InMemoryKeyValueStore {
    protected override recordWrite(key: string) {
      super.recordWrite(key);
      if (this.writtenKeys.length === 700) this.isFull = true;
    }
  }
  const runtime = await loadTestRuntime({ services: { storage: new FillingStore() } });
  await expect(importText(runtime, LONG_FILE)).rejects.toThrow("storage is full");
  runtime.services.storage.isFull = false;
  const restartedRuntime = await loadTestRuntime({ services: runtime.services });

  await importText(restartedRuntime, LONG_FILE);

  expect(countTasks(restartedRuntime)).toBe(1200);
});

test("two imports of the same rows at once add each task once", async () => {
  const runtime = await loadTestRuntime();
  const { rows } = await readCsv(LONG_FILE, NOW);

  await Promise.all([importRows(runtime, rows), importRows(runtime, rows)]);

  expect(countTasks(runtime)).toBe(1200);
});

test("Undo after a retry also removes what the first attempt added", async () => {
  const runtime = await loadTestRuntime();
  const { rows } = await readCsv(TICKTICK, NOW);
  await importRows(runtime, rows.slice(0, 2));
  const undo = await importRows(runtime, rows);

  await undo();

  expect(countTasks(runtime)).toBe(0);
});

test("importing reports its progress", async () => {
  const { rows } = await readCsv(LONG_FILE, NOW);
  const doneCounts: number[] = [];

  await importRows(await loadTestRuntime(), rows, ({ doneCount }) => doneCounts.push(doneCount));

  expect(doneCounts).toEqual([0, 500, 1000]);
});

test.each(["todoist.csv", "ticktick.csv", "backup-version-1.json"])(
  "a corrupted %s is either imported or refused with a cause",
  async (name) => {
    const fragmentArbitrary = fc.oneof(
      fc.constantFrom('"', ",", ";", "\n", "\r", "\0", "\ud800", "9", "0", "-", "/", "99999", "e9"),
      fc.constantFrom("every 999 ", " in 99999 years", "__proto__", "24:00", "0001-01-01", "{"),
      fc.string({ unit: "binary", maxLength: 5 }),
    );
    const editArbitrary = fc.tuple(fc.nat(2 ** 20), fc.nat(6), fragmentArbitrary);
    await fc.assert(
      fc.asyncProperty(fc.array(editArbitrary, { maxLength: 6 }), async (edits) => {
        const text = edits.reduce((current, [position, removedCount, fragment]) => {
          const index = position % current.length;
          return current.slice(0, index) + fragment + current.slice(index + removedCount);
        }, readFixture(name));
        await importText(await loadTestRuntime(), text).catch((error) =>
          expect(error).toBeInstanceOf(FileProblemError),
        );
      }),
      { seed: 1, numRuns: 500 },
    );
  },
);
