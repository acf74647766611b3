/** Why a whole file is refused. */
export type FileProblem =
  | { cause: "tooLarge"; maxMegabytes: number }
  | { cause: "tooManyRows"; maxRowCount: number }
  | { cause: "unreadable" | "empty" | "unknownFormat" | "damagedBackup" | "newerBackup" }
  | { cause: "brokenQuotes"; rowNumber: number }
  | { cause: "duplicateColumn"; value: string }
  | { cause: "ambiguousDate"; rowNumber: number; value: string };

export class FileProblemError extends Error {
  constructor(readonly problem: FileProblem) {
    super(`file is refused: ${JSON.stringify(problem)}`);
  }
}
