import type { Task } from "@/domain/task/task";

const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export function isPending(task: Task): boolean {
  return task.syncState === "pending";
}

/** A task that the server refused waits for an edit, since it would be refused again. */
export function isReadyToPush(task: Task): boolean {
  return isPending(task) && task.rejectionMessage === undefined;
}

/** Returns the tasks that change. `pendingFields` stays, because no field was edited. */
export function markAllPending(tasks: readonly Task[]): Task[] {
  return tasks
    .filter((task) => !isPending(task))
    .map((task) => ({ ...task, syncState: "pending" }));
}

/** A device that has synced keeps a pending tombstone, or the other devices would keep the task. */
export function findExpiredTombstoneIds(
  tasks: readonly Task[],
  { now, hasEverSynced }: { now: string; hasEverSynced: boolean },
): string[] {
  const cutoff = new Date(Date.parse(now) - TOMBSTONE_RETENTION_MS).toISOString();
  return tasks
    .filter((task) => task.deletedAt !== null && task.deletedAt <= cutoff)
    .filter((task) => task.updatedAt <= cutoff && !(hasEverSynced && isPending(task)))
    .map((task) => task.id);
}
