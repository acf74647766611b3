import type { ScanFileStore } from "@/lib/services/scan-file-store";

/** The scan directory and the pickers' copies, in one map. */
export class InMemoryScanFileStore implements ScanFileStore {
  readonly entries = new Map<string, { path: string; bytes: Uint8Array }>();
  isFull = false;

  constructor(
    private readonly createUri = (path: string, _bytes: Uint8Array): string => `memory:${path}`,
  ) {}

  getEntry(uri: string): { path: string; bytes: Uint8Array } {
    const entry = this.entries.get(uri);
    if (!entry) throw new Error(`uri ${uri} does not exist`);
    return entry;
  }

  /** Adds a file even when the disk is full, as another app or a picker does. */
  addFile(path: string, bytes: Uint8Array): string {
    const uri = this.createUri(path, bytes);
    this.entries.set(uri, { path, bytes });
    return uri;
  }

  writeFile = async (relativePath: string, bytes: Uint8Array): Promise<string> => {
    if (this.isFull) throw new Error("ENOSPC");
    return this.addFile(`scan/${relativePath}`, bytes);
  };

  readBytes = async (uri: string): Promise<Uint8Array> => this.getEntry(uri).bytes;

  readBase64 = async (uri: string): Promise<string> =>
    btoa(Array.from(this.getEntry(uri).bytes, (byte) => String.fromCharCode(byte)).join(""));

  readHeader = async (uri: string, maxByteCount: number): Promise<Uint8Array> =>
    this.getEntry(uri).bytes.slice(0, maxByteCount);

  getByteCount = (uri: string): number => this.getEntry(uri).bytes.length;

  getFreeByteCount = (): number => (this.isFull ? 0 : Number.MAX_SAFE_INTEGER);

  deleteFile = (uri: string): void => void this.entries.delete(uri);

  purge = async (): Promise<void> => this.entries.clear();
}
