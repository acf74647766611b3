import type { PageSource } from "@/lib/services/page-picker";
import type { ScanServices } from "@/lib/services/scan-services";

import { encodeImage, fetchBlob } from "./browser-images";
import { pdfiumRenderer } from "./pdfium-renderer";
import { tesseractRecognizer } from "./tesseract-recognizer";
import { InMemoryScanFileStore } from "../../../test/fakes/InMemoryScanFileStore";

function chooseFiles(source: PageSource): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.accept = source === "files" ? "application/pdf,image/*" : "image/*";
    input.multiple = source !== "camera";
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    input.click();
  });
}

export function createPreviewScanServices(): ScanServices {
  const files = new InMemoryScanFileStore((_path, bytes) =>
    URL.createObjectURL(new Blob([bytes.slice()])),
  );
  return {
    files,
    picker: {
      hasCamera: () => true,
      async pickFiles(source) {
        const copies = (await chooseFiles(source)).map(async (file) => ({
          name: file.name,
          uri: files.addFile(file.name, new Uint8Array(await file.arrayBuffer())),
        }));
        return { status: "picked", files: await Promise.all(copies) };
      },
    },
    pdfRenderer: pdfiumRenderer,
    textRecognizer: tesseractRecognizer,
    convertImage: async (uri, format) => encodeImage(await fetchBlob(uri), format),
    // Skia cannot be imported before CanvasKit has loaded.
    renderPage: async (...args) => (await import("./skia-renderer")).renderPage(...args),
    // A web page cannot print to a file, so the preview downloads the printer's input instead.
    printPdf: async ({ html }) => new TextEncoder().encode(html),
    async shareFiles({ uris }) {
      for (const href of uris) {
        const download = files.getEntry(href).path.replace(/.*\//, "").replace(/pdf$/, "html");
        Object.assign(document.createElement("a"), { href, download }).click();
      }
    },
  };
}
