import { useTranslation } from "react-i18next";

import { useServices } from "./use-runtime";

type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
};

/** The returned function asks before a destructive step, and resolves with true to go ahead. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const { showDialog } = useServices();
  return async ({ title, message, confirmLabel, cancelLabel }) =>
    (await showDialog({
      title,
      message,
      buttons: [
        { label: cancelLabel ?? t("common.cancel"), value: false, style: "cancel" },
        { label: confirmLabel, value: true, style: "destructive" },
      ],
    })) === true;
}

export function useConfirmDiscardEdits(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t("task.form.discardEditsTitle"),
      message: t("task.form.discardEditsMessage"),
      confirmLabel: t("common.discard"),
      cancelLabel: t("common.keepEditing"),
    });
}
