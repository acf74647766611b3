import { isReadyToPush } from "@/domain/sync/pending-tasks";
import { reconcilePush, toSharedTask } from "@/domain/sync/reconcile";
import type { Task } from "@/domain/task/task";
import type { SessionApi } from "@/lib/api/sync-api";
import { SyncError } from "@/lib/api/sync-error";

import type { SyncContext } from "./sync-context";

const MAX_BATCH_TASK_COUNT = 500;
// Uploads within the request timeout at about 200 kbit/s.
export const MAX_BATCH_BYTES = 350_000;

function takeBatch(tasks: readonly Task[]): Task[] {
  const encoder = new TextEncoder();
  const batch: Task[] = [];
  let byteCount = 0;
  for (const task of tasks.slice(0, MAX_BATCH_TASK_COUNT)) {
    // The stored task is a little larger than the one sent, which leaves room for the envelope.
    byteCount += encoder.encode(JSON.stringify(task)).length;
    if (byteCount > MAX_BATCH_BYTES && batch.length > 0) break;
    batch.push(task);
  }
  return batch;
}

/** Sends each pending task once, including those that are edited while it runs. */
export async function pushChanges(
  { tasks }: SyncContext,
  api: SessionApi,
  epoch: string,
): Promise<void> {
  const attemptedTasks = new Set<Task>();
  let isQuotaExceeded = false;

  while (true) {
    const unsentTasks = tasks
      .getSnapshot()
      .filter((task) => isReadyToPush(task) && !attemptedTasks.has(task));
    if (unsentTasks.length === 0) break;

    // Deletions go first, because in a full account they make room for new tasks.
    const sentTasks = takeBatch([
      ...unsentTasks.filter((task) => task.deletedAt !== null),
      ...unsentTasks.filter((task) => task.deletedAt === null),
    ]);
    sentTasks.forEach((task) => attemptedTasks.add(task));
    const results = await api.push({ epoch, tasks: sentTasks.map(toSharedTask) });
    await tasks.write((stamp) => reconcilePush(tasks.getTask, { sentTasks, results }, stamp));
    isQuotaExceeded ||= results.some(({ status }) => status === "quotaExceeded");
  }

  if (isQuotaExceeded) throw new SyncError("storageFull", "the account's task quota is exceeded");
}
