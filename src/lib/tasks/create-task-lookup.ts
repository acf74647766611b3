import { getStableId } from "@/domain/task/replacement-id";
import type { GetTask } from "@/domain/task/task";

import type { TaskRepository } from "./task-repository";

/** Returns a look-up by id that also finds a task which sync saved again under a replacement id. */
export function createTaskLookup(tasks: TaskRepository): GetTask {
  const idsByStableId = new Map<string, string>();
  for (const { id, deletedAt } of tasks.getSnapshot()) {
    const stableId = getStableId(id);
    if (deletedAt === null || !idsByStableId.has(stableId)) idsByStableId.set(stableId, id);
  }
  return (id) => tasks.getTask(idsByStableId.get(getStableId(id)) ?? id);
}
