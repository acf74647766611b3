import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { FREE_LIMIT } from "@/domain/allowance/allowance";
import type { Entitlement } from "@/domain/billing/entitlement";
import { getBillingPeriod } from "@/domain/billing/plans";
import { toLocalDate } from "@/domain/time/local-date";
import { useRemainingCaptures } from "@/hooks/use-allowance";
import { useProEntitlement } from "@/hooks/use-entitlement";
import { useFormatters } from "@/hooks/use-locale";
import { useNow } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius, spacing } from "@/theme";

const MIN_METER_WIDTH = 150;

function AllowanceMeter({ source }: { source: "scan" | "voice" }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const remainingCount = useRemainingCaptures(source) ?? FREE_LIMIT;
  return (
    <View style={[styles.meter, { flexBasis: MIN_METER_WIDTH * fontScale }]}>
      <AppText variant="caption" color="textSecondary">
        {t(`billing.plan.remaining.${source}`, { remainingCount, limit: FREE_LIMIT })}
      </AppText>
      <View aria-hidden style={styles.segments}>
        {Array.from({ length: FREE_LIMIT }, (_, index) => (
          <View key={index} style={[styles.segment, index < remainingCount && styles.filled]} />
        ))}
      </View>
    </View>
  );
}

function ProPlanCard({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const now = useNow();
  const period = getBillingPeriod(entitlement.productId);
  const expiry = entitlement.expiresAt === null ? null : new Date(entitlement.expiresAt);
  return (
    <Card isPadded style={styles.proCard}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {t("billing.proName")}
        </AppText>
        {period && <Chip icon="checkmark" tone="primary" label={t(`billing.${period}.name`)} />}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t("billing.plan.unlimited")}
      </AppText>
      {expiry !== null && expiry > now && (
        <AppText variant="caption" color="textSecondary">
          {t("billing.plan.paidUntil", { date: formatDate(toLocalDate(expiry), "withYear") })}
        </AppText>
      )}
    </Card>
  );
}

export function PlanSection(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entitlement = useProEntitlement();
  if (entitlement !== null) return <ProPlanCard entitlement={entitlement} />;
  return (
    <Card isPadded style={styles.freeCard}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {t("billing.plan.free")}
        </AppText>
        <Button
          label={t("billing.plan.getPro")}
          isCompact
          onPress={() => router.push("/paywall")}
        />
      </View>
      <View style={styles.meters}>
        <AllowanceMeter source="scan" />
        <AllowanceMeter source="voice" />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  proCard: { gap: spacing.xs },
  freeCard: { paddingTop: spacing.sm, gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  meters: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.md },
  meter: { flexGrow: 1, flexShrink: 1, justifyContent: "space-between", gap: 6 },
  segments: { flexDirection: "row", gap: 3 },
  segment: { flex: 1, height: 6, borderRadius: radius.full, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary },
}));
