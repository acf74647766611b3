import type {
  LanguageDownloadResult,
  SpeechError,
  SpeechListener,
  SpeechLocales,
  SpeechRecognizer,
  SpeechSession,
} from "@/lib/services/speech-recognizer";

export class FakeSpeechRecognizer implements SpeechRecognizer {
  locales: SpeechLocales | null = {
    installedLocales: ["en-GB", "en-US", "de-DE", "fr-FR", "es-ES", "es-MX"],
    downloadableLocales: [],
  };
  isPermitted = true;
  downloadResult: LanguageDownloadResult = "installed";
  /** The locale of each session, in order. */
  readonly startedLocales: string[] = [];
  protected listener: SpeechListener | null = null;

  get isListening(): boolean {
    return this.listener !== null;
  }

  async getLocales(): Promise<SpeechLocales | null> {
    return this.locales;
  }

  async downloadLanguage(locale: string): Promise<LanguageDownloadResult> {
    if (this.downloadResult === "installed") {
      this.locales = { installedLocales: [locale], downloadableLocales: [] };
    }
    return this.downloadResult;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  start(locale: string, listener: SpeechListener): SpeechSession {
    this.startedLocales.push(locale);
    this.listener = listener;
    return {
      stop: () => this.emitEnd(null),
      cancel: () => {
        this.listener = null;
      },
    };
  }

  emitSegment(text: string, { isFinal = false } = {}): void {
    this.listener?.onSegment({ text, isFinal });
  }

  emitEnd(error: SpeechError | null): void {
    const { listener } = this;
    this.listener = null;
    listener?.onEnd(error);
  }
}
