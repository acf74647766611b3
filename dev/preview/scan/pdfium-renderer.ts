import type { PdfRenderer } from "@/lib/services/pdf-renderer";
import { PDFiumLibrary, type PDFiumDocument } from "@hyzyla/pdfium";

import { encodeImage, fetchBlob } from "./browser-images";

let library: ReturnType<typeof PDFiumLibrary.init> | undefined;

async function readDocument<Result>(
  uri: string,
  read: (document: PDFiumDocument) => Promise<Result>,
): Promise<Result> {
  library ??= PDFiumLibrary.init({ wasmUrl: "/vendor/pdfium.wasm" });
  const bytes = new Uint8Array(await (await fetchBlob(uri)).arrayBuffer());
  const document = await (await library).loadDocument(bytes);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

export const pdfiumRenderer: PdfRenderer = {
  async readInfo(uri) {
    try {
      const pageCount = await readDocument(uri, async (document) => document.getPageCount());
      return { status: "readable", pageCount };
    } catch (error) {
      return { status: /password/i.test(String(error)) ? "locked" : "damaged" };
    }
  },
  renderPage: (uri, pageIndex, longSide) =>
    readDocument(uri, async (document) => {
      const page = document.getPage(pageIndex);
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const scale = longSide / Math.max(originalWidth, originalHeight);
      const { data, width, height } = await page.render({ scale, render: "bitmap" });
      return encodeImage(new ImageData(new Uint8ClampedArray(data), width, height), "jpeg");
    }),
};
