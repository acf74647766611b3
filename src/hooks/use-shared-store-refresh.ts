import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import { refreshSharedStore } from "@/lib/shared-store/refresh-shared-store";

import { createDebouncer } from "./create-debouncer";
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
    const refresh = (): void => {
      refreshSharedStore(runtime).then(
        ({ unsavedCount }) => unsavedCount > 0 && reportUnsaved(),
        // The commands stay queued, and the next change or foreground tries again.
        () => undefined,
      );
    };
    const { schedule, runNow, cancel } = createDebouncer(refresh, PUBLISH_DELAY_MS);

    runNow();
    const { tasks, settings, allowance, entitlement, services } = runtime;
    const appStateSubscription = AppState.addEventListener("change", runNow);
    const unsubscribers = [
      services.sharedStore.subscribeToCommands(runNow),
      ...[tasks, settings, allowance, entitlement].map((state) => state.subscribe(schedule)),
    ];
    return () => {
      cancel();
      appStateSubscription.remove();
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }, [runtime]);
}
