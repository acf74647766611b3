import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";

export function UnscheduledHeading({ taskCount }: { taskCount: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <AppText variant="label">
      {t("timeline.unscheduled")}
      <AppText variant="label" color="textSecondary" isTabular>
        {`  ${taskCount}`}
      </AppText>
    </AppText>
  );
}
