import { randomUUID } from "node:crypto";

import { buildFreeEntitlement } from "@/domain/billing/entitlement";
import { PRODUCT_IDS } from "@/domain/billing/plans";
import { saveCapture } from "@/lib/capture/save-capture";

import { purchasePlan, refreshEntitlement, restorePurchases } from "./subscription";
import { loadTestRuntime, type TestRuntime } from "../../../test/support/load-test-runtime";

const isPro = (runtime: TestRuntime) => runtime.entitlement.getSnapshot().isPro;

const saveScan = (runtime: TestRuntime) =>
  saveCapture(runtime, { source: "scan", drafts: [{ id: randomUUID(), title: "Pay the bill" }] });

async function loadSubscriber() {
  const runtime = await loadTestRuntime();
  await purchasePlan(runtime, PRODUCT_IDS.monthly);
  return runtime;
}

test("a purchase is still there after a restart, before the store is asked", async () => {
  const { services } = await loadSubscriber();
  expect(isPro(await loadTestRuntime({ services }))).toBe(true);
});

test.each(["cancelled", "pending", "unavailable"] as const)(
  "a %s purchase grants nothing",
  async (error) => {
    const runtime = await loadTestRuntime();
    runtime.services.billing.nextError = error;
    expect(await purchasePlan(runtime, PRODUCT_IDS.annual)).toBe(error);
    expect(isPro(runtime)).toBe(false);
  },
);

test("a purchase counts even when the keychain cannot be written", async () => {
  const runtime = await loadTestRuntime();
  runtime.services.secureStore.isFull = true;
  expect(await purchasePlan(runtime, PRODUCT_IDS.annual)).toBe("pro");
  expect(isPro(runtime)).toBe(true);
});

test("a reinstall forgets the cached entitlement that the keychain kept", async () => {
  const { secureStore } = (await loadSubscriber()).services;
  expect(isPro(await loadTestRuntime({ services: { secureStore } }))).toBe(false);
});

test("restoring grants the subscription that the store holds", async () => {
  const runtime = await loadTestRuntime();
  runtime.services.billing.ownedProductId = PRODUCT_IDS.annual;
  expect(await restorePurchases(runtime)).toBe("pro");
  expect(runtime.entitlement.getSnapshot().productId).toBe(PRODUCT_IDS.annual);
});

test("restoring without a subscription finds nothing", async () => {
  expect(await restorePurchases(await loadTestRuntime())).toBe("nothingToRestore");
});

test("a subscriber stays Pro when the store cannot be reached", async () => {
  const runtime = await loadSubscriber();
  runtime.services.billing.isUnavailable = true;
  await refreshEntitlement(runtime);
  expect(isPro(runtime)).toBe(true);
});

test("a subscriber stays Pro when an offline store answers from its outdated cache", async () => {
  const runtime = await loadSubscriber();
  const { billing } = runtime.services;
  billing.isUnavailable = true;
  billing.getEntitlement = async () => ({ entitlement: buildFreeEntitlement(new Date()) });
  await refreshEntitlement(runtime);
  expect(isPro(runtime)).toBe(true);
});

test("an expired or refunded plan restores the limit and removes no task", async () => {
  const runtime = await loadSubscriber();
  await Promise.all([1, 2, 3, 4].map(() => saveScan(runtime)));
  runtime.services.billing.ownedProductId = null;
  await refreshEntitlement(runtime);
  expect((await saveScan(runtime)).status).toBe("limitReached");
  expect(runtime.tasks.getSnapshot()).toHaveLength(4);
});

test("a slow check that began before a purchase does not undo it", async () => {
  const runtime = await loadTestRuntime();
  runtime.services.billing.delayMs = 5;
  const refresh = refreshEntitlement(runtime);
  runtime.services.billing.delayMs = 0;
  await purchasePlan(runtime, PRODUCT_IDS.annual);
  await refresh;
  expect(isPro(runtime)).toBe(true);
});
