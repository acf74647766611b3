import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { layoutStyles } from "@/components/layout-styles";
import { StackScreen } from "@/components/StackScreen";
import { useServices } from "@/hooks/use-runtime";
import { useSyncStatus } from "@/hooks/use-sync-status";

import { AccountSection } from "./AccountSection";
import { AttentionSection } from "./AttentionSection";
import { PrivacySection } from "./PrivacySection";
import { SyncStatusCard } from "./SyncStatusCard";
import { useAccountActions, type AccountActions } from "./use-account-actions";

function SignInFooter({ runningAction, runAction }: AccountActions): ReactNode {
  const { t } = useTranslation();
  const { SignInButton } = useServices().identityProvider;
  const signIn = (): void => runAction("signIn");
  return (
    <View style={layoutStyles.fill}>
      {runningAction === "signIn" ? (
        <Button label={t("sync.signingIn")} variant="secondary" isBusy onPress={signIn} />
      ) : (
        <SignInButton onPress={signIn} />
      )}
    </View>
  );
}

export function SyncScreen(): ReactNode {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const actions = useAccountActions();

  if (status === null) {
    return (
      <StackScreen title={t("sync.title")}>
        <EmptyState
          icon="cloud-offline-outline"
          tone="info"
          title={t("sync.status.unavailable")}
          message={t("sync.cause.off")}
        />
      </StackScreen>
    );
  }
  const { pauseCause, needsSignIn } = status;
  return (
    <StackScreen title={t("sync.title")} footer={needsSignIn && <SignInFooter {...actions} />}>
      {pauseCause === "off" ? (
        <View>
          <EmptyState
            icon="cloud-outline"
            title={t("sync.intro.title")}
            message={t("sync.intro.message")}
          />
        </View>
      ) : (
        <SyncStatusCard status={status} />
      )}
      <AttentionSection />
      {pauseCause === "off" || pauseCause === "signedOut" ? (
        <PrivacySection />
      ) : (
        <AccountSection {...actions} />
      )}
    </StackScreen>
  );
}
