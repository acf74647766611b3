import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { PlannerIllustration } from "@/components/PlannerIllustration";
import { FREE_LIMIT } from "@/domain/allowance/allowance";
import { useRemainingCaptures } from "@/hooks/use-allowance";
import { spacing } from "@/theme";

// On a shorter window the illustration would push the prices out of view.
const MIN_ILLUSTRATED_HEIGHT = 780;

const BENEFITS = [
  { name: "scans", icon: "scan-outline" },
  { name: "voice", icon: "mic-outline" },
  { name: "privacy", icon: "lock-closed-outline" },
] as const;

/** The allowance that stopped a save. It is absent when the user came from Settings. */
export type PaywallReason = "voice" | "scan" | undefined;

function useReasonText(reason: PaywallReason): string {
  const { t } = useTranslation();
  const remainingCount = useRemainingCaptures(reason ?? "typed") ?? 0;
  if (reason === undefined) return t("billing.reason.none");
  if (reason === "voice" && remainingCount > 0) {
    return t("billing.reason.tooMany", { count: remainingCount });
  }
  return t(`billing.reason.${reason}`, { limit: FREE_LIMIT });
}

export function PaywallHero({ reason }: { reason: PaywallReason }): ReactNode {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const reasonText = useReasonText(reason);
  return (
    <View style={styles.hero}>
      {height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <PlannerIllustration />}
      <AppText role="heading" variant="title" isCentered>
        {t("billing.proName")}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.reason}>
        {reasonText}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(({ name, icon }) => (
          <View key={name} style={styles.benefit}>
            <Icon name={icon} />
            <AppText variant="bodyMedium" style={styles.benefitText}>
              {t(`billing.benefit.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.sm },
  reason: { maxWidth: 320 },
  benefits: { maxWidth: "100%", gap: 10, paddingVertical: spacing.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitText: { flexShrink: 1 },
});
