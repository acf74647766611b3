import type { RecognizedLine } from "@/domain/scan/reading-order";
import type {
  ScanLanguage,
  TextRecognitionResult,
  TextRecognizer,
} from "@/lib/services/text-recognizer";

/** An upright line, 20 pixels high and 10 wide for each character. */
export function buildLine(text: string, left: number, top: number): RecognizedLine {
  const right = left + 10 * text.length;
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: top + 20 },
    { x: left, y: top + 20 },
  ] as const;
  return { text, corners };
}

export class FakeTextRecognizer implements TextRecognizer {
  /** The text of each page. */
  text = "Return the consent form by Friday";
  isSupported = true;
  readonly languages: ScanLanguage[] = [];

  recognizeText = async (_uri: string, language: ScanLanguage): Promise<TextRecognitionResult> => {
    this.languages.push(language);
    if (!this.isSupported) return { status: "unsupported" };
    if (this.text === "") return { status: "empty" };
    const lines = this.text.split("\n").map((line, index) => buildLine(line, 0, 30 * index));
    return { status: "recognized", lines };
  };
}
