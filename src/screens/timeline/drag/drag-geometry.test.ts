import { getDragValue, getScrollSpeed, type DragGeometry } from "./drag-geometry";
import { GRID_TOP_PADDING } from "../grid/use-grid-metrics";

const viewport = { x: 0, y: 200, width: 390, height: 400 };
const move: DragGeometry = {
  mode: "move",
  originMin: 600,
  originPointerY: 400,
  originScrollY: 500,
  minValue: 0,
  maxValue: 1435,
  pointsPerMinute: 1,
};
const schedule: DragGeometry = { ...move, mode: "schedule", originMin: 0 };

test("scrolling under a still pointer moves the block", () => {
  expect(getDragValue(move, { x: 100, y: 400 }, 560, viewport)).toBe(660);
});

test("a block cannot leave the day", () => {
  expect(getDragValue(move, { x: 100, y: 400 }, 5000, viewport)).toBe(1435);
});

test("an unscheduled task takes the time under the pointer", () => {
  expect(getDragValue(schedule, { x: 100, y: 300 + GRID_TOP_PADDING }, 500, viewport)).toBe(600);
});

test.each([
  ["below", { x: 100, y: 650 }],
  ["beside", { x: 500, y: 400 }],
])("an unscheduled task %s the timeline has no time", (_position, pointer) => {
  expect(getDragValue(schedule, pointer, 500, viewport)).toBeNull();
});

test.each([
  [210, -1],
  [400, 0],
  [590, 1],
])("with the pointer at %i, the scroll direction is %i", (y, expectedSign) => {
  expect(Math.sign(getScrollSpeed(move, { x: 100, y }, viewport))).toBe(expectedSign);
});

test("a block that is lifted at the edge does not scroll until it moves", () => {
  expect(getScrollSpeed({ ...move, originPointerY: 590 }, { x: 100, y: 590 }, viewport)).toBe(0);
});

test.each([
  ["top", 204, 185],
  ["bottom", 596, 615],
])("a short drag at the %s edge does not scroll", (_edge, originPointerY, y) => {
  expect(getScrollSpeed({ ...move, originPointerY }, { x: 100, y }, viewport)).toBe(0);
});

test("a longer drag from the edge scrolls", () => {
  const speed = getScrollSpeed({ ...move, originPointerY: 596 }, { x: 100, y: 640 }, viewport);

  expect(speed).toBeGreaterThan(0);
});
