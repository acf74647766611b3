import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { createThemedStyles } from "@/hooks/use-theme";
import { radius, shadows, spacing } from "@/theme";

import { Icon } from "./Icon";
import { MessageBar } from "./MessageBar";
import { Touchable } from "./Touchable";

const CAPTURE_BUTTON_SIZE = 56;

/** The bottom padding that lets a list scroll clear of the bar. */
export const FLOATING_BAR_CLEARANCE = CAPTURE_BUTTON_SIZE + 2 * spacing.lg;

type FloatingBarProps = {
  /** Shows the + button. */
  onCapture?: () => void;
};

/** Floats over the bottom edge of its parent, with the current message and the + button. */
export function FloatingBar({ onCapture }: FloatingBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.messageArea}>
        <MessageBar />
      </View>
      {onCapture && (
        <Touchable label={t("task.capture")} onPress={() => onCapture()} style={styles.button}>
          <Icon name="add" size={30} color="onPrimary" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    position: "absolute",
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.md,
    pointerEvents: "box-none",
  },
  messageArea: {
    flex: 1,
    flexDirection: "row",
    justifyContent: "center",
    marginBottom: 2,
    pointerEvents: "box-none",
  },
  button: {
    width: CAPTURE_BUTTON_SIZE,
    height: CAPTURE_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
