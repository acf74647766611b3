import { expect } from "@playwright/test";

import { captureText, openApp, pressButton, test } from "./support/app";

test("text that is typed across several autosaves is stored whole", async ({ page }) => {
  const text = "Kitchen tap and sink";
  const notes = page.getByRole("textbox", { name: "Notes" });
  await openApp(page);
  await captureText(page, "Call plumber");
  await pressButton(page, "Save");
  await pressButton(page, "View");

  // About the autosave's delay, so that keystrokes fall just before and after a write.
  await notes.pressSequentially(text, { delay: 400 });
  await pressButton(page, "Back");
  await page.reload();
  await pressButton(page, /^Call plumber/);

  await expect(notes).toHaveValue(text);
});
