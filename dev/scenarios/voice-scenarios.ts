import { FREE_LIMIT } from "@/domain/allowance/allowance";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { ALLOWANCE_KEY } from "@/lib/capture/allowance-counters";

import { InMemoryKeyValueStore } from "../../test/fakes/InMemoryKeyValueStore";
import { FakeBillingService } from "../FakeBillingService";
import { ScriptedSpeechRecognizer } from "../preview/ScriptedSpeechRecognizer";
import type { Scenario } from "../scenario";

function createAllowanceScenario(scanSaved: number, voiceSaved: number): Scenario {
  const values = { [ALLOWANCE_KEY]: JSON.stringify({ scanSaved, voiceSaved }) };
  return { replaceServices: () => ({ storage: new InMemoryKeyValueStore(values) }) };
}

function createStoreScenario(
  switches: ConstructorParameters<typeof FakeBillingService>[0],
): Scenario {
  return { replaceServices: () => ({ billing: new FakeBillingService(switches) }) };
}

function createSpeechScenario(
  switches: Partial<ScriptedSpeechRecognizer>,
  script?: string,
): Scenario {
  return {
    replaceServices: () => ({
      speechRecognizer: Object.assign(new ScriptedSpeechRecognizer(script), switches),
    }),
  };
}

export const voiceScenarios: Record<string, Scenario> = {
  "allowance-partly-used": createAllowanceScenario(1, 2),
  "allowance-used": createAllowanceScenario(FREE_LIMIT, FREE_LIMIT),
  pro: createStoreScenario({ ownedProductId: PRODUCT_IDS.annual }),
  "store-unavailable": createStoreScenario({ isUnavailable: true }),
  "store-slow": createStoreScenario({ delayMs: 30_000 }),
  "purchase-cancelled": createStoreScenario({ nextError: "cancelled" }),
  "purchase-pending": createStoreScenario({ nextError: "pending" }),
  "speech-one-task": createSpeechScenario({}, "Book the car service tomorrow"),
  "speech-silent": createSpeechScenario({}, ""),
  "speech-asking": createSpeechScenario({
    isPermitted: false,
    requestPermission: () => new Promise(() => undefined),
  }),
  "speech-denied": createSpeechScenario({ isPermitted: false }),
  "speech-unsupported-device": createSpeechScenario({
    locales: { installedLocales: [], downloadableLocales: [] },
  }),
  "speech-unsupported-language": createSpeechScenario({
    locales: { installedLocales: ["de-DE"], downloadableLocales: [] },
  }),
  "speech-download": createSpeechScenario({
    locales: { installedLocales: [], downloadableLocales: ["en-GB", "de-DE"] },
    downloadResult: "started",
  }),
};
