import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { Banner, type BannerProps } from "@/components/Banner";
import type { EventConflict } from "@/domain/scheduling/timeline-entries";
import { truncateText } from "@/domain/task/task-text";
import { openSheet } from "@/hooks/sheet-store";
import { useCalendarRemedies } from "@/hooks/use-calendar-remedies";
import { useRuntime } from "@/hooks/use-runtime";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

import type { DayView } from "../use-day-view";
import { SyncBanner, usePausedSyncStatus } from "./SyncBanner";
import { useReminderOffer } from "./use-reminder-offer";
import { useSettingsNotice } from "./use-settings-notice";

const UNREADABLE_KEY = "unreadable";
const SETTINGS_KEY = "settings";
const MAX_QUOTED_TITLE_LENGTH = 28;

/** Something to say on Today: in full as `banner`, or as a chip with `label`. */
type DayNotice = Pick<BannerProps, "tone" | "icon"> & {
  key: string;
  label: string;
  banner: ReactNode;
};

/** Held in memory only, because an overlap's key is made from a calendar event. */
const useDismissedKeysStore = create<{ keys: readonly string[] }>(() => ({ keys: [] }));

function dismissBanner(key: string): void {
  useDismissedKeysStore.setState(({ keys }) => ({ keys: [...keys, key] }));
}

function shortenTitle(title: string): string {
  const prefix = truncateText(title, MAX_QUOTED_TITLE_LENGTH);
  return prefix === title ? title : `${prefix.trimEnd()}…`;
}

function getConflictKey({ task, event }: EventConflict): string {
  return [task.id, task.scheduledStart, event.eventId].join();
}

function createNotice(key: string, label: string, props: BannerProps): DayNotice {
  return { key, label, tone: props.tone, icon: props.icon, banner: <Banner {...props} /> };
}

/** Most urgent first, with one overlap at a time. The reminder offer waits while there is a problem. */
export function useDayNotices({ calendar, conflicts, missedCount }: DayView): DayNotice[] {
  const { t } = useTranslation();
  const { unreadableCount } = useRuntime().tasks;
  const { calendarEnabled, isCalendarHintDismissed } = useSettings();
  const updateSettings = useUpdateSettings();
  const remedies = useCalendarRemedies(calendar.refresh);
  const dismissedKeys = useDismissedKeysStore((state) => state.keys);
  const syncStatus = usePausedSyncStatus();
  const reminderOffer = useReminderOffer();
  const settingsNotice = useSettingsNotice(() => dismissBanner(SETTINGS_KEY));
  const conflict = conflicts.find((other) => !dismissedKeys.includes(getConflictKey(other)));
  const notices: DayNotice[] = [];

  if (missedCount > 0) {
    const text = t("reshuffle.missed", { count: missedCount });
    const onPress = (): void => openSheet({ kind: "reshuffle" });
    const action = { label: t("reshuffle.title"), icon: "shuffle", onPress } as const;
    notices.push(
      createNotice("missed", text, { tone: "error", icon: "time-outline", text, action }),
    );
  }
  if (conflict) {
    notices.push(
      createNotice("overlap", t("timeline.notice.overlap"), {
        tone: "warning",
        icon: "warning-outline",
        text: t("timeline.overlap", {
          task: shortenTitle(conflict.task.title),
          event: shortenTitle(conflict.event.title) || t("calendar.untitledEvent"),
        }),
        action: {
          label: t("task.action.findTime"),
          onPress: () => openSheet({ kind: "findTime", taskId: conflict.task.id }),
        },
        onDismiss: () => dismissBanner(getConflictKey(conflict)),
      }),
    );
  }
  if (calendar.error !== null) {
    notices.push(
      createNotice("calendar", t("calendar.access"), {
        tone: "info",
        icon: "calendar-outline",
        text: t(`calendar.error.${calendar.error}`),
        action: remedies[calendar.error],
      }),
    );
  }
  if (unreadableCount > 0 && !dismissedKeys.includes(UNREADABLE_KEY)) {
    notices.push(
      createNotice(UNREADABLE_KEY, t("timeline.notice.unreadable"), {
        tone: "warning",
        icon: "alert-circle-outline",
        text: t("task.unreadable", { count: unreadableCount }),
        onDismiss: () => dismissBanner(UNREADABLE_KEY),
      }),
    );
  }
  if (settingsNotice !== null && !dismissedKeys.includes(SETTINGS_KEY)) {
    notices.push(createNotice(SETTINGS_KEY, t("timeline.notice.settings"), settingsNotice));
  }
  const hasSyncProblem = syncStatus !== null && syncStatus.pauseCause !== "off";
  if (reminderOffer !== null && notices.length === 0 && !hasSyncProblem) {
    notices.push(createNotice("reminders", t("reminders.title"), reminderOffer));
  }
  if (syncStatus !== null) {
    notices.push({
      key: "sync",
      label: t("sync.status.paused"),
      tone: hasSyncProblem ? "warning" : "info",
      icon: "cloud-offline-outline",
      banner: <SyncBanner status={syncStatus} />,
    });
  }
  if (notices.length === 0 && !calendarEnabled && !isCalendarHintDismissed) {
    notices.push(
      createNotice("calendarInvitation", t("calendar.access"), {
        tone: "info",
        icon: "calendar-outline",
        text: t("calendar.invitation"),
        action: { label: t("common.openSettings"), onPress: () => router.navigate("/settings") },
        onDismiss: () => void updateSettings({ isCalendarHintDismissed: true }),
      }),
    );
  }
  return notices;
}
