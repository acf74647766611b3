import { getAllowanceState } from "@/lib/capture/save-capture";
import type { Runtime } from "@/lib/runtime/runtime";
import type { QueuedCommand } from "@/lib/services/shared-store";

import { applyCommand } from "./apply-command";
import { buildSnapshot } from "./build-snapshot";
import { parseCommands } from "./command";

/** Returns the ids of the commands that must stay in the queue. */
async function applyCommands(runtime: Runtime, queue: QueuedCommand[]): Promise<Set<string>> {
  const failedTaskIds = new Set<string>();
  const unsavedIds = new Set<string>();
  for (const { id, command } of parseCommands(queue)) {
    if (!failedTaskIds.has(command.taskId)) {
      await applyCommand(runtime, command).catch(() => failedTaskIds.add(command.taskId));
    }
    // A later command may depend on the one that failed, so it stays as well.
    if (failedTaskIds.has(command.taskId)) unsavedIds.add(id);
  }
  return unsavedIds;
}

/**
 * Applies the queued commands, publishes the snapshot, and only then removes the commands: at every
 * moment the assistant finds a change in the queue or in the snapshot. A malformed command is
 * removed, and one that cannot be saved stays. Rejects when the shared store itself fails.
 */
export function refreshSharedStore(runtime: Runtime): Promise<{ unsavedCount: number }> {
  const { sharedStore, getNow, getDeviceLocale } = runtime.services;
  return runtime.sharedStoreQueue.run(async () => {
    const queue = await sharedStore.readCommands();
    const unsavedIds = await applyCommands(runtime, queue);
    const appliedCommandIds = queue.map(({ id }) => id).filter((id) => !unsavedIds.has(id));

    // Inside the save queue, no task is stored but not yet counted.
    const snapshot = await runtime.allowance.saveQueue.run(async () =>
      buildSnapshot({
        tasks: runtime.tasks.getSnapshot(),
        settings: runtime.settings.getSnapshot(),
        allowance: getAllowanceState(runtime),
        locale: getDeviceLocale(),
        now: getNow(),
        appliedCommandIds,
      }),
    );
    await sharedStore.publishSnapshot(snapshot);
    for (const id of appliedCommandIds) await sharedStore.removeCommand(id);
    return { unsavedCount: unsavedIds.size };
  });
}
