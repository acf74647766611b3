import type { EditStamp } from "@/domain/task/create-task";
import { isUserTimestamp } from "@/domain/task/derived-task";
import { editTask } from "@/domain/task/edit-task";
import type { SharedTask, Task } from "@/domain/task/task";

export const CONFLICT_FIELD_NAMES = ["title", "notes"] as const;

type ConflictFieldName = (typeof CONFLICT_FIELD_NAMES)[number];

/** A device that has the task also had its first text, so replacing that text loses nothing. */
function hasUnsyncedEdit(task: Task, name: ConflictFieldName): boolean {
  const stamp = task.fieldUpdatedAt[name];
  return task.pendingFields.includes(name) && stamp !== task.createdAt && isUserTimestamp(stamp);
}

/** The text of `localTask` that `serverTask` replaces, with any that is still unresolved. */
export function findConflictText(localTask: Task, serverTask: SharedTask): Task["conflictText"] {
  const entries = CONFLICT_FIELD_NAMES.flatMap((name) => {
    const hasLostEdit = hasUnsyncedEdit(localTask, name) && localTask[name] !== serverTask[name];
    const text = hasLostEdit ? localTask[name] : localTask.conflictText?.[name];
    return text === undefined || text === serverTask[name] ? [] : [[name, text]];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

export function discardConflictText(task: Task): Task {
  const syncState = task.syncState === "conflict" ? "synced" : task.syncState;
  return { ...task, syncState, conflictText: undefined };
}

/** Makes the losing text a new edit, which outranks the text that won. */
export function restoreConflictText(task: Task, stamp: EditStamp): Task {
  return editTask(discardConflictText(task), task.conflictText ?? {}, stamp);
}
