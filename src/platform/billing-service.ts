import { Platform } from "react-native";

import { buildFreeEntitlement } from "@/domain/billing/entitlement";
import { BILLING_PERIODS, getBillingPeriod, PRODUCT_IDS } from "@/domain/billing/plans";
import type {
  BillingService,
  EntitlementResult,
  ProductsResult,
} from "@/lib/services/billing-service";

import { storeBilling, type StorePurchase } from "../../modules/store-billing";

const UNAVAILABLE = { error: "unavailable" } as const;

async function getProducts(): Promise<ProductsResult> {
  const storeProducts = await storeBilling.getProducts(Object.values(PRODUCT_IDS));
  const products = BILLING_PERIODS.flatMap((period) =>
    storeProducts
      .filter(({ id }) => id === PRODUCT_IDS[period])
      .map((item) => ({ ...item, period })),
  );
  return products.length > 0 ? { products } : UNAVAILABLE;
}

async function acknowledgePurchase({ acknowledgementToken }: StorePurchase): Promise<void> {
  if (acknowledgementToken === undefined) return;
  // Google Play refunds a purchase that is not acknowledged in 3 days. Each check tries again.
  await storeBilling.acknowledgePurchase(acknowledgementToken).catch(() => undefined);
}

async function processPurchases(storePurchases: StorePurchase[]): Promise<EntitlementResult> {
  const purchases = storePurchases.filter(({ productId }) => getBillingPeriod(productId));
  const paidPurchases = purchases.filter(({ isPending }) => !isPending);
  await Promise.all(paidPurchases.map(acknowledgePurchase));

  const now = new Date();
  const [purchase] = paidPurchases;
  if (purchase === undefined) {
    return purchases.length > 0 ? { error: "pending" } : { entitlement: buildFreeEntitlement(now) };
  }
  const { productId, expiresAtMs } = purchase;
  const expiresAt = expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
  return { entitlement: { isPro: true, productId, expiresAt, lastVerified: now.toISOString() } };
}

function processStoreResult(
  request: ReturnType<typeof storeBilling.restore>,
): Promise<EntitlementResult> {
  return request.then(
    ({ status, purchases }) =>
      status === "completed" ? processPurchases(purchases) : { error: status },
    () => UNAVAILABLE,
  );
}

export const storeBillingService: BillingService = {
  getProducts: () => getProducts().catch(() => UNAVAILABLE),
  purchase: (productId) => processStoreResult(storeBilling.purchase(productId)),
  restore: () => processStoreResult(storeBilling.restore()),
  getEntitlement: () => storeBilling.getPurchases().then(processPurchases, () => UNAVAILABLE),
  manageUrl: () =>
    Platform.OS === "ios"
      ? "https://apps.apple.com/account/subscriptions"
      : "https://play.google.com/store/account/subscriptions",
};
