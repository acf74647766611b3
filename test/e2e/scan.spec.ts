import { readFileSync } from "node:fs";

import { PDFiumLibrary } from "@hyzyla/pdfium";
import { expect, type Page } from "@playwright/test";

import { openApp, pressButton, test } from "./support/app";
import {
  BILL_SCAN,
  buildBlankPdf,
  buildUpload,
  chooseFiles,
  FRENCH_CARD_PHOTO,
  getCorner,
  LETTER_PHOTO,
  openScanTab,
  startDrag,
  THREE_PAGE_PDF,
} from "./support/scan";

const RECOGNITION = { timeout: 90_000 };
const INK_BAND_COUNT = 40;

/** For each page, the share of its ink in each horizontal band, which tells pages apart. */
async function readInkProfiles(pdf: Buffer): Promise<number[][]> {
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf);
  const profiles = [];
  for (const page of document.pages()) {
    const { data } = await page.render({ scale: 1, render: "bitmap", colorSpace: "Gray" });
    const bands = Array<number>(INK_BAND_COUNT).fill(0);
    data.forEach((value, index) => {
      bands[Math.floor((INK_BAND_COUNT * index) / data.length)]! += Math.max(0, 240 - value);
    });
    const total = bands.reduce((sum, ink) => sum + ink);
    profiles.push(bands.map((ink) => ink / total));
  }
  return profiles;
}

function findNearestIndex(profile: number[], candidates: number[][]): number {
  const distances = candidates.map((candidate) =>
    Math.hypot(...candidate.map((share, index) => share - profile[index]!)),
  );
  return distances.indexOf(Math.min(...distances));
}

async function exportScan(page: Page, format: RegExp): Promise<Buffer> {
  await pressButton(page, "Export");
  const download = page.waitForEvent("download");
  await pressButton(page, format);
  return readFileSync(await (await download).path());
}

/** Prints the HTML that a phone hands to expo-print, on A4. */
async function printHtml(page: Page, html: Buffer): Promise<Buffer> {
  const printPage = await page.context().newPage();
  await printPage.setContent(html.toString());
  return printPage.pdf({ width: `${595 / 72}in`, height: `${842 / 72}in` });
}

/** An image of the size given, with black text and nothing behind it. */
async function drawTransparentNote(page: Page, width: number, height: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      const context = canvas.getContext("2d")!;
      context.font = `${size.width / 14}px sans-serif`;
      context.fillText("Renew the passport", size.width / 10, size.height / 2);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(dataUrl.split(",")[1]!, "base64");
}

function getCandidate(page: Page, pattern: string) {
  return page.getByRole("button", { name: new RegExp(`^Edit .*${pattern}`, "i") });
}

test("a photo of a school letter becomes its three dated tasks, with no request elsewhere", async ({
  page,
  baseURL,
}) => {
  const requestedOrigins = new Set<string>();
  await openApp(page, { now: "2027-02-23T16:10:00Z" });
  page.context().on("request", (request) => requestedOrigins.add(new URL(request.url()).origin));
  await openScanTab(page);
  await chooseFiles(page, [LETTER_PHOTO]);
  await pressButton(page, "Extract text");

  await expect(getCandidate(page, "Castle.*18 Mar")).toBeVisible(RECOGNITION);
  await expect(getCandidate(page, "consent form.*5 Mar")).toBeVisible();
  await expect(getCandidate(page, "evening.*23 Mar.*16:30")).toBeVisible();
  await pressButton(page, "Save 3");
  await expect(page.getByText("3 tasks saved")).toBeVisible();
  await pressButton(page, "View");
  await expect(page.getByRole("button", { name: /consent form/ }).last()).toBeVisible();
  expect([...requestedOrigins]).toEqual([baseURL]);
});

test("acceptance 10: a 3-page PDF without page 2 prints as exactly pages 1 and 3", async ({
  page,
}) => {
  await openApp(page, { path: "/scan" });
  await chooseFiles(page, [THREE_PAGE_PDF]);
  await pressButton(page, "Add 3 pages");
  await page.getByRole("radio", { name: "Page 2 of 3" }).click();
  await pressButton(page, "Delete page");

  const pdf = await printHtml(page, await exportScan(page, /^PDF/));

  const originalProfiles = await readInkProfiles(THREE_PAGE_PDF.buffer);
  const printedProfiles = await readInkProfiles(pdf);
  expect(printedProfiles.map((profile) => findNearestIndex(profile, originalProfiles))).toEqual([
    0, 2,
  ]);
});

test("pages of mixed shapes print one to a sheet", async ({ page }) => {
  await openApp(page, { path: "/scan" });
  const tallNote = buildUpload("tall.png", await drawTransparentNote(page, 300, 3000));
  await chooseFiles(page, [LETTER_PHOTO, tallNote, FRENCH_CARD_PHOTO]);
  await pressButton(page, "Rotate");

  const pdf = await printHtml(page, await exportScan(page, /^PDF/));

  expect(await readInkProfiles(pdf)).toHaveLength(3);
});

test("each date in a table stays with its row", async ({ page }) => {
  await openApp(page, { path: "/scan", now: "2027-01-19T11:00:00Z" });
  await chooseFiles(page, [THREE_PAGE_PDF]);
  await pressButton(page, "Clear");
  await page.getByRole("checkbox", { name: "Page 3" }).click();
  await pressButton(page, "Add 1 page");
  await pressButton(page, "Extract text");

  await expect(getCandidate(page, "lab report.*5 Feb")).toBeVisible(RECOGNITION);
  await expect(getCandidate(page, "Research paper.*16 Apr")).toBeVisible();
  await expect(getCandidate(page, "Final exam.*12 May")).toBeVisible();
});

test.describe("in French", () => {
  test.use({ locale: "fr-FR" });

  test("a card is read with its accents", async ({ page }) => {
    await openApp(page, { path: "/scan", now: "2027-01-21T11:00:00Z" });
    const fileChooser = page.waitForEvent("filechooser");
    await pressButton(page, /^Choisir des photos/);
    await (await fileChooser).setFiles(FRENCH_CARD_PHOTO);
    await pressButton(page, "Extraire le texte");

    await expect(page.getByRole("button", { name: /détartrage.*2 févr/i })).toBeVisible(
      RECOGNITION,
    );
  });
});

for (const [width, height] of [
  [160, 40],
  [8000, 6000],
] as const) {
  test(`a transparent PNG of ${width}×${height} pixels is read`, async ({ page }) => {
    await openApp(page, { path: "/scan" });
    const note = await drawTransparentNote(page, width, height);
    await chooseFiles(page, [buildUpload("note.png", note)]);
    await pressButton(page, "Extract text");

    await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(
      "Renew the passport",
      RECOGNITION,
    );
  });
}

test("dragging a corner crops the text that is read", async ({ page }) => {
  await openApp(page, { path: "/scan" });
  await chooseFiles(page, [BILL_SCAN]);
  const top = (await getCorner(page, "Top left").boundingBox())!.y;
  const pageHeight = (await getCorner(page, "Bottom left").boundingBox())!.y - top;
  for (const corner of ["Top left", "Top right"]) {
    await startDrag(page, getCorner(page, corner), { y: 0.8 * pageHeight });
    await page.mouse.up();
  }
  await pressButton(page, "Extract text");

  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue(
    /^Customer care/,
    RECOGNITION,
  );
});

test("a thumbnail that is held and dragged changes the order", async ({ page }) => {
  await openApp(page, { path: "/scan" });
  await chooseFiles(page, [LETTER_PHOTO, BILL_SCAN, FRENCH_CARD_PHOTO]);

  await startDrag(page, page.getByRole("radio", { name: "Page 1 of 3" }), { x: 125, holdMs: 600 });
  await page.mouse.up();

  await expect(page.getByRole("radio", { name: "Page 3 of 3" })).toBeChecked();
});

test("locked, damaged and empty files each get their message and keep the other page", async ({
  page,
}) => {
  await openApp(page, { path: "/scan" });
  await chooseFiles(page, [
    LETTER_PHOTO,
    buildBlankPdf("locked.pdf", 1, true),
    buildUpload("cut.pdf", THREE_PAGE_PDF.buffer.subarray(0, 2000)),
    buildUpload("cut.jpg", LETTER_PHOTO.buffer.subarray(0, 20)),
    buildUpload("empty.pdf", ""),
  ]);

  for (const text of [
    "This PDF needs a password",
    "This PDF is damaged",
    "This image can’t be read",
    "This file is empty",
    "Page 1 of 1",
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});
