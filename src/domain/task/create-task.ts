import {
  DEFAULT_DURATION_MIN,
  TASK_FIELD_NAMES,
  taskSchema,
  type Task,
  type TaskFields,
} from "./task";
import { sanitizeText } from "./task-text";

/** Who writes, and when by the server's clock as far as this device knows it. */
export type EditStamp = { instant: string; deviceId: string };

export type TaskDraft = Partial<TaskFields> & Pick<Task, "id" | "title" | "source" | "importKey">;

const DEFAULT_FIELDS: Omit<TaskFields, "title"> = {
  notes: "",
  priority: "medium",
  dueDate: null,
  durationMin: DEFAULT_DURATION_MIN,
  scheduledStart: null,
  completedAt: null,
  deletedAt: null,
  recurrence: null,
};

/** Throws a ZodError when a field of `draft` is invalid. */
export function createTask(draft: TaskDraft, stamp: EditStamp): Task {
  return taskSchema.parse({
    ...DEFAULT_FIELDS,
    ...draft,
    title: sanitizeText(draft.title).trim(),
    notes: sanitizeText(draft.notes ?? ""),
    createdAt: stamp.instant,
    updatedAt: stamp.instant,
    deviceId: stamp.deviceId,
    fieldUpdatedAt: Object.fromEntries(TASK_FIELD_NAMES.map((name) => [name, stamp.instant])),
    syncState: "pending",
    pendingFields: TASK_FIELD_NAMES,
  });
}
