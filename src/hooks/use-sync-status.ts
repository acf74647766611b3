import { useQuery } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { isPending } from "@/domain/sync/pending-tasks";
import type { SyncFailure } from "@/lib/api/sync-error";
import { EMPTY_SYNC_REPORT } from "@/lib/sync/sync-report";

import { getSyncQueryOptions } from "./sync-query";
import { useObservable } from "./use-observable";
import { useRuntime } from "./use-runtime";

export type PauseCause = "off" | "signedOut" | SyncFailure;

export type SyncStatus = {
  /** Null while sync works. */
  pauseCause: PauseCause | null;
  needsSignIn: boolean;
  isSyncing: boolean;
  lastSyncedAt: string | null;
  pendingCount: number;
  syncNow: () => void;
};

/** Null when this build has no sync server. */
export function useSyncStatus(): SyncStatus | null {
  const runtime = useRuntime();
  const { services, sync, tasks } = runtime;
  const { mode } = useObservable(sync.account);
  // SyncProvider decides when to fetch; this observer only reads.
  const {
    data: report = EMPTY_SYNC_REPORT,
    isFetching,
    refetch,
  } = useQuery({ ...getSyncQueryOptions(runtime), enabled: false });
  const pendingCount = useSyncExternalStore(
    tasks.subscribe,
    () => tasks.getSnapshot().filter(isPending).length,
  );
  if (services.syncServer === null) return null;

  return {
    pauseCause: mode === "on" ? report.failure : mode,
    needsSignIn: mode !== "on" || report.failure === "unauthorized",
    isSyncing: mode === "on" && isFetching,
    lastSyncedAt: report.lastSyncedAt,
    pendingCount,
    syncNow: () => void refetch(),
  };
}
