import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { useServices } from "@/hooks/use-runtime";

/** Says what is sent, before the user signs in. */
export function PrivacySection(): ReactNode {
  const { t } = useTranslation();
  const { identityProvider } = useServices();
  return (
    <Section>
      <ListRow
        icon="person-circle-outline"
        label={t("sync.intro.account")}
        detail={t(`sync.intro.accountDetail.${identityProvider.name}`)}
      />
      <ListRow
        icon="lock-closed-outline"
        label={t("sync.intro.tasks")}
        detail={t("sync.intro.tasksDetail")}
      />
      <ListRow
        icon="trash-outline"
        label={t("sync.intro.erase")}
        detail={t("sync.intro.eraseDetail")}
      />
    </Section>
  );
}
