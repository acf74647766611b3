import SegmentedControl from "@react-native-segmented-control/segmented-control";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { fonts, radius, sizes, spacing, typography } from "@/theme";

import { Chip, ChipGroup } from "./Chip";

const MAX_SEGMENT_FONT_SCALE = 1.3;
const CHARACTER_WIDTH = 7.6;

type SegmentedPickerProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedPicker<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const labels = options.map((option) => option.label);
  const labelWidth = Math.max(...labels.map(({ length }) => length)) * CHARACTER_WIDTH * fontScale;
  const segmentWidth = (width - 2 * spacing.md) / options.length;

  // A segment can neither wrap nor grow, so large text and long labels get chips.
  if (fontScale > MAX_SEGMENT_FONT_SCALE || labelWidth > segmentWidth) {
    return (
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    );
  }

  const font = { fontSize: typography.label.fontSize, color: colors.textPrimary };
  // Missing from the library's types. On Android it reads each segment's test id as its label.
  const accessibilityProps = { testIDS: labels, accessibilityHintSeperator: t("common.outOf") };
  return (
    <SegmentedControl
      {...accessibilityProps}
      values={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (option) onChange(option.value);
      }}
      backgroundColor={colors.track}
      tintColor={colors.thumb}
      fontStyle={{ ...font, fontFamily: fonts.medium }}
      activeFontStyle={{ ...font, fontFamily: fonts.semibold, fontWeight: "normal" }}
      sliderStyle={styles.slider}
      tabStyle={styles.tab}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: sizes.touchTarget, borderRadius: radius.card },
  tab: { height: sizes.touchTarget },
  slider: { borderRadius: radius.block, shadowOpacity: 0.1 },
});
