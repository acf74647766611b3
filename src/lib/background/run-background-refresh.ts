import { refreshEntitlement } from "@/lib/billing/subscription";
import { reconcileReminders } from "@/lib/reminders/reconcile-reminders";
import type { Runtime } from "@/lib/runtime/runtime";
import { refreshSharedStore } from "@/lib/shared-store/refresh-shared-store";

/** Resolves with whether every command was saved and the snapshot was published. */
async function refreshDevice(runtime: Runtime): Promise<boolean> {
  const isRefreshed = await refreshSharedStore(runtime).then(
    ({ unsavedCount }) => unsavedCount === 0,
    () => false,
  );
  await reconcileReminders(runtime);
  return isRefreshed;
}

/**
 * What the screens do on foreground, for when no screen runs. The local steps come first, because
 * the system may end the process while it waits for the network. Never rejects, and resolves with
 * whether every step succeeded.
 */
export async function runBackgroundRefresh(runtime: Runtime): Promise<boolean> {
  await refreshDevice(runtime);
  const [{ status }] = await Promise.all([runtime.sync.run(), refreshEntitlement(runtime)]);
  const isRefreshed = await refreshDevice(runtime);
  return isRefreshed && status !== "failed";
}
