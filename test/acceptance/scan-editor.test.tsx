/** @jest-environment ./test/support/skia-environment.js */
import { Skia } from "@shopify/react-native-skia";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { useScanStore } from "@/hooks/scan-store";
import { renderPage } from "@/imaging/render-page";

import { advanceTime, press, renderApp } from "../support/render-app";
import {
  buildPageImage,
  choosePhotos,
  layOutStage,
  runAccessibilityAction,
} from "../support/scan-app";
import { inspectImage } from "../support/scan-images";

const decodeImage = Skia.Image.MakeImageFromEncoded.bind(Skia.Image);

/** The editor on real Skia, with one page for each width. */
async function openEditor(widths: number[]) {
  const runtime = await renderApp({ url: "/scan" });
  const { scan } = runtime.services;
  scan.renderPage = renderPage;
  await choosePhotos(runtime, widths.map(buildPageImage));
  await layOutStage();

  const exportImages = async () => {
    await press("Export");
    await press(/^Images/);
    return scan.sharedFiles.at(-1)!.uris.map((uri) => inspectImage(scan.files.getEntry(uri).bytes));
  };
  const exportWidths = async () => (await exportImages()).map(({ size }) => size.width);
  return { scan, exportImages, exportWidths };
}

async function dragCorner(cornerIndex: number, translationX: number) {
  const gesture = getByGestureTestId(`crop-corner-${cornerIndex}`);
  await act(async () => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX }]));
  await advanceTime();
}

async function moveSlider(label: string, percentage: number) {
  fireEvent(screen.getByLabelText(label), "valueChange", percentage);
  await advanceTime();
}

/** Counts the images that Skia has decoded and not yet freed. */
function trackDecodedImages() {
  const counts = { current: 0, peak: 0, total: 0 };
  jest.spyOn(Skia.Image, "MakeImageFromEncoded").mockImplementation((data) => {
    const image = decodeImage(data)!;
    const dispose = image.dispose.bind(image);
    counts.total += 1;
    counts.current += 1;
    counts.peak = Math.max(counts.peak, counts.current);
    image.dispose = () => {
      counts.current -= 1;
      dispose();
    };
    return image;
  });
  return counts;
}

test("pages rotated by −90° and +90° are exported whole and upright", async () => {
  const { exportImages } = await openEditor([40, 40]);
  for (let turnIndex = 0; turnIndex < 3; turnIndex += 1) await press("Rotate");
  await press("Page 2 of 2");
  await press("Rotate");

  expect(await exportImages()).toMatchObject([
    { size: { width: 20, height: 40 }, cornerColors: ["green", "blue", "black", "red"] },
    { size: { width: 20, height: 40 }, cornerColors: ["black", "red", "green", "blue"] },
  ]);
});

test("dragged corners crop the exported page", async () => {
  const { exportImages } = await openEditor([40]);

  // The page is drawn 400 points wide.
  await dragCorner(0, 240);
  await dragCorner(3, 240);

  expect(await exportImages()).toMatchObject([
    { size: { width: 16, height: 20 }, cornerColors: ["green", "green", "blue", "blue"] },
  ]);
});

test("a screen reader moves a corner with an action", async () => {
  const { exportWidths } = await openEditor([40]);

  await runAccessibilityAction("Top right corner", "left");
  await runAccessibilityAction("Bottom right corner", "left");

  expect(await exportWidths()).toEqual([38]);
});

test("the lighting sliders change the exported pixels", async () => {
  const { exportImages } = await openEditor([40]);

  await moveSlider("Contrast", 0);
  await moveSlider("Brightness", 100);

  expect((await exportImages())[0]!.cornerColors).toEqual(Array(4).fill("white"));
});

test("moving a slider or a corner neither encodes nor decodes an image", async () => {
  const { scan } = await openEditor([40]);
  const counts = trackDecodedImages();
  const makeSurface = jest.spyOn(Skia.Surface, "Make");
  const recordPicture = jest.spyOn(Skia, "PictureRecorder");
  const expectedFileCount = scan.files.entries.size;

  await moveSlider("Brightness", 65);
  await moveSlider("Contrast", 70);
  await dragCorner(0, 40);

  expect(useScanStore.getState().pages[0]!.edits.crop[0].x).toBeCloseTo(0.1);
  expect(recordPicture).toHaveBeenCalled();
  expect(makeSurface).not.toHaveBeenCalled();
  expect(counts.total).toBe(0);
  expect(scan.files.entries.size).toBe(expectedFileCount);
});

test("a thumbnail shows its page's edits once another page is opened", async () => {
  const { scan } = await openEditor([40, 40]);
  await press("Rotate");

  await press("Page 2 of 2");

  const { uri } = useScanStore.getState().pages[0]!.thumbnail;
  expect(inspectImage(scan.files.getEntry(uri).bytes).size).toEqual({ width: 20, height: 40 });
});

test("Reset removes the edits", async () => {
  const { exportWidths } = await openEditor([40]);
  await press("Rotate");

  await press("Reset");

  expect(await exportWidths()).toEqual([40]);
});

test("Undo puts a deleted page back at its index", async () => {
  const { exportWidths } = await openEditor([10, 20, 30]);
  await press("Page 2 of 3");
  await press("Delete page");

  await press("Undo");

  expect(await exportWidths()).toEqual([10, 20, 30]);
});

test("dragging a thumbnail reorders the pages", async () => {
  const { exportWidths } = await openEditor([10, 20, 30]);

  const gesture = getByGestureTestId("thumbnail-0");
  await act(async () => fireGestureHandler(gesture, [{ translationX: 0 }, { translationX: 500 }]));

  expect(await exportWidths()).toEqual([20, 30, 10]);
});

test("a screen reader reorders the pages with an action", async () => {
  const { exportWidths } = await openEditor([10, 20, 30]);

  await runAccessibilityAction("Page 3 of 3", "earlier");

  expect(await exportWidths()).toEqual([10, 30, 20]);
});

test("a 50-page scan holds one decoded page at a time, from import to export", async () => {
  const counts = trackDecodedImages();
  await openEditor(Array(50).fill(400));
  await press("Rotate");
  await press("Page 50 of 50");
  await press("Export");
  await press(/^PDF/);
  await press("Extract text");

  expect(screen.getByText(/Scanned, 50 pages/)).toBeOnTheScreen();
  expect(counts.total).toBeGreaterThan(150);
  expect(counts.peak).toBe(1);
});

test("a failure at page 30 of 50 keeps the scan", async () => {
  const { scan } = await openEditor(Array(50).fill(40));
  let renderCount = 0;
  scan.renderPage = async (image) => {
    renderCount += 1;
    if (renderCount === 30) throw new Error("out of memory");
    return image;
  };

  await press("Extract text");
  expect(screen.getByText("The text couldn’t be read")).toBeOnTheScreen();
  await press("Try again");

  expect(screen.getByText(/Scanned, 50 pages/)).toBeOnTheScreen();
});
