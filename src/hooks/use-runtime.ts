import { createContext, use } from "react";

import type { Runtime } from "@/lib/runtime/runtime";
import type { Services } from "@/lib/services/services";

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error("useRuntime requires a RuntimeContext provider");
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
