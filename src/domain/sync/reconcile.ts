import type { EditStamp } from "@/domain/task/create-task";
import { getLowestStamp, hasUserEdits, isWithdrawn } from "@/domain/task/derived-task";
import { editTask, pickChangedFields } from "@/domain/task/edit-task";
import { getReplacementId } from "@/domain/task/replacement-id";
import {
  sharedTaskSchema,
  TASK_FIELD_NAMES,
  type GetTask,
  type SharedTask,
  type Task,
} from "@/domain/task/task";

import { findConflictText } from "./conflict";
import { isPending } from "./pending-tasks";
import type { PulledChanges, PushResult } from "./sync-messages";
import { isExpiredTombstone } from "./tombstones";

type LocalChanges = { tasks: Task[]; removedIds: string[] };

/** Leaves out the fields that belong to this device. */
export function toSharedTask(task: Task): SharedTask {
  return sharedTaskSchema.parse(task);
}

function adoptServerTask(localTask: Task | undefined, serverTask: SharedTask): Task {
  const conflictText = localTask && findConflictText(localTask, serverTask);
  const syncState = conflictText ? "conflict" : "synced";
  const importKey = localTask?.importKey;
  return { ...serverTask, syncState, pendingFields: [], conflictText, importKey };
}

function isSameVersion(localTask: Task, serverTask: SharedTask): boolean {
  return (
    TASK_FIELD_NAMES.every(
      (name) => localTask.fieldUpdatedAt[name] === serverTask.fieldUpdatedAt[name],
    ) && Object.keys(pickChangedFields(localTask, serverTask)).length === 0
  );
}

/** A pending task is left alone, since the push that follows merges it on the server. */
function shouldAdopt(localTask: Task | undefined, serverTask: SharedTask): boolean {
  if (localTask === undefined) return true;
  return !isPending(localTask) && !isSameVersion(localTask, serverTask);
}

export function reconcilePull(getTask: GetTask, pulled: PulledChanges): LocalChanges {
  return {
    tasks: pulled.tasks.flatMap((serverTask) => {
      const task = getTask(serverTask.id);
      return shouldAdopt(task, serverTask) ? [adoptServerTask(task, serverTask)] : [];
    }),
    removedIds: pulled.purgedIds.filter((id) => {
      const task = getTask(id);
      return task !== undefined && !isPending(task);
    }),
  };
}

function isRestoredHere(task: Task): boolean {
  return task.isRestored === true && task.deletedAt === null;
}

function reconcileMergedTask(task: Task, serverTask: SharedTask, stamp: EditStamp): Task {
  const mergedTask = adoptServerTask(task, serverTask);
  // One device took back the creation of a task that the user has edited on another.
  if (isWithdrawn(serverTask) && hasUserEdits(serverTask)) {
    return editTask(mergedTask, { deletedAt: null }, getLowestStamp(stamp));
  }
  // The server counts a tombstone's age from its upload, so it can hold one that this device has
  // purged. A restore outranks that tombstone, as it does a purged one.
  if (isRestoredHere(task) && isExpiredTombstone(serverTask, stamp.instant)) {
    return editTask(mergedTask, { deletedAt: null }, stamp);
  }
  return mergedTask;
}

/** A task that the user restored moves to its replacement id, where the server merges it. */
function reconcilePurgedTask(getTask: GetTask, task: Task): LocalChanges {
  if (!isRestoredHere(task)) return { tasks: [], removedIds: [task.id] };

  const id = getReplacementId(task.id);
  const existingTask = getTask(id);
  // Moving now would overwrite unsynced edits, so the task waits for the next sync.
  if (existingTask !== undefined && isPending(existingTask)) return { tasks: [], removedIds: [] };
  const conflictText = task.conflictText ?? existingTask?.conflictText;
  return { tasks: [{ ...task, id, conflictText }], removedIds: [task.id] };
}

type Push = { sentTasks: readonly Task[]; results: readonly PushResult[] };

/** `results` answers `sentTasks` by index. A task that changed after it was sent stays pending. */
export function reconcilePush(
  getTask: GetTask,
  { sentTasks, results }: Push,
  stamp: EditStamp,
): LocalChanges {
  const changes: LocalChanges = { tasks: [], removedIds: [] };
  sentTasks.forEach((sentTask, taskIndex) => {
    const result = results[taskIndex];
    const task = getTask(sentTask.id);
    if (task === undefined || result === undefined) return;

    if (result.status === "purged") {
      const { tasks, removedIds } = reconcilePurgedTask(getTask, task);
      changes.tasks.push(...tasks);
      changes.removedIds.push(...removedIds);
    }
    // Tasks are immutable, so any write since the push has replaced the object.
    if (task !== sentTask) return;
    if (result.status === "saved") changes.tasks.push(adoptServerTask(task, toSharedTask(task)));
    if (result.status === "merged") {
      changes.tasks.push(reconcileMergedTask(task, result.task, stamp));
    }
    if (result.status === "invalid") {
      changes.tasks.push({ ...task, rejectionMessage: result.message });
    }
  });
  return changes;
}
