// The entry of the bundle that the App Intents run in JavaScriptCore. That context has no React
// Native, no timers and no storage: IntentRunner.swift passes everything in.
import { z } from "zod";

import { toLocalDate } from "@/domain/time/local-date";
import { createI18n } from "@/i18n/create-i18n";
import { addQueuedCommands } from "@/lib/assistant/add-queued-commands";
import { planAddTask } from "@/lib/assistant/plan-add-task";
import { planScheduleTask } from "@/lib/assistant/plan-schedule-task";
import { parseTaskRequest } from "@/lib/assistant/task-request";
import { snapshotSchema } from "@/lib/shared-store/snapshot";
import { parseJson } from "@/lib/storage/parse-json";

import { formatAnswer } from "./format-answer";
import { readIntentEvents, type ReadCalendar } from "./read-intent-events";

const inputSchema = z.object({
  action: z.enum(["addTask", "scheduleTask"]),
  title: z.string(),
  dateMs: z.number().optional(),
  durationMin: z.number().optional(),
  /** Absent until the app has run once. */
  snapshotJson: z.string().optional(),
  commands: z.array(z.object({ id: z.string(), json: z.string() })),
  nowMs: z.number(),
  uuid: z.uuid(),
  languageTag: z.string(),
});

export type IntentInput = z.infer<typeof inputSchema>;

/** The caller queues `commandJson` before it gives `answer`. */
export type IntentOutput = { answer: string; commandJson?: string };

function answerIntent(input: IntentInput, readCalendar: ReadCalendar): IntentOutput {
  const storedSnapshot = parseJson(input.snapshotJson ?? null, snapshotSchema);
  if (storedSnapshot === undefined) {
    return { answer: createI18n(input.languageTag).t("assistant.answer.appNotOpened") };
  }

  const now = new Date(input.nowMs);
  const snapshot = addQueuedCommands(storedSnapshot, input.commands);
  const request = parseTaskRequest({
    title: input.title,
    date: input.dateMs === undefined ? undefined : toLocalDate(new Date(input.dateMs)),
    duration: input.durationMin,
  });
  const outcome =
    input.action === "addTask"
      ? planAddTask({ snapshot, request, now, taskId: input.uuid })
      : planScheduleTask({
          snapshot,
          now,
          title: request.title,
          readEvents: (range) =>
            readIntentEvents(readCalendar, snapshot.settings.calendarIds, range),
        });
  return {
    answer: formatAnswer(outcome, snapshot.locale, now),
    commandJson: "command" in outcome ? JSON.stringify(outcome.command) : undefined,
  };
}

/** Takes an IntentInput and returns an IntentOutput, both as JSON. Throws on any other input. */
export function runIntent(inputJson: string, readCalendar: ReadCalendar): string {
  return JSON.stringify(answerIntent(inputSchema.parse(JSON.parse(inputJson)), readCalendar));
}
