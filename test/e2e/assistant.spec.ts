import { expect } from "@playwright/test";

import { openApp, pressButton, test } from "./support/app";

test("the assistant's links add a task and then schedule it, with one tap each", async ({
  page,
}) => {
  await openApp(page, { path: "/assistant/add?title=Buy%20milk&duration=15" });
  await pressButton(page, "Save");
  await expect(page.getByRole("checkbox", { name: "Complete Buy milk" })).toBeVisible();

  await openApp(page, { path: "/assistant/schedule?title=milk" });
  await page.getByRole("button", { name: /^\d.*, Today/ }).click();

  await expect(page.getByText(/^Scheduled: Today/)).toBeVisible();
});

test("a capture link opens the sheet on a cold start", async ({ page }) => {
  await openApp(page, { path: "/capture?tab=type" });

  await expect(page.getByRole("textbox", { name: "What do you need to do?" })).toBeVisible();
});
