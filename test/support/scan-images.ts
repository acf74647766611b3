import { AlphaType, ColorType, ImageFormat, Skia } from "@shopify/react-native-skia";

import type { Point, Size } from "@/domain/scan/geometry";
import { decodeImage, getImageSize } from "@/imaging/draw-page";

/** A PNG whose pixels come from `getColor`, as red, green, blue and alpha. */
export function buildImage(
  { width, height }: Size,
  getColor: (point: Point) => number[],
  format = ImageFormat.PNG,
): Uint8Array {
  const pixels = new Uint8Array(4 * width * height);
  for (let index = 0; index < width * height; index += 1) {
    pixels.set(getColor({ x: index % width, y: Math.floor(index / width) }), 4 * index);
  }
  const info = { width, height, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), 4 * width)!;
  return image.encodeToBytes(format, 100);
}

export const COLORS = {
  red: [255, 0, 0, 255],
  green: [0, 255, 0, 255],
  blue: [0, 0, 255, 255],
  black: [0, 0, 0, 255],
  white: [255, 255, 255, 255],
};

/** Clockwise from the top left: red, green, blue and black. */
export function buildQuadrantImage(size: Size, format?: ImageFormat): Uint8Array {
  return buildImage(
    size,
    ({ x, y }) => {
      const isLeft = x < size.width / 2;
      if (y < size.height / 2) return isLeft ? COLORS.red : COLORS.green;
      return isLeft ? COLORS.black : COLORS.blue;
    },
    format,
  );
}

/** The points of the returned functions are fractions of the image's size. */
export function inspectImage(bytes: Uint8Array) {
  const image = decodeImage(bytes);
  const size = getImageSize(image);
  const info = { ...size, alphaType: AlphaType.Unpremul, colorType: ColorType.RGBA_8888 };
  const pixels = image.readPixels(0, 0, info)!;
  image.dispose();

  const getChannels = (x: number, y: number) => {
    const offset = 4 * (Math.floor(y * size.height) * size.width + Math.floor(x * size.width));
    return [...pixels.slice(offset, offset + 3)];
  };
  const getColorName = (x: number, y: number) =>
    Object.entries(COLORS).find(([, color]) =>
      getChannels(x, y).every((channel, index) => Math.abs(channel - color[index]!) < 60),
    )?.[0];
  const cornerColors = [
    getColorName(0.05, 0.05),
    getColorName(0.95, 0.05),
    getColorName(0.95, 0.95),
    getColorName(0.05, 0.95),
  ];
  return { size, getChannels, getColorName, cornerColors };
}
