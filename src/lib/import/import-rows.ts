import { createImportedTask, withdrawImportedTask } from "@/domain/task/imported-task";
import type { Runtime } from "@/lib/runtime/runtime";
import { createTaskLookup } from "@/lib/tasks/create-task-lookup";
import type { Undo } from "@/lib/tasks/task-repository";

import type { ImportedRow } from "./imported-row";
import { runInBatches, type ReportProgress } from "./run-in-batches";

type ImportRuntime = Pick<Runtime, "tasks"> & { services: Pick<Runtime["services"], "getNow"> };

/**
 * Adds each row whose task is not there yet, so a retry after an interruption completes the import.
 * Resolves with the Undo, which removes the tasks of `rows` that this device added.
 */
export async function importRows(
  { tasks, services }: ImportRuntime,
  rows: readonly ImportedRow[],
  reportProgress?: ReportProgress,
): Promise<Undo> {
  const findTask = createTaskLookup(tasks);
  await runInBatches(
    rows,
    (batch) =>
      tasks.write((stamp) => ({
        tasks: batch.flatMap(({ draft }) => {
          const storedTask = findTask(draft.id);
          return storedTask?.deletedAt === null ? [] : createImportedTask(draft, storedTask, stamp);
        }),
      })),
    reportProgress,
  );

  return () =>
    tasks.write(() => {
      const findCurrentTask = createTaskLookup(tasks);
      const deletedAt = services.getNow().toISOString();
      return {
        tasks: rows.flatMap(({ draft }) => {
          const task = findCurrentTask(draft.id);
          const isAddedHere = task?.deletedAt === null && task.importedAt !== undefined;
          return isAddedHere ? withdrawImportedTask(task, deletedAt) : [];
        }),
      };
    });
}
