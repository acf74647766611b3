import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { radius, sizes, spacing, type ColorName } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { foreground: "onPrimary", background: "primary" },
  secondary: { foreground: "primary", background: "primaryContainer" },
  surface: { foreground: "textPrimary", background: "surface" },
  text: { foreground: "primary", background: null },
  destructive: { foreground: "error", background: null },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** A pill for rows and banners. Its touch target stays 44 pt high. */
  isCompact?: boolean;
  icon?: IconName;
  /** For a button in a bar of fixed height. */
  maxFontScale?: number;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  isCompact = false,
  icon,
  maxFontScale,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  // Without a pill behind it, a small label would not read as a button.
  const compactVariant = background === null ? "bodyMedium" : "label";
  const labelVariant = isCompact ? compactVariant : "bodyStrong";
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, isCompact && styles.compactTarget, style]}
    >
      <View
        style={[
          styles.content,
          isCompact ? styles.compact : styles.regular,
          background === null ? styles.unfilled : { backgroundColor: colors[background] },
        ]}
      >
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && <Icon name={icon} size={isCompact ? 16 : 20} color={foreground} />}
        <AppText
          variant={labelVariant}
          maxFontSizeMultiplier={maxFontScale}
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  compactTarget: { paddingVertical: 5 },
  content: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
  regular: {
    flexGrow: 1,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
  },
  compact: {
    minHeight: 34,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  unfilled: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
