import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NotFoundScreen } from "@/components/NotFoundScreen";

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <NotFoundScreen title={t("common.notFound.title")} message={t("common.notFound.message")} />
  );
}
