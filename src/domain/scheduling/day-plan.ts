import { MAX_DURATION_MIN, type Task } from "@/domain/task/task";
import { compareByDueDate } from "@/domain/task/task-order";
import { getScheduledInterval, isTaskActive } from "@/domain/task/task-status";
import { addMinutes, getDayInterval, hasOverlap } from "@/domain/time/interval";
import { addDays, toInstant, type LocalDate } from "@/domain/time/local-date";

// The functions that take every stored task compare strings only: there may be many thousands.

export type DayPlan = {
  /** The tasks whose block touches the day, done or not. */
  scheduledTasks: Task[];
  totalCount: number;
  doneCount: number;
};

/**
 * Progress counts the day's blocks, and the tasks without a block that are due on `date` or were
 * completed on it.
 */
export function getDayPlan(tasks: readonly Task[], date: LocalDate): DayPlan {
  const day = getDayInterval(date);
  const dayStart = day.start.toISOString();
  const dayEnd = day.end.toISOString();
  const earliestStart = addMinutes(day.start, -MAX_DURATION_MIN).toISOString();

  const dayTasks = tasks.filter((task) => {
    const { scheduledStart, completedAt } = task;
    if (task.deletedAt !== null) return false;
    if (scheduledStart === null) {
      if (task.dueDate === date) return true;
      return completedAt !== null && completedAt >= dayStart && completedAt < dayEnd;
    }
    if (scheduledStart < earliestStart || scheduledStart >= dayEnd) return false;
    const interval = getScheduledInterval(task);
    return interval !== null && hasOverlap(interval, day);
  });
  return {
    scheduledTasks: dayTasks.filter((task) => task.scheduledStart !== null),
    totalCount: dayTasks.length,
    doneCount: dayTasks.filter((task) => task.completedAt !== null).length,
  };
}

/** The open tasks that are due on `date`, or every open task when `date` is today. */
export function getUnscheduledTasks(
  tasks: readonly Task[],
  date: LocalDate,
  today: LocalDate,
): Task[] {
  return tasks
    .filter(
      (task) =>
        task.scheduledStart === null &&
        isTaskActive(task) &&
        (date === today || task.dueDate === date),
    )
    .sort(compareByDueDate);
}

function selectTasksInDays(tasks: readonly Task[], startDate: LocalDate, dayCount: number): Task[] {
  const endDate = addDays(startDate, dayCount);
  const start = toInstant(startDate).toISOString();
  const end = toInstant(endDate).toISOString();
  return tasks.filter(({ scheduledStart, dueDate }) =>
    scheduledStart === null
      ? dueDate !== null && dueDate >= startDate && dueDate < endDate
      : scheduledStart >= start && scheduledStart < end,
  );
}

/** For the 7 days from `firstDate`, how many tasks start on each or, unscheduled, are due on it. */
export function countTasksInWeek(tasks: readonly Task[], firstDate: LocalDate): number[] {
  const weekTasks = selectTasksInDays(tasks, firstDate, 7).filter(
    (task) => task.deletedAt === null,
  );
  return Array.from(
    { length: 7 },
    (_, dayIndex) => selectTasksInDays(weekTasks, addDays(firstDate, dayIndex), 1).length,
  );
}
