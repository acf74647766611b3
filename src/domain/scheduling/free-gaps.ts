import { MS_PER_MINUTE, type Interval } from "@/domain/time/interval";

import { getWorkWindows, type WorkingHours } from "./work-windows";

export type FreeGapOptions = WorkingHours & {
  now: Date;
  /** Kept free after each busy interval, but not before one. */
  minGapMin: number;
  busyIntervals: readonly Interval[];
  searchRange: Interval;
};

/** Half-open, in milliseconds since the epoch. */
type Gap = { startMs: number; endMs: number };

/**
 * The gaps between `busyIntervals`, earliest first, including the unbounded ones at either side.
 * Starts and ends are sorted apart, which needs no comparator: nothing is busy between the n-th end
 * and the next start.
 */
function findGapsBetween(busyIntervals: readonly Interval[], minGapMin: number): Gap[] {
  const starts = [Infinity];
  const ends = [-Infinity];
  for (const { start, end } of busyIntervals) {
    const startMs = start.getTime();
    const endMs = end.getTime();
    if (endMs <= startMs) continue;
    starts.push(startMs);
    ends.push(endMs + minGapMin * MS_PER_MINUTE);
  }
  const sortedStarts = new Float64Array(starts).sort();
  const gaps: Gap[] = [];
  new Float64Array(ends).sort().forEach((startMs, index) => {
    const endMs = sortedStarts[index] ?? Infinity;
    if (startMs < endMs) gaps.push({ startMs, endMs });
  });
  return gaps;
}

/** The free time inside working hours and `searchRange`, from `now` on, earliest first. */
export function findFreeGaps(options: FreeGapOptions): Gap[] {
  const { now, searchRange, busyIntervals, minGapMin } = options;
  const gaps = findGapsBetween(busyIntervals, minGapMin);
  const freeGaps: Gap[] = [];
  let gapIndex = 0;
  const earliestMs = Math.max(now.getTime(), searchRange.start.getTime());

  for (const window of getWorkWindows(options, searchRange)) {
    const windowStartMs = Math.max(window.start.getTime(), earliestMs);
    const windowEndMs = Math.min(window.end.getTime(), searchRange.end.getTime());
    for (let gap = gaps[gapIndex]; gap !== undefined; gap = gaps[++gapIndex]) {
      const startMs = Math.max(gap.startMs, windowStartMs);
      const endMs = Math.min(gap.endMs, windowEndMs);
      if (startMs < endMs) freeGaps.push({ startMs, endMs });
      if (gap.endMs > windowEndMs) break;
    }
  }
  return freeGaps;
}

/** The whole minutes of working time in `searchRange` that are neither busy nor past. */
export function countFreeMinutes(options: Omit<FreeGapOptions, "minGapMin">): number {
  const gaps = findFreeGaps({ ...options, minGapMin: 0 });
  const totalMs = gaps.reduce((sum, gap) => sum + gap.endMs - gap.startMs, 0);
  return Math.ceil(totalMs / MS_PER_MINUTE);
}
