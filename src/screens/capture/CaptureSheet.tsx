import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "@/components/Sheet";
import { useCaptureStore } from "@/hooks/capture-store";
import { showMessage } from "@/hooks/message-store";
import { closeSheet, openSheet } from "@/hooks/sheet-store";
import { useEndCapture } from "@/hooks/use-end-capture";
import { useIsSpeechUnsupported } from "@/hooks/use-speech-support";

import { CaptureTabBar } from "./CaptureTabBar";
import { ScanTab } from "./ScanTab";
import { SpeakTab } from "./SpeakTab";
import { TypeTab } from "./TypeTab";

export function CaptureSheet(): ReactNode {
  const { t } = useTranslation();
  const tab = useCaptureStore((state) => state.tab);
  const endCapture = useEndCapture();
  const isSpeechUnsupported = useIsSpeechUnsupported();

  const cancelCapture = (): void => {
    const draft = useCaptureStore.getState();
    closeSheet();
    endCapture();
    if (`${draft.typedText}${draft.transcript}`.trim() === "") return;

    // A stray tap beside the sheet closes it, so the words can be brought back.
    const restoreDraft = (): void => {
      useCaptureStore.setState(draft);
      openSheet({ kind: "capture" });
    };
    showMessage({
      text: t("capture.discarded"),
      action: { label: t("common.undo"), onPress: restoreDraft },
    });
  };

  return (
    <Sheet title={t("capture.title")} isTitleHidden onClose={cancelCapture}>
      <CaptureTabBar
        selectedTab={tab}
        unavailableTab={isSpeechUnsupported ? "speak" : undefined}
        onSelect={(tab) => useCaptureStore.setState({ tab })}
      />
      {tab === "type" && <TypeTab />}
      {tab === "scan" && <ScanTab />}
      {tab === "speak" && <SpeakTab />}
    </Sheet>
  );
}
