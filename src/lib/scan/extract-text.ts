import { MAX_PAGE_SIDE } from "@/domain/scan/limits";
import { buildPageText } from "@/domain/scan/reading-order";
import type { RenderOptions } from "@/lib/services/scan-services";
import { SCAN_LANGUAGES } from "@/lib/services/text-recognizer";

import { runWritingStep, type ScanJob, type ScanProgress } from "./scan-job";
import { readEditedPage, type ScanPage } from "./scan-page";
import { ScanError } from "./scan-problem";

// A small image is enlarged, because the recognizers miss letters that are a few pixels high.
const RECOGNITION_OPTIONS: RenderOptions = {
  minSide: 1200,
  maxSide: MAX_PAGE_SIDE,
  jpegQuality: 92,
};

type ExtractionOptions = { locale: string; onProgress: (progress: ScanProgress) => void };

/** The text of the edited pages. Rejects with the code "noText" when all of them are blank. */
export async function extractText(
  job: ScanJob,
  pages: readonly ScanPage[],
  { locale, onProgress }: ExtractionOptions,
): Promise<string> {
  const { services } = job;
  const language = SCAN_LANGUAGES.find((code) => code === locale.split("-")[0]) ?? "en";
  const pageTexts: string[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    onProgress({ pageIndex, pageCount: pages.length });
    const result = await runWritingStep(job, () =>
      readEditedPage(services, page, RECOGNITION_OPTIONS, (uri) =>
        services.scan.textRecognizer.recognizeText(uri, language),
      ),
    );
    if (result.status === "unsupported") throw new ScanError("recognitionUnsupported");
    if (result.status === "recognized") pageTexts.push(buildPageText(result.lines));
  }
  const text = pageTexts.filter((pageText) => pageText !== "").join("\n\n");
  if (text === "") throw new ScanError("noText");
  return text;
}
