import { applyTaskEdits, type TaskEdit } from "@/domain/task/apply-task-edits";
import { createTask, type EditStamp, type TaskDraft } from "@/domain/task/create-task";
import { taskSchema, type Task } from "@/domain/task/task";
import { isTaskActive } from "@/domain/task/task-status";
import type { KeyValueStore } from "@/lib/services/key-value-store";
import { ObservableValue, type Observable } from "@/lib/storage/observable-value";
import { parseJson } from "@/lib/storage/parse-json";
import { SerialQueue } from "@/lib/storage/serial-queue";

// AsyncStorage on Android cannot read a value above 2 MB, so each task has its own key.
export const TASK_KEY_PREFIX = "task:";

function getTaskKey(id: string): string {
  return TASK_KEY_PREFIX + id;
}

export type TaskChanges = { tasks?: readonly Task[]; removedIds?: readonly string[] };

export type Undo = () => Promise<unknown>;

/**
 * The only writer of tasks. Writes run one at a time, and memory and subscribers change only after
 * storage has accepted a write. The snapshot includes deleted tasks until they are purged.
 */
export class TaskRepository implements Observable<readonly Task[]> {
  private readonly queue = new SerialQueue();
  private readonly snapshot: ObservableValue<readonly Task[]>;
  /** The keys that a failed write may have added to storage, until they are removed. */
  private readonly orphanedKeys = new Set<string>();

  private constructor(
    private readonly storage: KeyValueStore,
    private readonly getStamp: () => EditStamp,
    private readonly tasksById: Map<string, Task>,
    /** Records that failed to parse at launch. They stay in storage untouched. */
    private readonly unreadableKeys: ReadonlySet<string>,
  ) {
    this.snapshot = new ObservableValue<readonly Task[]>([...tasksById.values()]);
  }

  static async load(storage: KeyValueStore, getStamp: () => EditStamp): Promise<TaskRepository> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(TASK_KEY_PREFIX));
    const tasksById = new Map<string, Task>();
    const unreadableKeys = new Set<string>();
    for (const [key, json] of await storage.multiGet(keys)) {
      const task = parseJson(json, taskSchema);
      if (task === undefined) unreadableKeys.add(key);
      else tasksById.set(task.id, task);
    }
    return new TaskRepository(storage, getStamp, tasksById, unreadableKeys);
  }

  get unreadableCount(): number {
    return this.unreadableKeys.size;
  }

  getSnapshot = (): readonly Task[] => this.snapshot.getSnapshot();

  subscribe = (listener: () => void): (() => void) => this.snapshot.subscribe(listener);

  getTask = (id: string): Task | undefined => this.tasksById.get(id);

  /** Skips a draft whose id exists, so a repeated save adds nothing. Returns the new tasks. */
  async createTasks(drafts: readonly TaskDraft[]): Promise<Task[]> {
    const { tasks } = await this.write((stamp) => ({
      tasks: drafts
        .filter((draft) => !this.tasksById.has(draft.id))
        .map((draft) => createTask(draft, stamp)),
    }));
    return tasks;
  }

  /** Applies `edits` in one write, and returns the function that restores the previous values. */
  async editTasks(edits: readonly TaskEdit[]): Promise<Undo> {
    const { undoEdits } = await this.write((stamp) => {
      const { changedTasks, undoEdits } = applyTaskEdits(this, edits, stamp);
      return { tasks: changedTasks, undoEdits };
    });
    return () => this.editTasks(undoEdits);
  }

  /**
   * Stores what `buildChanges` returns, and resolves with it. `buildChanges` runs when earlier
   * writes have finished, so what it reads from this repository is current.
   */
  write<Changes extends TaskChanges>(
    buildChanges: (stamp: EditStamp) => Changes,
  ): Promise<Changes> {
    return this.queue.run(async () => {
      const changes = buildChanges(this.getStamp());
      await this.storeChanges(changes);
      return changes;
    });
  }

  private async removeOrphanedKeys(): Promise<void> {
    if (this.orphanedKeys.size === 0) return;
    try {
      await this.storage.multiRemove([...this.orphanedKeys]);
      this.orphanedKeys.clear();
    } catch {
      // The next write tries again.
    }
  }

  private async storeBatch(tasks: readonly Task[]): Promise<void> {
    try {
      await this.storage.multiSet(tasks.map((task) => [getTaskKey(task.id), JSON.stringify(task)]));
    } catch (error) {
      for (const { id } of tasks) {
        const wasStored = this.tasksById.has(id) || this.unreadableKeys.has(getTaskKey(id));
        if (!wasStored) this.orphanedKeys.add(getTaskKey(id));
      }
      await this.removeOrphanedKeys();
      throw error;
    }
    for (const task of tasks) {
      this.tasksById.set(task.id, task);
      this.orphanedKeys.delete(getTaskKey(task.id));
    }
  }

  private async storeChanges({ tasks = [], removedIds = [] }: TaskChanges): Promise<void> {
    await this.removeOrphanedKeys();
    let hasChanged = false;
    try {
      // multiSet is not atomic on iOS. Active tasks are stored before any task is completed, deleted
      // or removed, so an interruption cannot lose a next occurrence or a replacement.
      const batches = [tasks.filter(isTaskActive), tasks.filter((task) => !isTaskActive(task))];
      for (const batch of batches.filter(({ length }) => length > 0)) {
        await this.storeBatch(batch);
        hasChanged = true;
      }
      if (removedIds.length > 0) {
        await this.storage.multiRemove(removedIds.map(getTaskKey));
        removedIds.forEach((id) => this.tasksById.delete(id));
        hasChanged = true;
      }
    } finally {
      if (hasChanged) this.snapshot.set([...this.tasksById.values()]);
    }
  }
}
