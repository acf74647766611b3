export type PickedTextFile =
  | { status: "read"; name: string; text: string }
  | { status: "cancelled" }
  | { status: "tooLarge" | "unreadable" };

/** UTF-8 files that the user brings to the app, or takes out of it. */
export type TextFiles = {
  /** A file above `maxByteCount` is not read. */
  pickFile(maxByteCount: number): Promise<PickedTextFile>;
  /** Opens the share sheet. Rejects when the file cannot be written or shared. */
  shareJsonFile(file: { name: string; text: string }): Promise<void>;
};
