import { createDerivedTask, withdrawDerivedTask } from "@/domain/task/derived-task";
import type { Runtime } from "@/lib/runtime/runtime";
import { createTaskLookup } from "@/lib/tasks/create-task-lookup";
import type { Undo } from "@/lib/tasks/task-repository";

import type { ImportedRow } from "./imported-row";
import { runInBatches, type ReportProgress } from "./run-in-batches";

type ImportRuntime = Pick<Runtime, "tasks"> & { services: Pick<Runtime["services"], "getNow"> };

/**
 * Adds each row whose task is not there yet, so a retry after an interruption completes the import.
 * Resolves with the Undo for all of `rows`.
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
          if (storedTask?.deletedAt === null) return [];
          // The server may have purged the same id after an earlier import.
          return { ...createDerivedTask(draft, storedTask, stamp), isRestored: true };
        }),
      })),
    reportProgress,
  );

  return () =>
    tasks.write((stamp) => {
      const findCurrentTask = createTaskLookup(tasks);
      const deletedAt = services.getNow().toISOString();
      return {
        tasks: rows.flatMap(({ draft }) => {
          const task = findCurrentTask(draft.id);
          return task?.deletedAt === null ? withdrawDerivedTask(task, deletedAt, stamp) : [];
        }),
      };
    });
}
