export type PageSource = "camera" | "photos" | "files";

/** The picker's own copy of a file. It may still carry EXIF and GPS data. */
export type PickedFile = { uri: string; name: string | null };

export type PickResult =
  /** `files` is empty when the user cancelled. */
  { status: "picked"; files: PickedFile[] } | { status: "denied" };

export type PagePicker = {
  hasCamera: () => boolean;
  /** `maxCount` is a hint: not every system picker enforces it. */
  pickFiles: (source: PageSource, maxCount: number) => Promise<PickResult>;
};
