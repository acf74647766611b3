import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { LiveRegion } from "@/components/LiveRegion";
import { ProgressBar } from "@/components/ProgressBar";
import { cancelScanJob, useScanStore, type ScanActivity } from "@/hooks/scan-store";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius, spacing } from "@/theme";

import { PagePreview } from "./PagePreview";

/** Takes the editor's place during a job, which frees the page that the editor holds decoded. */
export function ActivityProgress({ activity }: { activity: ScanActivity }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, pageIndex, pageCount } = activity;
  const page = useScanStore(({ pages }) => (kind === "import" ? pages.at(-1) : pages[pageIndex]));
  const title = t(`scan.activity.${kind}`);

  return (
    <View style={styles.container}>
      <View style={styles.frame}>
        {page && <PagePreview uri={page.thumbnail.uri} style={styles.preview} />}
      </View>
      <LiveRegion text={title} style={styles.texts}>
        <AppText variant="bodyStrong" isCentered>
          {title}
        </AppText>
        <AppText variant="callout" color="textSecondary" isCentered isTabular>
          {t("scan.pageOfCount", { pageNumber: pageIndex + 1, pageCount })}
        </AppText>
      </LiveRegion>
      {/* The current page counts as half done, so that the bar is not empty for a single page. */}
      <ProgressBar
        label={title}
        value={2 * pageIndex + 1}
        maxValue={2 * pageCount}
        style={styles.bar}
      />
      {/* Not in the footer, where the second tap of a double tap would cancel the job. */}
      <Button
        label={t("common.cancel")}
        variant="secondary"
        onPress={cancelScanJob}
        style={styles.cancel}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
  frame: {
    width: 220,
    height: 280,
    flexShrink: 1,
    padding: spacing.lg,
    borderRadius: radius.button,
    backgroundColor: colors.track,
  },
  preview: { flex: 1 },
  texts: { maxWidth: "100%", gap: spacing.xs },
  bar: { width: 220 },
  cancel: { minWidth: 220 },
}));
