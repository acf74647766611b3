import { useEffect } from "react";

import { isProActive, type Entitlement } from "@/domain/billing/entitlement";
import { refreshEntitlement } from "@/lib/billing/subscription";

import { useForegroundEffect } from "./use-foreground-effect";
import { useNow } from "./use-now";
import { useObservable } from "./use-observable";
import { useRuntime } from "./use-runtime";

/** Returns the entitlement while Pro is active, and null on the free plan. */
export function useProEntitlement(): Entitlement | null {
  const entitlement = useObservable(useRuntime().entitlement);
  return isProActive(entitlement, useNow()) ? entitlement : null;
}

/** Checks the entitlement with the store at launch and on each return to the foreground. */
export function useEntitlementRefresh(): void {
  const runtime = useRuntime();
  useEffect(() => void refreshEntitlement(runtime), [runtime]);
  useForegroundEffect(() => void refreshEntitlement(runtime));
}
