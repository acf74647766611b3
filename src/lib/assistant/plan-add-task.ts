import { getRemainingCount } from "@/domain/allowance/allowance";
import { parseTaskText } from "@/domain/suggestions/parse-task-text";
import type { Command } from "@/lib/shared-store/command";
import type { Snapshot } from "@/lib/shared-store/snapshot";
import { buildFormValues, taskFormSchema } from "@/lib/tasks/task-form-values";

import type { TaskRequest } from "./task-request";

export type AddTaskOutcome =
  | { status: "added"; command: Extract<Command, { type: "addTask" }> }
  | { status: "limitReached" | "missingTitle" | "textTooLong" };

type AddTaskOptions = { snapshot: Snapshot; request: TaskRequest; taskId: string; now: Date };

/** Decides "Add task". The task gets the values that Review would suggest for the same text. */
export function planAddTask({ snapshot, request, taskId, now }: AddTaskOptions): AddTaskOutcome {
  const { allowance, settings, locale } = snapshot;
  if (getRemainingCount(allowance, "assistant", now) === 0) return { status: "limitReached" };
  if (request.title === "") return { status: "missingTitle" };

  // The assistant listens in the device's language, not in the app's recognition language.
  const suggestion = parseTaskText(request.title, { now, locale: locale.languageTag });
  const fields = taskFormSchema.safeParse({
    ...buildFormValues(suggestion, { dueDate: request.date, durationMin: request.duration }),
    title: settings.removePhrasesFromTitle ? suggestion.titleWithoutPhrases : suggestion.title,
  });
  if (!fields.success) return { status: "textTooLong" };
  return {
    status: "added",
    command: { type: "addTask", taskId, requestedAt: now.toISOString(), fields: fields.data },
  };
}
