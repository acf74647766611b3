import dayjs from "dayjs";

import { MS_PER_MINUTE, type Interval } from "@/domain/time/interval";

import { findFreeGaps, type FreeGapOptions } from "./free-gaps";

export const SLOT_STEP_MIN = 5;
export const SEARCH_DAY_COUNT = 7;
const MAX_SLOT_COUNT = 3;

export type FindFreeSlotsOptions = Omit<FreeGapOptions, "searchRange"> & {
  durationMin: number;
  /** The default is getDefaultSearchRange(now). */
  searchRange?: Interval;
};

/** From `now` to the same time of day 7 days ahead. */
export function getDefaultSearchRange(now: Date): Interval {
  return { start: now, end: dayjs(now).add(SEARCH_DAY_COUNT, "day").toDate() };
}

/** The first multiple of 5 minutes at or after `instantMs`. */
export function roundUpToSlotStep(instantMs: number): number {
  const stepMs = SLOT_STEP_MIN * MS_PER_MINUTE;
  return Math.ceil(instantMs / stepMs) * stepMs;
}

/** At most three slots, earliest first: one at the start of each free gap that is long enough. */
export function findFreeSlots(options: FindFreeSlotsOptions): Interval[] {
  const searchRange = options.searchRange ?? getDefaultSearchRange(options.now);
  const slots: Interval[] = [];
  for (const gap of findFreeGaps({ ...options, searchRange })) {
    const startMs = roundUpToSlotStep(gap.startMs);
    const endMs = startMs + options.durationMin * MS_PER_MINUTE;
    if (endMs <= gap.endMs) slots.push({ start: new Date(startMs), end: new Date(endMs) });
    if (slots.length === MAX_SLOT_COUNT) break;
  }
  return slots;
}

/** Screens search from the minute that the clock shows, so 11:40 is offered until 11:41. */
export function getStartOfMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE);
}
