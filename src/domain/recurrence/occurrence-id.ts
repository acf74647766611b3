import { v5 as createUuidV5 } from "uuid";

import { getStableId } from "@/domain/task/replacement-id";
import type { Task } from "@/domain/task/task";
import { compareIsoValues } from "@/domain/task/task-order";

/** Every device must derive the same id, so this function can never change. */
export function getNextOccurrenceId(taskId: string): string {
  return createUuidV5("next-occurrence", taskId);
}

/** Deriving an id is slow, so the newest candidate is tried first. */
export function findPreviousOccurrence(
  candidates: readonly Task[],
  taskId: string,
): Task | undefined {
  return [...candidates]
    .sort((first, second) => compareIsoValues(first.createdAt, second.createdAt))
    .findLast(({ id }) => getStableId(getNextOccurrenceId(id)) === getStableId(taskId));
}
