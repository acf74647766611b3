import { useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useObservable } from "@/hooks/use-observable";
import { useRuntime } from "@/hooks/use-runtime";
import { useSyncStatus, type SyncStatus } from "@/hooks/use-sync-status";
import { useWriteGuard } from "@/hooks/use-write-guard";
import { useSyncSummary } from "@/screens/sync/use-sync-summary";

/** The status while Today has to say "Sync paused". A dismissal lasts until the cause changes. */
export function usePausedSyncStatus(): SyncStatus | null {
  const { sync, tasks } = useRuntime();
  const status = useSyncStatus();
  const dismissedCause = useObservable(sync.dismissedCause);
  const hasTasks = useSyncExternalStore(tasks.subscribe, () =>
    tasks.getSnapshot().some((task) => task.deletedAt === null),
  );

  if (status === null || status.pauseCause === null) return null;
  if (status.pauseCause === dismissedCause) return null;
  return status.pauseCause === "off" && !hasTasks ? null : status;
}

export function SyncBanner({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const guardWrite = useWriteGuard();
  const { icon, tone, detail, action } = useSyncSummary(status);
  return (
    <Banner
      tone={tone}
      icon={icon}
      text={t("sync.status.paused")}
      detail={status.pauseCause === "off" ? undefined : detail}
      action={action}
      onDismiss={() => void guardWrite(() => sync.dismissedCause.update(() => status.pauseCause))}
    />
  );
}
