import type { Task } from "@/domain/task/task";
import { getTaskStatus, isTaskActive } from "@/domain/task/task-status";

export function findMissedTasks(tasks: readonly Task[], now: Date): Task[] {
  const nowInstant = now.toISOString();
  // The string comparison spares most tasks the parsing of a date.
  return tasks.filter(
    (task) =>
      task.scheduledStart !== null &&
      task.scheduledStart < nowInstant &&
      isTaskActive(task) &&
      getTaskStatus(task, now) === "missed",
  );
}
