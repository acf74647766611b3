import type { z } from "zod";

import type { TaskSuggestion } from "@/domain/suggestions/suggestion";
import { DEFAULT_DURATION_MIN, taskFieldsSchema, type Task } from "@/domain/task/task";
import { sanitizeText } from "@/domain/task/task-text";
import { toInstant, toLocalDate, type LocalDate } from "@/domain/time/local-date";

export const taskFormSchema = taskFieldsSchema.omit({ completedAt: true, deletedAt: true }).extend({
  title: taskFieldsSchema.shape.title.refine((title) => sanitizeText(title).trim() !== ""),
});

export type TaskFormValues = z.infer<typeof taskFormSchema>;

/** Values that were given apart from the text, by a tap on the timeline or by the assistant. */
export type PresetFields = { dueDate?: string; scheduledStart?: string; durationMin?: number };

function chooseDueDate(
  { dueDate, phrases }: TaskSuggestion,
  presetFields: PresetFields,
): LocalDate | null {
  if (dueDate === null) return presetFields.dueDate ?? null;
  if (phrases.some(({ kind }) => kind === "date" || kind === "recurrence")) return dueDate;
  // A clock time alone implies today or tomorrow, unless the capture was started for a later day.
  const { scheduledStart } = presetFields;
  const presetDate = scheduledStart ? toLocalDate(scheduledStart) : presetFields.dueDate;
  return presetDate !== undefined && presetDate > dueDate ? presetDate : dueDate;
}

/** What the text says wins over `presetFields`. */
export function buildFormValues(
  suggestion: TaskSuggestion,
  presetFields: PresetFields = {},
): TaskFormValues {
  const { title, notes, startTime, priority, recurrence } = suggestion;
  const dueDate = chooseDueDate(suggestion, presetFields);
  const hasDuration =
    suggestion.durationMin !== DEFAULT_DURATION_MIN ||
    suggestion.phrases.some((phrase) => phrase.kind === "duration");
  return {
    title,
    notes,
    priority,
    recurrence,
    dueDate,
    durationMin: (hasDuration ? undefined : presetFields.durationMin) ?? suggestion.durationMin,
    scheduledStart:
      dueDate !== null && startTime !== null
        ? toInstant(dueDate, startTime).toISOString()
        : (presetFields.scheduledStart ?? null),
  };
}

export function pickFormValues(task: Task): TaskFormValues {
  const { title, notes, priority, dueDate, durationMin, scheduledStart, recurrence } = task;
  return { title, notes, priority, dueDate, durationMin, scheduledStart, recurrence };
}

export function pickValidValues(values: Partial<TaskFormValues>): Partial<TaskFormValues> {
  const partialSchema = taskFormSchema.partial();
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => partialSchema.safeParse({ [name]: value }).success,
    ),
  );
}
