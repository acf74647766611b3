import type { SyncServer } from "@/lib/services/sync-server";

const DEV_SERVER_PORT = 4000;

/** `bundleUrl` is where the app was loaded from. Only here may the address be plain HTTP. */
export function getDevSyncServer(bundleUrl: string): SyncServer {
  const defaultUrl = `http://${new URL(bundleUrl).hostname}:${DEV_SERVER_PORT}`;
  return { url: process.env.EXPO_PUBLIC_SYNC_URL || defaultUrl };
}
