import type { Services } from "@/lib/services/services";
import { showDialog } from "@/platform/dialogs";
import Constants from "expo-constants";

import { getDevSyncServer } from "./dev-sync-server";
import { createTestIdentityProvider } from "./test-identity-provider";

/** The development server on Metro's host, with the test login. */
export function createPhoneSyncServices(): Pick<Services, "syncServer" | "identityProvider"> {
  return {
    syncServer: getDevSyncServer(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`),
    identityProvider: createTestIdentityProvider(showDialog),
  };
}
