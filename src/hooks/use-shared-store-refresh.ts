import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { refreshSharedStore } from "@/lib/shared-store/refresh-shared-store";

import { showMessage } from "./message-store";
import { useRuntime } from "./use-runtime";

/** Long enough to merge a burst of changes, and to stay out of the animation that follows one. */
const PUBLISH_DELAY_MS = 1000;

/** Keeps the widgets and the assistant current while the app runs, and applies their commands. */
export function useSharedStoreRefresh(): void {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const reportUnsaved = useEffectEvent(() => showMessage({ text: t("assistant.unsaved") }));

  useEffect(() => {
    let publishTimeout: ReturnType<typeof setTimeout> | undefined;
    const refresh = (): void => {
      clearTimeout(publishTimeout);
      refreshSharedStore(runtime).then(
        ({ unsavedCount }) => unsavedCount > 0 && reportUnsaved(),
        // The commands stay queued, and the next change or foreground tries again.
        () => undefined,
      );
    };
    const scheduleRefresh = (): void => {
      clearTimeout(publishTimeout);
      // Android runs no timers while the app is in the background.
      if (AppState.currentState === "background") refresh();
      else publishTimeout = setTimeout(refresh, PUBLISH_DELAY_MS);
    };

    refresh();
    const { tasks, settings, allowance, entitlement, services } = runtime;
    const appStateSubscription = AppState.addEventListener("change", refresh);
    const unsubscribers = [
      services.sharedStore.subscribeToCommands(refresh),
      ...[tasks, settings, allowance, entitlement].map((state) => state.subscribe(scheduleRefresh)),
    ];
    return () => {
      clearTimeout(publishTimeout);
      appStateSubscription.remove();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [runtime]);
}
