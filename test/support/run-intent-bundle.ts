import { randomUUID } from "node:crypto";
import { createContext, Script } from "node:vm";

import type { ReadCalendar } from "@/intents/read-intent-events";
import type { IntentInput, IntentOutput } from "@/intents/run-intent";

import type { FakeServices } from "./create-fake-services";
import buildAssistantBundle from "../../plugins/build-assistant-bundle";

type Intent = Pick<IntentInput, "action" | "title" | "dateMs" | "durationMin">;

let bundle: Script | undefined;

/**
 * Does what IntentRunner.swift does: runs the built bundle in a context that has only the globals
 * of the language, queues the command, and returns the answer.
 */
export function runIntentBundle(
  { sharedStore, getNow }: Pick<FakeServices, "sharedStore" | "getNow">,
  intent: Intent,
  readCalendar: ReadCalendar = () => "null",
): string {
  const input: IntentInput = {
    ...intent,
    commands: sharedStore.commands,
    snapshotJson: sharedStore.snapshot ? JSON.stringify(sharedStore.snapshot) : undefined,
    nowMs: getNow().getTime(),
    uuid: randomUUID(),
    languageTag: "en-GB",
  };
  const context = createContext();
  bundle ??= new Script(buildAssistantBundle());
  bundle.runInContext(context);
  const { answer, commandJson }: IntentOutput = JSON.parse(
    context.assistant.runIntent(JSON.stringify(input), readCalendar),
  );
  if (commandJson !== undefined) sharedStore.queueCommand({ id: input.uuid, json: commandJson });
  return answer;
}
