import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { CalendarError } from "@/lib/calendar/read-calendar-events";

import { closeSheet } from "./sheet-store";
import { useServices } from "./use-runtime";
import { useUpdateSettings } from "./use-settings";

type Remedy = { label: string; onPress: () => void };

/** The button that resolves each calendar error. */
export function useCalendarRemedies(onRetry: () => void): Record<CalendarError, Remedy> {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const updateSettings = useUpdateSettings();
  return {
    denied: { label: t("common.openSettings"), onPress: () => void openSystemSettings() },
    failed: { label: t("common.retry"), onPress: onRetry },
    unsupported: {
      label: t("calendar.turnOff"),
      onPress: () => void updateSettings({ calendarEnabled: false }),
    },
    removed: {
      label: t("calendar.choose"),
      onPress: () => {
        closeSheet();
        router.navigate("/calendars");
      },
    },
  };
}
