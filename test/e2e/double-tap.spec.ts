import { expect, type Page } from "@playwright/test";

import { openApp, test } from "./support/app";
import { chooseFiles, LETTER_PHOTO, openScanTab } from "./support/scan";

const TAP_INTERVAL_MS = 120;
const SHEET_ANIMATION_MS = 1000;

/** The second tap lands on whatever has taken the button's place by then. */
async function doubleTapButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.down();
  await page.mouse.up();
}

test("a double tap on + leaves the Capture sheet open", async ({ page }) => {
  await openApp(page);

  await doubleTapButton(page, "Capture a task");
  await page.waitForTimeout(SHEET_ANIMATION_MS);

  await expect(page.getByRole("dialog", { name: "Capture" })).toBeVisible();
});

test("a double tap on Extract text does not cancel the recognition", async ({ page }) => {
  await openApp(page);
  await openScanTab(page);
  await chooseFiles(page, [LETTER_PHOTO]);
  await page.getByRole("dialog").waitFor({ state: "detached" });

  await doubleTapButton(page, "Extract text");

  await expect(page.getByRole("heading", { name: "Review" })).toBeVisible({ timeout: 90_000 });
});
