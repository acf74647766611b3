import { FULL_CROP } from "./crop";
import { getDistance, mapQuad, type Point, type Quad, type Size } from "./geometry";

/** What the user changed on a page. The imported image itself is never rewritten. */
export type PageEdits = {
  /** Clockwise, 0 to 3. */
  quarterTurnCount: number;
  /** In fractions of the rotated image's width and height. */
  crop: Quad;
  brightness: number;
  contrast: number;
};

export const NO_EDITS: PageEdits = {
  quarterTurnCount: 0,
  crop: FULL_CROP,
  brightness: 0,
  contrast: 1,
};

export const LIGHTING_RANGES = {
  brightness: { min: -1, max: 1 },
  contrast: { min: 0, max: 2 },
} as const;

/** At full brightness mid-grey becomes white, so that no part of the slider is a blank page. */
const MAX_BRIGHTNESS_OFFSET = 0.5;
const MID_GREY = 0.5;

function rotatePoint({ x, y }: Point, quarterTurnCount: number): Point {
  return quarterTurnCount === 0 ? { x, y } : rotatePoint({ x: 1 - y, y: x }, quarterTurnCount - 1);
}

/** Turns the page a quarter clockwise. The crop stays on the same part of the image. */
export function rotatePage(edits: PageEdits): PageEdits {
  const [topLeft, topRight, bottomRight, bottomLeft] = edits.crop;
  return {
    ...edits,
    quarterTurnCount: (edits.quarterTurnCount + 1) % 4,
    crop: mapQuad([bottomLeft, topLeft, topRight, bottomRight], (point) => rotatePoint(point, 1)),
  };
}

/** The corners of the edited page, in pixels of the imported image. */
export function getSourceQuad({ crop, quarterTurnCount }: PageEdits, imageSize: Size): Quad {
  return mapQuad(crop, (corner) => {
    const { x, y } = rotatePoint(corner, (4 - quarterTurnCount) % 4);
    return { x: x * imageSize.width, y: y * imageSize.height };
  });
}

/** The size of the edited page at the imported image's resolution. */
export function getEditedSize(edits: PageEdits, imageSize: Size): Size {
  const [topLeft, topRight, bottomRight, bottomLeft] = getSourceQuad(edits, imageSize);
  return {
    width: (getDistance(topLeft, topRight) + getDistance(bottomLeft, bottomRight)) / 2,
    height: (getDistance(topLeft, bottomLeft) + getDistance(topRight, bottomRight)) / 2,
  };
}

/** The 4×5 colour matrix that scales each channel about mid-grey and then shifts it. */
export function getLightingMatrix({ brightness, contrast }: PageEdits): number[] {
  const offset = MID_GREY * (1 - contrast) + MAX_BRIGHTNESS_OFFSET * brightness;
  return [
    [contrast, 0, 0, 0, offset],
    [0, contrast, 0, 0, offset],
    [0, 0, contrast, 0, offset],
    [0, 0, 0, 1, 0],
  ].flat();
}
