import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { useServices } from "@/hooks/use-runtime";
import { createThemedStyles } from "@/hooks/use-theme";
import { runWritingStep } from "@/lib/scan/scan-job";
import { THUMBNAIL_SIDE } from "@/lib/scan/scan-page";
import { radius, spacing } from "@/theme";

import { PagePreview } from "./PagePreview";

/** Renders the preview while the option is mounted, so that a long PDF costs only what is seen. */
function usePdfPreview(pdfUri: string, pageIndex: number): string | null {
  const services = useServices();
  const [previewUri, setPreviewUri] = useState<string | null>(null);
  useEffect(() => {
    const controller = new AbortController();
    const { files, pdfRenderer } = services.scan;
    // Without a preview the page can still be chosen, and its import reports the cause.
    runWritingStep({ services, signal: controller.signal }, async () => {
      const jpeg = await pdfRenderer.renderPage(pdfUri, pageIndex, THUMBNAIL_SIDE);
      return files.writeFile(`${services.createId()}.jpg`, jpeg);
    }).then(setPreviewUri, () => undefined);
    return () => controller.abort();
  }, [services, pdfUri, pageIndex]);
  return previewUri;
}

type PdfPageOptionProps = {
  pdfUri: string;
  pageIndex: number;
  isChecked: boolean;
  isDisabled: boolean;
  onToggle: (pageIndex: number) => void;
};

export function PdfPageOption({
  pdfUri,
  pageIndex,
  isChecked,
  isDisabled,
  onToggle,
}: PdfPageOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const previewUri = usePdfPreview(pdfUri, pageIndex);
  return (
    <Touchable
      label={t("scan.page", { pageNumber: pageIndex + 1 })}
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onToggle(pageIndex)}
      style={styles.option}
    >
      <View style={[styles.paper, isChecked && styles.checkedPaper]}>
        {previewUri !== null && <PagePreview uri={previewUri} style={styles.preview} />}
      </View>
      <View style={styles.caption}>
        <Icon
          name={isChecked ? "checkbox" : "square-outline"}
          color={isChecked ? "primary" : "textSecondary"}
        />
        <AppText variant="label" isTabular>
          {pageIndex + 1}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: { width: "33.33%", gap: spacing.xs, padding: spacing.xs, paddingBottom: spacing.md },
  paper: {
    aspectRatio: 0.72,
    overflow: "hidden",
    borderRadius: radius.block,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  checkedPaper: { borderColor: colors.primary },
  preview: { flex: 1 },
  caption: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
}));
