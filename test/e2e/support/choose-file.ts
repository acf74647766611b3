import type { FileChooser, Page } from "@playwright/test";

/** Answers the import screen's file chooser. */
export async function chooseFile(page: Page, file: Parameters<FileChooser["setFiles"]>[0]) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^Choose (a|another) file$/ }).click();
  await (await chooser).setFiles(file);
}
