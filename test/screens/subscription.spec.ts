import { captureScreen } from "./capture-screen";
import { openApp, pressButton, test } from "../e2e/support/app";

test("the Paywall after the free scans, with a cancelled purchase and nothing to restore", async ({
  page,
}) => {
  await openApp(page, {
    path: "/paywall?reason=scan",
    scenario: "allowance-used,purchase-cancelled",
  });
  await captureScreen(page, "paywall-plans");
  await pressButton(page, "Buy");
  await captureScreen(page, "paywall-cancelled");
  await pressButton(page, "Restore purchases");
  await captureScreen(page, "paywall-nothing-to-restore");
});

test("the Scan tab after the Paywall that it opened", async ({ page }) => {
  await openApp(page, { scenario: "allowance-used" });
  await pressButton(page, "Capture a task");
  await page.getByRole("tab", { name: "Scan" }).click();
  await pressButton(page, "See plans");
  await page.getByRole("dialog", { name: "Capture" }).waitFor({ state: "detached" });
  await pressButton(page, "Close");
  await page.getByText("No free scans left").waitFor();
  await captureScreen(page, "capture-scan-after-paywall");
});

test("the Paywall with a slow store", async ({ page }) => {
  await page.clock.install();
  await openApp(page, { path: "/paywall", scenario: "store-slow" });
  await captureScreen(page, "paywall-loading");
  await page.clock.fastForward(30_000);
  await pressButton(page, "Buy");
  await captureScreen(page, "paywall-purchasing");
});

test("the Paywall with a pending purchase", async ({ page }) => {
  await openApp(page, {
    path: "/paywall?reason=voice",
    scenario: "allowance-partly-used,purchase-pending",
  });
  await pressButton(page, "Buy");
  await captureScreen(page, "paywall-pending");
});

test("the Paywall with an unavailable store", async ({ page }) => {
  await openApp(page, { path: "/paywall", scenario: "store-unavailable" });
  await captureScreen(page, "paywall-unavailable");
});

test("the plan in Settings before and after a purchase", async ({ page }) => {
  await openApp(page, { path: "/settings", scenario: "allowance-partly-used" });
  await captureScreen(page, "plan-free");
  await pressButton(page, "Get Pro");
  await pressButton(page, "Buy");
  await page.getByText("Paid until").locator("visible=true").waitFor();
  await captureScreen(page, "plan-pro");
});

test("the Paywall for a subscriber", async ({ page }) => {
  await openApp(page, { path: "/settings", scenario: "pro" });
  await page.getByText("Paid until").waitFor();
  await openApp(page, { path: "/paywall", scenario: "pro" });
  await captureScreen(page, "paywall-success");
});

test("Privacy", async ({ page }) => {
  await openApp(page, { path: "/privacy" });
  await captureScreen(page, "privacy");
  await page.getByText("Everything on this device").scrollIntoViewIfNeeded();
  await captureScreen(page, "privacy-end");
});
