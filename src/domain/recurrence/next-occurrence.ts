import type { EditStamp, TaskDraft } from "@/domain/task/create-task";
import {
  createDerivedTask,
  hasUserEdits,
  isUserTimestamp,
  isWithdrawn,
  refreshDerivedTask,
} from "@/domain/task/derived-task";
import { editTask } from "@/domain/task/edit-task";
import { getReplacementId } from "@/domain/task/replacement-id";
import { taskFieldsSchema, type GetTask, type Task } from "@/domain/task/task";
import { toInstant } from "@/domain/time/local-date";

import { getNextOccurrenceDate, getSeriesTime } from "./occurrence-dates";
import { getNextOccurrenceId } from "./occurrence-id";

export type TaskReader = { getTask: GetTask; getSnapshot: () => readonly Task[] };

function findNextOccurrence(getTask: GetTask, task: Task): Task | undefined {
  const id = getNextOccurrenceId(task.id);
  return getTask(id) ?? getTask(getReplacementId(id));
}

/** A tombstone stays one when the series went on from it, or the user deleted it afterwards. */
function canRevive(nextTask: Task, previousCompletedAt: string): boolean {
  if (nextTask.deletedAt === null || nextTask.completedAt !== null) return false;
  // The two instants can come from different clocks, so they decide only for a user's deletion.
  return isWithdrawn(nextTask) || nextTask.deletedAt <= previousCompletedAt;
}

/**
 * The stamp for `deletedAt`: the current time at one millisecond a second. It stays in 1970, yet
 * lets a later completion on one device outrank an earlier reopening on another.
 */
function getExistenceStamp(stamp: EditStamp): EditStamp {
  return { ...stamp, instant: new Date(Date.parse(stamp.instant) / 1000).toISOString() };
}

function createOrRevive(draft: TaskDraft, tombstone: Task | undefined, stamp: EditStamp): Task {
  const existenceStamp = getExistenceStamp(stamp);
  if (tombstone !== undefined) {
    const refreshedTask = refreshDerivedTask(tombstone, draft, stamp);
    return editTask(refreshedTask, { deletedAt: null }, existenceStamp);
  }
  const task = createDerivedTask(draft, stamp);
  return {
    ...task,
    updatedAt: existenceStamp.instant,
    fieldUpdatedAt: { ...task.fieldUpdatedAt, deletedAt: existenceStamp.instant },
  };
}

function createNextOccurrence(tasks: TaskReader, task: Task, stamp: EditStamp): Task | undefined {
  const { recurrence, completedAt, scheduledStart } = task;
  if (recurrence === null || completedAt === null || task.deletedAt !== null) return undefined;
  const storedTask = findNextOccurrence(tasks.getTask, task);
  if (storedTask !== undefined && !canRevive(storedTask, completedAt)) return undefined;
  const dueDate = getNextOccurrenceDate(tasks.getSnapshot(), task, recurrence, completedAt);
  // A series ends with the year 9999.
  if (!taskFieldsSchema.shape.dueDate.safeParse(dueDate).success) return undefined;

  const id = getNextOccurrenceId(task.id);
  const { source, title, notes, priority, durationMin } = task;
  const nextStart =
    scheduledStart &&
    toInstant(dueDate, getSeriesTime(tasks.getSnapshot(), task.id, scheduledStart)).toISOString();
  const draft = { id, source, title, notes, priority, durationMin, recurrence, dueDate };
  return createOrRevive({ ...draft, scheduledStart: nextStart }, storedTask, stamp);
}

function wasReopened({ fieldUpdatedAt, createdAt }: Task): boolean {
  return isUserTimestamp(fieldUpdatedAt.completedAt) && fieldUpdatedAt.completedAt !== createdAt;
}

/**
 * What the edit from `task` to `editedTask` does to the next occurrence. Completing creates it.
 * Reopening, by Undo or later, withdraws it unless the user has edited or completed it.
 */
export function updateNextOccurrence(
  tasks: TaskReader,
  { task, editedTask }: { task: Task; editedTask: Task },
  stamp: EditStamp,
): Task | undefined {
  if (task.completedAt === null) {
    const nextTask = createNextOccurrence(tasks, editedTask, stamp);
    // The server may have purged the occurrence that the reopening withdrew.
    return nextTask && wasReopened(task) ? { ...nextTask, isRestored: true } : nextTask;
  }
  if (editedTask.completedAt !== null) return undefined;
  const nextTask = findNextOccurrence(tasks.getTask, task);
  if (nextTask?.deletedAt !== null || hasUserEdits(nextTask)) return undefined;
  // Dated at the completion that it takes back, so that undoing the reopening revives it.
  return editTask(nextTask, { deletedAt: task.completedAt }, getExistenceStamp(stamp));
}
