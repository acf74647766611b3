import {
  buildFreeEntitlement,
  entitlementSchema,
  type Entitlement,
} from "@/domain/billing/entitlement";
import type { SecureStore } from "@/lib/services/secure-store";
import { ObservableValue, type Observable } from "@/lib/storage/observable-value";
import { parseJson } from "@/lib/storage/parse-json";
import { SerialQueue } from "@/lib/storage/serial-queue";

export const ENTITLEMENT_KEY = "entitlement";

/** The store's last answer. The store stays the source of truth, so a keychain error is not fatal. */
export type EntitlementCache = Observable<Entitlement> & {
  set: (entitlement: Entitlement) => Promise<void>;
};

export async function loadEntitlementCache(secureStore: SecureStore): Promise<EntitlementCache> {
  const json = await secureStore.getItem(ENTITLEMENT_KEY).catch(() => null);
  const current = new ObservableValue(
    parseJson(json, entitlementSchema) ?? buildFreeEntitlement(new Date(0)),
  );
  const queue = new SerialQueue();
  return {
    getSnapshot: current.getSnapshot,
    subscribe: current.subscribe,
    set: (entitlement) => {
      // Unlike a StoredValue, memory changes first: a paid purchase counts even if the write fails.
      current.set(entitlement);
      return queue
        .run(() => secureStore.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement)))
        .catch(() => undefined);
    },
  };
}
