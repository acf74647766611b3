import type { Task } from "@/domain/task/task";
import { isTaskActive } from "@/domain/task/task-status";
import { getDayInterval } from "@/domain/time/interval";
import { toLocalDate } from "@/domain/time/local-date";

import type { Snapshot, SnapshotTask } from "./snapshot";

type SnapshotSources = Pick<Snapshot, "locale" | "settings" | "allowance" | "appliedCommandIds"> & {
  tasks: readonly Task[];
  now: Date;
};

export function toSnapshotTask(task: SnapshotTask): SnapshotTask {
  const { id, title, priority, dueDate, durationMin, scheduledStart, createdAt } = task;
  return { id, title, priority, dueDate, durationMin, scheduledStart, createdAt };
}

function countDoneToday(tasks: readonly Task[], now: Date): number {
  const day = getDayInterval(toLocalDate(now));
  const [start, end] = [day.start.toISOString(), day.end.toISOString()];
  return tasks.filter(
    ({ completedAt, deletedAt }) =>
      deletedAt === null && completedAt !== null && completedAt >= start && completedAt < end,
  ).length;
}

export function buildSnapshot({ tasks, now, ...sources }: SnapshotSources): Snapshot {
  return {
    ...sources,
    createdAt: now.toISOString(),
    tasks: tasks.filter(isTaskActive).map(toSnapshotTask),
    doneCount: countDoneToday(tasks, now),
  };
}
