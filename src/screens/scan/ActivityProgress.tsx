import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { useScanStore, type ScanActivity } from "@/hooks/scan-store";
import { createThemedStyles, useColors } from "@/hooks/use-theme";
import { radius, spacing } from "@/theme";

import { PagePreview } from "./PagePreview";

/** Takes the editor's place during a job, which frees the page that the editor holds decoded. */
export function ActivityProgress({ activity }: { activity: ScanActivity }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { kind, pageIndex, pageCount } = activity;
  const page = useScanStore(({ pages }) => (kind === "import" ? pages.at(-1) : pages[pageIndex]));
  const title = t(`scan.activity.${kind}`);

  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {page && <PagePreview uri={page.thumbnail.uri} style={styles.preview} />}
      </View>
      <View aria-live="polite" style={styles.texts}>
        <View style={styles.titleRow}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
        </View>
        <AppText variant="callout" color="textSecondary" isCentered isTabular>
          {t("scan.pageOfCount", { pageNumber: pageIndex + 1, pageCount })}
        </AppText>
      </View>
      <ProgressBar label={title} value={pageIndex} maxValue={pageCount} style={styles.bar} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
  frame: {
    width: 220,
    height: 280,
    padding: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  preview: { flex: 1 },
  texts: { maxWidth: "100%", gap: spacing.xs },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flexShrink: 1 },
  bar: { width: 220 },
}));
