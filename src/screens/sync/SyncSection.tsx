import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useSyncStatus, type SyncStatus } from "@/hooks/use-sync-status";
import { tones } from "@/theme";

import { openSyncScreen, useSyncSummary } from "./use-sync-summary";

function StatusRow({ status }: { status: SyncStatus }): ReactNode {
  const { icon, tone, title, detail, action } = useSyncSummary(status);
  return (
    <ListRow
      icon={icon}
      iconColor={tones[tone].foreground}
      label={title}
      detail={detail}
      isLink={action === undefined}
      accessory={action && <Button {...action} variant="secondary" isCompact />}
      onPress={openSyncScreen}
    />
  );
}

export function SyncSection(): ReactNode {
  const { t } = useTranslation();
  const status = useSyncStatus();
  return (
    <Section title={t("sync.title")}>
      {status === null ? (
        <ListRow
          icon="cloud-offline-outline"
          iconColor="textSecondary"
          label={t("sync.status.unavailable")}
          detail={t("sync.cause.off")}
        />
      ) : (
        <StatusRow status={status} />
      )}
    </Section>
  );
}
