import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { StackScreen } from "@/components/StackScreen";
import { BILLING_PERIODS } from "@/domain/billing/plans";
import { spacing } from "@/theme";

import { PaywallHero, type PaywallReason } from "./PaywallHero";
import { PaywallTerms } from "./PaywallTerms";
import { PlanOption, UnpricedPlan } from "./PlanOption";
import { usePaywall, type PaywallState } from "./use-paywall";

const NOTICE_LOOKS = {
  pending: { tone: "warning", icon: "hourglass-outline" },
  cancelled: { tone: "info", icon: "information-circle-outline" },
  nothingToRestore: { tone: "info", icon: "information-circle-outline" },
  unavailable: { tone: "error", icon: "cloud-offline-outline" },
} as const;

function hasNotice(state: PaywallState): state is keyof typeof NOTICE_LOOKS {
  return state in NOTICE_LOOKS;
}

export function PaywallOffer({ reason }: { reason: PaywallReason }): ReactNode {
  const { t } = useTranslation();
  const { productsResult, state, reload, purchase, restore } = usePaywall();
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const isLoading = productsResult === null;
  const products = productsResult && "products" in productsResult ? productsResult.products : [];
  const selectedProduct = products.find(({ id }) => id === selectedId) ?? products[0];
  const isBusy = state === "purchasing" || state === "restoring";
  const isUnavailable = state === "unavailable" || (!isLoading && products.length === 0);
  const notice = state === "idle" && isUnavailable ? "unavailable" : state;
  const busyLabel = isLoading ? t("billing.loading") : t("billing.purchasing");
  const isBuyBusy = isLoading || state === "purchasing";

  const footer = (
    <View style={styles.footer}>
      {hasNotice(notice) && (
        <Banner
          {...NOTICE_LOOKS[notice]}
          text={t(`billing.outcome.${notice}.title`)}
          detail={t(`billing.outcome.${notice}.detail`)}
          action={isUnavailable ? { label: t("common.retry"), onPress: reload } : undefined}
        />
      )}
      <Button
        label={isBuyBusy ? busyLabel : t("billing.buy")}
        isBusy={isBuyBusy}
        isDisabled={isBusy || isUnavailable || state === "pending"}
        onPress={() => selectedProduct && purchase(selectedProduct.id)}
      />
    </View>
  );

  return (
    <StackScreen title="" isModal footer={footer}>
      <PaywallHero reason={reason} />
      <View role={products.length > 0 ? "radiogroup" : undefined} style={styles.plans}>
        {products.length === 0 &&
          BILLING_PERIODS.map((period) => (
            <UnpricedPlan key={period} period={period} isLoading={isLoading} />
          ))}
        {products.map((product) => (
          <PlanOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            isDisabled={isBusy}
            onPress={() => setSelectedId(product.id)}
          />
        ))}
      </View>
      <View>
        <Button
          label={t("billing.restore")}
          variant="text"
          isBusy={state === "restoring"}
          isDisabled={isBusy}
          onPress={restore}
          style={styles.restoreButton}
        />
        <PaywallTerms />
      </View>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: spacing.sm },
  plans: { gap: spacing.sm },
  restoreButton: { marginTop: -spacing.sm },
});
