import type { Entitlement } from "@/domain/billing/entitlement";
import type { BillingPeriod } from "@/domain/billing/plans";

export type BillingError = "cancelled" | "unavailable" | "pending";

export type Product = {
  id: string;
  period: BillingPeriod;
  /** Formatted by the store. */
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type ProductsResult = { products: Product[] } | { error: "unavailable" };

export type EntitlementResult = { entitlement: Entitlement } | { error: BillingError };

/** The App Store or Google Play. No function rejects. */
export type BillingService = {
  /** Resolves with at least one product, or with an error. */
  getProducts(): Promise<ProductsResult>;
  purchase(productId: string): Promise<EntitlementResult>;
  /** May ask the user to sign in to the store. */
  restore(): Promise<EntitlementResult>;
  getEntitlement(): Promise<EntitlementResult>;
  manageUrl(): string;
};
