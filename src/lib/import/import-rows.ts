import { createDerivedTask, getLowestStamp, hasUserEdits } from "@/domain/task/derived-task";
import { editTask } from "@/domain/task/edit-task";
import type { Runtime } from "@/lib/runtime/runtime";
import type { Undo } from "@/lib/tasks/task-repository";

import { getTasksByImportKey } from "./existing-tasks";
import type { ImportedRow } from "./imported-row";
import { runInBatches, type ReportProgress } from "./run-in-batches";

type ImportRuntime = Pick<Runtime, "tasks"> & {
  services: Pick<Runtime["services"], "createId" | "getNow">;
};

/** An edited task stays. With the lowest stamp, so does one whose edit has not arrived yet. */
function withdrawTasks({ tasks, services }: ImportRuntime, ids: string[]): Promise<unknown> {
  const deletedAt = services.getNow().toISOString();
  return tasks.write((stamp) => ({
    tasks: ids.flatMap((id) => {
      const task = tasks.getTask(id);
      if (task?.deletedAt !== null || hasUserEdits(task)) return [];
      return editTask(task, { deletedAt }, getLowestStamp(stamp));
    }),
  }));
}

/**
 * Adds each row whose task is not there yet, so a retry after an interruption completes the import.
 * Resolves with the Undo, which also removes what an interrupted attempt added.
 */
export async function importRows(
  runtime: ImportRuntime,
  rows: readonly ImportedRow[],
  reportProgress?: ReportProgress,
): Promise<Undo> {
  const { tasks, services } = runtime;
  const importedIds: string[] = [];

  const importBatch = (batch: readonly ImportedRow[]): Promise<unknown> =>
    tasks.write((stamp) => {
      const tasksByImportKey = getTasksByImportKey(tasks.getSnapshot());
      const newTasks = [];
      for (const { draft } of batch) {
        const storedId = tasksByImportKey.get(draft.importKey)?.id;
        const id = storedId ?? services.createId();
        importedIds.push(id);
        if (storedId === undefined) newTasks.push(createDerivedTask({ ...draft, id }, stamp));
      }
      return { tasks: newTasks };
    });

  await runInBatches(rows, importBatch, reportProgress);
  return () => withdrawTasks(runtime, importedIds);
}
