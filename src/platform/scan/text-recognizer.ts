import { Platform } from "react-native";

import {
  TESSERACT_CODES,
  type ScanLanguage,
  type TextRecognizer,
} from "@/lib/services/text-recognizer";

import { TextRecognition } from "../../../modules/text-recognition";

const VISION_TAGS: Record<ScanLanguage, string> = {
  en: "en-US",
  de: "de-DE",
  fr: "fr-FR",
  es: "es-ES",
};

export const deviceTextRecognizer: TextRecognizer = {
  async recognizeText(imageUri, language) {
    const languageCodes = Platform.OS === "ios" ? VISION_TAGS : TESSERACT_CODES;
    const lines = await TextRecognition.recognizeLines(imageUri, languageCodes[language]);
    if (!lines) return { status: "unsupported" };
    return lines.length === 0 ? { status: "empty" } : { status: "recognized", lines };
  },
};
