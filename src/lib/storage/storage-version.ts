import type { KeyValueStore } from "@/lib/services/key-value-store";

const STORAGE_VERSION_KEY = "storageVersion";
const STORAGE_VERSION = 1;

export class NewerStorageError extends Error {
  constructor(storedVersion: string) {
    super(`storageVersion ${storedVersion} is newer than supported version ${STORAGE_VERSION}`);
  }
}

/** Records the format version on first launch, and refuses data that a later release wrote. */
export async function ensureStorageVersion(storage: KeyValueStore): Promise<void> {
  const storedVersion = await storage.getItem(STORAGE_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(STORAGE_VERSION_KEY, String(STORAGE_VERSION));
  } else if (Number(storedVersion) > STORAGE_VERSION) {
    throw new NewerStorageError(storedVersion);
  }
}
