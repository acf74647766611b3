import { getNextDueDate } from "@/domain/recurrence/get-next-due-date";
import type { Task, TaskFields } from "@/domain/task/task";
import { toClockTime } from "@/domain/time/local-date";

import { getCopyKey, type ImportedRow } from "./imported-row";
import { getMonthAndDay } from "./parse-todoist-date";

/** The tasks that this device imported and that are not deleted. */
export function getTasksByImportKey(tasks: readonly Task[]): Map<string, Task> {
  const tasksByImportKey = new Map<string, Task>();
  for (const task of tasks) {
    if (task.importKey && task.deletedAt === null) tasksByImportKey.set(task.importKey, task);
  }
  return tasksByImportKey;
}

/** A Todoist row's key leaves out the year, because a spreadsheet may add one. */
function isDueInOtherYear(task: Task, { hasYear, draft: { dueDate } }: ImportedRow): boolean {
  if (!hasYear || !dueDate || task.dueDate === null) return false;
  return task.dueDate !== dueDate && getMonthAndDay(task.dueDate) === getMonthAndDay(dueDate);
}

/** Leaves out the date of a repeating task, which depends on the day of the import. */
function getContentKey(fields: Partial<TaskFields>): string {
  const { title, notes, dueDate, scheduledStart, recurrence, completedAt } = fields;
  const schedule = recurrence
    ? [recurrence.frequency, recurrence.interval, scheduledStart && toClockTime(scheduledStart)]
    : [dueDate, scheduledStart];
  return JSON.stringify([title, notes, schedule, completedAt === null]);
}

function hasSameRepeatDates({ recurrence }: Task, { draft, changes }: ImportedRow): boolean {
  const isNextDateGuessed = changes.some(({ reason }) => reason === "nextDate");
  if (!recurrence || !draft.recurrence || !draft.dueDate || isNextDateGuessed) return true;
  return (
    getNextDueDate(recurrence, draft.dueDate) === getNextDueDate(draft.recurrence, draft.dueDate)
  );
}

/**
 * A task that came by sync or from a backup has no `importKey`, so it is recognized by its content.
 * The returned function tells whether one equals `row`, and matches each task only once.
 */
function createContentMatcher(tasks: readonly Task[]): (row: ImportedRow) => boolean {
  const tasksByContent = new Map<string, Task[]>();
  for (const task of tasks) {
    if (task.importKey || task.deletedAt !== null) continue;
    const key = getContentKey(task);
    const equalTasks = tasksByContent.get(key) ?? [];
    equalTasks.push(task);
    tasksByContent.set(key, equalTasks);
  }

  return (row) => {
    const equalTasks = tasksByContent.get(getContentKey(row.draft)) ?? [];
    const taskIndex = equalTasks.findLastIndex((task) => hasSameRepeatDates(task, row));
    if (taskIndex >= 0) equalTasks.splice(taskIndex, 1);
    return taskIndex >= 0;
  };
}

/** `unusedKey` is the `importKey` under which the row can be added. */
type RowMatch = { isStored: boolean; unusedKey: string };

/** Returns the function that compares each row of one file with `tasks`. */
export function createRowMatcher(tasks: readonly Task[]): (row: ImportedRow) => RowMatch {
  const tasksByImportKey = getTasksByImportKey(tasks);
  const matchContent = createContentMatcher(tasks);

  const matchKey = (row: ImportedRow, importKey: string): RowMatch => {
    const task = tasksByImportKey.get(importKey);
    if (task === undefined) return { isStored: false, unusedKey: importKey };
    const copyMatch = matchKey(row, getCopyKey(importKey));
    return isDueInOtherYear(task, row) ? copyMatch : { ...copyMatch, isStored: true };
  };

  return (row) => {
    const { isStored, unusedKey } = matchKey(row, row.draft.importKey);
    return { isStored: isStored || matchContent(row), unusedKey };
  };
}
