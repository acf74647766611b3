import { InMemoryKeyValueStore } from "./InMemoryKeyValueStore";

/**
 * A "failure" rejects the write of one key. An "interruption" also rejects every later one, as if
 * the process had ended.
 */
export type WriteFault = { kind: "failure" | "interruption"; writeIndex: number };

export class FaultyKeyValueStore extends InMemoryKeyValueStore {
  private fault: WriteFault | undefined;
  private writeCount = 0;

  /** `fault.writeIndex` counts from this call. */
  setFault(fault: WriteFault | undefined): void {
    this.fault = fault;
    this.writeCount = 0;
  }

  /** As on iOS, a batch is not atomic: the keys before and after a failed one are written. */
  override async multiSet(entries: [string, string][]): Promise<void> {
    await Promise.all(entries.map((entry) => super.multiSet([entry])));
  }

  protected override recordWrite(key: string): void {
    const writeIndex = this.writeCount;
    this.writeCount += 1;
    if (writeIndex === this.fault?.writeIndex) {
      if (this.fault.kind === "interruption") this.writeCount = writeIndex;
      throw new Error(`${this.fault.kind} at writeIndex ${writeIndex}, key "${key}"`);
    }
    super.recordWrite(key);
  }
}
