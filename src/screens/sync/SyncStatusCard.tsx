import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import type { PauseCause, SyncStatus } from "@/hooks/use-sync-status";

import { useSyncSummary } from "./use-sync-summary";

const ADVICE_BY_CAUSE = {
  off: "signIn",
  signedOut: "signIn",
  unauthorized: "signIn",
  unreachable: "automatic",
  timeout: "automatic",
  refused: "automatic",
  serverError: "automatic",
  storageFull: "deleteTasks",
  deviceError: "freeSpace",
} as const satisfies Record<PauseCause, string>;

export function SyncStatusCard({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  const { icon, tone, title, detail, lastSyncedText } = useSyncSummary(status);
  const { pauseCause, needsSignIn, isSyncing, syncNow } = status;
  const advice = pauseCause && t(`sync.advice.${ADVICE_BY_CAUSE[pauseCause]}`);
  const message = advice
    ? [`${detail} ${advice}`, lastSyncedText].filter(Boolean).join("\n")
    : detail;

  return (
    <Card>
      <EmptyState icon={icon} tone={tone} title={title} message={message}>
        {!needsSignIn && (
          <Button
            label={pauseCause === null ? t("sync.syncNow") : t("sync.retry")}
            variant="secondary"
            isBusy={isSyncing}
            onPress={syncNow}
          />
        )}
      </EmptyState>
    </Card>
  );
}
