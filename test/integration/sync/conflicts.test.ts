import { discardConflictText, restoreConflictText } from "@/domain/sync/conflict";
import { createDerivedTask } from "@/domain/task/derived-task";
import type { TaskFields } from "@/domain/task/task";

import { addTask, editTask, syncDevices, SyncFixture } from "./sync-devices";

let fixture: SyncFixture;
beforeEach(() => {
  fixture = new SyncFixture();
});

/** `first` makes the earlier edit and syncs it last. */
async function editOnBothDevices(earlier: Partial<TaskFields>, later: Partial<TaskFields>) {
  const { first, second, id } = await fixture.shareTask({ notes: "Kitchen tap" });
  await editTask(first, id, earlier);
  fixture.advanceTime(1000);
  await editTask(second, id, later);
  await syncDevices(second, first);
  return { first, second, id };
}

test("an unsynced title that loses is kept as a conflict", async () => {
  const { first, id } = await editOnBothDevices({ title: "Mine" }, { title: "Theirs" });

  expect(first.tasks.getTask(id)).toMatchObject({
    title: "Theirs",
    syncState: "conflict",
    conflictText: { title: "Mine" },
  });
});

test("clearing the notes can lose a conflict too", async () => {
  const { first, id } = await editOnBothDevices({ notes: "" }, { notes: "Theirs" });

  expect(first.tasks.getTask(id)?.conflictText).toEqual({ notes: "" });
});

test.each<[string, Partial<TaskFields>, Partial<TaskFields>]>([
  ["a lost priority", { priority: "low" }, { priority: "high" }],
  ["a remote change of a field that was not edited here", { priority: "low" }, { title: "Theirs" }],
  ["the same text on both devices", { title: "Same" }, { title: "Same" }],
])("%s is not a conflict", async (_name, earlier, later) => {
  const { first, id } = await editOnBothDevices(earlier, later);

  expect(first.tasks.getTask(id)).toMatchObject({ ...later, syncState: "synced" });
});

test("a new task whose confirmation was lost takes a later rename without a conflict", async () => {
  const first = await fixture.loadDevice();
  const second = await fixture.loadDevice();
  const id = await addTask(first, "Call plumber");
  fixture.interceptRequest("POST /sync/push", () => Promise.reject(new Error("connection reset")));
  await first.sync.run();
  await syncDevices(second);
  await editTask(second, id, { title: "Theirs" });

  await syncDevices(second, first);

  expect(first.tasks.getTask(id)).toMatchObject({ title: "Theirs", syncState: "synced" });
});

test("a generated copy of a task takes the other device's rename without a conflict", async () => {
  const devices = [await fixture.loadDevice(), await fixture.loadDevice()] as const;
  const [first, second] = devices;
  const draft = { id: first.services.createId(), title: "Water plants", source: "typed" } as const;
  for (const { tasks } of devices) {
    await tasks.write((stamp) => ({ tasks: [createDerivedTask(draft, stamp)] }));
  }
  await editTask(second, draft.id, { title: "Theirs" });

  await syncDevices(second, first);

  expect(first.tasks.getTask(draft.id)).toMatchObject({ title: "Theirs", syncState: "synced" });
});

test("the losing text outlasts later changes from both devices", async () => {
  const { first, second, id } = await editOnBothDevices({ title: "Mine" }, { title: "Theirs" });
  await editTask(second, id, { priority: "high" });
  await syncDevices(second, first);
  await editTask(first, id, { durationMin: 60 });

  await syncDevices(first);

  expect(first.tasks.getTask(id)).toMatchObject({
    syncState: "conflict",
    conflictText: { title: "Mine" },
  });
});

test("restored text reaches the other device", async () => {
  const { first, second, id } = await editOnBothDevices({ title: "Mine" }, { title: "Theirs" });

  await first.tasks.write((stamp) => ({
    tasks: [restoreConflictText(first.tasks.getTask(id)!, stamp)],
  }));
  await syncDevices(first, second);

  expect(first.tasks.getTask(id)?.syncState).toBe("synced");
  expect(second.tasks.getTask(id)?.title).toBe("Mine");
});

test("discarding the losing text keeps an edit that is still pending", async () => {
  const { first, id } = await editOnBothDevices({ title: "Mine" }, { title: "Theirs" });
  await editTask(first, id, { priority: "high" });

  const task = discardConflictText(first.tasks.getTask(id)!);

  expect(task).toMatchObject({ title: "Theirs", syncState: "pending", conflictText: undefined });
});
