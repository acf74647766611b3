import type { KeyValueStore } from "@/lib/services/key-value-store";

export class InMemoryKeyValueStore implements KeyValueStore {
  readonly values: Map<string, string>;
  /** Every key that was set or removed, in order. */
  readonly writtenKeys: string[] = [];
  /** Makes every write reject. */
  isFull = false;

  constructor(initialValues: Record<string, string> = {}) {
    this.values = new Map(Object.entries(initialValues));
  }

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  async multiSet(entries: [string, string][]): Promise<void> {
    for (const [key, value] of entries) {
      this.recordWrite(key);
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.recordWrite(key);
      this.values.delete(key);
    }
  }

  /** Runs before each key is written. A subclass can throw here to interrupt a batch. */
  protected recordWrite(key: string): void {
    if (this.isFull) throw new Error(`storage is full; cannot write key "${key}"`);
    this.writtenKeys.push(key);
  }
}
