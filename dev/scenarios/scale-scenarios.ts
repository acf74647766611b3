import { InMemoryKeyValueStore } from "../../test/fakes/InMemoryKeyValueStore";
import {
  buildTaskHistory,
  STATUS_MIXES,
  toStorageValues,
  type StatusMix,
} from "../../test/support/build-task-history";
import type { Scenario } from "../scenario";

/** The rendered benchmark reads the stored tasks and the written keys here. */
export type ScaleGlobals = { scenarioStorage: InMemoryKeyValueStore };

/** In memory, because a browser's local storage cannot hold 10,000 tasks. */
function createScaleScenario(taskCount: number, mix: StatusMix): Scenario {
  return {
    replaceServices: ({ getNow }) => {
      const tasks = buildTaskHistory(taskCount, mix, getNow());
      const storage = new InMemoryKeyValueStore(toStorageValues(tasks));
      Object.assign(globalThis, { scenarioStorage: storage } satisfies ScaleGlobals);
      return { storage };
    },
    seed: ({ reminders }) =>
      reminders.settings.update((settings) => ({
        ...settings,
        isEnabled: true,
        hasAnsweredOffer: true,
      })),
  };
}

export const scaleScenarios: Record<string, Scenario> = {
  "history-100": createScaleScenario(100, STATUS_MIXES.history),
  "history-10000": createScaleScenario(10_000, STATUS_MIXES.history),
  "backlog-100": createScaleScenario(100, STATUS_MIXES.backlog),
  "backlog-10000": createScaleScenario(10_000, STATUS_MIXES.backlog),
};
