import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { Banner } from "@/components/Banner";
import { ReminderOffer } from "@/components/ReminderOffer";
import { findMissedTasks } from "@/domain/scheduling/missed-tasks";
import type { EventConflict } from "@/domain/scheduling/timeline-entries";
import { truncateText } from "@/domain/task/task-text";
import { openSheet } from "@/hooks/sheet-store";
import type { CalendarState } from "@/hooks/use-calendar-events";
import { useCalendarRemedies } from "@/hooks/use-calendar-remedies";
import { useNow } from "@/hooks/use-now";
import { useRuntime } from "@/hooks/use-runtime";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import { useTasks } from "@/hooks/use-tasks";
import { SyncBanner } from "@/screens/sync/SyncBanner";

const UNREADABLE_KEY = "unreadable";
const MAX_QUOTED_TITLE_LENGTH = 28;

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

function CalendarInvitation(): ReactNode {
  const { t } = useTranslation();
  const { calendarEnabled, isCalendarHintDismissed } = useSettings();
  const updateSettings = useUpdateSettings();
  if (calendarEnabled || isCalendarHintDismissed) return null;
  return (
    <Banner
      tone="info"
      icon="calendar-outline"
      text={t("calendar.invitation")}
      action={{ label: t("common.openSettings"), onPress: () => router.navigate("/settings") }}
      onDismiss={() => void updateSettings({ isCalendarHintDismissed: true })}
    />
  );
}

type DayBannersProps = { calendar: CalendarState; conflicts: readonly EventConflict[] };

/** Most urgent first. One overlap shows at a time, and offers wait until no problem is left. */
export function DayBanners({ calendar, conflicts }: DayBannersProps): ReactNode {
  const { t } = useTranslation();
  const { unreadableCount } = useRuntime().tasks;
  const remedies = useCalendarRemedies(calendar.refresh);
  const dismissedKeys = useDismissedKeysStore((state) => state.keys);
  const missedCount = findMissedTasks(useTasks(), useNow()).length;

  const conflict = conflicts.find((other) => !dismissedKeys.includes(getConflictKey(other)));
  const isUnreadableShown = unreadableCount > 0 && !dismissedKeys.includes(UNREADABLE_KEY);
  const hasProblem =
    missedCount > 0 || conflict !== undefined || calendar.error !== null || isUnreadableShown;

  return (
    <>
      {missedCount > 0 && (
        <Banner
          tone="error"
          icon="time-outline"
          text={t("reshuffle.missed", { count: missedCount })}
          action={{
            label: t("reshuffle.title"),
            icon: "shuffle",
            onPress: () => openSheet({ kind: "reshuffle" }),
          }}
        />
      )}
      {conflict && (
        <Banner
          tone="warning"
          icon="warning-outline"
          text={t("timeline.overlap", {
            task: shortenTitle(conflict.task.title),
            event: shortenTitle(conflict.event.title) || t("calendar.untitledEvent"),
          })}
          action={{
            label: t("task.action.findTime"),
            onPress: () => openSheet({ kind: "findTime", taskId: conflict.task.id }),
          }}
          onDismiss={() => dismissBanner(getConflictKey(conflict))}
        />
      )}
      {calendar.error !== null && (
        <Banner
          tone="info"
          icon="calendar-outline"
          text={t(`calendar.error.${calendar.error}`)}
          action={remedies[calendar.error]}
        />
      )}
      <SyncBanner />
      {isUnreadableShown && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          text={t("task.unreadable", { count: unreadableCount })}
          onDismiss={() => dismissBanner(UNREADABLE_KEY)}
        />
      )}
      {!hasProblem && <ReminderOffer fallback={<CalendarInvitation />} />}
    </>
  );
}
