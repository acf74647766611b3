import {
  getCaptureCost,
  getRemainingCount,
  type AllowanceState,
} from "@/domain/allowance/allowance";
import type { TaskDraft } from "@/domain/task/create-task";
import type { Task, TaskSource } from "@/domain/task/task";
import type { Runtime } from "@/lib/runtime/runtime";

type CaptureToSave = { source: TaskSource; drafts: readonly Omit<TaskDraft, "source">[] };

export type SaveCaptureResult =
  { status: "saved"; tasks: Task[] } | { status: "limitReached"; remainingCount: number };

export function getAllowanceState({ allowance, entitlement }: Runtime): AllowanceState {
  return { counts: allowance.getSnapshot(), entitlement: entitlement.getSnapshot() };
}

/**
 * Saves a capture from any source and enforces the free allowance: all drafts are saved, or none.
 * A draft whose id exists is neither saved nor counted again, and `tasks` still includes its task.
 * Rejects when the write fails.
 */
export function saveCapture(
  runtime: Runtime,
  { source, drafts }: CaptureToSave,
): Promise<SaveCaptureResult> {
  const { allowance, tasks, services } = runtime;
  return allowance.saveQueue.run(async () => {
    const newDrafts = drafts.filter(({ id }) => tasks.getTask(id) === undefined);
    const savedCost = getCaptureCost(source, drafts.length - newDrafts.length);
    const cost = getCaptureCost(source, drafts.length) - savedCost;

    const remainingCount = getRemainingCount(getAllowanceState(runtime), source, services.getNow());
    if (remainingCount !== null && cost > remainingCount) {
      return { status: "limitReached", remainingCount };
    }

    const writeTasks = (): Promise<Task[]> =>
      tasks.createTasks(newDrafts.map((draft) => ({ ...draft, source })));
    if (cost === 0) await writeTasks();
    else await allowance.countSave({ source, taskIds: newDrafts.map(({ id }) => id) }, writeTasks);
    return { status: "saved", tasks: drafts.flatMap(({ id }) => tasks.getTask(id) ?? []) };
  });
}
