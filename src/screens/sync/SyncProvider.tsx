import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import {
  focusManager,
  matchQuery,
  onlineManager,
  QueryClient,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import {
  PersistQueryClientProvider,
  type PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";

import { isReadyToPush } from "@/domain/sync/pending-tasks";
import { getSyncQueryOptions, SYNC_QUERY_KEY } from "@/hooks/sync-query";
import { useRuntime, useServices } from "@/hooks/use-runtime";
import type { Services } from "@/lib/services/services";
import { EMPTY_SYNC_REPORT, getNextSyncDelayMs } from "@/lib/sync/sync-report";

function createProviderProps({ storage, appVersion }: Services): PersistQueryClientProviderProps {
  return {
    // Queries run offline too: sync reports the failure, and the others read from the device.
    client: new QueryClient({ defaultOptions: { queries: { networkMode: "always" } } }),
    persistOptions: {
      persister: createAsyncStoragePersister({ storage, key: "syncReport" }),
      maxAge: Infinity,
      buster: appVersion,
      dehydrateOptions: {
        shouldDehydrateQuery: (query) => matchQuery({ queryKey: SYNC_QUERY_KEY }, query),
      },
    },
  };
}

/** Syncs at launch, on foreground, on reconnect, after each change, and with backoff. */
function SyncScheduler(): ReactNode {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const { services, sync, tasks } = runtime;

  useQuery({
    ...getSyncQueryOptions(runtime),
    refetchOnMount: "always",
    refetchOnWindowFocus: "always",
    refetchOnReconnect: "always",
    refetchInterval: ({ state }) => getNextSyncDelayMs(state.data ?? EMPTY_SYNC_REPORT),
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    const filters = { queryKey: SYNC_QUERY_KEY };
    const appStateSubscription = AppState.addEventListener("change", (state) =>
      focusManager.setFocused(state === "active"),
    );
    const unsubscribers = [
      () => appStateSubscription.remove(),
      services.connectivity.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
      // The previous report does not describe the new session.
      sync.account.subscribe(() => void queryClient.resetQueries(filters)),
      tasks.subscribe(() => {
        const isOn = sync.account.getSnapshot().mode === "on";
        if (isOn && tasks.getSnapshot().some(isReadyToPush)) {
          void queryClient.refetchQueries(filters);
        }
      }),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [queryClient, services, sync, tasks]);

  return null;
}

/** Provides the app's query client, of which only the last sync report is persisted. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [providerProps] = useState(() => createProviderProps(services));
  return (
    <PersistQueryClientProvider {...providerProps}>
      <SyncScheduler />
      {children}
    </PersistQueryClientProvider>
  );
}
