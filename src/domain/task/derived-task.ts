// A derived task is one that the app made: the next occurrence of a repeating task, or a row of an
// imported file. Its timestamps lie in 1970, below those of every edit. So sync can tell whether the
// user has edited it, and a second device's copy of an occurrence overwrites nothing.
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

/** An edit under this stamp outranks the value that it replaces, and no edit by the user. */
export function getLowestStamp(stamp: EditStamp): EditStamp {
  return { ...stamp, instant: LOWEST_TIMESTAMP };
}

export function createDerivedTask(draft: TaskDraft, stamp: EditStamp): Task {
  return { ...createTask(draft, getLowestStamp(stamp)), createdAt: stamp.instant };
}

/** Gives the values of `draft` to the content fields of `task` that the user has not edited. */
export function refreshDerivedTask(task: Task, draft: TaskDraft, stamp: EditStamp): Task {
  const draftTask = createDerivedTask(draft, stamp);
  const uneditedEntries = CONTENT_FIELD_NAMES.filter(
    (name) => !isUserTimestamp(task.fieldUpdatedAt[name]),
  ).map((name) => [name, draftTask[name]]);
  return editTask(task, Object.fromEntries(uneditedEntries), getLowestStamp(stamp));
}

/** The creation of `task` was taken back, as opposed to a deletion by the user. */
export function isWithdrawn(task: SharedTask): boolean {
  return task.deletedAt !== null && !isUserTimestamp(task.fieldUpdatedAt.deletedAt);
}
