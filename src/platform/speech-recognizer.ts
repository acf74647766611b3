import {
  ExpoSpeechRecognitionModule as speechModule,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition";
import { Platform } from "react-native";

import type {
  SpeechError,
  SpeechListener,
  SpeechLocales,
  SpeechRecognizer,
  SpeechSession,
} from "@/lib/services/speech-recognizer";

// Below this, Android's recognizer may use the network whatever the request asks for.
const MIN_ANDROID_API_LEVEL = 33;
const LEVEL_INTERVAL_MS = 100;
// The library reports volume from -2 to 10, and anything below 0 is inaudible.
const MAX_VOLUME = 10;

const ERRORS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechError>> = {
  "not-allowed": "denied",
  "service-not-allowed": Platform.OS === "ios" ? "disabled" : "denied",
  "language-not-supported": "unsupported",
  "no-speech": "empty",
  "speech-timeout": "empty",
  interrupted: "interrupted",
};

async function getLocales(): Promise<SpeechLocales> {
  if (Platform.OS === "android" && Platform.Version < MIN_ANDROID_API_LEVEL) {
    return { installedLocales: [], downloadableLocales: [] };
  }
  const { locales, installedLocales } = await speechModule.getSupportedLocales({});
  // iOS has no download call: its other locales need the network.
  const downloadableLocales =
    Platform.OS === "android" ? locales.filter((locale) => !installedLocales.includes(locale)) : [];
  return { installedLocales, downloadableLocales };
}

/** The library leaves the iOS audio session active, which keeps other apps' audio paused. */
function releaseAudioSession(): void {
  if (Platform.OS !== "ios") return;
  try {
    speechModule.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // A call that interrupted the recording owns the audio session now.
  }
}

function start(locale: string, initialListener: SpeechListener): SpeechSession {
  let listener: SpeechListener | null = initialListener;
  // The library's events are global, so until "audiostart" they can be those of the last session.
  let hasStarted = false;
  let deferredCommand: "stop" | "abort" | null = null;

  const endSession = (error: SpeechError | null): void => {
    listener?.onEnd(error);
    listener = null;
  };
  const removeSubscriptions = (): void => subscriptions.forEach((item) => item.remove());
  // iOS starts asynchronously: a command that overtakes the start would leave the microphone on.
  const sendCommand = (command: "stop" | "abort"): void => {
    if (hasStarted) speechModule[command]();
    else deferredCommand = command;
  };

  const subscriptions = [
    speechModule.addListener("audiostart", () => {
      hasStarted = true;
      if (deferredCommand !== null) sendCommand(deferredCommand);
    }),
    speechModule.addListener("result", ({ results: [result], isFinal }) => {
      if (hasStarted && result) listener?.onSegment({ text: result.transcript, isFinal });
    }),
    speechModule.addListener("volumechange", ({ value }) => {
      listener?.onLevel(Math.min(1, Math.max(0, value / MAX_VOLUME)));
    }),
    speechModule.addListener("error", ({ error }) => {
      if (error === "aborted") return;
      endSession(ERRORS[error] ?? "failed");
      // A failure to start is not always followed by "end".
      if (!hasStarted) removeSubscriptions();
    }),
    speechModule.addListener("end", () => {
      if (!hasStarted) return;
      removeSubscriptions();
      releaseAudioSession();
      endSession(null);
    }),
  ];

  speechModule.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: 1,
    iosTaskHint: "dictation",
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });

  return {
    stop: () => {
      if (listener !== null) sendCommand("stop");
    },
    cancel: () => {
      if (listener === null) return;
      listener = null;
      sendCommand("abort");
    },
  };
}

export const deviceSpeechRecognizer: SpeechRecognizer = {
  getLocales: () => getLocales().catch(() => null),
  downloadLanguage: (locale) =>
    speechModule.androidTriggerOfflineModelDownload({ locale }).then(
      ({ status }) => (status === "download_success" ? "installed" : "started"),
      () => "failed",
    ),
  // iOS asks for its speech permission only to send audio to Apple, so the microphone is enough.
  hasPermission: async () => (await speechModule.getMicrophonePermissionsAsync()).granted,
  requestPermission: async () => (await speechModule.requestMicrophonePermissionsAsync()).granted,
  start,
};
