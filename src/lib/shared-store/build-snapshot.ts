import type { Task } from "@/domain/task/task";
import { compareByDueDate } from "@/domain/task/task-order";
import { isTaskActive } from "@/domain/task/task-status";
import { getDayInterval } from "@/domain/time/interval";
import { toLocalDate } from "@/domain/time/local-date";

import type { Snapshot, SnapshotTask } from "./snapshot";

type SnapshotSources = Pick<Snapshot, "locale" | "settings" | "allowance" | "appliedCommandIds"> & {
  tasks: readonly Task[];
  now: Date;
};

export function toSnapshotTask(task: SnapshotTask): SnapshotTask {
  const { id, title, priority, dueDate, durationMin, scheduledStart } = task;
  return { id, title, priority, dueDate, durationMin, scheduledStart };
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
    tasks: tasks.filter(isTaskActive).sort(compareByDueDate).map(toSnapshotTask),
    doneCount: countDoneToday(tasks, now),
  };
}
