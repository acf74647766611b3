import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { dismissMessage, useMessageStore } from "@/hooks/message-store";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius, shadows, sizes, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

/** The current message with its action, such as Undo. Only the focused screen shows it. */
export function MessageBar(): ReactNode {
  const styles = useStyles();
  const message = useMessageStore((state) => state.message);
  const isFocused = useIsFocused();
  if (message === null || !isFocused) return null;

  const { text, action } = message;
  return (
    <View style={styles.bar}>
      <AppText variant="callout" color="onInverseSurface" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            dismissMessage();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="label" color="inversePrimary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "flex-end",
    minHeight: 52,
    maxWidth: sizes.readableWidth,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
  },
  text: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  action: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: spacing.lg },
}));
