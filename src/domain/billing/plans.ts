/** The subscription products, with the same ids in both stores. */
export const PRODUCT_IDS = {
  annual: "app.fernday.planner.pro.annual",
  monthly: "app.fernday.planner.pro.monthly",
} as const;

export type BillingPeriod = keyof typeof PRODUCT_IDS;

/** In the order in which the plans are offered. */
export const BILLING_PERIODS: readonly BillingPeriod[] = ["annual", "monthly"];

export function getBillingPeriod(productId: string | null): BillingPeriod | undefined {
  return BILLING_PERIODS.find((period) => PRODUCT_IDS[period] === productId);
}
