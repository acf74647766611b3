import { router } from "expo-router";
import { useEffect } from "react";
import { AppState } from "react-native";

import { reconcileReminders } from "@/lib/reminders/reconcile-reminders";
import type { ReminderSettings } from "@/lib/reminders/reminder-state";

import { createDebouncer } from "./create-debouncer";
import { closeSheet } from "./sheet-store";
import { useObservable } from "./use-observable";
import { useRuntime } from "./use-runtime";
import { useWriteGuard } from "./use-write-guard";

/** Longer than the completion animation, and merges the writes of a sync or an import. */
const RECONCILE_DELAY_MS = 1000;

/** Keeps the notifications current while the app runs, and opens the task of a tapped one. */
export function useReminderEffects(): void {
  const runtime = useRuntime();
  const tappedTaskId = useObservable(runtime.reminders.tappedTaskId);

  useEffect(() => {
    const { schedule, cancel } = createDebouncer(
      () => void reconcileReminders(runtime),
      RECONCILE_DELAY_MS,
    );
    const unsubscribeTasks = runtime.tasks.subscribe(schedule);
    const unsubscribeSettings = runtime.reminders.settings.subscribe(schedule);
    const subscription = AppState.addEventListener("change", schedule);
    schedule();
    return () => {
      cancel();
      unsubscribeTasks();
      unsubscribeSettings();
      subscription.remove();
    };
  }, [runtime]);

  useEffect(() => {
    if (tappedTaskId === null) return;
    runtime.reminders.tappedTaskId.set(null);
    closeSheet();
    router.push(`/task/${tappedTaskId}`);
  }, [runtime, tappedTaskId]);
}

type ReminderControls = {
  settings: ReminderSettings;
  /** Resolves with false, and tells the user, when the write fails. */
  updateSettings: (changes: Partial<ReminderSettings>) => Promise<boolean>;
  /** Resolves with false when the system refuses. The choice is kept for when it allows them. */
  enableReminders: () => Promise<boolean>;
};

export function useReminderControls(): ReminderControls {
  const { reminders, services } = useRuntime();
  const guardWrite = useWriteGuard();
  const updateSettings: ReminderControls["updateSettings"] = (changes) =>
    guardWrite(() => reminders.settings.update((current) => ({ ...current, ...changes })));

  return {
    settings: useObservable(reminders.settings),
    updateSettings,
    enableReminders: async () => {
      const permission = await services.notifications.requestPermission();
      await updateSettings({ isEnabled: true, hasAnsweredOffer: true });
      return permission === "granted";
    },
  };
}
