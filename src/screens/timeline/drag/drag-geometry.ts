import { SLOT_STEP_MIN } from "@/domain/scheduling/find-free-slots";

import { GRID_TOP_PADDING } from "../grid/use-grid-metrics";

const SCROLL_ZONE_HEIGHT = 56;
/** A shorter drag adjusts a block that lies near an edge, and scrolling would overshoot. */
const MIN_SCROLL_TRAVEL = 28;
const MAX_SCROLL_POINTS_PER_MS = 0.6;

/** "schedule" drags an unscheduled task onto the timeline. */
export type DragMode = "move" | "resize" | "schedule";

/** In window coordinates. */
export type Point = { x: number; y: number };
export type Frame = Point & { width: number; height: number };

/**
 * A drag changes one value, in minutes: the duration for "resize", and otherwise the start, counted
 * from the start of the day.
 */
export type DragGeometry = {
  mode: DragMode;
  /** The value before the drag, or for "schedule" the value when the pointer is at 00:00. */
  originMin: number;
  originPointerY: number;
  originScrollY: number;
  minValue: number;
  maxValue: number;
  pointsPerMinute: number;
};

export function snapMinutes(minutes: number): number {
  "worklet";
  return Math.round(minutes / SLOT_STEP_MIN) * SLOT_STEP_MIN;
}

function isInsideFrame({ x, y }: Point, frame: Frame): boolean {
  "worklet";
  return x >= frame.x && x <= frame.x + frame.width && y >= frame.y && y <= frame.y + frame.height;
}

/** Null while an unscheduled task is outside the timeline. */
export function getDragValue(
  geometry: DragGeometry,
  pointer: Point,
  scrollY: number,
  viewport: Frame,
): number | null {
  "worklet";
  const isScheduling = geometry.mode === "schedule";
  if (isScheduling && !isInsideFrame(pointer, viewport)) return null;
  const originY = isScheduling
    ? viewport.y + GRID_TOP_PADDING
    : geometry.originPointerY + geometry.originScrollY;
  const minutes = geometry.originMin + (pointer.y + scrollY - originY) / geometry.pointsPerMinute;
  return Math.min(Math.max(snapMinutes(minutes), geometry.minValue), geometry.maxValue);
}

/** Points a millisecond, negative upwards. It grows as the pointer nears the viewport's edge. */
export function getScrollSpeed(geometry: DragGeometry, pointer: Point, viewport: Frame): number {
  "worklet";
  if (viewport.height === 0) return 0;
  const isScheduling = geometry.mode === "schedule";
  if (isScheduling && !isInsideFrame(pointer, viewport)) return 0;

  const zoneHeight = Math.min(SCROLL_ZONE_HEIGHT, viewport.height / 4);
  const topDepth = viewport.y + zoneHeight - pointer.y;
  const bottomDepth = pointer.y - (viewport.y + viewport.height - zoneHeight);
  const direction = topDepth > 0 ? -1 : 1;
  const depth = Math.max(topDepth, bottomDepth, 0);
  const travelToEdge = (pointer.y - geometry.originPointerY) * direction;
  const effectiveDepth = isScheduling ? depth : Math.min(depth, travelToEdge - MIN_SCROLL_TRAVEL);
  if (effectiveDepth <= 0) return 0;
  return direction * Math.min(effectiveDepth / zoneHeight, 1) * MAX_SCROLL_POINTS_PER_MS;
}
