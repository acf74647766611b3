import type { Task } from "@/domain/task/task";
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

export function buildSnapshot({ tasks, now, ...sources }: SnapshotSources): Snapshot {
  const day = getDayInterval(toLocalDate(now));
  const [dayStart, dayEnd] = [day.start.toISOString(), day.end.toISOString()];
  const activeTasks: SnapshotTask[] = [];
  let doneCount = 0;
  // One pass, because this runs after every edit and a long history does not fit the CPU's cache.
  for (const task of tasks) {
    if (task.deletedAt !== null) continue;
    if (task.completedAt === null) activeTasks.push(toSnapshotTask(task));
    else if (task.completedAt >= dayStart && task.completedAt < dayEnd) doneCount += 1;
  }
  return { ...sources, createdAt: now.toISOString(), tasks: activeTasks, doneCount };
}
