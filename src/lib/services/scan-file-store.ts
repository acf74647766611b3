/** The temporary directory of the scan. The read functions also accept a picked file's URI. */
export type ScanFileStore = {
  /** Resolves with the new file's URI. */
  writeFile: (relativePath: string, bytes: Uint8Array) => Promise<string>;
  readBytes: (uri: string) => Promise<Uint8Array>;
  readBase64: (uri: string) => Promise<string>;
  readHeader: (uri: string, maxByteCount: number) => Promise<Uint8Array>;
  getByteCount: (uri: string) => number;
  getFreeByteCount: () => number;
  deleteFile: (uri: string) => void;
  /** Deletes the directory, and the copies that the pickers and the printer left elsewhere. */
  purge: () => Promise<void>;
};
