import type { RecognizedLine } from "@/domain/scan/reading-order";
import { TESSERACT_CODES, type TextRecognizer } from "@/lib/services/text-recognizer";
import { createWorker, OEM, PSM, type Line } from "tesseract.js";

import { fetchBlob } from "./browser-images";

// The settings and the corners match the Android module, which runs the same engine.

function toRecognizedLine({ text, bbox, words }: Line): RecognizedLine {
  const first = words[0]?.bbox ?? bbox;
  const last = words.at(-1)?.bbox ?? bbox;
  const corners = [
    { x: first.x0, y: first.y0 },
    { x: last.x1, y: last.y0 },
    { x: last.x1, y: last.y1 },
    { x: first.x0, y: first.y1 },
  ] as const;
  return { text, corners };
}

export const tesseractRecognizer: TextRecognizer = {
  async recognizeText(imageUri, language) {
    // Each of these paths defaults to a CDN.
    const worker = await createWorker(TESSERACT_CODES[language], OEM.LSTM_ONLY, {
      workerPath: "/vendor/tesseract-worker.js",
      corePath: "/vendor/tesseract-core-simd-lstm.wasm.js",
      langPath: "/vendor",
      cacheMethod: "none",
    });
    try {
      await worker.setParameters({
        thresholding_method: "2",
        tessedit_pageseg_mode: PSM.AUTO,
        debug_file: "/dev/null",
      });
      const { data } = await worker.recognize(await fetchBlob(imageUri), {}, { blocks: true });
      const lines = (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines.map(toRecognizedLine));
      return lines.length === 0 ? { status: "empty" } : { status: "recognized", lines };
    } finally {
      await worker.terminate();
    }
  },
};
