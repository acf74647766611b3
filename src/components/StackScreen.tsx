import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { navigateBack } from "@/hooks/navigate-back";
import { createThemedStyles } from "@/hooks/use-theme";
import { spacing } from "@/theme";

import { FLOATING_BAR_CLEARANCE, FloatingBar } from "./FloatingBar";
import { layoutStyles } from "./layout-styles";
import { Screen } from "./Screen";
import { ScreenHeader, type ScreenHeaderProps } from "./ScreenHeader";

type StackScreenProps = Omit<ScreenHeaderProps, "onBack"> & {
  onBack?: () => void;
  /** The main buttons, in a row that stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

/** A screen above the tabs: a header, scrolling content, the current message and a footer. */
export function StackScreen({
  onBack = navigateBack,
  footer,
  children,
  ...headerProps
}: StackScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      <ScreenHeader {...headerProps} onBack={onBack} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.lg}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={layoutStyles.fill}
        contentContainerStyle={[layoutStyles.column, styles.content]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View>
          <FloatingBar />
        </View>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[footer ? styles.footer : null, { paddingBottom: insets.bottom }]}
        >
          {footer ? <View style={[layoutStyles.column, styles.buttons]}>{footer}</View> : null}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingBottom: FLOATING_BAR_CLEARANCE },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingVertical: spacing.md },
}));
