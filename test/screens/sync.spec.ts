import type { Page } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { openApp, pressButton, test } from "../e2e/support/app";

async function captureSettings(page: Page, name: string, rowLabel: string): Promise<void> {
  await page.getByRole("tab", { name: "Settings" }).click();
  await page.getByText(rowLabel).last().scrollIntoViewIfNeeded();
  await captureScreen(page, `${name}-settings`);
}

test("sync before it is turned on", async ({ page }) => {
  await openApp(page, { scenario: "sample-day" });
  await page.getByText("Sync paused").waitFor();
  await captureScreen(page, "sync-off-today");
  await captureSettings(page, "sync-off", "Sync is off");
  await pressButton(page, /^Sync is off/);
  await captureScreen(page, "sync-off");
});

test("sync without a connection", async ({ page }) => {
  await openApp(page, { scenario: "sync-offline" });
  await page.getByText("No connection.").waitFor();
  await captureScreen(page, "sync-offline-today");
  await captureSettings(page, "sync-offline", "Sync paused");
  await pressButton(page, /^Sync paused/);
  await captureScreen(page, "sync-offline");
});

test("sync turned on, then signed out", async ({ page }) => {
  await openApp(page, { path: "/sync", scenario: "sync-on" });
  await page.getByText("Sync is on").waitFor();
  await captureScreen(page, "sync-on");
  await pressButton(page, "Sign out");
  await page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "sync-signed-out");
});

test("a conflict and a refused task", async ({ page }) => {
  await openApp(page, { path: "/sync", scenario: "sync-conflict" });
  await page.getByText("Needs your attention").waitFor();
  await captureScreen(page, "sync-attention");
  await pressButton(page, /^Book the van, Changed/);
  await captureScreen(page, "sync-conflict");
  await pressButton(page, "Back");
  await pressButton(page, /^Renew the library books, Could/);
  await captureScreen(page, "sync-refused-task");
});

for (const [scenario, text] of [
  ["sync-slow", "Syncing…"],
  ["sync-expired", "Your sign-in is no longer valid."],
  ["sync-full", "Sync storage is full."],
  ["sync-unavailable", "Sync is unavailable in this build"],
] as const) {
  test(`the sync screen saying "${text}"`, async ({ page }) => {
    await openApp(page, { path: "/sync", scenario });
    await page.getByText(text).last().waitFor();
    await captureScreen(page, scenario);
  });
}
