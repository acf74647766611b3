// A derived task is one that several devices may create with the same id: the next occurrence of a
// repeating task, or a row of an imported file. Its timestamps lie in 1970, below those of every
// edit, so a copy that reaches the server late overwrites nothing that the user changed.
import { createTask, type EditStamp, type TaskDraft } from "./create-task";
import { editTask } from "./edit-task";
import { TASK_FIELD_NAMES, type SharedTask, type Task } from "./task";

const LOWEST_TIMESTAMP = "1970-01-01T00:00:00.000Z";
const FIRST_USER_TIMESTAMP = "1971-01-01T00:00:00.000Z";
const CONTENT_FIELD_NAMES = TASK_FIELD_NAMES.filter((name) => name !== "deletedAt");

export function isUserTimestamp(timestamp: string): boolean {
  return timestamp >= FIRST_USER_TIMESTAMP;
}

export function hasUserEdits(task: SharedTask): boolean {
  return CONTENT_FIELD_NAMES.some((name) => isUserTimestamp(task.fieldUpdatedAt[name]));
}

/**
 * The stamp for `deletedAt`: the current time at one millisecond a second. It stays in 1970, yet
 * lets a later creation on one device outrank an earlier Undo on another.
 */
function getExistenceStamp(stamp: EditStamp): EditStamp {
  return { ...stamp, instant: new Date(Date.parse(stamp.instant) / 1000).toISOString() };
}

/** When `tombstone` holds the id, it is revived, and the fields that the user edited stay. */
export function createDerivedTask(
  draft: TaskDraft,
  tombstone: Task | undefined,
  stamp: EditStamp,
): Task {
  const lowestStamp = { ...stamp, instant: LOWEST_TIMESTAMP };
  const existenceStamp = getExistenceStamp(stamp);
  const task = createTask(draft, lowestStamp);
  if (tombstone === undefined) {
    return {
      ...task,
      createdAt: stamp.instant,
      updatedAt: existenceStamp.instant,
      fieldUpdatedAt: { ...task.fieldUpdatedAt, deletedAt: existenceStamp.instant },
    };
  }
  const uneditedEntries = CONTENT_FIELD_NAMES.filter(
    (name) => !isUserTimestamp(tombstone.fieldUpdatedAt[name]),
  ).map((name) => [name, task[name]]);
  const refreshedTask = editTask(tombstone, Object.fromEntries(uneditedEntries), lowestStamp);
  return editTask(refreshedTask, { deletedAt: null }, existenceStamp);
}

/** Takes back the creation of `task`. */
export function withdrawDerivedTask(task: Task, deletedAt: string, stamp: EditStamp): Task {
  return editTask(task, { deletedAt }, getExistenceStamp(stamp));
}

/** The creation of `task` was taken back, as opposed to a deletion by the user. */
export function isWithdrawn(task: SharedTask): boolean {
  return task.deletedAt !== null && !isUserTimestamp(task.fieldUpdatedAt.deletedAt);
}
