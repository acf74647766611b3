export type ScanProblemCode =
  | "cameraDenied"
  | "photosDenied"
  | "pickFailed"
  | "unsupportedType"
  | "emptyFile"
  | "fileTooLarge"
  | "imageDamaged"
  | "pdfLocked"
  | "pdfDamaged"
  | "pageLimit"
  | "diskFull"
  | "noText"
  | "recognitionUnsupported"
  | "recognitionFailed"
  | "exportFailed";

/** Something to tell the user. No problem removes a page from the scan. */
export type ScanProblem = { code: ScanProblemCode; fileName?: string | null };

export class ScanError extends Error {
  constructor(readonly code: ScanProblemCode) {
    super(`scan step failed with code "${code}"`);
  }
}
