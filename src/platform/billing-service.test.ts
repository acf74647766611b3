import { Platform } from "react-native";

import { PRODUCT_IDS } from "@/domain/billing/plans";

import { storeBillingService } from "./billing-service";
import { storeBilling } from "../../modules/store-billing";

jest.mock("../../modules/store-billing", () => ({
  storeBilling: {
    getProducts: jest.fn(),
    getPurchases: jest.fn(),
    purchase: jest.fn(),
    restore: jest.fn(),
    acknowledgePurchase: jest.fn(),
  },
}));

const store = jest.mocked(storeBilling);
const paidPurchase = { productId: PRODUCT_IDS.annual, isPending: false };
const price = { displayPrice: "2,99 €", price: 2.99, currencyCode: "EUR" };
const UNAVAILABLE = { error: "unavailable" };

beforeEach(() => {
  Object.values(store).forEach((method) =>
    method.mockReset().mockRejectedValue(new Error("offline")),
  );
});

test("products keep the store's prices, annual first", async () => {
  store.getProducts.mockResolvedValue([
    { id: PRODUCT_IDS.monthly, ...price },
    { id: PRODUCT_IDS.annual, ...price },
  ]);
  expect(await storeBillingService.getProducts()).toEqual({
    products: [
      { id: PRODUCT_IDS.annual, period: "annual", ...price },
      { id: PRODUCT_IDS.monthly, period: "monthly", ...price },
    ],
  });
});

test("a store that lists no product is unavailable", async () => {
  store.getProducts.mockResolvedValue([]);
  expect(await storeBillingService.getProducts()).toEqual(UNAVAILABLE);
});

test.each(["getProducts", "purchase", "restore", "getEntitlement"] as const)(
  "%s is unavailable when the store rejects",
  async (methodName) => {
    expect(await storeBillingService[methodName](PRODUCT_IDS.annual)).toEqual(UNAVAILABLE);
  },
);

test("an App Store purchase carries its expiry date", async () => {
  const expiresAt = "2028-02-10T08:00:00.000Z";
  const purchases = [{ ...paidPurchase, expiresAtMs: Date.parse(expiresAt) }];
  store.purchase.mockResolvedValue({ status: "completed", purchases });
  expect(await storeBillingService.purchase(PRODUCT_IDS.annual)).toMatchObject({
    entitlement: { isPro: true, productId: PRODUCT_IDS.annual, expiresAt },
  });
});

test.each(["cancelled", "pending"] as const)("a %s purchase is that error", async (status) => {
  store.purchase.mockResolvedValue({ status, purchases: [] });
  expect(await storeBillingService.purchase(PRODUCT_IDS.annual)).toEqual({ error: status });
});

test("a pending Google Play purchase is neither granted nor acknowledged", async () => {
  const purchases = [{ ...paidPurchase, isPending: true, acknowledgementToken: "token" }];
  store.purchase.mockResolvedValue({ status: "completed", purchases });
  expect(await storeBillingService.purchase(PRODUCT_IDS.annual)).toEqual({ error: "pending" });
  expect(store.acknowledgePurchase).not.toHaveBeenCalled();
});

test("a failed acknowledgement still grants Pro, and the next check repeats it", async () => {
  store.getPurchases.mockResolvedValue([{ ...paidPurchase, acknowledgementToken: "token" }]);
  const result = await storeBillingService.getEntitlement();
  await storeBillingService.getEntitlement();
  expect(result).toMatchObject({ entitlement: { isPro: true, expiresAt: null } });
  expect(store.acknowledgePurchase.mock.calls).toEqual([["token"], ["token"]]);
});

test("a purchase of another product grants nothing", async () => {
  store.getPurchases.mockResolvedValue([{ ...paidPurchase, productId: "other" }]);
  expect(await storeBillingService.getEntitlement()).toMatchObject({
    entitlement: { isPro: false },
  });
});

test("subscriptions are managed in the platform's own store", () => {
  const expectedHost = Platform.OS === "ios" ? "apps.apple.com" : "play.google.com";
  expect(storeBillingService.manageUrl()).toContain(`https://${expectedHost}/`);
});
