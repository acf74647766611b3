import type { PageEdits } from "@/domain/scan/page-edits";
import type { PrintDocument } from "@/domain/scan/print-document";

import type { PagePicker } from "./page-picker";
import type { PdfRenderer } from "./pdf-renderer";
import type { ScanFileStore } from "./scan-file-store";
import type { TextRecognizer } from "./text-recognizer";

/** The longer side of the output is kept between `minSide` and `maxSide` pixels. */
export type RenderOptions = { minSide: number; maxSide: number; jpegQuality: number };

export type SharedFiles = { uris: string[]; mimeType: "application/pdf" | "image/jpeg" };

export type ScanServices = {
  files: ScanFileStore;
  picker: PagePicker;
  pdfRenderer: PdfRenderer;
  textRecognizer: TextRecognizer;
  /** Decodes any image that the system can, and encodes it upright, within `limitPageSize`. */
  convertImage: (uri: string, format: "jpeg" | "png") => Promise<Uint8Array>;
  /** A new JPEG of the image with `edits` applied, and none of its metadata. */
  renderPage: (image: Uint8Array, edits: PageEdits, options: RenderOptions) => Promise<Uint8Array>;
  printPdf: (document: PrintDocument) => Promise<Uint8Array>;
  /** Opens the share sheet. */
  shareFiles: (files: SharedFiles) => Promise<void>;
};
