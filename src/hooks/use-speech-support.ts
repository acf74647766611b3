import { useEffect } from "react";
import { create } from "zustand";

import type { SpeechLocales, SpeechRecognizer } from "@/lib/services/speech-recognizer";
import { getSpeechSupport, type SpeechSupport } from "@/lib/speech/speech-support";

import { useForegroundEffect } from "./use-foreground-effect";
import { useRecognitionLocale } from "./use-recognition-locale";
import { useServices } from "./use-runtime";

type SpeechLocalesState = { locales: SpeechLocales | null | undefined; isLoading: boolean };

// Shared, so that a sheet opens with the last answer and the recognizer gets one query at a time.
const useSpeechLocalesStore = create<SpeechLocalesState>(() => ({
  locales: undefined,
  isLoading: false,
}));

export async function refreshSpeechLocales(recognizer: SpeechRecognizer): Promise<void> {
  if (useSpeechLocalesStore.getState().isLoading) return;
  useSpeechLocalesStore.setState({ isLoading: true });
  useSpeechLocalesStore.setState({ locales: await recognizer.getLocales(), isLoading: false });
}

/** Returns how `locale` can be recognized on the device, or null until the first answer. */
export function useSpeechSupport(locale: string): SpeechSupport | null {
  const { speechRecognizer } = useServices();
  const locales = useSpeechLocalesStore((state) => state.locales);
  const support = locales === undefined ? null : getSpeechSupport(locales, locale);
  const isAvailable = support?.status === "available";

  // An available language is not checked again: the query creates system recognizers, and on
  // Android it would run beside the recording that follows the permission dialog.
  useEffect(() => {
    if (!isAvailable) void refreshSpeechLocales(speechRecognizer);
  }, [isAvailable, speechRecognizer]);
  useForegroundEffect(() => {
    if (!isAvailable) void refreshSpeechLocales(speechRecognizer);
  });
  return support;
}

export function useIsSpeechUnsupported(): boolean {
  const status = useSpeechSupport(useRecognitionLocale())?.status;
  return status === "unsupportedDevice" || status === "unsupportedLanguage";
}
