export type PdfInfo = { status: "readable"; pageCount: number } | { status: "locked" | "damaged" };

export type PdfRenderer = {
  readInfo: (uri: string) => Promise<PdfInfo>;
  /** A JPEG of the page on white, whose longer side has `longSide` pixels. */
  renderPage: (uri: string, pageIndex: number, longSide: number) => Promise<Uint8Array>;
};
