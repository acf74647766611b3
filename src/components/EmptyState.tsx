import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { radius, spacing, tones, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { LiveRegion } from "./LiveRegion";
import { PlannerIllustration } from "./PlannerIllustration";

const MAX_TEXT_WIDTH = 320;
const MAX_ACTION_WIDTH = 280;

type EmptyStateProps = {
  title: string;
  message?: string;
  /** Shown in a tinted disc, in place of the planner illustration. */
  icon?: IconName;
  tone?: Tone;
  /** The buttons for the next step. */
  children?: ReactNode;
};

/** Says why there is nothing to show, and what to do next. Also used for errors and denials. */
export function EmptyState({
  title,
  message,
  icon,
  tone = "primary",
  children,
}: EmptyStateProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.disc, { backgroundColor: colors[tones[tone].container] }]}>
          <Icon name={icon} size={30} color={tones[tone].foreground} />
        </View>
      ) : (
        <PlannerIllustration />
      )}
      <LiveRegion
        text={title}
        detail={message}
        style={[styles.texts, { maxWidth: MAX_TEXT_WIDTH * fontScale }]}
      >
        <AppText variant="bodyStrong" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="callout" color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </LiveRegion>
      {children ? (
        <View style={[styles.actions, { maxWidth: MAX_ACTION_WIDTH * fontScale }]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  disc: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  texts: { width: "100%", gap: spacing.xs },
  actions: { width: "100%", gap: spacing.sm },
});
