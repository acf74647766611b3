import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { toSharedTask } from "@/domain/sync/reconcile";
import { editTask } from "@/domain/task/edit-task";
import type { Task, TaskFields } from "@/domain/task/task";
import type { ApiTypes } from "@/lib/api/response-schemas";
import { createSession, createSessionApi } from "@/lib/api/sync-api";
import { importRows } from "@/lib/import/import-rows";
import { readCsv } from "@/lib/import/read-csv";
import type { SyncServer } from "@/lib/services/sync-server";

import { startRealServer } from "./start-real-server";
import { addTasks, getTitles, signIn, syncDevices } from "./sync-devices";
import { InMemorySyncServer } from "../../InMemorySyncServer";
import { buildTask } from "../../support/build-task";
import { loadTestRuntime } from "../../support/load-test-runtime";

const EARLIER = "2027-02-10T09:00:00.000Z";
const LATER = "2027-02-10T10:00:00.000Z";

function applyEdit(task: Task, changes: Partial<TaskFields>, instant: string): Task {
  return editTask(task, changes, { instant, deviceId: `device-${instant}` });
}

const startInMemoryServer = async () =>
  Object.assign(new InMemorySyncServer(), { stop: async () => undefined });

describe.each([
  ["InMemorySyncServer", startInMemoryServer],
  ["the real server", startRealServer],
])("%s", (_name, startServer) => {
  let server: SyncServer & { stop: () => Promise<unknown> };
  let account: Awaited<ReturnType<typeof openAccount>>;
  let task: Task;

  const requestSession = (idToken: string) =>
    createSession(server, { provider: "apple", idToken, nonce: "test-nonce" });

  async function openAccount(subject: string = randomUUID()) {
    const { sessionToken, accountId } = await requestSession(`test:${subject}`);
    const api = createSessionApi(server, sessionToken);
    const { epoch } = await api.pull(null);
    const pushRaw = (tasks: object[]) =>
      api.push({ epoch, tasks: tasks as ApiTypes["SyncTask"][] });
    const push = (...tasks: Task[]) => pushRaw(tasks.map(toSharedTask));
    return { subject, accountId, api, epoch, push, pushRaw };
  }

  async function loadDevice() {
    const services = { syncServer: server as unknown as InMemorySyncServer };
    const device = await loadTestRuntime({ services });
    await signIn(device, account.subject);
    return device;
  }

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server?.stop());
  beforeEach(async () => {
    account = await openAccount();
    task = buildTask();
  });
  afterEach(async () => (await openAccount(account.subject)).api.deleteAccount());

  test("refuses an ID token that it cannot verify", async () => {
    await expect(requestSession("forged")).rejects.toMatchObject({ failure: "unauthorized" });
  });

  test("refuses a session that has ended", async () => {
    await account.api.deleteSession();

    await expect(account.api.pull(null)).rejects.toMatchObject({ failure: "unauthorized" });
  });

  test("returns a pushed task unchanged", async () => {
    const recurrence = { anchorDate: "2027-02-10", frequency: "weekly", interval: 2 } as const;
    const changes = { notes: "Größe 👨‍👩‍👧\n'; --", dueDate: "2027-02-10", scheduledStart: LATER };
    const editedTask = applyEdit(task, { ...changes, recurrence }, EARLIER);

    expect(await account.push(editedTask)).toEqual([{ status: "saved" }]);
    expect((await account.api.pull(null)).tasks).toEqual([toSharedTask(editedTask)]);
  });

  test("does not count a repeated push as a change", async () => {
    await account.push(task);
    const { nextSince } = await account.api.pull(null);

    expect(await account.push(task)).toEqual([{ status: "saved" }]);
    expect(await account.api.pull(nextSince)).toMatchObject({ tasks: [], nextSince });
  });

  test("merges by field, and names the latest editor", async () => {
    await account.push(applyEdit(task, { title: "Later" }, LATER));

    const results = await account.push(
      applyEdit(task, { title: "Earlier", notes: "Kept" }, EARLIER),
    );

    const expected = {
      title: "Later",
      notes: "Kept",
      updatedAt: LATER,
      deviceId: `device-${LATER}`,
    };
    expect(results).toMatchObject([{ status: "merged", task: expected }]);
  });

  test("keeps the stored value on a tie", async () => {
    await account.push(applyEdit(task, { title: "First" }, LATER));

    const results = await account.push(applyEdit(task, { title: "Second" }, LATER));

    expect(results).toMatchObject([{ status: "merged", task: { title: "First" } }]);
  });

  test("reports a change with an old stamp to a device that has a newer cursor", async () => {
    await account.push(applyEdit(task, { title: "Later" }, LATER));
    const { nextSince } = await account.api.pull(null);

    await account.push(applyEdit(task, { deletedAt: EARLIER }, EARLIER));

    expect((await account.api.pull(nextSince)).tasks).toMatchObject([{ deletedAt: EARLIER }]);
  });

  test("holds a task without recurrence, which the app reads as none since 1970", async () => {
    const { fieldUpdatedAt } = task;
    await account.pushRaw([
      {
        ...toSharedTask(task),
        recurrence: undefined,
        fieldUpdatedAt: { ...fieldUpdatedAt, recurrence: undefined },
      },
    ]);

    expect((await account.api.pull(null)).tasks).toMatchObject([
      { recurrence: null, fieldUpdatedAt: { recurrence: "1970-01-01T00:00:00.000Z" } },
    ]);
  });

  test.each([
    ["NUL", { notes: "\0" }],
    ["a lone surrogate", { title: "\ud83d" }],
    ["a local field", { syncState: "pending" }],
  ])("refuses a task with %s and saves the next", async (_fault, fields) => {
    const results = await account.pushRaw([
      { ...toSharedTask(buildTask()), ...fields },
      toSharedTask(task),
    ]);

    expect(results.map(({ status }) => status)).toEqual(["invalid", "saved"]);
  });

  test("answers 409 to a push with another epoch", async () => {
    const push = account.api.push({ epoch: randomUUID(), tasks: [toSharedTask(task)] });

    await expect(push).rejects.toMatchObject({ httpStatus: 409 });
  });

  test("answers 400 to a push of 501 tasks", async () => {
    const push = account.push(...Array.from({ length: 501 }, () => buildTask()));

    await expect(push).rejects.toMatchObject({ httpStatus: 400 });
  });

  test("answers 400 to a cursor that is not an instant", async () => {
    await expect(account.api.pull("yesterday")).rejects.toMatchObject({ httpStatus: 400 });
  });

  test("keeps the same task id apart in two accounts", async () => {
    const otherAccount = await openAccount();
    await account.push(task);

    await otherAccount.push(applyEdit(task, { title: "Other" }, LATER));

    expect((await account.api.pull(null)).tasks).toMatchObject([{ title: task.title }]);
    await otherAccount.api.deleteAccount();
  });

  test("gives an erased account the same id, a new epoch and no tasks", async () => {
    await account.push(task);
    await account.api.deleteAccount();

    const { accountId, epoch, api } = await openAccount(account.subject);

    expect(accountId).toBe(account.accountId);
    expect(epoch).not.toBe(account.epoch);
    expect((await api.pull(null)).tasks).toEqual([]);
  });

  test("carries imported tasks and next occurrences, whose stamps are in 1970", async () => {
    const [first, second] = [await loadDevice(), await loadDevice()];
    const text = readFileSync("test/fixtures/import/ticktick.csv", "utf8");
    await importRows(first, (await readCsv(text, new Date(EARLIER))).rows);
    const { id } = first.tasks.getSnapshot().find(({ recurrence }) => recurrence !== null)!;
    await first.tasks.editTasks([{ id, changes: { completedAt: LATER } }]);

    await syncDevices(first, second);

    expect(second.tasks.getSnapshot()).toHaveLength(5);
    expect(new Set(second.tasks.getSnapshot().map(toSharedTask))).toEqual(
      new Set(first.tasks.getSnapshot().map(toSharedTask)),
    );
  });

  test("lets Undo remove an import only on the device that added it", async () => {
    const [first, second] = [await loadDevice(), await loadDevice()];
    const { rows } = await readCsv("TYPE,CONTENT,PRIORITY\ntask,Call plumber,4", new Date(EARLIER));
    const [undoFirst, undoSecond] = [await importRows(first, rows), await importRows(second, rows)];
    await syncDevices(first, second);

    await undoSecond();
    await syncDevices(second, first);
    expect(getTitles(first.tasks.getSnapshot())).toEqual(["Call plumber"]);

    await undoFirst();
    await syncDevices(first, second);
    expect(getTitles(second.tasks.getSnapshot())).toEqual([]);
  });

  test("carries 1,200 tasks from one engine to another", async () => {
    const [first, second] = [await loadDevice(), await loadDevice()];
    await addTasks(first, 1200);

    await syncDevices(first, second);

    expect(second.tasks.getSnapshot()).toEqual(first.tasks.getSnapshot());
  });
});
