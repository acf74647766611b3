import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { radius, sizes, spacing, tones, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

type ChipProps = {
  label: string;
  accessibilityLabel?: string;
  icon?: IconName;
  tone?: Tone;
  /** Makes the chip one of several choices. */
  isSelected?: boolean;
  /** For choices that can be combined. */
  isMultiSelect?: boolean;
  /** Adds a cross, and makes a press mean "remove". */
  isRemovable?: boolean;
  maxFontScale?: number;
  /** Without it the chip is a plain badge. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
};

export function Chip({
  label,
  accessibilityLabel = label,
  icon,
  tone = "neutral",
  isSelected,
  isMultiSelect = false,
  isRemovable = false,
  maxFontScale,
  onPress,
  style,
}: ChipProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const foreground = isSelected ? "onPrimary" : tones[tone].foreground;
  const backgroundColor = colors[isSelected ? "primary" : tones[tone].container];

  const pill = (
    <View style={[styles.pill, onPress ? styles.pressablePill : style, { backgroundColor }]}>
      {icon && <Icon name={icon} size={15} color={foreground} />}
      <AppText
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </AppText>
      {isRemovable && <Icon name="close" size={15} color={foreground} />}
    </View>
  );
  if (!onPress) return pill;

  const choiceRole = isMultiSelect ? "checkbox" : "radio";
  return (
    <Touchable
      label={isRemovable ? t("common.remove", { label: accessibilityLabel }) : accessibilityLabel}
      role={isSelected === undefined ? "button" : choiceRole}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      {pill}
    </Touchable>
  );
}

/** Lays chips out in rows that wrap. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: spacing.xs,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radius.sheet,
  },
  pressablePill: { minHeight: 34 },
  label: { flexShrink: 1 },
});
