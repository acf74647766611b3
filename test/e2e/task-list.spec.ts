import { expect, type Page } from "@playwright/test";

import { openApp, test } from "./support/app";

async function swipeTask(page: Page, title: string, distance: number) {
  const box = (await page.getByRole("button", { name: new RegExp(`^${title}`) }).boundingBox())!;
  const startX = box.x + box.width / 2;
  await page.mouse.move(startX, box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(startX + distance, box.y + box.height / 2, { steps: 10 });
  await page.mouse.up();
}

test("swiping right completes a task", async ({ page }) => {
  await openApp(page, { path: "/tasks", scenario: "sample-day" });

  await swipeTask(page, "Pick up the parcel", 150);

  await expect(page.getByText("Task completed")).toBeVisible();
  await expect(page.getByText("Pick up the parcel")).toHaveCount(0);
});

test("swiping left deletes a task, and Undo brings it back", async ({ page }) => {
  await openApp(page, { path: "/tasks", scenario: "sample-day" });

  await swipeTask(page, "Pick up the parcel", -150);
  await expect(page.getByText("Pick up the parcel")).toHaveCount(0);
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(page.getByText("Pick up the parcel")).toBeVisible();
});
