import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useColors } from "@/hooks/use-theme";
import { spacing } from "@/theme";

import { layoutStyles } from "./layout-styles";

/** The background of a screen, clear of the status bar and of a notch at either side. */
export function Screen({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        layoutStyles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: Math.max(insets.top, spacing.md),
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {children}
    </View>
  );
}
