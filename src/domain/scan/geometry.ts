export type Point = { x: number; y: number };

export type Size = { width: number; height: number };

/** Four corners, clockwise from the top left. */
export type Quad = readonly [Point, Point, Point, Point];

/** A 3×3 matrix in row-major order. */
type Matrix = [number, number, number, number, number, number, number, number, number];

export function mapQuad([first, second, third, fourth]: Quad, map: (point: Point) => Point): Quad {
  return [map(first), map(second), map(third), map(fourth)];
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Multiplies both sides by `scale`, in whole pixels and never below one. */
export function scaleSize({ width, height }: Size, scale: number): Size {
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** The projective transform from the unit square to the convex `quad`. */
function getSquareToQuadMatrix([topLeft, topRight, bottomRight, bottomLeft]: Quad): Matrix {
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skewX = topLeft.x - topRight.x + bottomRight.x - bottomLeft.x;
  const skewY = topLeft.y - topRight.y + bottomRight.y - bottomLeft.y;
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const perspectiveX = (skewX * bottom.y - bottom.x * skewY) / determinant;
  const perspectiveY = (right.x * skewY - skewX * right.y) / determinant;
  return [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ];
}

/** The projective transform from the convex `quad` to a rectangle of `size` at the origin. */
export function getPerspectiveMatrix(quad: Quad, size: Size): Matrix {
  const [a, b, c, d, e, f, g, h, i] = getSquareToQuadMatrix(quad);
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  const scaleX = size.width / determinant;
  const scaleY = size.height / determinant;
  // The inverse by cofactors, with its first two rows scaled to `size`.
  return [
    (e * i - f * h) * scaleX,
    (c * h - b * i) * scaleX,
    (b * f - c * e) * scaleX,
    (f * g - d * i) * scaleY,
    (a * i - c * g) * scaleY,
    (c * d - a * f) * scaleY,
    (d * h - e * g) / determinant,
    (b * g - a * h) / determinant,
    (a * e - b * d) / determinant,
  ];
}
