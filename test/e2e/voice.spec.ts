import { expect } from "@playwright/test";

import { openApp, pressButton, test } from "./support/app";
import { openSpeakTab, recordUntil } from "./support/voice";

test("the fourth voice task is saved after buying Pro", async ({ page }) => {
  await openApp(page, { scenario: "allowance-used,speech-one-task" });
  await openSpeakTab(page);
  await recordUntil(page, "car service tomorrow");
  await pressButton(page, "Continue");
  await page.getByRole("textbox", { name: "Title" }).fill("Book the winter service");
  await pressButton(page, "Save");

  await expect(page.getByText("You’ve used your 3 free voice tasks")).toBeVisible();
  await pressButton(page, "Buy");
  await pressButton(page, "Save");

  await expect(page.getByText("Task saved")).toBeVisible();
  await expect(page.getByText("Book the winter service")).toBeVisible();
});
