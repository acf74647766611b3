import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import type { IconName } from "@/components/Icon";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import type { SyncStatus } from "@/hooks/use-sync-status";
import type { Tone } from "@/theme";

type SyncSummary = {
  icon: IconName;
  tone: Tone;
  title: string;
  detail?: string;
  lastSyncedText?: string;
  /** The step that ends a pause. */
  action?: { label: string; isBusy?: boolean; onPress: () => void };
};

export function openSyncScreen(): void {
  router.navigate("/sync");
}

/** The words for `status`, shared by the banner, Settings and the sync screen. */
export function useSyncSummary(status: SyncStatus): SyncSummary {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const today = useToday();
  const { pauseCause, needsSignIn, isSyncing, lastSyncedAt, pendingCount, syncNow } = status;
  const lastSyncedText =
    lastSyncedAt === null
      ? undefined
      : t("sync.lastSynced", { time: formatRelativeTime(new Date(lastSyncedAt), today) });

  if (pauseCause === null) {
    return {
      icon: "cloud-done-outline",
      tone: "primary",
      title: isSyncing ? t("sync.status.syncing") : t("sync.status.on"),
      detail: lastSyncedText,
    };
  }
  if (pauseCause === "off") {
    return {
      icon: "cloud-outline",
      tone: "info",
      title: t("sync.status.off"),
      detail: t("sync.cause.off"),
      action: { label: t("sync.turnOn"), onPress: openSyncScreen },
    };
  }
  const causeText = t(`sync.cause.${pauseCause}`);
  return {
    icon: "cloud-offline-outline",
    tone: "warning",
    title: t("sync.status.paused"),
    detail:
      pendingCount > 0 ? `${causeText} ${t("sync.savedHere", { count: pendingCount })}` : causeText,
    lastSyncedText,
    action: needsSignIn
      ? { label: t("sync.signIn"), onPress: openSyncScreen }
      : { label: t("sync.retry"), isBusy: isSyncing, onPress: syncNow },
  };
}
