import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "@/hooks/use-runtime";
import { refreshSpeechLocales } from "@/hooks/use-speech-support";
import type { LanguageDownloadResult } from "@/lib/services/speech-recognizer";

import { SpeechNotice } from "./SpeechNotice";

const POLL_INTERVAL_MS = 5000;

type DownloadState = "idle" | "downloading" | LanguageDownloadResult;

const NOTICE_KINDS = {
  idle: "downloadRequired",
  downloading: "downloadStarted",
  started: "downloadStarted",
  installed: "downloadStarted",
  failed: "downloadFailed",
} as const satisfies Record<DownloadState, string>;

/** Offers Android's download of the language. The parent replaces it once that is installed. */
export function LanguageDownload({ locale }: { locale: string }): ReactNode {
  const { t } = useTranslation();
  const { speechRecognizer } = useServices();
  const [state, setState] = useState<DownloadState>("idle");

  useEffect(() => {
    if (state !== "started") return;
    const interval = setInterval(() => refreshSpeechLocales(speechRecognizer), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [state, speechRecognizer]);

  const downloadLanguage = async (): Promise<void> => {
    setState("downloading");
    const result = await speechRecognizer.downloadLanguage(locale);
    await refreshSpeechLocales(speechRecognizer);
    setState(result);
  };

  const isBusy = state === "downloading";
  const label = state === "idle" || isBusy ? t("voice.download") : t("common.retry");
  return (
    <SpeechNotice
      kind={NOTICE_KINDS[state]}
      action={{ label, isBusy, onPress: downloadLanguage }}
    />
  );
}
