import { z } from "zod";

import { isProActive, type Entitlement } from "@/domain/billing/entitlement";
import type { TaskSource } from "@/domain/task/task";

export const FREE_LIMIT = 3;

export const allowanceCountsSchema = z.object({
  scanSaved: z.int().min(0),
  voiceSaved: z.int().min(0),
});

export type AllowanceCounts = z.infer<typeof allowanceCountsSchema>;

/** Plain JSON, so that the assistant's snapshot can carry it. */
export type AllowanceState = { counts: AllowanceCounts; entitlement: Entitlement };

const COUNTER_BY_SOURCE: Record<TaskSource, keyof AllowanceCounts | null> = {
  typed: null,
  voice: "voiceSaved",
  assistant: "voiceSaved",
  scan: "scanSaved",
};

/** A scan costs one, however many tasks it gives. Each voice or assistant task costs one. */
export function getCaptureCost(source: TaskSource, taskCount: number): number {
  if (source === "typed") return 0;
  return source === "scan" ? Math.min(taskCount, 1) : taskCount;
}

/** Adds `cost` to the counter of `source`. Tasks that are queued but not saved count this way. */
export function addToCounts(
  counts: AllowanceCounts,
  source: TaskSource,
  cost: number,
): AllowanceCounts {
  const counter = COUNTER_BY_SOURCE[source];
  return counter === null ? counts : { ...counts, [counter]: counts[counter] + cost };
}

/** Returns how many more captures of `source` can be saved, or null when there is no limit. */
export function getRemainingCount(
  { counts, entitlement }: AllowanceState,
  source: TaskSource,
  now: Date,
): number | null {
  const counter = COUNTER_BY_SOURCE[source];
  if (counter === null || isProActive(entitlement, now)) return null;
  return Math.max(0, FREE_LIMIT - counts[counter]);
}
