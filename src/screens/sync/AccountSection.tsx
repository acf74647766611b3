import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useColors } from "@/hooks/use-theme";

import type { AccountActions } from "./use-account-actions";

const ROWS = [
  { name: "switchAccount", icon: "swap-horizontal-outline", labelKey: "sync.account.switch" },
  { name: "signOut", icon: "log-out-outline", labelKey: "sync.account.signOut" },
  { name: "eraseAccount", icon: "trash-outline", labelKey: "sync.account.erase" },
] as const;

export function AccountSection({ runningAction, runAction }: AccountActions): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Section title={t("sync.account.title")} footer={t("sync.account.footer")}>
      {ROWS.map(({ name, icon, labelKey }) => (
        <ListRow
          key={name}
          icon={icon}
          label={t(labelKey)}
          isDestructive={name === "eraseAccount"}
          isDisabled={runningAction !== null}
          accessory={
            runningAction === name && <ActivityIndicator aria-hidden color={colors.primary} />
          }
          onPress={() => runAction(name)}
        />
      ))}
    </Section>
  );
}
