import type { PrintDocument } from "@/domain/scan/print-document";
import type { ScanServices, SharedFiles } from "@/lib/services/scan-services";

import { FakePagePicker } from "./FakePagePicker";
import { FakePdfRenderer } from "./FakePdfRenderer";
import { FakeTextRecognizer } from "./FakeTextRecognizer";
import { InMemoryScanFileStore } from "./InMemoryScanFileStore";

/** Images pass through unchanged. A test of pixels replaces `renderPage` with the real one. */
export function createFakeScanServices() {
  const files = new InMemoryScanFileStore();
  const printedDocuments: PrintDocument[] = [];
  const sharedFiles: SharedFiles[] = [];
  const functions: Pick<ScanServices, "convertImage" | "renderPage" | "printPdf" | "shareFiles"> = {
    convertImage: files.readBytes,
    renderPage: async (image) => image,
    printPdf: async (document) => {
      printedDocuments.push(document);
      return new Uint8Array(1);
    },
    shareFiles: async (shared) => void sharedFiles.push(shared),
  };
  return {
    ...functions,
    files,
    picker: new FakePagePicker(files),
    pdfRenderer: new FakePdfRenderer(),
    textRecognizer: new FakeTextRecognizer(),
    printedDocuments,
    sharedFiles,
  };
}
