import type { Task } from "@/domain/task/task";
import { getTaskStatus } from "@/domain/task/task-status";

export function findMissedTasks(tasks: readonly Task[], now: Date): Task[] {
  const nowInstant = now.toISOString();
  // The plain comparisons spare most tasks the parsing of a date.
  return tasks.filter(
    (task) =>
      task.completedAt === null &&
      task.scheduledStart !== null &&
      task.scheduledStart < nowInstant &&
      getTaskStatus(task, now) === "missed",
  );
}
