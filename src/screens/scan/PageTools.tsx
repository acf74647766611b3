import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { LIGHTING_RANGES, NO_EDITS, rotatePage } from "@/domain/scan/page-edits";
import { showMessage } from "@/hooks/message-store";
import { deletePage, editPage, updatePage } from "@/hooks/scan-store";
import { useColors } from "@/hooks/use-theme";
import type { ScanPage } from "@/lib/scan/scan-page";
import { sizes, spacing } from "@/theme";

// The slider takes a value of 0 for "unset" and shows its minimum, so it counts from 0 to 100.
const STEP_COUNT = 100;
const LIGHTING_ICONS = { brightness: "sunny-outline", contrast: "contrast-outline" } as const;

function LightingSlider({
  page,
  field,
}: {
  page: ScanPage;
  field: "brightness" | "contrast";
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { min, max } = LIGHTING_RANGES[field];
  const stepIndex = Math.round((STEP_COUNT * (page.edits[field] - min)) / (max - min));
  return (
    <View style={styles.sliderRow}>
      <View aria-hidden style={styles.sliderLabel}>
        <Icon name={LIGHTING_ICONS[field]} size={18} color="textSecondary" />
        <AppText variant="callout" color="textSecondary">
          {t(`scan.${field}`)}
        </AppText>
      </View>
      <Slider
        aria-label={t(`scan.${field}`)}
        aria-valuemin={0}
        aria-valuemax={STEP_COUNT}
        aria-valuenow={stepIndex}
        minimumValue={0}
        maximumValue={STEP_COUNT}
        step={1}
        value={stepIndex}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.primary}
        onValueChange={(index) =>
          editPage(page.id, { [field]: min + ((max - min) * index) / STEP_COUNT })
        }
        style={styles.slider}
      />
    </View>
  );
}

type PageToolsProps = {
  page: ScanPage;
  pageIndex: number;
  isCropping: boolean;
  onToggleCrop: () => void;
};

export function PageTools({
  page,
  pageIndex,
  isCropping,
  onToggleCrop,
}: PageToolsProps): ReactNode {
  const { t } = useTranslation();
  const offerUndo = (text: string, undo: () => void): void =>
    showMessage({ text, action: { label: t("common.undo"), onPress: undo } });

  const resetPage = (): void => {
    if (page.edits === NO_EDITS) return;
    updatePage(page.id, () => ({ edits: NO_EDITS }));
    offerUndo(t("scan.pageReset"), () => editPage(page.id, page.edits));
  };

  return (
    <View>
      <View style={styles.toolRow}>
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tools}
        >
          <Chip
            label={t("scan.crop")}
            icon="crop"
            tone="primary"
            isSelected={isCropping}
            isMultiSelect
            onPress={onToggleCrop}
          />
          <Button
            variant="surface"
            isCompact
            label={t("scan.rotate")}
            icon="refresh"
            onPress={() => editPage(page.id, rotatePage(page.edits))}
          />
          <Button
            variant="surface"
            isCompact
            label={t("scan.reset")}
            icon="arrow-undo-outline"
            onPress={resetPage}
          />
        </ScrollView>
        <IconButton
          icon="trash-outline"
          label={t("scan.deletePage")}
          color="error"
          onPress={() =>
            offerUndo(t("scan.pageDeleted", { pageNumber: pageIndex + 1 }), deletePage(pageIndex))
          }
        />
      </View>
      <LightingSlider page={page} field="brightness" />
      <LightingSlider page={page} field="contrast" />
    </View>
  );
}

const styles = StyleSheet.create({
  toolRow: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  tools: { alignItems: "center", gap: 6 },
  sliderRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  sliderLabel: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minWidth: 108,
    paddingLeft: spacing.xs,
  },
  slider: { flexGrow: 1, flexBasis: 150, height: sizes.touchTarget },
});
