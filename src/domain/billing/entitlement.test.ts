import { buildFreeEntitlement, isProActive } from "./entitlement";

const entitlement = {
  isPro: true,
  productId: "annual",
  expiresAt: "2027-06-01T00:00:00.000Z",
  lastVerified: "2027-02-01T00:00:00.000Z",
};

test("a free entitlement is never active", () => {
  const now = new Date("2027-02-01");
  expect(isProActive(buildFreeEntitlement(now), now)).toBe(false);
});

test.each([
  ["the paid period ends", entitlement, "2027-06-15"],
  ["the last check, without an expiry date", { ...entitlement, expiresAt: null }, "2027-02-15"],
  [
    "the last check, during the store's grace period",
    { ...entitlement, expiresAt: "2027-01-25T00:00:00.000Z" },
    "2027-02-15",
  ],
])("Pro lasts offline until 14 days after %s", (_name, cachedEntitlement, endDate) => {
  const end = new Date(endDate);
  expect(isProActive(cachedEntitlement, new Date(end.getTime() - 1))).toBe(true);
  expect(isProActive(cachedEntitlement, end)).toBe(false);
});
