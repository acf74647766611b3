import type { SyncFailure } from "@/lib/api/sync-error";

import type { SyncResult } from "./sync-engine";

const FIRST_RETRY_DELAY_MS = 2000;
const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** These last until the user acts, so they are tried again only at the usual interval. */
const LASTING_FAILURES: readonly SyncFailure[] = ["unauthorized", "storageFull"];

export type SyncReport = {
  lastSyncedAt: string | null;
  failure: SyncFailure | null;
  /** The number of failures since the last success. */
  failureCount: number;
};

export const EMPTY_SYNC_REPORT: SyncReport = { lastSyncedAt: null, failure: null, failureCount: 0 };

export function updateSyncReport(report: SyncReport, result: SyncResult, now: Date): SyncReport {
  if (result.status === "failed") {
    return { ...report, failure: result.failure, failureCount: report.failureCount + 1 };
  }
  const lastSyncedAt = result.status === "synced" ? now.toISOString() : report.lastSyncedAt;
  return { ...EMPTY_SYNC_REPORT, lastSyncedAt };
}

/** The time until the next sync while the app is open. It doubles with each failure. */
export function getNextSyncDelayMs({ failure, failureCount }: SyncReport): number {
  if (failure === null || LASTING_FAILURES.includes(failure)) return REFRESH_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), REFRESH_INTERVAL_MS);
}
