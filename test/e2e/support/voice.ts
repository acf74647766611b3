import type { Page } from "@playwright/test";

import { pressButton } from "./app";

export async function openSpeakTab(page: Page): Promise<void> {
  await pressButton(page, "Capture a task");
  await page.getByRole("tab", { name: /^Speak/ }).click();
}

/** Starts a recording, and waits until the preview's script has reached `lastWords`. */
export async function recordUntil(page: Page, lastWords: string): Promise<void> {
  await pressButton(page, "Start recording");
  await page.getByRole("button", { name: "Stop recording" }).waitFor();
  await page.getByText(lastWords).waitFor();
}
