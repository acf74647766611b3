import { useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCaptureStore } from "@/hooks/capture-store";
import { dismissMessage } from "@/hooks/message-store";
import { navigateBack } from "@/hooks/navigate-back";
import { discardScan, useScanStore } from "@/hooks/scan-store";
import { openSheet } from "@/hooks/sheet-store";
import { useConfirm } from "@/hooks/use-confirm";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useServices } from "@/hooks/use-runtime";

/** Makes every way out of the editor discard the scan, after a question when it has pages. */
export function useDiscardGuard(): { leaveToType: () => Promise<void> } {
  const { t } = useTranslation();
  const services = useServices();
  const confirm = useConfirm();

  const discardIfConfirmed = async (): Promise<boolean> => {
    const isConfirmed =
      useScanStore.getState().pages.length === 0 ||
      (await confirm({
        title: t("scan.discard.title"),
        message: t("scan.discard.message"),
        confirmLabel: t("common.discard"),
        cancelLabel: t("common.keepEditing"),
      }));
    if (isConfirmed) {
      dismissMessage();
      void discardScan(services);
    }
    return isConfirmed;
  };

  // While Review is in front, it decides what happens to the scan.
  useLeaveGuard(useIsFocused(), async () => {
    const { pdfChoice } = useScanStore.getState();
    if (pdfChoice === null) return discardIfConfirmed();
    pdfChoice.submit([]);
    return false;
  });

  return {
    async leaveToType() {
      if (!(await discardIfConfirmed())) return;
      navigateBack();
      useCaptureStore.setState({ tab: "type" });
      openSheet({ kind: "capture" });
    },
  };
}
