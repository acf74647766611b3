import { useSyncExternalStore } from "react";

import { useRuntime } from "./use-runtime";

/** True also while signed out. It reads no sync result, so a sync does not render its callers. */
export function useIsSyncTurnedOn(): boolean {
  const { account } = useRuntime().sync;
  return useSyncExternalStore(account.subscribe, () => account.getSnapshot().mode !== "off");
}
