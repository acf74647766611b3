import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { StackScreen } from "@/components/StackScreen";
import { navigateBack } from "@/hooks/navigate-back";
import { useProEntitlement } from "@/hooks/use-entitlement";
import { useReturnToCapture } from "@/hooks/use-return-to-capture";

import type { PaywallReason } from "./PaywallHero";
import { PaywallOffer } from "./PaywallOffer";

const SUCCESS_DURATION_MS = 1800;

export function PaywallScreen({ reason }: { reason: PaywallReason }): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isPro = useProEntitlement() !== null;
  const [wasProAtOpen] = useState(isPro);
  const successTitle = t("billing.outcome.pro.title");
  useReturnToCapture();

  useEffect(() => {
    if (!isPro || wasProAtOpen || !isFocused) return;
    // On iOS the empty state announces itself.
    if (Platform.OS !== "ios") AccessibilityInfo.announceForAccessibility(successTitle);
    const timeout = setTimeout(navigateBack, SUCCESS_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isPro, wasProAtOpen, isFocused, successTitle]);

  if (!isPro) return <PaywallOffer reason={reason} />;
  return (
    <StackScreen title="" isModal>
      <EmptyState icon="checkmark" title={successTitle} message={t("billing.outcome.pro.detail")}>
        <Button label={t("common.continue")} onPress={navigateBack} />
      </EmptyState>
    </StackScreen>
  );
}
