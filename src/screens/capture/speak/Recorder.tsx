import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { continueToReview, useCaptureStore } from "@/hooks/capture-store";
import { useRemainingCaptures } from "@/hooks/use-allowance";
import { useServices } from "@/hooks/use-runtime";
import { spacing } from "@/theme";

import { PrivacyNote } from "../PrivacyNote";
import { LevelMeter, useLevelHistory } from "./LevelMeter";
import { RecordButton } from "./RecordButton";
import { SpeechNotice } from "./SpeechNotice";
import { Transcript } from "./Transcript";
import { useRecorder, type RecorderState } from "./use-recorder";

const FAILURES = ["denied", "disabled", "empty", "failed", "unsupported"] as const;

function findStopCause(state: RecorderState): "timeLimit" | "interrupted" | undefined {
  return state === "timeLimit" || state === "interrupted" ? state : undefined;
}

function useAllowanceText(): string | null {
  const { t } = useTranslation();
  const count = useRemainingCaptures("voice");
  if (count === null) return null;
  return count === 0 ? t("voice.noneLeft") : t("voice.remaining", { count });
}

/** `locale` is installed on the device. */
export function Recorder({ locale }: { locale: string }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const transcript = useCaptureStore((capture) => capture.transcript);
  const allowanceText = useAllowanceText();
  const [levels, addLevel] = useLevelHistory();
  const { state, start, stop, clear } = useRecorder(locale, addLevel);
  const isRecording = state === "recording";
  const hasText = transcript !== "";

  const failure = FAILURES.find((candidate) => candidate === state);
  const noticeKind = failure === "unsupported" ? "unsupportedLanguage" : failure;
  const settingsAction =
    state === "denied"
      ? { label: t("common.openSettings"), onPress: openSystemSettings }
      : undefined;
  if (noticeKind !== undefined && !hasText) {
    const action = settingsAction ?? { label: t("common.retry"), onPress: start };
    return <SpeechNotice kind={noticeKind} action={action} />;
  }

  const stopAndContinue = async (): Promise<void> => {
    if (await stop())
      continueToReview({ source: "voice", text: useCaptureStore.getState().transcript });
  };
  const isAsking = state === "requestingPermission";
  const idlePlaceholder = isAsking ? t("voice.asking") : t("voice.example");
  const stopCause = findStopCause(state);

  return (
    <View style={styles.container}>
      {noticeKind && (
        <Banner
          tone="warning"
          icon="mic-off-outline"
          text={t(`voice.notice.${noticeKind}.title`)}
          detail={t("voice.wordsKept")}
          action={settingsAction}
        />
      )}
      {stopCause && (
        <Banner
          tone="info"
          icon="pause-circle-outline"
          text={t(`voice.${stopCause}`)}
          detail={hasText ? t("voice.wordsKept") : undefined}
        />
      )}
      <Transcript
        text={transcript}
        placeholder={isRecording ? t("voice.listening") : idlePlaceholder}
      />
      <View style={styles.meterArea}>
        {isRecording && <LevelMeter levels={levels} />}
        {!isRecording && hasText && (
          <Button
            label={t("voice.startOver")}
            icon="refresh"
            variant="secondary"
            isCompact
            onPress={clear}
          />
        )}
      </View>
      <RecordButton
        isRecording={isRecording}
        isDisabled={isAsking}
        hint={hasText ? t("voice.tapToAdd") : t("voice.tapToSpeak")}
        onPress={isRecording ? stop : start}
      />
      <PrivacyNote text={t("voice.onDevice")} allowanceText={allowanceText} />
      <Button
        label={t("common.continue")}
        isDisabled={!hasText}
        onPress={stopAndContinue}
        style={styles.continueButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  meterArea: { minHeight: 56, alignItems: "center" },
  continueButton: { marginTop: spacing.sm },
});
