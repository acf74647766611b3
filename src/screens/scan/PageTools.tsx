import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { layoutStyles } from "@/components/layout-styles";
import { LIGHTING_RANGES, NO_EDITS, rotatePage } from "@/domain/scan/page-edits";
import { showMessage } from "@/hooks/message-store";
import { deletePage, editPage, updatePage } from "@/hooks/scan-store";
import { useColors } from "@/hooks/use-theme";
import type { ScanPage } from "@/lib/scan/scan-page";
import { sizes, spacing } from "@/theme";

// The slider takes a value of 0 for "unset" and shows its minimum, so it counts from 0 to 100.
const STEP_COUNT = 100;
const SLIDER_LABEL_WIDTH = 104;

/** The tool row without its labels: margins, gaps, icons and the delete button. */
const TOOL_ROW_FIXED_WIDTH = 240;
const CHARACTER_WIDTH = 7.5;
const MAX_CROP_FONT_SCALE = 1.15;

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
  const { fontScale } = useWindowDimensions();
  const { min, max } = LIGHTING_RANGES[field];
  const stepIndex = Math.round((STEP_COUNT * (page.edits[field] - min)) / (max - min));
  return (
    <View style={styles.sliderRow}>
      <View aria-hidden style={[styles.sliderLabel, { minWidth: SLIDER_LABEL_WIDTH * fontScale }]}>
        <Icon name={LIGHTING_ICONS[field]} size={18} color="textSecondary" />
        <AppText variant="callout" color="textSecondary">
          {t(`scan.${field}`)}
        </AppText>
      </View>
      <Slider
        // A native slider ignores aria-label.
        accessibilityLabel={t(`scan.${field}`)}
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
  const { width, fontScale } = useWindowDimensions();
  const offerUndo = (text: string, undo: () => void): void =>
    showMessage({ text, action: { label: t("common.undo"), onPress: undo } });

  const resetPage = (): void => {
    if (page.edits === NO_EDITS) return;
    updatePage(page.id, () => ({ edits: NO_EDITS }));
    offerUndo(t("scan.pageReset"), () => editPage(page.id, page.edits));
  };

  const tools = [
    {
      label: t("scan.rotate"),
      icon: "refresh",
      onPress: () => editPage(page.id, rotatePage(page.edits)),
    },
    { label: t("scan.reset"), icon: "arrow-undo-outline", onPress: resetPage },
  ] as const;
  const labelText = t("scan.crop") + tools.map(({ label }) => label).join("");
  const labelWidth = labelText.length * CHARACTER_WIDTH * fontScale;
  const hasRoomForLabels =
    labelWidth + TOOL_ROW_FIXED_WIDTH <= Math.min(width, sizes.readableWidth);

  return (
    <View>
      <View style={styles.toolRow}>
        <Chip
          label={t("scan.crop")}
          icon="crop"
          tone="primary"
          isSelected={isCropping}
          isMultiSelect
          onPress={onToggleCrop}
          maxFontScale={hasRoomForLabels ? undefined : MAX_CROP_FONT_SCALE}
        />
        {tools.map((tool) =>
          hasRoomForLabels ? (
            <Button key={tool.icon} {...tool} variant="surface" isCompact />
          ) : (
            <IconButton key={tool.icon} {...tool} />
          ),
        )}
        <View style={layoutStyles.fill} />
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
  toolRow: { flexDirection: "row", alignItems: "center", gap: 6 },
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
    paddingLeft: spacing.xs,
  },
  slider: { flexGrow: 1, flexBasis: 120, height: sizes.touchTarget },
});
