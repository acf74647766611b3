import { isWithdrawn } from "@/domain/task/derived-task";
import type { SharedTask, Task } from "@/domain/task/task";
import { MS_PER_DAY } from "@/domain/time/interval";

import { isPending } from "./pending-tasks";

const TOMBSTONE_RETENTION_MS = 30 * MS_PER_DAY;

export function isExpiredTombstone({ deletedAt, updatedAt }: SharedTask, now: string): boolean {
  const hasExpired = (instant: string): boolean =>
    Date.parse(now) - Date.parse(instant) >= TOMBSTONE_RETENTION_MS;
  return deletedAt !== null && hasExpired(deletedAt) && hasExpired(updatedAt);
}

/** A device that has synced keeps a pending tombstone, or the other devices would keep the task. */
export function findExpiredTombstoneIds(
  tasks: readonly Task[],
  { now, hasEverSynced }: { now: string; hasEverSynced: boolean },
): string[] {
  return tasks
    .filter((task) => isExpiredTombstone(task, now) && !(hasEverSynced && isPending(task)))
    .map((task) => task.id);
}

/**
 * The tombstones to drop before this device joins an account. Those of a previous account hold its
 * deleted text. A withdrawn next occurrence would delete the account's task with the same id.
 */
export function findForeignTombstoneIds(
  tasks: readonly Task[],
  { hasEverSynced }: { hasEverSynced: boolean },
): string[] {
  return tasks
    .filter((task) => (hasEverSynced ? task.deletedAt !== null : isWithdrawn(task)))
    .map((task) => task.id);
}
