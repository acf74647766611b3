import type { SyncServer } from "@/lib/services/sync-server";

const HTTPS_URL = /^https:\/\/[^\s/]+\S*$/;

/** Returns null unless `url` is HTTPS, so that tasks and tokens never travel unencrypted. */
export function parseServerUrl(url: string | undefined): SyncServer | null {
  return url !== undefined && HTTPS_URL.test(url) ? { url } : null;
}
