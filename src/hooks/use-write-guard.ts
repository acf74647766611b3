import { useTranslation } from "react-i18next";

import { showMessage } from "./message-store";

/** The returned function runs `write`. If that rejects, it tells the user and resolves false. */
export function useWriteGuard(): (write: () => Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  return (write) =>
    write().then(
      () => true,
      () => {
        showMessage({ text: t("common.saveFailed") });
        return false;
      },
    );
}
