import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";

type SectionProps = { title?: string; footer?: string; children: ReactNode };

/** A card of rows, with a heading above and an explanation below. */
export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="label" color="primary" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card hasDividers>{children}</Card>
      {footer !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  title: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.xs },
});
