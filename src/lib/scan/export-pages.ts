import { MAX_PAGE_SIDE } from "@/domain/scan/limits";
import { buildPrintDocument } from "@/domain/scan/print-document";
import { toLocalDate } from "@/domain/time/local-date";
import type { RenderOptions, SharedFiles } from "@/lib/services/scan-services";

import { runWritingStep, type ScanJob, type ScanProgress } from "./scan-job";
import { readEditedPage, writeEditedPage, type ScanPage } from "./scan-page";

export type ExportFormat = "pdf" | "images";

type ExportOptions = {
  format: ExportFormat;
  /** The start of each file name. The date follows it. */
  title: string;
  onProgress: (progress: ScanProgress) => void;
};

const IMAGE_OPTIONS: RenderOptions = { minSide: 1, maxSide: MAX_PAGE_SIDE, jpegQuality: 90 };

// The printer takes all pages in one string, so they are smaller here: 170 dpi on A4.
const PDF_OPTIONS: RenderOptions = { minSide: 1, maxSide: 2000, jpegQuality: 78 };

/**
 * Writes the edited pages as files to share. They stay until the next purge, because on Android the
 * receiving app reads them after the share sheet has closed.
 */
export async function exportPages(
  job: ScanJob,
  pages: readonly ScanPage[],
  { format, title, onProgress }: ExportOptions,
): Promise<SharedFiles> {
  const { services } = job;
  const { files, printPdf } = services.scan;
  const basePath = `${services.createId()}/${title}-${toLocalDate(services.getNow())}`;

  const mapPages = async (
    map: (page: ScanPage, pageIndex: number) => Promise<string>,
  ): Promise<string[]> => {
    const results: string[] = [];
    for (const [pageIndex, page] of pages.entries()) {
      onProgress({ pageIndex, pageCount: pages.length });
      results.push(await runWritingStep(job, () => map(page, pageIndex)));
    }
    return results;
  };

  if (format === "images") {
    const uris = await mapPages((page, pageIndex) => {
      const pageNumber = String(pageIndex + 1).padStart(2, "0");
      return writeEditedPage(services, page, IMAGE_OPTIONS, `${basePath}-${pageNumber}.jpg`);
    });
    return { uris, mimeType: "image/jpeg" };
  }

  const jpegs = await mapPages((page) =>
    readEditedPage(services, page, PDF_OPTIONS, files.readBase64),
  );
  const document = buildPrintDocument(jpegs, services.getDeviceLocale().languageTag);
  const uri = await runWritingStep(job, async () =>
    files.writeFile(`${basePath}.pdf`, await printPdf(document)),
  );
  return { uris: [uri], mimeType: "application/pdf" };
}
