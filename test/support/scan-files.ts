import type { FakeFile } from "../fakes/FakePagePicker";

/** A file whose bytes are the characters of `content`, for the fakes that decode nothing. */
export function buildFile(name: string, content: string): FakeFile {
  return { name, bytes: Buffer.from(content, "latin1") };
}

export const PDF_FILE = buildFile("letter.pdf", "%PDF-1.7");
