import { useTranslation } from "react-i18next";

import { showMessage } from "./message-store";
import { useServices } from "./use-runtime";

/** The returned function opens `url` outside the app, and tells the user when nothing can. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  return (url) => openUrl(url).catch(() => showMessage({ text: t("billing.linkFailed") }));
}
