import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/use-theme";
import { radius, spacing, tones, type Tone } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { PlannerIllustration } from "./PlannerIllustration";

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
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={[styles.disc, { backgroundColor: colors[tones[tone].container] }]}>
          <Icon name={icon} size={30} color={tones[tone].foreground} />
        </View>
      ) : (
        <PlannerIllustration />
      )}
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="bodyStrong" isCentered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="callout" color="textSecondary" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    padding: spacing.xl,
  },
  disc: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  texts: { maxWidth: 320, gap: spacing.xs },
  actions: { width: "100%", maxWidth: 280, gap: spacing.sm },
});
