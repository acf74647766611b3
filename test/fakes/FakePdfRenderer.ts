import type { PdfInfo, PdfRenderer } from "@/lib/services/pdf-renderer";

export class FakePdfRenderer implements PdfRenderer {
  /** The image of each page of any PDF. */
  pages: Uint8Array[] = [];
  status: PdfInfo["status"] = "readable";

  readInfo = async (): Promise<PdfInfo> =>
    this.status === "readable"
      ? { status: "readable", pageCount: this.pages.length }
      : { status: this.status };

  renderPage = async (_uri: string, pageIndex: number): Promise<Uint8Array> => {
    const page = this.pages[pageIndex];
    if (page) return page;
    throw new Error(`pageIndex ${pageIndex} is out of range for pageCount ${this.pages.length}`);
  };
}
