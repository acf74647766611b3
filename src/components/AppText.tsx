import type { ReactNode } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { typography, type ColorName } from "@/theme";

type AppTextProps = TextProps & {
  variant?: keyof typeof typography;
  color?: ColorName;
  isCentered?: boolean;
  /** Digits of equal width, for times and counters. */
  isTabular?: boolean;
};

// Titles are large already; like the system's own, they grow less than body text.
const MAX_TITLE_SCALE = 1.4;

export function AppText({
  variant = "body",
  color = "textPrimary",
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={variant === "title" ? MAX_TITLE_SCALE : undefined}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
