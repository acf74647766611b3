import { applyTaskEdits } from "@/domain/task/apply-task-edits";
import { createTask, type EditStamp } from "@/domain/task/create-task";
import { isTaskActive } from "@/domain/task/task-status";
import type { Runtime } from "@/lib/runtime/runtime";

import type { Command } from "./command";

type AddCommand = Extract<Command, { type: "addTask" }>;

/** A command is stamped with the time of its request, so that it loses to any later edit. */
function getRequestStamp(runtime: Runtime, command: Command, stamp: EditStamp): EditStamp {
  const requestMs = Date.parse(command.requestedAt) + runtime.clockOffsetMs.getSnapshot();
  const instantMs = Math.min(Math.max(0, requestMs), Date.parse(stamp.instant));
  return { ...stamp, instant: new Date(instantMs).toISOString() };
}

/**
 * The assistant checked the allowance before it confirmed the task. Unlike saveCapture, this does
 * not check again: a subscription that has ended since then must not cost the user the task.
 */
function addTask(runtime: Runtime, command: AddCommand): Promise<void> {
  const { allowance, tasks } = runtime;
  const draft = { ...command.fields, id: command.taskId, source: "assistant" } as const;
  return allowance.saveQueue.run(async () => {
    if (tasks.getTask(draft.id) !== undefined) return;
    await allowance.countSave({ source: draft.source, taskIds: [draft.id] }, () =>
      tasks.write((stamp) => ({
        tasks: [createTask(draft, getRequestStamp(runtime, command, stamp))],
      })),
    );
  });
}

async function setField(
  runtime: Runtime,
  command: Command,
  fieldName: "scheduledStart" | "completedAt",
  value: string,
): Promise<void> {
  const { tasks } = runtime;
  await tasks.write((stamp) => {
    const task = tasks.getTask(command.taskId);
    if (task === undefined || !isTaskActive(task)) return {};
    const requestStamp = getRequestStamp(runtime, command, stamp);
    const editedAt = task.fieldUpdatedAt[fieldName];
    // A timestamp in the future comes from a wrong clock, not from a later edit.
    if (editedAt > requestStamp.instant && editedAt <= stamp.instant) return {};
    const edit = { id: task.id, changes: { [fieldName]: value } };
    return { tasks: applyTaskEdits(tasks, [edit], requestStamp).changedTasks };
  });
}

/**
 * Idempotent. An edit is skipped when its task is done, deleted or unknown, or when the field was
 * changed after the request. Rejects when the write fails.
 */
export function applyCommand(runtime: Runtime, command: Command): Promise<void> {
  switch (command.type) {
    case "addTask":
      return addTask(runtime, command);
    case "scheduleTask":
      return setField(runtime, command, "scheduledStart", command.scheduledStart);
    case "completeTask":
      return setField(runtime, command, "completedAt", command.requestedAt);
  }
}
