import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { useSheetStore } from "@/hooks/sheet-store";
import { useNow } from "@/hooks/use-now";
import { useRuntime } from "@/hooks/use-runtime";

/** Reloads the app after a change of time zone, once no form or sheet could lose an edit. */
export function useTimeZoneReload(): void {
  const { services, tasks } = useRuntime();
  const now = useNow();
  const isFocused = useIsFocused();
  const hasSheet = useSheetStore((state) => state.appSheet !== null || state.mountedSheetCount > 0);

  useEffect(() => {
    const { hasChangedSinceLoad, reloadApp } = services.timeZoneMonitor;
    // An empty write resolves when the writes before it have ended.
    if (isFocused && !hasSheet && hasChangedSinceLoad())
      void tasks.write(() => ({})).then(reloadApp);
  }, [services, tasks, now, isFocused, hasSheet]);
}
