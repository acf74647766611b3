import type { Point, Quad } from "./geometry";

export type CornerIndex = 0 | 1 | 2 | 3;

export const FULL_CROP: Quad = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** The least distance from a corner to the line through any two others, as a page fraction. */
const MIN_CORNER_DISTANCE = 0.03;
const BISECTION_STEP_COUNT = 10;

// These functions are worklets, because a corner is dragged on the UI thread.

function turnsClockwise(previous: Point, corner: Point, next: Point): boolean {
  "worklet";
  const doubleArea =
    (corner.x - previous.x) * (next.y - corner.y) - (corner.y - previous.y) * (next.x - corner.x);
  const longestSide = Math.max(
    Math.hypot(corner.x - previous.x, corner.y - previous.y),
    Math.hypot(next.x - corner.x, next.y - corner.y),
    Math.hypot(next.x - previous.x, next.y - previous.y),
  );
  return doubleArea / longestSide >= MIN_CORNER_DISTANCE;
}

function isValidCrop([topLeft, topRight, bottomRight, bottomLeft]: Quad): boolean {
  "worklet";
  return (
    turnsClockwise(bottomLeft, topLeft, topRight) &&
    turnsClockwise(topLeft, topRight, bottomRight) &&
    turnsClockwise(topRight, bottomRight, bottomLeft) &&
    turnsClockwise(bottomRight, bottomLeft, topLeft)
  );
}

/** Moves a corner toward `target`, as far as it stays on the page and the crop stays convex. */
export function moveCorner(crop: Quad, cornerIndex: CornerIndex, target: Point): Quad {
  "worklet";
  const start = crop[cornerIndex];
  const deltaX = Math.min(1, Math.max(0, target.x)) - start.x;
  const deltaY = Math.min(1, Math.max(0, target.y)) - start.y;
  let validCrop = crop;
  let validFraction = 0;
  for (let stepIndex = 0; stepIndex <= BISECTION_STEP_COUNT && validFraction < 1; stepIndex += 1) {
    const fraction = validFraction + 2 ** -stepIndex;
    const candidate: [Point, Point, Point, Point] = [crop[0], crop[1], crop[2], crop[3]];
    candidate[cornerIndex] = { x: start.x + deltaX * fraction, y: start.y + deltaY * fraction };
    if (isValidCrop(candidate)) {
      validCrop = candidate;
      validFraction = fraction;
    }
  }
  return validCrop;
}
