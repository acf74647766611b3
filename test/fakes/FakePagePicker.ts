import type { PagePicker, PageSource, PickResult } from "@/lib/services/page-picker";

import type { InMemoryScanFileStore } from "./InMemoryScanFileStore";

export type FakeFile = { name: string; bytes: Uint8Array };

export class FakePagePicker implements PagePicker {
  /** What the user picks next. Without files, the user cancels. */
  nextFiles: FakeFile[] = [];
  isDenied = false;
  isCameraPresent = true;
  private copyCount = 0;

  constructor(private readonly files: InMemoryScanFileStore) {}

  hasCamera = (): boolean => this.isCameraPresent;

  pickFiles = async (source: PageSource): Promise<PickResult> => {
    if (this.isDenied && source !== "files") return { status: "denied" };
    const files = this.nextFiles.map(({ name, bytes }) => {
      this.copyCount += 1;
      return { name, uri: this.files.addFile(`picker/${this.copyCount}`, bytes) };
    });
    this.nextFiles = [];
    return { status: "picked", files };
  };
}
