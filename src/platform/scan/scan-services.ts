import { renderPage } from "@/imaging/render-page";
import type { ScanServices } from "@/lib/services/scan-services";

import { convertImage, printPdf, shareFiles } from "./page-files";
import { devicePagePicker } from "./page-picker";
import { deviceScanFileStore } from "./scan-file-store";
import { deviceTextRecognizer } from "./text-recognizer";
import { PdfPages } from "../../../modules/pdf-pages";

export const deviceScanServices: ScanServices = {
  files: deviceScanFileStore,
  picker: devicePagePicker,
  pdfRenderer: PdfPages,
  textRecognizer: deviceTextRecognizer,
  convertImage,
  // The import is read only inside this function, so inline requires keep Skia out of the launch.
  renderPage: (image, edits, options) => renderPage(image, edits, options),
  printPdf,
  shareFiles,
};
