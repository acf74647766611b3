export type FileType = "pdf" | "opaqueImage" | "transparentImage";

/** A PDF's signature may follow other data, within this many bytes. */
export const HEADER_BYTE_COUNT = 1024;

const SIGNATURES: readonly [RegExp, FileType][] = [
  [/^\xff\xd8\xff/, "opaqueImage"],
  [/^[\s\S]{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1)/, "opaqueImage"],
  [/^(?:\x89PNG|RIFF[\s\S]{4}WEBP|[\s\S]{4}ftypavif)/, "transparentImage"],
  [/^(?:BM[\s\S]{4}\0{4}|II\*\0|MM\0\*)/, "transparentImage"],
  [/%PDF-\d/, "pdf"],
];

/** The type by content, since mail and messaging apps often save a file under a wrong name. */
export function getFileType(header: Uint8Array): FileType | null {
  const characters = String.fromCharCode(...header);
  return SIGNATURES.find(([signature]) => signature.test(characters))?.[1] ?? null;
}
