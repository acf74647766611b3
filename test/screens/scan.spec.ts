import { captureScreen } from "./capture-screen";
import { openApp, pressButton, test } from "../e2e/support/app";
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
} from "../e2e/support/scan";

test.slow();

test("the scan editor with pages", async ({ page }) => {
  await openApp(page, { scenario: "scan-slow" });
  await openScanTab(page);
  await captureScreen(page, "scan-tab");

  await chooseFiles(page, [LETTER_PHOTO, BILL_SCAN, FRENCH_CARD_PHOTO]);
  await startDrag(page, getCorner(page, "Top left"), { x: 20, y: 22 });
  await page.mouse.up();
  await startDrag(page, getCorner(page, "Top right"), { x: -22, y: 12 });
  await page.mouse.up();
  await captureScreen(page, "scan-editor");
  await startDrag(page, getCorner(page, "Bottom right"), { x: -12, y: -26 });
  await captureScreen(page, "scan-magnifier");
  await page.mouse.up();

  await page.getByRole("checkbox", { name: "Crop" }).click();
  await page.getByRole("slider", { name: "Contrast" }).click({ position: { x: 150, y: 22 } });
  await pressButton(page, "Rotate");
  await captureScreen(page, "scan-corrected");

  await page.getByRole("radio", { name: "Page 2 of 3" }).click();
  await pressButton(page, "Delete page");
  await captureScreen(page, "scan-page-deleted");

  await pressButton(page, "Extract text");
  await captureScreen(page, "scan-extracting");
  await pressButton(page, "Cancel");
  await pressButton(page, "Export");
  await captureScreen(page, "scan-export");
});

test("the scan editor with PDFs and bad files", async ({ page }) => {
  await openApp(page, { path: "/scan" });
  await captureScreen(page, "scan-empty");

  await chooseFiles(page, [THREE_PAGE_PDF, buildBlankPdf("handbook.pdf", 120)]);
  await page.getByRole("checkbox", { name: "Page 2" }).click();
  await captureScreen(page, "scan-pdf-chooser");
  await pressButton(page, "Back");
  await page.getByText("handbook.pdf").waitFor();
  await captureScreen(page, "scan-pdf-chooser-limit");
  await pressButton(page, "Back");

  await chooseFiles(page, [
    buildBlankPdf("blank.pdf", 1),
    buildBlankPdf("payslip.pdf", 1, true),
    buildUpload("minutes.docx", "PK"),
  ]);
  await getCorner(page, "Top left").waitFor();
  await captureScreen(page, "scan-bad-files");
  await pressButton(page, "Extract text");
  await page.getByText("No text found").waitFor();
  await captureScreen(page, "scan-no-text");
  await pressButton(page, "Add pages");
  await captureScreen(page, "scan-add-pages");
});

test("the Scan tab with access denied", async ({ page }) => {
  await openApp(page, { scenario: "scan-denied" });
  await openScanTab(page);
  await pressButton(page, /^Take a photo/);
  await captureScreen(page, "scan-tab-denied");
});

test("the Scan tab without a camera or free scans", async ({ page }) => {
  await openApp(page, { scenario: "scan-no-camera,allowance-used" });
  await openScanTab(page);
  await captureScreen(page, "scan-tab-no-camera");
});
