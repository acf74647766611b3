import type { Task, TaskFields } from "@/domain/task/task";

/** The tasks that this device imported and that are not deleted. */
export function getTaskIdsByImportKey(tasks: readonly Task[]): Map<string, string> {
  const idsByImportKey = new Map<string, string>();
  for (const { id, importKey, deletedAt } of tasks) {
    if (importKey !== undefined && deletedAt === null) idsByImportKey.set(importKey, id);
  }
  return idsByImportKey;
}

function getContentKey(fields: Partial<TaskFields>): string {
  const { title, notes, dueDate, scheduledStart, recurrence, completedAt } = fields;
  const repeat = [recurrence?.frequency, recurrence?.interval];
  return JSON.stringify([title, notes, dueDate, scheduledStart, repeat, completedAt === null]);
}

/**
 * A task that came by sync or from a backup has no `importKey`, so it is recognized by its content.
 * The returned function tells whether one equals `fields`, and matches each task only once.
 */
export function createContentMatcher(
  tasks: readonly Task[],
): (fields: Partial<TaskFields>) => boolean {
  const countsByContent = new Map<string, number>();
  for (const task of tasks) {
    if (task.importKey !== undefined || task.deletedAt !== null) continue;
    const key = getContentKey(task);
    countsByContent.set(key, (countsByContent.get(key) ?? 0) + 1);
  }

  return (fields) => {
    const key = getContentKey(fields);
    const unmatchedCount = countsByContent.get(key) ?? 0;
    if (unmatchedCount === 0) return false;
    countsByContent.set(key, unmatchedCount - 1);
    return true;
  };
}
