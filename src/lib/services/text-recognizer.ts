import type { RecognizedLine } from "@/domain/scan/reading-order";

/** The languages whose recognition data ships with the app. */
export const SCAN_LANGUAGES = ["en", "de", "fr", "es"] as const;

export type ScanLanguage = (typeof SCAN_LANGUAGES)[number];

export type TextRecognitionResult =
  { status: "recognized"; lines: RecognizedLine[] } | { status: "empty" | "unsupported" };

export type TextRecognizer = {
  /** Runs on the device. The lines come in any order, with corners in pixels. */
  recognizeText: (imageUri: string, language: ScanLanguage) => Promise<TextRecognitionResult>;
};

export const TESSERACT_CODES: Record<ScanLanguage, string> = {
  en: "eng",
  de: "deu",
  fr: "fra",
  es: "spa",
};
