import { test as testWithErrors } from "@playwright/test";

import { captureScreen } from "./capture-screen";
import { openApp, pressButton, test } from "../e2e/support/app";

test("an unknown route", async ({ page }) => {
  await openApp(page, { path: "/no-such-page" });
  await captureScreen(page, "root-not-found");
});

test("storage written by a newer release", async ({ page }) => {
  await openApp(page, { scenario: "newer-storage" });
  await captureScreen(page, "root-newer-storage");
});

testWithErrors("a render error", async ({ page }) => {
  await openApp(page, { scenario: "render-error" });
  await pressButton(page, "Capture a task");
  await page.getByText("Something went wrong").waitFor();
  await captureScreen(page, "root-render-error");
});
