import { reconcilePull } from "@/domain/sync/reconcile";
import type { PullPage } from "@/lib/api/response-schemas";
import { REQUEST_TIMEOUT_MS, type SessionApi } from "@/lib/api/sync-api";

import { resetSync, type SyncContext } from "./sync-context";

// A smaller difference is network jitter, and storing it would add a write to every sync.
const CLOCK_TOLERANCE_MS = 1000;

/** Requests a page, and measures the clock offset with its `serverTime`. */
async function requestPage(
  { services, clockOffsetMs }: SyncContext,
  api: SessionApi,
  since: string | null,
): Promise<PullPage> {
  const startTimeMs = services.getNow().getTime();
  const page = await api.pull(since);
  const durationMs = services.getNow().getTime() - startTimeMs;

  // Outside this range the app was suspended or its clock was set during the request.
  if (durationMs >= 0 && durationMs <= REQUEST_TIMEOUT_MS) {
    const offsetMs = Math.round(Date.parse(page.serverTime) - startTimeMs - durationMs / 2);
    await clockOffsetMs.update((storedMs) =>
      Math.abs(offsetMs - storedMs) > CLOCK_TOLERANCE_MS + durationMs / 2 ? offsetMs : storedMs,
    );
  }
  return page;
}

/** Stores every page of changes, and resolves with the account's epoch. */
export async function pullChanges(context: SyncContext, api: SessionApi): Promise<string> {
  const { tasks, cursor } = context;
  while (true) {
    const { epoch, since } = cursor.getSnapshot();
    const page = await requestPage(context, api, since);
    if (page.epoch !== epoch) {
      await resetSync(context, page.epoch);
      // A cursor of another epoch selects an arbitrary part of the changes.
      if (since !== null) continue;
    }
    // The cursor moves only after the page is stored, so an interruption repeats the page.
    await tasks.write(() => reconcilePull(tasks.getTask, page));
    await cursor.update(() => ({ epoch: page.epoch, since: page.nextSince }));
    if (!page.hasMore) return page.epoch;
  }
}
