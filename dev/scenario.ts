import type { Runtime } from "@/lib/runtime/runtime";
import type { Services } from "@/lib/services/services";

/** A state to look at during development. It adds nothing to the screens. */
export type Scenario = {
  replaceServices?: (services: Services) => Partial<Services>;
  /** Runs once the stored data has loaded, on every launch with this scenario. */
  seed?: (runtime: Runtime) => Promise<unknown>;
};
