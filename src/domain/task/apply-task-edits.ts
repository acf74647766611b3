import { updateNextOccurrence, type TaskReader } from "@/domain/recurrence/next-occurrence";

import type { EditStamp } from "./create-task";
import { editTask, pickChangedFields } from "./edit-task";
import type { GetTask, Task, TaskFields } from "./task";

export type TaskEdit = { id: string; changes: Partial<TaskFields> };

type EditResult = {
  /** The edited tasks, and the next occurrences that their completion or reopening changed. */
  changedTasks: Task[];
  /** The edits that restore the previous values. */
  undoEdits: TaskEdit[];
};

/** `edits` holds at most one edit a task. An edit of a task that no longer exists is skipped. */
export function applyTaskEdits(
  { getTask, getSnapshot }: TaskReader,
  edits: readonly TaskEdit[],
  stamp: EditStamp,
): EditResult {
  const changedTasksById = new Map<string, Task>();
  const undoEdits: TaskEdit[] = [];
  const getCurrentTask: GetTask = (id) => changedTasksById.get(id) ?? getTask(id);

  for (const { id, changes } of edits) {
    const task = getCurrentTask(id);
    if (task === undefined) continue;
    const editedTask = editTask(task, changes, stamp);
    if (editedTask === task) continue;
    changedTasksById.set(id, editedTask);
    undoEdits.push({ id, changes: pickChangedFields(editedTask, task) });
    const nextTask = updateNextOccurrence(
      { getTask: getCurrentTask, getSnapshot },
      { task, editedTask },
      stamp,
    );
    if (nextTask !== undefined) changedTasksById.set(nextTask.id, nextTask);
  }
  return { changedTasks: [...changedTasksById.values()], undoEdits };
}
