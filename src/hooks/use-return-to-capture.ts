import { router, useLocalSearchParams } from "expo-router";
import { useEffect } from "react";

import { closeSheet, openSheet, useSheetStore } from "./sheet-store";

type Route = { pathname: "/paywall" | "/recognition-language"; params?: Record<string, string> };

/** Opens a route in place of the Capture sheet. That route must call `useReturnToCapture`. */
export function navigateFromCapture({ pathname, params }: Route): void {
  closeSheet();
  router.navigate({ pathname, params: { ...params, from: "capture" } });
}

/** Opens the Capture sheet again when a route that `navigateFromCapture` opened is removed. */
export function useReturnToCapture(): void {
  const isFromCapture = useLocalSearchParams().from === "capture";
  useEffect(() => {
    if (!isFromCapture) return;
    return () => {
      // A link can remove the route and open a sheet of its own.
      if (useSheetStore.getState().appSheet === null) openSheet({ kind: "capture" });
    };
  }, [isFromCapture]);
}
