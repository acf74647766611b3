/** BCP 47 tags that are recognized on the device. Both are empty on an unsupported device. */
export type SpeechLocales = { installedLocales: string[]; downloadableLocales: string[] };

/** "disabled": the system's dictation is off or lacks its language files. */
export type SpeechError =
  "denied" | "unsupported" | "empty" | "disabled" | "interrupted" | "failed";

/** The speech since the last pause. Each result replaces the one before it until `isFinal`. */
export type SpeechSegment = { text: string; isFinal: boolean };

export type SpeechListener = {
  onSegment: (segment: SpeechSegment) => void;
  /** From 0 to 1. */
  onLevel: (level: number) => void;
  /** The last call to the listener. */
  onEnd: (error: SpeechError | null) => void;
};

export type SpeechSession = {
  /** Stops listening. The last segment and `onEnd` follow. */
  stop: () => void;
  /** Releases the microphone. The listener is not called again. */
  cancel: () => void;
};

/** "started": the system has taken the download over and does not report its end. */
export type LanguageDownloadResult = "installed" | "started" | "failed";

/** On-device speech recognition. An implementation never sends audio over the network. */
export type SpeechRecognizer = {
  /** Resolves with null when the system's recognizer does not answer. */
  getLocales(): Promise<SpeechLocales | null>;
  downloadLanguage(locale: string): Promise<LanguageDownloadResult>;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** `locale` is one of `installedLocales`. */
  start(locale: string, listener: SpeechListener): SpeechSession;
};
