import { matchesSentTask, mergeTask } from "./merge-task.js";
import type { PushResult, SyncTask } from "./schemas.js";

export const MAX_ACTIVE_TASK_COUNT = 50_000;

export type InvalidResult = Extract<PushResult, { status: "invalid" }>;

type AccountState = {
  activeTaskCount: number;
  /** The stored tasks that the push names, by id. A purged id maps to null. */
  storedTasks: ReadonlyMap<string, SyncTask | null>;
};

type PushPlan = { results: PushResult[]; changedTasks: SyncTask[]; activeTaskCount: number };

function countActive(task: SyncTask | undefined): number {
  return task?.deletedAt === null ? 1 : 0;
}

/** Decides each item's result in order, so a repeated id merges with its earlier occurrence. */
export function planPush(items: (SyncTask | InvalidResult)[], account: AccountState): PushPlan {
  const changedTasks = new Map<string, SyncTask>();
  let { activeTaskCount } = account;

  const results = items.map((item): PushResult => {
    if ("status" in item) return item;

    const stored = changedTasks.get(item.id) ?? account.storedTasks.get(item.id);
    if (stored === null) return { status: "purged" };
    if (!stored && item.deletedAt === null && activeTaskCount >= MAX_ACTIVE_TASK_COUNT) {
      return { status: "quotaExceeded" };
    }

    const task = mergeTask(stored, item);
    if (task !== stored) {
      changedTasks.set(task.id, task);
      activeTaskCount += countActive(task) - countActive(stored);
    }
    return matchesSentTask(task, item) ? { status: "saved" } : { status: "merged", task };
  });

  return { results, changedTasks: [...changedTasks.values()], activeTaskCount };
}
