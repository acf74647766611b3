import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { BillingPeriod } from "@/domain/billing/plans";
import { useDeviceLocale } from "@/hooks/use-locale";
import { createThemedStyles } from "@/hooks/use-theme";
import type { Product } from "@/lib/services/billing-service";
import { radius, spacing } from "@/theme";

const MONTHS_PER_YEAR = 12;

type PlanOptionProps = {
  product: Product;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function PlanOption({
  product,
  isSelected,
  isDisabled,
  onPress,
}: PlanOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { languageTag } = useDeviceLocale();
  const { period, displayPrice, price, currencyCode } = product;
  const monthlyPrice = (price / MONTHS_PER_YEAR).toLocaleString(languageTag, {
    style: "currency",
    currency: currencyCode,
  });
  const name = t(`billing.${period}.name`);
  const priceText = t(`billing.${period}.price`, { price: displayPrice });
  const detail =
    period === "annual"
      ? t("billing.annual.detail", { monthlyPrice })
      : t("billing.monthly.detail");

  return (
    <Touchable
      label={[name, priceText, detail].join(", ")}
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? "checkmark-circle" : "ellipse-outline"} size={26} />
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        <AppText variant="bodyStrong">{priceText}</AppText>
      </View>
    </Touchable>
  );
}

type UnpricedPlanProps = { period: BillingPeriod; isLoading: boolean };

/** Holds the place of a plan whose price the store has not given. */
export function UnpricedPlan({ period, isLoading }: UnpricedPlanProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.option}>
      <Icon name="ellipse-outline" size={26} color="borderStrong" />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color="textSecondary">
          {t(`billing.${period}.name`)}
        </AppText>
        {isLoading ? (
          <View style={styles.priceSkeleton} />
        ) : (
          <AppText variant="caption" color="textSecondary">
            {t("billing.noPrice")}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: 68,
    paddingHorizontal: 13,
    paddingVertical: 11,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // The padding gives way to the wider border, so that the content stays in place.
  selected: {
    borderWidth: 2,
    borderColor: colors.primary,
    paddingHorizontal: 12,
    paddingVertical: 10,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  labels: { flexShrink: 1 },
  priceSkeleton: {
    width: 104,
    height: 14,
    borderRadius: radius.full,
    backgroundColor: colors.track,
  },
}));
