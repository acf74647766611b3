import { expect } from "@playwright/test";

import { openApp, pressButton, test } from "./support/app";
import { chooseFile } from "./support/choose-file";

test("a repeating task from an imported file is completed and comes back", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await chooseFile(page, "test/fixtures/import/todoist.csv");
  await pressButton(page, "Import 6 tasks");
  await pressButton(page, "View tasks");

  await page.getByRole("checkbox", { name: "Complete Müll & Altglas wegbringen" }).click();

  await expect(page.getByRole("button", { name: /^Müll & Altglas.*22 Feb/ })).toBeVisible();
});

test("an import is undone in one step", async ({ page }) => {
  await openApp(page, { path: "/import" });
  await chooseFile(page, "test/fixtures/import/ticktick.csv");
  await pressButton(page, "Import 4 tasks");

  await pressButton(page, "Undo");
  await expect(page.getByText("Import undone")).toBeVisible();
  await chooseFile(page, "test/fixtures/import/ticktick.csv");

  await expect(page.getByRole("button", { name: "Import 4 tasks" })).toBeVisible();
});

test("an exported backup is restored on a fresh installation", async ({ page }) => {
  await openApp(page, { path: "/settings", scenario: "repeating-tasks" });
  const download = page.waitForEvent("download");
  await pressButton(page, "Export a backup, 1 task");
  const backupPath = await (await download).path();
  await page.evaluate(() => localStorage.clear());

  await openApp(page, { path: "/import" });
  await chooseFile(page, backupPath);
  await pressButton(page, "Restore 1 task");
  await pressButton(page, "View tasks");

  await expect(page.getByRole("button", { name: /^Water the ferns/ })).toBeVisible();
});
