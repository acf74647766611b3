import { scaleSize, type Size } from "./geometry";

export const MAX_PAGE_COUNT = 50;

export const MAX_FILE_MEGABYTES = 100;

/** The largest texture that every supported GPU can draw. */
export const MAX_PAGE_SIDE = 4096;

/** About 250 dpi on A4, and 24 MB when decoded. */
const MAX_PAGE_PIXEL_COUNT = 6_000_000;

/** The size at which an image of `size` is imported. It is never enlarged. */
export function limitPageSize(size: Size): Size {
  const sideScale = MAX_PAGE_SIDE / Math.max(size.width, size.height);
  const areaScale = Math.sqrt(MAX_PAGE_PIXEL_COUNT / (size.width * size.height));
  return scaleSize(size, Math.min(1, sideScale, areaScale));
}
