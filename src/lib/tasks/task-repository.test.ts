import { randomUUID } from "node:crypto";

import { TaskRepository } from "./task-repository";
import { FaultyKeyValueStore } from "../../../test/fakes/FaultyKeyValueStore";
import { InMemoryKeyValueStore } from "../../../test/fakes/InMemoryKeyValueStore";

const getStamp = () => ({ instant: "2027-02-10T09:00:00.000Z", deviceId: "test-device" });
const buildDraft = (overrides = {}) => ({
  id: randomUUID(),
  title: "Call plumber",
  source: "typed" as const,
  ...overrides,
});

async function createRepository(storage = new InMemoryKeyValueStore()) {
  const repository = await TaskRepository.load(storage, getStamp);
  const [task] = await repository.createTasks([buildDraft()]);
  return { storage, repository, task: task! };
}

test("a saved task is there after a restart", async () => {
  const { storage, task } = await createRepository();

  expect((await TaskRepository.load(storage, getStamp)).getSnapshot()).toEqual([task]);
});

test("an edit writes only the key of its task", async () => {
  const { storage, repository, task } = await createRepository();
  await repository.createTasks([buildDraft(), buildDraft()]);
  storage.writtenKeys.length = 0;

  await repository.editTasks([{ id: task.id, changes: { completedAt: getStamp().instant } }]);

  expect(storage.writtenKeys).toEqual([`task:${task.id}`]);
});

test("saving the same draft twice makes one task", async () => {
  const { repository, task } = await createRepository();

  await repository.createTasks([buildDraft({ id: task.id })]);

  expect(repository.getSnapshot()).toHaveLength(1);
});

test("simultaneous edits of one task both survive", async () => {
  const { repository, task } = await createRepository();

  await Promise.all([
    repository.editTasks([{ id: task.id, changes: { notes: "Kitchen tap" } }]),
    repository.editTasks([{ id: task.id, changes: { priority: "high" } }]),
  ]);

  expect(repository.getTask(task.id)).toMatchObject({ notes: "Kitchen tap", priority: "high" });
});

test("Undo restores the edited field and keeps a later edit of another", async () => {
  const { repository, task } = await createRepository();
  const undo = await repository.editTasks([{ id: task.id, changes: { priority: "high" } }]);
  await repository.editTasks([{ id: task.id, changes: { notes: "Kitchen tap" } }]);

  await undo();

  expect(repository.getTask(task.id)).toMatchObject({ notes: "Kitchen tap", priority: "medium" });
});

test("a failed write rejects and leaves the task as it was", async () => {
  const { storage, repository, task } = await createRepository();
  storage.isFull = true;

  await expect(repository.editTasks([{ id: task.id, changes: { notes: "Lost" } }])).rejects.toThrow(
    "storage is full",
  );
  expect(repository.getSnapshot()).toEqual([task]);
});

test("a batch that failed halfway and was captured again is there once after a restart", async () => {
  const storage = new FaultyKeyValueStore();
  const { repository } = await createRepository(storage);
  const buildBatch = () => [buildDraft({ title: "Pay rent" }), buildDraft({ title: "Buy milk" })];
  storage.setFault({ kind: "interruption", writeIndex: 1 });
  await expect(repository.createTasks(buildBatch())).rejects.toThrow("interruption");
  storage.setFault(undefined);

  await repository.createTasks(buildBatch());

  const tasks = (await TaskRepository.load(storage, getStamp)).getSnapshot();
  expect(tasks.map(({ title }) => title)).toEqual(["Call plumber", "Pay rent", "Buy milk"]);
});

test("an unreadable record does not stop the others", async () => {
  const { storage, task } = await createRepository(
    new InMemoryKeyValueStore({ "task:damaged": "{" }),
  );

  const repository = await TaskRepository.load(storage, getStamp);

  expect([repository.getSnapshot(), repository.unreadableCount]).toEqual([[task], 1]);
});

test("an unreadable record stays in storage", async () => {
  const { storage } = await createRepository(new InMemoryKeyValueStore({ "task:damaged": "{" }));

  expect(storage.values.get("task:damaged")).toBe("{");
});

test("an unreadable record stays in storage after a failed attempt to replace it", async () => {
  const draft = buildDraft();
  const storage = new FaultyKeyValueStore({ [`task:${draft.id}`]: "{" });
  const { repository } = await createRepository(storage);
  storage.setFault({ kind: "failure", writeIndex: 0 });
  await expect(repository.createTasks([draft])).rejects.toThrow("failure");

  await repository.createTasks([buildDraft()]);

  expect(storage.values.get(`task:${draft.id}`)).toBe("{");
});

test("a batch that failed halfway leaves none of its tasks after a restart", async () => {
  const storage = new FaultyKeyValueStore();
  const { repository, task } = await createRepository(storage);
  storage.setFault({ kind: "failure", writeIndex: 1 });

  await expect(repository.createTasks([buildDraft(), buildDraft()])).rejects.toThrow("failure");

  expect((await TaskRepository.load(storage, getStamp)).getSnapshot()).toEqual([task]);
});

test("a write without changes succeeds while storage is still full after a failed save", async () => {
  const { storage, repository } = await createRepository();
  storage.isFull = true;
  await expect(repository.createTasks([buildDraft()])).rejects.toThrow("storage is full");

  await expect(repository.write(() => ({}))).resolves.toEqual({});
});

test("a task that a retry has saved is not removed as the remains of its failed save", async () => {
  const storage = new FaultyKeyValueStore();
  const { repository } = await createRepository(storage);
  const draft = buildDraft();
  storage.setFault({ kind: "interruption", writeIndex: 0 });
  await expect(repository.createTasks([draft])).rejects.toThrow("interruption");
  storage.setFault({ kind: "failure", writeIndex: 0 });
  await repository.createTasks([draft]);

  await repository.createTasks([buildDraft()]);

  expect(storage.values.has(`task:${draft.id}`)).toBe(true);
});
