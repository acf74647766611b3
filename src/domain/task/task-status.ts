import { addMinutes, type Interval } from "@/domain/time/interval";

import type { Task } from "./task";

export type TaskStatus = "open" | "scheduled" | "missed" | "done" | "deleted";

type TaskSchedule = Pick<Task, "scheduledStart" | "durationMin">;

/** The task's block: `end` is its scheduled end. Null when the task is unscheduled. */
export function getScheduledInterval(task: TaskSchedule): Interval | null {
  if (task.scheduledStart === null) return null;
  const start = new Date(task.scheduledStart);
  return { start, end: addMinutes(start, task.durationMin) };
}

/**
 * The status is computed and never stored: if becoming missed were a write, a device that had not
 * synced yet would overwrite a completion made on another one.
 */
export function getTaskStatus(
  task: TaskSchedule & Pick<Task, "completedAt" | "deletedAt">,
  now: Date,
): TaskStatus {
  if (task.deletedAt !== null) return "deleted";
  if (task.completedAt !== null) return "done";
  const interval = getScheduledInterval(task);
  if (interval === null) return "open";
  return interval.end <= now ? "missed" : "scheduled";
}

/** Neither done nor deleted. */
export function isTaskActive(task: Pick<Task, "completedAt" | "deletedAt">): boolean {
  return task.deletedAt === null && task.completedAt === null;
}
