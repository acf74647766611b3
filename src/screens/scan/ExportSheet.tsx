import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import type { ExportFormat } from "@/lib/scan/export-pages";

const FORMATS = [
  { format: "pdf", icon: "document-text-outline" },
  { format: "images", icon: "images-outline" },
] as const;

type ExportSheetProps = {
  pageCount: number;
  onExport: (format: ExportFormat) => void;
  onClose: () => void;
};

export function ExportSheet({ pageCount, onExport, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t("scan.export.title")}
      subtitle={t("scan.pageCount", { count: pageCount })}
      onClose={onClose}
    >
      <Card hasDividers>
        {FORMATS.map(({ format, icon }) => (
          <ListRow
            key={format}
            icon={icon}
            label={t(`scan.export.${format}.label`)}
            detail={t(`scan.export.${format}.detail`)}
            isLink
            onPress={() => {
              onClose();
              onExport(format);
            }}
          />
        ))}
      </Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t("scan.export.note")}
      </AppText>
    </Sheet>
  );
}
