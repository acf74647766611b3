import { isProActive } from "@/domain/billing/entitlement";
import type { Runtime } from "@/lib/runtime/runtime";
import type { BillingError, EntitlementResult } from "@/lib/services/billing-service";

export type BillingOutcome = "pro" | "nothingToRestore" | BillingError;

/** Caches the store's current answer. Without an answer the cache stays. Never prompts or rejects. */
export async function refreshEntitlement({ entitlement, services }: Runtime): Promise<void> {
  const cachedEntitlement = entitlement.getSnapshot();
  const result = await services.billing.getEntitlement();
  if ("error" in result) return;

  // Offline, a store answers from its own cache, where a renewed plan looks expired. So Pro ends
  // only when a product request shows that the store can be reached.
  const isDowngrade =
    !result.entitlement.isPro && isProActive(cachedEntitlement, services.getNow());
  if (isDowngrade && "error" in (await services.billing.getProducts())) return;

  // A purchase that finished in the meantime is newer than this answer.
  if (entitlement.getSnapshot() === cachedEntitlement) await entitlement.set(result.entitlement);
}

async function applyResult(
  { entitlement }: Runtime,
  result: EntitlementResult,
  outcomeWithoutPro: BillingOutcome,
): Promise<BillingOutcome> {
  if ("error" in result) return result.error;
  if (!result.entitlement.isPro) return outcomeWithoutPro;
  await entitlement.set(result.entitlement);
  return "pro";
}

export async function purchasePlan(runtime: Runtime, productId: string): Promise<BillingOutcome> {
  return applyResult(runtime, await runtime.services.billing.purchase(productId), "unavailable");
}

export async function restorePurchases(runtime: Runtime): Promise<BillingOutcome> {
  return applyResult(runtime, await runtime.services.billing.restore(), "nothingToRestore");
}
