import fc from "fast-check";

import { FULL_CROP, moveCorner, type CornerIndex } from "./crop";
import type { Quad } from "./geometry";

function isConvex(crop: Quad) {
  return crop.every((previous, index) => {
    const corner = crop[(index + 1) % 4]!;
    const next = crop[(index + 2) % 4]!;
    return (
      (corner.x - previous.x) * (next.y - corner.y) > (corner.y - previous.y) * (next.x - corner.x)
    );
  });
}

test("a corner moves to a valid target and the others stay", () => {
  const crop = moveCorner(FULL_CROP, 0, { x: 0.25, y: 0.125 });

  expect(crop).toEqual([{ x: 0.25, y: 0.125 }, ...FULL_CROP.slice(1)]);
});

test("a corner stops at the edge of the page", () => {
  expect(moveCorner(FULL_CROP, 2, { x: 1.5, y: 0.75 })[2]).toEqual({ x: 1, y: 0.75 });
});

test("a corner dragged across the page stops just before the diagonal", () => {
  const [{ x, y }] = moveCorner(FULL_CROP, 0, { x: 1, y: 1 });

  expect(x).toBe(y);
  expect(x).toBeGreaterThan(0.47);
  expect(x).toBeLessThan(0.5);
});

test("no sequence of moves makes the corners cross", () => {
  const coordinate = fc.double({ min: -0.5, max: 1.5, noNaN: true });
  const move = fc.record({
    cornerIndex: fc.constantFrom<CornerIndex>(0, 1, 2, 3),
    target: fc.record({ x: coordinate, y: coordinate }),
  });
  fc.assert(
    fc.property(fc.array(move, { maxLength: 30 }), (moves) =>
      isConvex(
        moves.reduce((crop, step) => moveCorner(crop, step.cornerIndex, step.target), FULL_CROP),
      ),
    ),
  );
});
