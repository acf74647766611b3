import { queryOptions, type UseQueryOptions } from "@tanstack/react-query";

import type { Runtime } from "@/lib/runtime/runtime";
import { EMPTY_SYNC_REPORT, updateSyncReport, type SyncReport } from "@/lib/sync/sync-report";

export const SYNC_QUERY_KEY = ["sync"];

/** Fetching this query runs a sync. A failure is data too, so that it is persisted. */
export function getSyncQueryOptions({ sync, services }: Runtime): UseQueryOptions<SyncReport> {
  return queryOptions<SyncReport>({
    queryKey: SYNC_QUERY_KEY,
    queryFn: async ({ client }) => {
      const result = await sync.run();
      const report = client.getQueryData<SyncReport>(SYNC_QUERY_KEY) ?? EMPTY_SYNC_REPORT;
      return updateSyncReport(report, result, services.getNow());
    },
    initialData: EMPTY_SYNC_REPORT,
    // Lets the persisted report replace the initial one.
    initialDataUpdatedAt: 0,
    gcTime: Infinity,
  });
}
