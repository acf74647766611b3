/** @jest-environment ./test/support/skia-environment.js */
import { ImageFormat } from "@shopify/react-native-skia";

import { mapQuad } from "@/domain/scan/geometry";
import { NO_EDITS, rotatePage, type PageEdits } from "@/domain/scan/page-edits";

import { renderPage } from "./render-page";
import {
  buildImage,
  buildQuadrantImage,
  COLORS,
  inspectImage,
} from "../../test/support/scan-images";

jest.mock("@shopify/react-native-skia", () => {
  const headless = jest.requireActual("@shopify/react-native-skia/lib/commonjs/headless");
  return { ...headless, ...headless.getSkiaExports() };
});

const OPTIONS = { minSide: 1, maxSide: 4096, jpegQuality: 95 };
const SIZE = { width: 200, height: 100 };

async function render(image: Uint8Array, edits: Partial<PageEdits>, options = OPTIONS) {
  return inspectImage(await renderPage(image, { ...NO_EDITS, ...edits }, options));
}

test("an unedited page keeps its size and content", async () => {
  expect(await render(buildQuadrantImage(SIZE), {})).toMatchObject({
    size: SIZE,
    cornerColors: ["red", "green", "blue", "black"],
  });
});

test.each([
  [1, ["black", "red", "green", "blue"]],
  [3, ["green", "blue", "black", "red"]],
])("%i quarter turns give the whole page, turned", async (quarterTurnCount, cornerColors) => {
  expect(await render(buildQuadrantImage(SIZE), { quarterTurnCount })).toMatchObject({
    size: { width: 100, height: 200 },
    cornerColors,
  });
});

test("a crop stays on the same part of the image when the page is rotated", async () => {
  const topHalf = mapQuad(NO_EDITS.crop, ({ x, y }) => ({ x, y: y / 2 }));

  const page = await render(buildQuadrantImage(SIZE), rotatePage({ ...NO_EDITS, crop: topHalf }));

  expect(page).toMatchObject({
    size: { width: 50, height: 200 },
    cornerColors: ["red", "red", "green", "green"],
  });
});

test("a chessboard photographed at an angle comes out with even squares", async () => {
  // A pinhole camera's view of a board that leans away from it, and the inverse of that view.
  const project = ({ x, y }: { x: number; y: number }) => {
    const depth = 2 - 0.9 * y;
    return { x: 0.5 + (x - 0.5) / depth, y: 0.1 + (0.9 * y) / depth };
  };
  const photo = buildImage({ width: 400, height: 400 }, (pixel) => {
    const offsetY = pixel.y / 400 - 0.1;
    const y = (2 * offsetY) / (0.9 * (1 + offsetY));
    const x = 0.5 + (pixel.x / 400 - 0.5) * (2 - 0.9 * y);
    if (x < 0 || x > 1 || y < 0 || y > 1) return COLORS.red;
    return (Math.floor(8 * x) + Math.floor(8 * y)) % 2 === 0 ? COLORS.black : COLORS.white;
  });

  const page = await render(photo, { crop: mapQuad(NO_EDITS.crop, project) });

  const indexes = [...Array(8).keys()];
  const mapSquares = (map: (column: number, row: number) => unknown) =>
    indexes.map((row) => indexes.map((column) => map(column, row)));
  expect(
    mapSquares((column, row) => page.getColorName((column + 0.5) / 8, (row + 0.5) / 8)),
  ).toEqual(mapSquares((column, row) => ((column + row) % 2 === 0 ? "black" : "white")));
});

test.each([
  [{ brightness: 0.4 }, 151],
  [{ brightness: -0.4 }, 49],
  [{ contrast: 2 }, 73],
  [{ contrast: 0 }, 128],
])("%j turns the grey value 100 into %i", async (edits, expectedValue) => {
  const page = await render(
    buildImage(SIZE, () => [100, 100, 100, 255]),
    edits,
  );

  expect(Math.abs(page.getChannels(0.5, 0.5)[0]! - expectedValue)).toBeLessThanOrEqual(2);
});

test("black text on a transparent background comes out on white", async () => {
  const image = buildImage(SIZE, ({ x }) => (x < 100 ? COLORS.black : [0, 0, 0, 0]));

  expect((await render(image, {})).cornerColors).toEqual(["black", "white", "white", "black"]);
});

test("a single pixel is enlarged to minSide", async () => {
  const image = buildImage({ width: 1, height: 1 }, () => COLORS.blue);

  const page = await render(image, {}, { ...OPTIONS, minSide: 64 });

  expect(page).toMatchObject({
    size: { width: 64, height: 64 },
    cornerColors: Array(4).fill("blue"),
  });
});

describe("a JPEG with EXIF data", () => {
  function buildExifPhoto() {
    const jpeg = buildQuadrantImage(SIZE, ImageFormat.JPEG);
    // One tag, orientation 6, and then a position as text.
    const exif = Buffer.from(
      "Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0GPS 51.50N",
      "latin1",
    );
    const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
    return Buffer.concat([jpeg.slice(0, 2), segmentHeader, exif, jpeg.slice(2)]);
  }

  test("is turned upright", async () => {
    expect((await render(buildExifPhoto(), {})).cornerColors).toEqual([
      "black",
      "red",
      "green",
      "blue",
    ]);
  });

  test("loses that data", async () => {
    const jpeg = await renderPage(buildExifPhoto(), NO_EDITS, OPTIONS);

    expect(Buffer.from(jpeg).toString("latin1")).not.toMatch(/Exif|GPS/);
  });
});

test("bytes that are no image are refused", async () => {
  await expect(renderPage(new Uint8Array(9), NO_EDITS, OPTIONS)).rejects.toThrow("9 bytes");
});
