import { useSyncExternalStore, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { useObservable } from "@/hooks/use-observable";
import { useRuntime } from "@/hooks/use-runtime";
import { useSyncStatus, type SyncStatus } from "@/hooks/use-sync-status";
import { useWriteGuard } from "@/hooks/use-write-guard";

import { useSyncSummary } from "./use-sync-summary";

function PausedBanner({ status }: { status: SyncStatus }): ReactNode {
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

/** "Sync paused" on Today. Once dismissed, it stays away until the cause changes. */
export function SyncBanner(): ReactNode {
  const { sync, tasks } = useRuntime();
  const status = useSyncStatus();
  const dismissedCause = useObservable(sync.dismissedCause);
  const hasTasks = useSyncExternalStore(tasks.subscribe, () =>
    tasks.getSnapshot().some((task) => task.deletedAt === null),
  );

  if (status === null || status.pauseCause === null) return null;
  if (status.pauseCause === dismissedCause) return null;
  if (status.pauseCause === "off" && !hasTasks) return null;
  return <PausedBanner status={status} />;
}
