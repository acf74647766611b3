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

/** For the 7 days from `firstDate`, how many tasks start on each or, unscheduled, are due on it. */
export function countTasksInWeek(tasks: readonly Task[], firstDate: LocalDate): number[] {
  const days = Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(firstDate, dayIndex);
    return { date, end: getDayInterval(date).end.toISOString(), taskCount: 0 };
  });
  const weekStart = toInstant(firstDate).toISOString();
  const endDate = addDays(firstDate, 7);

  for (const { deletedAt, scheduledStart, dueDate } of tasks) {
    if (deletedAt !== null) continue;
    let day;
    if (scheduledStart !== null) {
      if (scheduledStart >= weekStart) day = days.find(({ end }) => scheduledStart < end);
    } else if (dueDate !== null && dueDate >= firstDate && dueDate < endDate) {
      day = days.find(({ date }) => date === dueDate);
    }
    if (day) day.taskCount += 1;
  }
  return days.map(({ taskCount }) => taskCount);
}
