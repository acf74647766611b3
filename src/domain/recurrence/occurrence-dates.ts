import type { Recurrence, Task } from "@/domain/task/task";
import { addMinutes } from "@/domain/time/interval";
import {
  addDays,
  toClockTime,
  toInstant,
  toLocalDate,
  type ClockTime,
  type LocalDate,
} from "@/domain/time/local-date";

import { getNextDueDate } from "./get-next-due-date";
import { findPreviousOccurrence } from "./occurrence-id";

/** The date that the series gave to `task`, before the user changed it. */
function getOriginalDate(tasks: readonly Task[], task: Task, rule: Recurrence): LocalDate {
  const earlierTasks = tasks.filter(
    ({ recurrence, createdAt }) =>
      recurrence?.anchorDate === rule.anchorDate && createdAt <= task.createdAt,
  );
  const previousTask = findPreviousOccurrence(earlierTasks, task.id);
  if (!previousTask?.completedAt || !previousTask.recurrence) return rule.anchorDate;
  return getNextOccurrenceDate(
    tasks,
    previousTask,
    previousTask.recurrence,
    previousTask.completedAt,
  );
}

/** A task that was moved earlier by less than one period still stands for its original date. */
function getOccurrenceDate(tasks: readonly Task[], task: Task, rule: Recurrence): LocalDate {
  const date = task.dueDate ?? toLocalDate(task.scheduledStart ?? rule.anchorDate);
  if (getNextDueDate(rule, addDays(date, -1)) === date) return date;
  const originalDate = getOriginalDate(tasks, task, rule);
  const periodEnd = getNextDueDate({ ...rule, anchorDate: date }, date);
  return originalDate > date && originalDate < periodEnd ? originalDate : date;
}

/** Later than both the task's own date and its completion, so a late completion adds no backlog. */
export function getNextOccurrenceDate(
  tasks: readonly Task[],
  task: Task,
  rule: Recurrence,
  completedAt: string,
): LocalDate {
  const taskDate = getOccurrenceDate(tasks, task, rule);
  const completionDate = toLocalDate(completedAt);
  return getNextDueDate(rule, taskDate > completionDate ? taskDate : completionDate);
}

/**
 * The local time of the series. A block at a time that the clocks skip is stored an hour later,
 * and only the previous occurrence tells it from a block that was planned for that hour.
 */
export function getSeriesTime(
  tasks: readonly Task[],
  taskId: string,
  scheduledStart: string,
): ClockTime {
  const start = new Date(scheduledStart);
  const hourEarlier = addMinutes(start, -60);
  if (start.getTimezoneOffset() >= hourEarlier.getTimezoneOffset()) return toClockTime(start);

  const repeatingBlocks = tasks.filter(
    (task) => task.recurrence !== null && task.scheduledStart !== null,
  );
  const previousTask = findPreviousOccurrence(repeatingBlocks, taskId);
  const previousTime = toClockTime(previousTask?.scheduledStart ?? start);
  const isUnmoved = toInstant(toLocalDate(start), previousTime).getTime() === start.getTime();
  return isUnmoved ? previousTime : toClockTime(start);
}
