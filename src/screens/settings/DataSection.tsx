import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { showMessage } from "@/hooks/message-store";
import { useRuntime } from "@/hooks/use-runtime";
import { useTasks } from "@/hooks/use-tasks";
import { exportBackup } from "@/lib/backup/export-backup";
import { MAX_BACKUP_MEGABYTES } from "@/lib/import/limits";

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const count = useTasks().filter(({ deletedAt }) => deletedAt === null).length;
  const [isExporting, setIsExporting] = useState(false);

  const shareBackup = async (): Promise<void> => {
    setIsExporting(true);
    const result = await exportBackup(runtime);
    setIsExporting(false);
    if (result === "shared") return;
    showMessage({ text: t(`data.export.${result}`, { maxMegabytes: MAX_BACKUP_MEGABYTES }) });
  };

  return (
    <Section title={t("data.title")} footer={t("data.footer")}>
      <ListRow
        icon="share-outline"
        label={t("data.export.label")}
        detail={count === 0 ? t("data.export.empty") : t("data.export.count", { count })}
        isDisabled={count === 0 || isExporting}
        onPress={() => void shareBackup()}
      />
      <ListRow
        icon="download-outline"
        label={t("data.import.label")}
        detail={t("data.import.detail")}
        isLink
        onPress={() => router.navigate("/import")}
      />
    </Section>
  );
}
