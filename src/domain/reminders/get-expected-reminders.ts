import type { Task } from "@/domain/task/task";
import { compareIsoValues } from "@/domain/task/task-order";
import { isTaskActive } from "@/domain/task/task-status";
import { addMinutes } from "@/domain/time/interval";
import { toInstant, toLocalDate, type ClockTime } from "@/domain/time/local-date";

/** iOS keeps at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 60;
export const SNOOZE_DURATION_MIN = 10;

/** `taskTime` is the result of getTaskTime when the user snoozed: moving the task ends a snooze. */
export type Snooze = { taskTime: string; until: string };

/**
 * A reminder that this device scheduled for a time before its block starts. It counts as delivered
 * once `fireAt` has passed.
 */
export type EarlyReminder = { taskId: string; scheduledStart: string; fireAt: string };

export type ReminderOptions = {
  isEnabled: boolean;
  /** Minutes before a block starts. */
  leadMin: number;
  /** When an unscheduled task is announced on its due date. */
  dueTime: ClockTime;
  snoozesByTaskId: Readonly<Record<string, Snooze>>;
  deliveredReminders: readonly EarlyReminder[];
};

export type Reminder = Pick<Task, "title" | "scheduledStart" | "durationMin" | "dueDate"> & {
  taskId: string;
  fireAt: Date;
};

/** The start of the task's block, or else its due date. Null when it needs no reminder. */
export function getTaskTime(task: Task): string | null {
  return isTaskActive(task) ? (task.scheduledStart ?? task.dueDate) : null;
}

/** A block whose lead time passed without a delivery is announced at its start. */
function getRegularFireTime(
  task: Task,
  taskTime: string,
  options: ReminderOptions,
  now: Date,
): Date {
  if (task.scheduledStart === null) return toInstant(taskTime, options.dueTime);

  const deliveredReminder = options.deliveredReminders.find(
    ({ taskId, scheduledStart }) => taskId === task.id && scheduledStart === task.scheduledStart,
  );
  if (deliveredReminder !== undefined) return new Date(deliveredReminder.fireAt);

  const start = new Date(task.scheduledStart);
  const leadTime = addMinutes(start, -options.leadMin);
  return leadTime > now ? leadTime : start;
}

/** A snooze only postpones, so snoozing an outdated notification cannot cancel a later reminder. */
function getFireTime(task: Task, taskTime: string, options: ReminderOptions, now: Date): Date {
  const regularTime = getRegularFireTime(task, taskTime, options, now);
  const snooze = options.snoozesByTaskId[task.id];
  if (snooze?.taskTime !== taskTime) return regularTime;
  const snoozeEnd = new Date(snooze.until);
  return snoozeEnd > regularTime ? snoozeEnd : regularTime;
}

/** The task's one reminder, whether or not its time has passed. */
export function getTaskReminder(task: Task, options: ReminderOptions, now: Date): Reminder | null {
  const taskTime = getTaskTime(task);
  if (!options.isEnabled || taskTime === null) return null;
  const { id: taskId, title, scheduledStart, durationMin, dueDate } = task;
  const fireAt = getFireTime(task, taskTime, options, now);
  return { taskId, title, scheduledStart, durationMin, dueDate, fireAt };
}

/** The tasks that can hold the next reminders, found by comparing strings: parsing dates is slow. */
function selectCandidates(tasks: readonly Task[], options: ReminderOptions, now: Date): Task[] {
  const nowInstant = now.toISOString();
  const leadEnd = addMinutes(now, options.leadMin).toISOString();
  const today = toLocalDate(now);
  const snoozedOrDeliveredIds = new Set([
    ...Object.keys(options.snoozesByTaskId),
    ...options.deliveredReminders.map(({ taskId }) => taskId),
  ]);
  const imminentTasks: Task[] = [];
  const scheduledTasks: Task[] = [];
  const dueTasks: Task[] = [];
  for (const task of tasks) {
    const taskTime = getTaskTime(task);
    if (taskTime === null) continue;
    if (snoozedOrDeliveredIds.has(task.id) || taskTime === today) imminentTasks.push(task);
    else if (task.scheduledStart === null) {
      if (taskTime > today) dueTasks.push(task);
    } else if (taskTime > leadEnd) scheduledTasks.push(task);
    else if (taskTime > nowInstant) imminentTasks.push(task);
  }
  scheduledTasks.sort((first, second) =>
    compareIsoValues(first.scheduledStart, second.scheduledStart),
  );
  dueTasks.sort((first, second) => compareIsoValues(first.dueDate, second.dueDate));
  return [
    ...imminentTasks,
    ...scheduledTasks.slice(0, MAX_REMINDER_COUNT),
    ...dueTasks.slice(0, MAX_REMINDER_COUNT),
  ];
}

/** The next MAX_REMINDER_COUNT reminders after `now`, earliest first. */
export function getExpectedReminders(
  tasks: readonly Task[],
  options: ReminderOptions,
  now: Date,
): Reminder[] {
  if (!options.isEnabled) return [];
  return selectCandidates(tasks, options, now)
    .flatMap((task) => getTaskReminder(task, options, now) ?? [])
    .filter(({ fireAt }) => fireAt > now)
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}
