import { readFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { pressButton } from "./app";

type UploadFile = { name: string; mimeType: string; buffer: Buffer };

export function buildUpload(name: string, content: Buffer | string): UploadFile {
  return { name, mimeType: "application/octet-stream", buffer: Buffer.from(content) };
}

function readFixture(name: string): UploadFile {
  return buildUpload(name, readFileSync(path.join(__dirname, "../../fixtures/scan", name)));
}

export const LETTER_PHOTO = readFixture("school-letter-photo.jpg");
export const BILL_SCAN = readFixture("electric-bill-scan.jpg");
export const FRENCH_CARD_PHOTO = readFixture("dentist-card-french-photo.jpg");
export const THREE_PAGE_PDF = readFixture("school-letter-bill-syllabus-3-pages.pdf");

/** A PDF of blank pages. A locked one has a password that no reader can guess. */
export function buildBlankPdf(name: string, pageCount: number, isLocked = false): UploadFile {
  const pageReferences = Array.from({ length: pageCount }, (_, index) => `${index + 4} 0 R`);
  const hash = `<${"ab".repeat(32)}>`;
  const objects = [
    "<</Type/Catalog/Pages 2 0 R>>",
    `<</Type/Pages/Count ${pageCount}/Kids[${pageReferences.join(" ")}]>>`,
    `<</Filter/Standard/V 1/R 2/P -4/O${hash}/U${hash}>>`,
    ...pageReferences.map(() => "<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>"),
  ].map((body, index) => `${index + 1} 0 obj${body}endobj\n`);
  const encryption = isLocked ? `/Encrypt 3 0 R/ID[${hash}${hash}]` : "";
  return buildUpload(name, `%PDF-1.4\n${objects.join("")}trailer<</Root 1 0 R${encryption}>>`);
}

export async function openScanTab(page: Page): Promise<void> {
  await pressButton(page, "Capture a task");
  await page.getByRole("tab", { name: "Scan" }).click();
}

/** Picks `files` from the list of sources that is on screen. */
export async function chooseFiles(page: Page, files: UploadFile[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, /^Choose a file/);
  await (await fileChooser).setFiles(files);
}

export function getCorner(page: Page, name: string) {
  return page.getByRole("button", { name: `${name} corner` });
}

/** Presses on `locator` and moves by the given distance. The caller releases the mouse button. */
export async function startDrag(
  page: Page,
  locator: ReturnType<Page["locator"]>,
  { x = 0, y = 0, holdMs = 0 },
): Promise<void> {
  await locator.hover();
  const box = (await locator.boundingBox())!;
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 });
}
