// Devices that import the same file create tasks with the same ids, and an offline device cannot
// know what the account holds. So an import and its Undo set `deletedAt` without a new stamp, which
// cannot change a task that the server has. The push returns that task, and `shouldOverrideServer`
// decides whether a second push changes it.
import type { EditStamp, TaskDraft } from "./create-task";
import { createDerivedTask, refreshDerivedTask } from "./derived-task";
import type { SharedTask, Task } from "./task";

function setDeletedAtWithoutStamp(task: Task, deletedAt: string | null): Task {
  return { ...task, deletedAt, syncState: "pending", rejectionMessage: undefined };
}

/** When `tombstone` holds the id, it is revived, and the fields that the user edited stay. */
export function createImportedTask(
  draft: TaskDraft,
  tombstone: Task | undefined,
  stamp: EditStamp,
): Task {
  const task = tombstone
    ? setDeletedAtWithoutStamp(refreshDerivedTask(tombstone, draft, stamp), null)
    : createDerivedTask(draft, stamp);
  // The server may have purged the same id after an earlier import.
  return { ...task, importedAt: stamp.instant, isRestored: true };
}

export function withdrawImportedTask(task: Task, deletedAt: string): Task {
  return setDeletedAtWithoutStamp(task, deletedAt);
}

/** An import outranks the deletion that it replaced on this device, and any earlier one. */
function isImportedAfterDeletion(task: Task, importedAt: string, tombstone: SharedTask): boolean {
  const deletionStamp = tombstone.fieldUpdatedAt.deletedAt;
  return deletionStamp === task.fieldUpdatedAt.deletedAt || deletionStamp < importedAt;
}

/** `serverTask` is the copy that this device uploaded, and no other device has changed it since. */
function isOwnCopy(task: Task, serverTask: SharedTask): boolean {
  return (
    serverTask.createdAt === task.createdAt &&
    serverTask.deviceId === task.deviceId &&
    serverTask.fieldUpdatedAt.deletedAt === task.fieldUpdatedAt.deletedAt
  );
}

/** Whether the import of `task`, or its Undo, must replace the `deletedAt` of `serverTask`. */
export function shouldOverrideServer(task: Task, serverTask: SharedTask): boolean {
  if (task.importedAt === undefined) return false;
  return task.deletedAt === null
    ? serverTask.deletedAt !== null && isImportedAfterDeletion(task, task.importedAt, serverTask)
    : serverTask.deletedAt === null && isOwnCopy(task, serverTask);
}
