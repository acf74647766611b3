import { buildFreeEntitlement } from "@/domain/billing/entitlement";
import { getBillingPeriod, PRODUCT_IDS } from "@/domain/billing/plans";
import type {
  BillingError,
  BillingService,
  EntitlementResult,
  Product,
  ProductsResult,
} from "@/lib/services/billing-service";
import dayjs from "dayjs";

const PRODUCTS: Product[] = [
  {
    id: PRODUCT_IDS.annual,
    period: "annual",
    displayPrice: "£19.99",
    price: 19.99,
    currencyCode: "GBP",
  },
  {
    id: PRODUCT_IDS.monthly,
    period: "monthly",
    displayPrice: "£2.99",
    price: 2.99,
    currencyCode: "GBP",
  },
];

type Switches = Pick<
  FakeBillingService,
  "ownedProductId" | "isUnavailable" | "nextError" | "delayMs"
>;

/** A store in memory. It charges nothing and forgets its subscription when the app restarts. */
export class FakeBillingService implements BillingService {
  /** The subscription that the store reports. Null also stands for an expiry or a refund. */
  ownedProductId: string | null = null;
  /** Fails every call. */
  isUnavailable = false;
  /** Fails, cancels or defers the next purchase or restore. */
  nextError: BillingError | null = null;
  delayMs = 0;

  constructor(switches: Partial<Switches> = {}) {
    Object.assign(this, switches);
  }

  async getProducts(): Promise<ProductsResult> {
    await this.waitForDelay();
    return this.isUnavailable ? { error: "unavailable" } : { products: PRODUCTS };
  }

  async purchase(productId: string): Promise<EntitlementResult> {
    await this.waitForDelay();
    const error = this.takeError();
    if (error !== null) return { error };
    this.ownedProductId = productId;
    return this.buildResult();
  }

  async restore(): Promise<EntitlementResult> {
    await this.waitForDelay();
    const error = this.takeError();
    return error === null ? this.buildResult() : { error };
  }

  async getEntitlement(): Promise<EntitlementResult> {
    const result = this.buildResult();
    await this.waitForDelay();
    return this.isUnavailable ? { error: "unavailable" } : result;
  }

  manageUrl(): string {
    return "https://store.example/subscriptions";
  }

  private takeError(): BillingError | null {
    const error = this.isUnavailable ? "unavailable" : this.nextError;
    this.nextError = null;
    return error;
  }

  private buildResult(): EntitlementResult {
    const now = new Date();
    const productId = this.ownedProductId;
    if (productId === null) return { entitlement: buildFreeEntitlement(now) };
    const unit = getBillingPeriod(productId) === "annual" ? "year" : "month";
    const expiresAt = dayjs(now).add(1, unit).toISOString();
    return { entitlement: { isPro: true, productId, expiresAt, lastVerified: now.toISOString() } };
  }

  private async waitForDelay(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
  }
}
