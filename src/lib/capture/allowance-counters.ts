import { z } from "zod";

import {
  addToCounts,
  allowanceCountsSchema,
  getCaptureCost,
  type AllowanceCounts,
} from "@/domain/allowance/allowance";
import { sharedTaskSchema } from "@/domain/task/task";
import type { KeyValueStore } from "@/lib/services/key-value-store";
import { ObservableValue, type Observable } from "@/lib/storage/observable-value";
import { parseValidFields } from "@/lib/storage/parse-json";
import { SerialQueue } from "@/lib/storage/serial-queue";

export const ALLOWANCE_KEY = "allowance";

const pendingSaveSchema = z.object({
  source: sharedTaskSchema.shape.source,
  taskIds: z.array(z.string()),
});

// The defaults let a record with an invalid field keep its other fields.
const recordSchema = z.object({
  scanSaved: allowanceCountsSchema.shape.scanSaved.default(0),
  voiceSaved: allowanceCountsSchema.shape.voiceSaved.default(0),
  pendingSave: pendingSaveSchema.optional(),
});

type PendingSave = z.infer<typeof pendingSaveSchema>;

/**
 * The saved-capture counters of this installation. Tasks and counters have separate keys and no
 * common transaction, so a save is recorded as pending before its tasks are written. If the app
 * ends before the counters are stored, the next launch counts the pending tasks that exist.
 */
export class AllowanceCounters implements Observable<AllowanceCounts> {
  /** Holds the limit check and its write together, so that concurrent saves cannot both pass. */
  readonly saveQueue = new SerialQueue();
  private readonly counts: ObservableValue<AllowanceCounts>;

  private constructor(
    private readonly storage: KeyValueStore,
    counts: AllowanceCounts,
  ) {
    this.counts = new ObservableValue(counts);
  }

  static async load(
    storage: KeyValueStore,
    getTask: (id: string) => unknown,
  ): Promise<AllowanceCounters> {
    const record = parseValidFields(await storage.getItem(ALLOWANCE_KEY), recordSchema);
    const { pendingSave, ...counts } = record ?? recordSchema.parse({});
    const counters = new AllowanceCounters(storage, counts);
    if (pendingSave !== undefined) {
      const taskIds = pendingSave.taskIds.filter((id) => getTask(id) !== undefined);
      await counters.commitSave({ source: pendingSave.source, taskIds });
    }
    return counters;
  }

  getSnapshot = (): AllowanceCounts => this.counts.getSnapshot();

  subscribe = (listener: () => void): (() => void) => this.counts.subscribe(listener);

  /** Runs `writeTasks` and counts `pendingSave` if it resolves. Call it inside `saveQueue`. */
  async countSave<Result>(
    pendingSave: PendingSave,
    writeTasks: () => Promise<Result>,
  ): Promise<Result> {
    await this.storeRecord({ ...this.getSnapshot(), pendingSave });
    const result = await writeTasks();
    await this.commitSave(pendingSave);
    return result;
  }

  private async commitSave({ source, taskIds }: PendingSave): Promise<void> {
    const counts = addToCounts(this.getSnapshot(), source, getCaptureCost(source, taskIds.length));
    this.counts.set(counts);
    // The stored pendingSave gives the same counts at the next launch, so this write may fail.
    await this.storeRecord(counts).catch(() => undefined);
  }

  private storeRecord(record: z.infer<typeof recordSchema>): Promise<void> {
    return this.storage.setItem(ALLOWANCE_KEY, JSON.stringify(record));
  }
}
