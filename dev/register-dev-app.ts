import type { Runtime } from "@/lib/runtime/runtime";
import type { Services } from "@/lib/services/services";
import { registerApp } from "@/register-app";

import type { Scenario } from "./scenario";
import { plannerScenarios } from "./scenarios/planner-scenarios";
import { planningScenarios } from "./scenarios/planning-scenarios";
import { scaleScenarios } from "./scenarios/scale-scenarios";
import { scanScenarios } from "./scenarios/scan-scenarios";
import { syncScenarios } from "./scenarios/sync-scenarios";
import { taskScenarios } from "./scenarios/task-scenarios";
import { voiceScenarios } from "./scenarios/voice-scenarios";

const SCENARIOS: Record<string, Scenario> = {
  ...taskScenarios,
  ...planningScenarios,
  ...scaleScenarios,
  ...scanScenarios,
  ...plannerScenarios,
  ...syncScenarios,
  ...voiceScenarios,
};

export const SCENARIO_NAMES = Object.keys(SCENARIOS);

function getScenario(name: string): Scenario {
  const scenario = SCENARIOS[name];
  if (!scenario) throw new Error(`scenario "${name}" is not one of ${SCENARIO_NAMES.join(", ")}`);
  return scenario;
}

export function registerDevApp(
  baseServices: Services,
  scenarioNames: readonly string[],
): () => Promise<Runtime> {
  const scenarios = scenarioNames.map(getScenario);
  const services = scenarios.reduce(
    (current, scenario) => ({ ...current, ...scenario.replaceServices?.(current) }),
    baseServices,
  );
  const getRuntime = registerApp(services);

  void (async () => {
    for (const { seed } of scenarios) await seed?.(await getRuntime());
  })();
  return getRuntime;
}
