import type { Services } from "@/lib/services/services";

import { getDevSyncServer } from "../dev-sync-server";
import { createTestIdentityProvider } from "../test-identity-provider";
import { showPreviewDialog } from "./preview-dialog";

type SyncServices = Pick<Services, "syncServer" | "identityProvider" | "connectivity">;

/** `?accounts=<name>` selects a separate pair of test accounts. */
export function createPreviewSyncServices(): SyncServices {
  const accountPrefix = new URLSearchParams(location.search).get("accounts") ?? undefined;
  return {
    syncServer: getDevSyncServer(location.href),
    identityProvider: createTestIdentityProvider(showPreviewDialog, accountPrefix),
    connectivity: {
      subscribe: (listener) => {
        const controller = new AbortController();
        for (const type of ["online", "offline"]) {
          addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
        }
        listener(navigator.onLine);
        return () => controller.abort();
      },
    },
  };
}
