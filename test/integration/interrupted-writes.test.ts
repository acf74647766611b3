import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { getNextOccurrenceId } from "@/domain/recurrence/occurrence-id";
import { getReshuffleEdits, planReshuffle } from "@/domain/scheduling/plan-reshuffle";
import type { Task, TaskSource } from "@/domain/task/task";
import { restoreTasks } from "@/lib/backup/restore-tasks";
import { saveCapture } from "@/lib/capture/save-capture";
import { importRows } from "@/lib/import/import-rows";
import { readCsv } from "@/lib/import/read-csv";

import { FaultyKeyValueStore, type WriteFault } from "../fakes/FaultyKeyValueStore";
import { buildTask, toIsoInstant } from "../support/build-task";
import { loadTestRuntime, type TestRuntime } from "../support/load-test-runtime";
import { addTask, editTask, signIn, syncDevices, SyncFixture } from "./sync/sync-devices";

const NOW = new Date("2027-02-10T12:00:00Z");

type Operation = {
  /** Resolves with the write under test, which rejects unless the app acknowledges it. */
  prepare: (
    device: TestRuntime,
    fixture: SyncFixture,
  ) => Promise<(device: TestRuntime) => Promise<unknown>>;
  expectedTitles: string[];
};

const storeTasks = (device: TestRuntime, tasks: Task[]) => device.tasks.write(() => ({ tasks }));

function buildSave(source: TaskSource, titles: string[]): Operation {
  const drafts = titles.map((title) => ({ id: randomUUID(), title }));
  return {
    expectedTitles: titles,
    prepare: async () => async (device) =>
      expect(await saveCapture(device, { source, drafts })).toMatchObject({ status: "saved" }),
  };
}

const repeatingTask = buildTask({
  title: "Water the plants",
  dueDate: "2027-02-10",
  recurrence: { anchorDate: "2027-02-10", frequency: "daily", interval: 1 },
});

const missedTasks = ["09:00", "10:00", "11:00"].map((time) =>
  buildTask({ title: `Missed at ${time}`, scheduledStart: toIsoInstant(`2027-02-09T${time}`) }),
);

const backupTasks = ["First", "Second", "Third"].map((title) => buildTask({ title }));

async function runSync(device: TestRuntime) {
  const result = await device.sync.run();
  if (result.status !== "synced") throw new Error(`sync ended with status "${result.status}"`);
}

const OPERATIONS = {
  "a save": buildSave("typed", ["Call plumber"]),
  "a batch save": buildSave("typed", ["First", "Second", "Third"]),
  "a batch save of spoken tasks": buildSave("voice", ["First", "Second", "Third"]),
  "a batch save of a scan": buildSave("scan", ["First", "Second", "Third"]),
  "the completion of a repeating task": {
    expectedTitles: [repeatingTask.title, repeatingTask.title],
    prepare: async (device) => {
      await storeTasks(device, [repeatingTask]);
      return (device) => editTask(device, repeatingTask.id, { completedAt: NOW.toISOString() });
    },
  },
  "a Reshuffle": {
    expectedTitles: missedTasks.map(({ title }) => title),
    prepare: async (device) => {
      await storeTasks(device, missedTasks);
      return ({ tasks, settings }) => {
        const placements = planReshuffle({
          now: NOW,
          tasks: tasks.getSnapshot(),
          settings: settings.getSnapshot(),
          events: [],
          choices: {},
        });
        return tasks.editTasks(getReshuffleEdits(placements, NOW));
      };
    },
  },
  "an import": {
    expectedTitles: ["Cancel the trial", "Pay the café bill", "Planning call", "Return the drill"],
    prepare: async () => {
      const { rows } = await readCsv(
        readFileSync("test/fixtures/import/ticktick.csv", "utf8"),
        NOW,
      );
      return (device) => importRows(device, rows.slice(0, 4));
    },
  },
  "a restore": {
    expectedTitles: backupTasks.map(({ title }) => title),
    prepare: async () => (device) =>
      restoreTasks(device.tasks, backupTasks, { includesDeleted: false }),
  },
  "a first pull and its push": {
    expectedTitles: ["Local", "Remote 1", "Remote 2"],
    prepare: async (device, fixture) => {
      const otherDevice = await fixture.loadDevice();
      await addTask(otherDevice, "Remote 1");
      await addTask(otherDevice, "Remote 2");
      await syncDevices(otherDevice);
      await addTask(device, "Local");
      await signIn(device);
      return runSync;
    },
  },
  "a pull of an edit and a new task": {
    expectedTitles: ["Added", "Renamed"],
    prepare: async (device, fixture) => {
      const otherDevice = await fixture.loadDevice();
      const id = await addTask(otherDevice, "Original");
      await signIn(device);
      await syncDevices(otherDevice, device);
      await editTask(otherDevice, id, { title: "Renamed" });
      await addTask(otherDevice, "Added");
      await syncDevices(otherDevice);
      return runSync;
    },
  },
} satisfies Record<string, Operation>;

const EARLIER_TITLE = "Saved earlier";

/** What the user can see of the tasks and the allowance. */
function getVisibleState({ tasks, allowance }: TestRuntime) {
  const visibleTasks = tasks
    .getSnapshot()
    .map(({ title, dueDate, scheduledStart, completedAt, deletedAt, syncState }) =>
      JSON.stringify({ title, dueDate, scheduledStart, completedAt, deletedAt, syncState }),
    );
  return { tasks: visibleTasks.sort(), allowance: allowance.getSnapshot() };
}

async function runOperation({ prepare }: Operation, fault?: WriteFault) {
  const fixture = new SyncFixture();
  const storage = new FaultyKeyValueStore();
  const device = await fixture.loadSignedOutDevice({ storage });
  await addTask(device, EARLIER_TITLE);
  const write = await prepare(device, fixture);
  const earlierIds = device.tasks.getSnapshot().map(({ id }) => id);

  const writeOffset = storage.writtenKeys.length;
  storage.setFault(fault);
  const isAcknowledged = await write(device).then(
    () => true,
    () => false,
  );
  storage.setFault(undefined);
  const writeCount = storage.writtenKeys.length - writeOffset;
  const restart = () => loadTestRuntime({ services: device.services });
  return { device, write, restart, earlierIds, isAcknowledged, writeCount };
}

/** Runs `operation` once for each of its writes and each kind of fault. */
async function runWithEachFault(operation: Operation) {
  const { device, writeCount } = await runOperation(operation);
  expect(writeCount).toBeGreaterThan(0);
  const runs = [];
  for (const kind of ["failure", "interruption"] as const) {
    for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
      runs.push(await runOperation(operation, { kind, writeIndex }));
    }
  }
  return { runs, expectedState: getVisibleState(device) };
}

describe.each(Object.entries<Operation>(OPERATIONS))("%s", (_name, operation) => {
  test("stores each of its tasks once when no write fails", async () => {
    const { tasks } = await (await runOperation(operation)).restart();

    const titles = tasks.getSnapshot().map(({ title }) => title);
    expect(titles.sort()).toEqual([...operation.expectedTitles, EARLIER_TITLE].sort());
  });

  test("loses nothing that was acknowledged, whichever write fails", async () => {
    const { runs, expectedState } = await runWithEachFault(operation);

    for (const { restart, earlierIds, isAcknowledged } of runs) {
      const device = await restart();
      expect(device.tasks.unreadableCount).toBe(0);
      expect(earlierIds.filter((id) => device.tasks.getTask(id) === undefined)).toEqual([]);
      if (isAcknowledged) expect(getVisibleState(device)).toEqual(expectedState);
    }
  });

  test("is completed by a retry after a restart, whichever write failed", async () => {
    const { runs, expectedState } = await runWithEachFault(operation);

    for (const { restart, write } of runs) {
      await write(await restart());
      expect(getVisibleState(await restart())).toEqual(expectedState);
    }
  });

  test("is completed by a retry without a restart, whichever write failed", async () => {
    const { runs, expectedState } = await runWithEachFault(operation);

    for (const { device, restart, write } of runs) {
      await write(device);
      expect(getVisibleState(await restart())).toEqual(expectedState);
    }
  });
});

test("a repeating task is never done without its next occurrence", async () => {
  const { runs } = await runWithEachFault(OPERATIONS["the completion of a repeating task"]);

  for (const { restart } of runs) {
    const { tasks } = await restart();
    const isDone = tasks.getTask(repeatingTask.id)?.completedAt !== null;
    const hasNextOccurrence = tasks.getTask(getNextOccurrenceId(repeatingTask.id)) !== undefined;
    expect({ isDone, hasNextOccurrence }).not.toEqual({ isDone: true, hasNextOccurrence: false });
  }
});

test("the allowance counts exactly the spoken tasks that were stored", async () => {
  const { runs } = await runWithEachFault(OPERATIONS["a batch save of spoken tasks"]);

  for (const { restart } of runs) {
    const { tasks, allowance } = await restart();
    const storedCount = tasks.getSnapshot().filter(({ source }) => source === "voice").length;
    expect(allowance.getSnapshot().voiceSaved).toBe(storedCount);
  }
});
