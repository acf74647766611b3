import type { Task } from "@/domain/task/task";

export function isPending(task: Task): boolean {
  return task.syncState === "pending";
}

/** A task that the server refused waits for an edit, since it would be refused again. */
export function isReadyToPush(task: Task): boolean {
  return isPending(task) && task.rejectionMessage === undefined;
}

/** Returns the tasks that change. `pendingFields` stays, because no field was edited. */
export function markAllPending(tasks: readonly Task[]): Task[] {
  return tasks
    .filter((task) => !isPending(task))
    .map((task) => ({ ...task, syncState: "pending" }));
}
