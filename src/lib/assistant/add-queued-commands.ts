import { addToCounts } from "@/domain/allowance/allowance";
import type { QueuedCommand } from "@/lib/services/shared-store";
import { toSnapshotTask } from "@/lib/shared-store/build-snapshot";
import { parseCommands } from "@/lib/shared-store/command";
import type { Snapshot } from "@/lib/shared-store/snapshot";

/** What the snapshot will be once the app has applied `queue`. */
export function addQueuedCommands(snapshot: Snapshot, queue: readonly QueuedCommand[]): Snapshot {
  const tasksById = new Map(snapshot.tasks.map((task) => [task.id, task]));
  const pendingQueue = queue.filter(({ id }) => !snapshot.appliedCommandIds.includes(id));
  let addedCount = 0;

  for (const { command } of parseCommands(pendingQueue)) {
    const { taskId } = command;
    const task = tasksById.get(taskId);
    if (command.type === "addTask" && task === undefined) {
      tasksById.set(
        taskId,
        toSnapshotTask({ ...command.fields, id: taskId, createdAt: command.requestedAt }),
      );
      addedCount += 1;
    } else if (command.type === "scheduleTask" && task !== undefined) {
      tasksById.set(taskId, { ...task, scheduledStart: command.scheduledStart });
    } else if (command.type === "completeTask") {
      tasksById.delete(taskId);
    }
  }

  const counts = addToCounts(snapshot.allowance.counts, "assistant", addedCount);
  return {
    ...snapshot,
    tasks: [...tasksById.values()],
    allowance: { ...snapshot.allowance, counts },
  };
}
