import { findForeignTombstoneIds } from "@/domain/sync/tombstones";
import type { ApiTypes } from "@/lib/api/response-schemas";
import { createSessionApi, type SessionApi } from "@/lib/api/sync-api";
import { SyncError } from "@/lib/api/sync-error";

import { resetSync, type SyncAccount, type SyncContext } from "./sync-context";

export const SESSION_TOKEN_KEY = "syncSessionToken";

/** What happens to this device's tasks when a different account signs in. */
export type TaskTransfer = "add" | "remove";

/** Rejects with "unauthorized" when the device holds no session. */
export async function loadSessionApi({ services }: SyncContext): Promise<SessionApi> {
  const sessionToken = await services.secureStore.getItem(SESSION_TOKEN_KEY);
  if (services.syncServer === null || sessionToken === null) {
    throw new SyncError("unauthorized", `the secure store has no ${SESSION_TOKEN_KEY}`);
  }
  return createSessionApi(services.syncServer, sessionToken);
}

/** Does not wait, so that signing out works offline. The server expires an unused session. */
export function revokeSession(api: SessionApi): void {
  api.deleteSession().catch(() => undefined);
}

async function removeSession(
  { account, services }: SyncContext,
  mode: SyncAccount["mode"],
): Promise<void> {
  await account.update((current) => ({ ...current, mode }));
  await services.secureStore.removeItem(SESSION_TOKEN_KEY);
}

export async function endSession(context: SyncContext): Promise<void> {
  if (context.account.getSnapshot().mode !== "on") return;
  // An unreadable token must not prevent the sign-out that replaces it.
  const api = await loadSessionApi(context).catch(() => null);
  await removeSession(context, "signedOut");
  if (api !== null) revokeSession(api);
}

/**
 * The mode becomes "on" in the last write, so after an interruption the device is signed out and
 * cannot send one account's tasks to another.
 */
export async function startSession(
  context: SyncContext,
  { accountId, sessionToken }: ApiTypes["SessionResponse"],
  transfer: TaskTransfer,
): Promise<void> {
  const { account, cursor, services, tasks } = context;
  await endSession(context);
  if (transfer === "remove") {
    await cursor.update((current) => ({ ...current, since: null }));
    await tasks.write(() => ({ removedIds: tasks.getSnapshot().map((task) => task.id) }));
  }
  const previousAccountId = account.getSnapshot().accountId;
  if (accountId !== previousAccountId) {
    // The cursor goes first, so that after an interruption the previous account is pulled again.
    await resetSync(context, null);
    const hasEverSynced = previousAccountId !== null;
    await tasks.write(() => ({
      removedIds: findForeignTombstoneIds(tasks.getSnapshot(), { hasEverSynced }),
    }));
  }
  await services.secureStore.setItem(SESSION_TOKEN_KEY, sessionToken);
  await account.update(() => ({ mode: "on", accountId }));
}

/** Erases the server's copy. This device keeps its tasks, which are all unsynced from then on. */
export async function eraseAccount(context: SyncContext): Promise<void> {
  const api = await loadSessionApi(context);
  await api.deleteAccount();
  await removeSession(context, "off");
  await resetSync(context, null);
}
