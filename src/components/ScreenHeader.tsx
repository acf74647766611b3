import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { layoutStyles } from "./layout-styles";

export type ScreenHeaderProps = {
  title: string;
  onBack: () => void;
  /** Shows a cross in place of the back arrow. */
  isModal?: boolean;
  /** A button at the trailing edge. */
  action?: ReactNode;
};

export function ScreenHeader({ title, onBack, isModal, action }: ScreenHeaderProps): ReactNode {
  const { t } = useTranslation();
  // Equal sides centre the title, but an enlarged action can need more than its half.
  const sideStyle = [
    styles.side,
    useWindowDimensions().fontScale > 1 && Boolean(action) && styles.fittedSide,
  ];
  return (
    <View style={[layoutStyles.column, styles.header]}>
      <View style={sideStyle}>
        <IconButton
          icon={isModal ? "close" : "chevron-back"}
          label={isModal ? t("common.close") : t("common.back")}
          onPress={onBack}
        />
      </View>
      {title !== "" && (
        <AppText
          role="heading"
          variant="bodyStrong"
          isCentered
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      <View style={[sideStyle, styles.trailingSide]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingBottom: spacing.sm,
  },
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget },
  fittedSide: { flexBasis: "auto" },
  trailingSide: { alignItems: "flex-end" },
  title: { flexShrink: 1 },
});
