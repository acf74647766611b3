import type { PickedTextFile, TextFiles } from "@/lib/services/text-files";

export class FakeTextFiles implements TextFiles {
  nextPick: PickedTextFile = { status: "cancelled" };
  readonly sharedFiles: { name: string; text: string }[] = [];
  /** Makes sharing reject. */
  isFailing = false;

  async pickFile(): Promise<PickedTextFile> {
    return this.nextPick;
  }

  async shareJsonFile(file: { name: string; text: string }): Promise<void> {
    if (this.isFailing) throw new Error(`cannot share file "${file.name}"`);
    this.sharedFiles.push(file);
  }
}
