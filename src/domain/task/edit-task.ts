import type { EditStamp } from "./create-task";
import { TASK_FIELD_NAMES, taskSchema, type Task, type TaskFields } from "./task";
import { sanitizeText } from "./task-text";

/** The entries of `values` that differ from `currentValues`. */
export function pickChangedFields(
  currentValues: Partial<TaskFields>,
  values: Partial<TaskFields>,
): Partial<TaskFields> {
  const changedNames = TASK_FIELD_NAMES.filter(
    (name) =>
      values[name] !== undefined &&
      JSON.stringify(values[name]) !== JSON.stringify(currentValues[name]),
  );
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}

/** An edit must outrank the value that it replaces, even when this device's clock is behind. */
function getNextTimestamp(previousInstant: string, instant: string): string {
  return new Date(Math.max(Date.parse(instant), Date.parse(previousInstant) + 1)).toISOString();
}

/**
 * Stamps the fields that `changes` alters and marks them pending. Returns `task` itself when
 * nothing differs, and throws a ZodError when a value is invalid.
 */
export function editTask(task: Task, changes: Partial<TaskFields>, stamp: EditStamp): Task {
  const changedFields = pickChangedFields(task, {
    ...changes,
    title: sanitizeText(changes.title ?? task.title).trim(),
    notes: sanitizeText(changes.notes ?? task.notes),
  });
  const changedNames = TASK_FIELD_NAMES.filter((name) => name in changedFields);
  if (changedNames.length === 0) return task;

  const fieldUpdatedAt = { ...task.fieldUpdatedAt };
  for (const name of changedNames) {
    fieldUpdatedAt[name] = getNextTimestamp(fieldUpdatedAt[name], stamp.instant);
  }
  return taskSchema.parse({
    ...task,
    ...changedFields,
    fieldUpdatedAt,
    updatedAt: Object.values(fieldUpdatedAt).sort().at(-1),
    deviceId: stamp.deviceId,
    syncState: "pending",
    pendingFields: [...new Set([...task.pendingFields, ...changedNames])],
    rejectionMessage: undefined,
    isRestored: changedFields.deletedAt === null ? true : task.isRestored,
  });
}
