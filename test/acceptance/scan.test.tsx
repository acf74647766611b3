/** @jest-environment ./test/support/skia-environment.js */
import { act, fireEvent, screen } from "@testing-library/react-native";
import { screen as routerScreen } from "expo-router/testing-library";

import { PRODUCT_IDS } from "@/domain/billing/plans";

import { FakeBillingService } from "../../dev/FakeBillingService";
import { buildTask } from "../support/build-task";
import { advanceTime, press, pressDialogButton, renderApp } from "../support/render-app";
import { buildPageImage, choosePhotos, openScanTab } from "../support/scan-app";
import { buildFile, PDF_FILE } from "../support/scan-files";

async function startScan(options: Parameters<typeof renderApp>[0] = {}, pageCount = 1) {
  const runtime = await renderApp(options);
  await openScanTab();
  await choosePhotos(runtime, Array(pageCount).fill(buildPageImage()));
  return { runtime, scan: runtime.services.scan };
}

test("acceptance 4: closing a started scan uses no allowance and leaves no file", async () => {
  const { runtime, scan } = await startScan();
  expect(scan.files.entries.size).toBeGreaterThan(0);

  await press("Close");
  await pressDialogButton(runtime, "Discard");

  expect(routerScreen).toHavePathname("/");
  expect(scan.files.entries.size).toBe(0);
  expect(runtime.allowance.getSnapshot().scanSaved).toBe(0);
});

test("acceptance 4: closing the sheet while a picker is busy deletes the picker's late copy", async () => {
  const runtime = await renderApp();
  const { picker, files } = runtime.services.scan;
  const { pickFiles } = picker;
  let finishPicking!: () => void;
  picker.pickFiles = async (source) => {
    await new Promise((resolve) => (finishPicking = () => resolve(null)));
    return pickFiles(source);
  };
  await openScanTab();
  await choosePhotos(runtime, [buildPageImage()]);

  fireEvent(screen.getByLabelText("Capture"), "accessibilityEscape");
  await act(async () => finishPicking());
  await advanceTime();

  expect(routerScreen).toHavePathname("/");
  expect(files.entries.size).toBe(0);
  expect(runtime.allowance.getSnapshot().scanSaved).toBe(0);
});

test("acceptance 10: a 3-page PDF without page 2 exports two pages, and its task has no image", async () => {
  const runtime = await renderApp();
  const { scan } = runtime.services;
  scan.pdfRenderer.pages = [10, 20, 30].map(buildPageImage);
  scan.picker.nextFiles = [PDF_FILE];
  await openScanTab();
  await press(/^Choose a file/);
  await press("Add 3 pages");
  await press("Page 2 of 3");
  await press("Delete page");

  await press("Export");
  await press(/^PDF/);
  await press("Extract text");
  await press(/^Save( \d)?$/);

  const [firstPage, , thirdPage] = scan.pdfRenderer.pages.map((page) =>
    Buffer.from(page).toString("base64"),
  );
  expect(scan.printedDocuments[0]!.html.match(/(?<=base64,)[^"]+/g)).toEqual([
    firstPage,
    thirdPage,
  ]);
  expect(scan.sharedFiles).toEqual([
    { uris: [expect.stringMatching(/Scan-2027-02-10\.pdf$/)], mimeType: "application/pdf" },
  ]);
  const [task] = runtime.tasks.getSnapshot();
  expect(task).toMatchObject({ source: "scan" });
  expect(Object.keys(task!).sort()).toEqual(Object.keys(buildTask()).sort());
  expect(JSON.stringify(task)).not.toMatch(/memory:|base64/);
  expect(scan.files.entries.size).toBe(0);
});

test("acceptance 12: a Pro user saves 5 scans and meets no Paywall", async () => {
  const billing = new FakeBillingService({ ownedProductId: PRODUCT_IDS.annual });
  const runtime = await renderApp({ services: { billing } });

  for (let scanIndex = 0; scanIndex < 5; scanIndex += 1) {
    await openScanTab();
    await choosePhotos(runtime, [buildPageImage()]);
    await press("Extract text");
    await press("Save");
    expect(routerScreen).toHavePathname("/");
  }

  expect(runtime.tasks.getSnapshot()).toHaveLength(5);
});

test("files from an earlier run are deleted at launch", async () => {
  const runtime = await renderApp({
    prepare: ({ services }) => services.scan.files.writeFile("old.jpg", new Uint8Array(1)),
  });

  expect(runtime.services.scan.files.entries.size).toBe(0);
});

test("the Scan tab shows the free scans left", async () => {
  await renderApp();
  await openScanTab();

  expect(screen.getByText(/3 free scans left/)).toBeOnTheScreen();
});

test.each([
  [/^Take a photo/, "Camera access is off"],
  [/^Choose photos/, "Photo access is off"],
])("denied access to %s shows the reason and a link to Settings", async (source, reason) => {
  const runtime = await renderApp();
  runtime.services.scan.picker.isDenied = true;
  await openScanTab();

  await press(source);
  await press("Open Settings");

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(runtime.services.openedTargets).toEqual(["system-settings"]);
});

test("without a camera the Scan tab says how to bring in a page from a phone", async () => {
  const runtime = await renderApp();
  runtime.services.scan.picker.isCameraPresent = false;
  await openScanTab();

  expect(screen.queryByLabelText(/^Take a photo/)).toBeNull();
  expect(screen.getByText(/nearby phone/)).toBeOnTheScreen();
});

test("Keep editing keeps the pages", async () => {
  const { runtime } = await startScan();

  await press("Close");
  await pressDialogButton(runtime, "Keep editing");

  expect(screen.getByText("Page 1 of 1")).toBeOnTheScreen();
});

test("going back from Review keeps the pages", async () => {
  await startScan({}, 2);
  await press("Extract text");
  expect(routerScreen).toHavePathname("/review");

  await press("Back");

  expect(screen.getByText("Page 1 of 2")).toBeOnTheScreen();
});

test("extraction shows its page, and Cancel returns to the editor without opening Review", async () => {
  const { scan } = await startScan({}, 3);
  const { recognizeText } = scan.textRecognizer;
  scan.textRecognizer.recognizeText = async (uri, language) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return recognizeText(uri, language);
  };
  await press("Extract text");
  await advanceTime(1000);
  expect(screen.getByText("Page 2 of 3")).toBeOnTheScreen();

  await press("Cancel");
  await advanceTime(5000);

  expect(routerScreen).toHavePathname("/scan");
  expect(screen.getByText("Page 1 of 3")).toBeOnTheScreen();
  expect(scan.textRecognizer.languages).toHaveLength(2);
});

describe("a blank page", () => {
  async function extractBlankPage() {
    const { runtime, scan } = await startScan();
    scan.textRecognizer.text = "";
    await press("Extract text");
    expect(screen.getByText("No text found")).toBeOnTheScreen();
    return runtime;
  }

  test("can be tried again", async () => {
    (await extractBlankPage()).services.scan.textRecognizer.text = "Pay the bill";

    await press("Try again");

    expect(routerScreen).toHavePathname("/review");
  });

  test("can be typed instead", async () => {
    const runtime = await extractBlankPage();

    await press("Type instead");
    await pressDialogButton(runtime, "Discard");

    expect(routerScreen).toHavePathname("/");
    expect(screen.getByLabelText("What do you need to do?")).toBeOnTheScreen();
  });
});

test("a file of another type gets its message and keeps the pages", async () => {
  const { scan } = await startScan({}, 2);
  scan.picker.nextFiles = [buildFile("minutes.docx", "PK")];

  await press("Add pages");
  await press(/^Choose a file/);

  expect(screen.getByText("This type of file can’t be scanned")).toBeOnTheScreen();
  expect(screen.getByText("Page 1 of 2")).toBeOnTheScreen();
});

test("a full disk during an export gets its message and keeps the pages", async () => {
  const { scan } = await startScan();
  scan.files.isFull = true;

  await press("Export");
  await press(/^Images/);

  expect(screen.getByText("This device is out of space")).toBeOnTheScreen();
  expect(screen.getByText("Page 1 of 1")).toBeOnTheScreen();
});

test("a PDF of 120 pages lets the user choose 50 and no more", async () => {
  const { scan } = (await renderApp({ url: "/scan" })).services;
  scan.pdfRenderer.pages = Array(120).fill(buildPageImage());
  scan.picker.nextFiles = [PDF_FILE];

  await press(/^Choose a file/);
  await press("Add 50 pages");
  await press("Add pages");

  expect(screen.getByText("Page 1 of 50")).toBeOnTheScreen();
  expect(screen.getByText("A scan holds up to 50 pages")).toBeOnTheScreen();
});
