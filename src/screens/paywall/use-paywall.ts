import { useEffect, useRef, useState } from "react";

import { useRuntime } from "@/hooks/use-runtime";
import {
  purchasePlan,
  refreshEntitlement,
  restorePurchases,
  type BillingOutcome,
} from "@/lib/billing/subscription";
import type { ProductsResult } from "@/lib/services/billing-service";

const PENDING_POLL_INTERVAL_MS = 5000;

/** Between requests, the state is the outcome of the last one. */
export type PaywallState = "idle" | "purchasing" | "restoring" | BillingOutcome;

type Paywall = {
  /** Null while the products load. */
  productsResult: ProductsResult | null;
  state: PaywallState;
  reload: () => void;
  purchase: (productId: string) => Promise<void>;
  restore: () => Promise<void>;
};

export function usePaywall(): Paywall {
  const runtime = useRuntime();
  const [productsResult, setProductsResult] = useState<ProductsResult | null>(null);
  const [state, setState] = useState<PaywallState>("idle");
  const hasOpenRequestRef = useRef(false);

  useEffect(() => {
    if (productsResult === null)
      void runtime.services.billing.getProducts().then(setProductsResult);
  }, [productsResult, runtime]);

  // A parent can approve a purchase, or a payment can clear, while this screen stays open.
  useEffect(() => {
    if (state !== "pending") return;
    const interval = setInterval(() => refreshEntitlement(runtime), PENDING_POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [state, runtime]);

  const runRequest = async (
    busyState: PaywallState,
    request: () => Promise<BillingOutcome>,
  ): Promise<void> => {
    if (hasOpenRequestRef.current) return;
    hasOpenRequestRef.current = true;
    setState(busyState);
    setState(await request());
    hasOpenRequestRef.current = false;
  };

  return {
    productsResult,
    state,
    reload: () => {
      setState("idle");
      setProductsResult(null);
    },
    purchase: (productId) => runRequest("purchasing", () => purchasePlan(runtime, productId)),
    restore: () => runRequest("restoring", () => restorePurchases(runtime)),
  };
}
