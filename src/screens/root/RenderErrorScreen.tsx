import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { closeSheet } from "@/hooks/sheet-store";

import { FailureScreen } from "./FailureScreen";

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t("common.crash.title")}
      message={t("common.crash.message")}
      onRetry={() => {
        // The error may have come from a sheet, which would otherwise open and fail again.
        closeSheet();
        void retry();
      }}
    />
  );
}
