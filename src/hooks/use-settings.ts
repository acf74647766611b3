import type { Settings } from "@/lib/settings/settings";

import { useObservable } from "./use-observable";
import { useRuntime } from "./use-runtime";
import { useWriteGuard } from "./use-write-guard";

export function useSettings(): Settings {
  return useObservable(useRuntime().settings);
}

/** The returned function resolves with false, and tells the user, when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<boolean> {
  const { settings } = useRuntime();
  const guardWrite = useWriteGuard();
  return (changes) => guardWrite(() => settings.update((current) => ({ ...current, ...changes })));
}
