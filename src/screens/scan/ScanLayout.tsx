import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layoutStyles } from "@/components/layout-styles";
import { Screen } from "@/components/Screen";
import { ScreenHeader, type ScreenHeaderProps } from "@/components/ScreenHeader";
import { navigateBack } from "@/hooks/navigate-back";
import { spacing } from "@/theme";

type ScanLayoutProps = Omit<ScreenHeaderProps, "onBack"> & {
  footer: ReactNode;
  children: ReactNode;
};

/** The frame of each state of the editor. Its content fills the height between the two bars. */
export function ScanLayout({ footer, children, ...headerProps }: ScanLayoutProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <Screen>
      <ScreenHeader {...headerProps} onBack={navigateBack} />
      {children}
      <View style={[layoutStyles.column, styles.footer, { paddingBottom }]}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingTop: spacing.sm },
});
