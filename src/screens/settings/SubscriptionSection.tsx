import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { showMessage } from "@/hooks/message-store";
import { useOpenUrl } from "@/hooks/use-open-url";
import { useRuntime } from "@/hooks/use-runtime";
import { useColors } from "@/hooks/use-theme";
import { restorePurchases } from "@/lib/billing/subscription";

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const runtime = useRuntime();
  const openUrl = useOpenUrl();
  const [isRestoring, setIsRestoring] = useState(false);

  const handleRestore = async (): Promise<void> => {
    setIsRestoring(true);
    const outcome = await restorePurchases(runtime);
    setIsRestoring(false);
    showMessage({ text: t(`billing.outcome.${outcome}.title`) });
  };

  return (
    <Section title={t("billing.subscription")}>
      <ListRow
        icon="refresh-outline"
        label={t("billing.restore")}
        isDisabled={isRestoring}
        accessory={isRestoring && <ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={handleRestore}
      />
      <ListRow
        icon="card-outline"
        label={t("billing.manage")}
        isLink
        onPress={() => openUrl(runtime.services.billing.manageUrl())}
      />
    </Section>
  );
}
