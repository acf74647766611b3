import { getFileType, HEADER_BYTE_COUNT, type FileType } from "@/domain/scan/file-type";
import { MAX_FILE_MEGABYTES } from "@/domain/scan/limits";
import type { PickedFile } from "@/lib/services/page-picker";

import {
  getProblemCode,
  runScanStep,
  runWritingStep,
  type ScanJob,
  type ScanProgress,
} from "./scan-job";
import { createPage, type ScanPage } from "./scan-page";
import { ScanError, type ScanProblem } from "./scan-problem";

export type PdfPageRequest = { file: PickedFile; pageCount: number; maxCount: number };

export type ImportTarget = {
  getFreePageCount: () => number;
  addPage: (page: ScanPage) => void;
  /** Resolves with the indexes to import from a PDF of several pages, or with none to skip it. */
  choosePdfPages: (request: PdfPageRequest) => Promise<number[]>;
  onProgress: (progress: ScanProgress) => void;
};

/** 200 dpi on A4. */
const PDF_PAGE_SIDE = 2339;

async function readFileType({ services }: ScanJob, { uri }: PickedFile): Promise<FileType> {
  const { files } = services.scan;
  const byteCount = files.getByteCount(uri);
  if (byteCount === 0) throw new ScanError("emptyFile");
  if (byteCount > MAX_FILE_MEGABYTES * 1_000_000) throw new ScanError("fileTooLarge");
  const fileType = getFileType(await files.readHeader(uri, HEADER_BYTE_COUNT));
  if (fileType === null) throw new ScanError("unsupportedType");
  return fileType;
}

async function importPage(
  job: ScanJob,
  target: ImportTarget,
  format: "jpeg" | "png",
  encodeImage: () => Promise<Uint8Array>,
): Promise<void> {
  const page = await runWritingStep(job, async () =>
    createPage(job.services, await encodeImage(), format),
  );
  if (!job.signal.aborted) target.addPage(page);
}

async function importPdf(job: ScanJob, file: PickedFile, target: ImportTarget): Promise<void> {
  const { pdfRenderer } = job.services.scan;
  const info = await runScanStep(job, () => pdfRenderer.readInfo(file.uri));
  if (job.signal.aborted) return;
  if (info.status !== "readable") {
    throw new ScanError(info.status === "locked" ? "pdfLocked" : "pdfDamaged");
  }
  const { pageCount } = info;
  if (pageCount === 0) throw new ScanError("emptyFile");

  const maxCount = target.getFreePageCount();
  const pdfPageIndexes =
    pageCount === 1 ? [0] : await target.choosePdfPages({ file, pageCount, maxCount });
  for (const [pageIndex, pdfPageIndex] of pdfPageIndexes.entries()) {
    if (job.signal.aborted) return;
    target.onProgress({ pageIndex, pageCount: pdfPageIndexes.length });
    await importPage(job, target, "jpeg", () =>
      pdfRenderer.renderPage(file.uri, pdfPageIndex, PDF_PAGE_SIDE),
    );
  }
}

async function importFile(
  job: ScanJob,
  file: PickedFile,
  target: ImportTarget,
): Promise<ScanProblem | null> {
  let fileType: FileType | null = null;
  try {
    fileType = await readFileType(job, file);
    if (fileType === "pdf") {
      await importPdf(job, file, target);
    } else {
      // Android's JPEG encoder turns transparent pixels black, which hides black text.
      const format = fileType === "transparentImage" ? "png" : "jpeg";
      await importPage(job, target, format, () => job.services.scan.convertImage(file.uri, format));
    }
    return null;
  } catch (error) {
    const damagedCode = fileType === "pdf" ? "pdfDamaged" : "imageDamaged";
    const code = getProblemCode(job, error, fileType === null ? "pickFailed" : damagedCode);
    return { code, fileName: file.name };
  }
}

/** Adds the pages of `files` to `target` one by one. A bad file does not stop the others. */
export async function importFiles(
  job: ScanJob,
  files: readonly PickedFile[],
  target: ImportTarget,
): Promise<ScanProblem[]> {
  const problems: ScanProblem[] = [];
  for (const [pageIndex, file] of files.entries()) {
    if (job.signal.aborted) break;
    if (target.getFreePageCount() === 0) return [...problems, { code: "pageLimit" }];
    target.onProgress({ pageIndex, pageCount: files.length });
    const problem = await importFile(job, file, target);
    if (problem?.code === "diskFull") return [...problems, { code: "diskFull" }];
    if (problem !== null) problems.push(problem);
  }
  return problems;
}
