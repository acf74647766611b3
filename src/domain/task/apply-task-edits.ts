import type { EditStamp } from "./create-task";
import { editTask, pickChangedFields } from "./edit-task";
import type { Task, TaskFields } from "./task";

export type TaskEdit = { id: string; changes: Partial<TaskFields> };

type EditResult = {
  changedTasks: Task[];
  /** The edits that restore the previous values. */
  undoEdits: TaskEdit[];
};

/** `edits` holds at most one edit a task. An edit of a task that no longer exists is skipped. */
export function applyTaskEdits(
  getTask: (id: string) => Task | undefined,
  edits: readonly TaskEdit[],
  stamp: EditStamp,
): EditResult {
  const result: EditResult = { changedTasks: [], undoEdits: [] };
  for (const { id, changes } of edits) {
    const task = getTask(id);
    if (task === undefined) continue;
    const editedTask = editTask(task, changes, stamp);
    if (editedTask === task) continue;
    result.changedTasks.push(editedTask);
    result.undoEdits.push({ id, changes: pickChangedFields(editedTask, task) });
  }
  return result;
}
