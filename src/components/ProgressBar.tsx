import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createThemedStyles } from "@/hooks/use-theme";
import { radius } from "@/theme";

type ProgressBarProps = {
  label: string;
  value: number;
  maxValue: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ label, value, maxValue, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = maxValue === 0 ? 0 : (100 * value) / maxValue;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxValue}
      aria-valuenow={value}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 6,
    overflow: "hidden",
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: radius.full, backgroundColor: colors.primary },
}));
