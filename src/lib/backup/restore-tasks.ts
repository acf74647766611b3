import { editTask } from "@/domain/task/edit-task";
import { TASK_FIELD_NAMES, type SharedTask, type Task } from "@/domain/task/task";
import { runInBatches, type ReportProgress } from "@/lib/import/run-in-batches";
import { createTaskLookup } from "@/lib/tasks/create-task-lookup";
import type { TaskRepository } from "@/lib/tasks/task-repository";

/**
 * Takes each field that is newer in the backup, with its timestamp, as the server's merge would.
 * Returns `storedTask` itself when there is none. No field is listed as pending, because an old
 * title that loses on the server is not a lost edit.
 */
export function mergeBackupTask(storedTask: Task | undefined, backupTask: SharedTask): Task {
  if (storedTask === undefined) {
    return { ...backupTask, syncState: "pending", pendingFields: [], isRestored: true };
  }
  const newerNames = TASK_FIELD_NAMES.filter(
    (name) => backupTask.fieldUpdatedAt[name] > storedTask.fieldUpdatedAt[name],
  );
  if (newerNames.length === 0) return storedTask;

  const pickNewer = (values: Record<string, unknown>): object =>
    Object.fromEntries(newerNames.map((name) => [name, values[name]]));
  return {
    ...storedTask,
    ...pickNewer(backupTask),
    fieldUpdatedAt: { ...storedTask.fieldUpdatedAt, ...pickNewer(backupTask.fieldUpdatedAt) },
    updatedAt:
      backupTask.updatedAt > storedTask.updatedAt ? backupTask.updatedAt : storedTask.updatedAt,
    syncState: "pending",
    rejectionMessage: undefined,
    isRestored: true,
  };
}

/** A task that was deleted after the backup stays deleted, unless `includesDeleted` is set. */
export async function restoreTasks(
  tasks: TaskRepository,
  backupTasks: readonly SharedTask[],
  options: { includesDeleted: boolean; reportProgress?: ReportProgress },
): Promise<void> {
  const findTask = createTaskLookup(tasks);
  await runInBatches(
    backupTasks,
    (batch) =>
      tasks.write((stamp) => ({
        tasks: batch.flatMap((backupTask) => {
          const storedTask = findTask(backupTask.id);
          const task = mergeBackupTask(storedTask, backupTask);
          if (task.deletedAt === null) return task === storedTask ? [] : task;
          return options.includesDeleted ? editTask(task, { deletedAt: null }, stamp) : [];
        }),
      })),
    options.reportProgress,
  );
}
