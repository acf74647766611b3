import { addMinutes, hasOverlap, type Interval } from "@/domain/time/interval";
import { toLocalDate, type LocalDate } from "@/domain/time/local-date";

import { SLOT_STEP_MIN } from "./find-free-slots";
import type { BusyInterval } from "./get-busy-intervals";
import { getWorkWindows, type WorkingHours } from "./work-windows";

/** A block that starts later than this after a slot says nothing about where the slot lies. */
const MAX_LEAD_MIN = 60;

export type SlotContext = {
  /** The working window that holds the slot. */
  window: Interval;
  busyIntervals: BusyInterval[];
  neighbour: { relation: "after" | "before"; title: string } | null;
};

/** Where `slot` lies in its day. */
export function describeSlot(
  slot: Interval,
  allBusyIntervals: readonly BusyInterval[],
  settings: WorkingHours & { minGapMin: number },
): SlotContext {
  const [window = slot] = getWorkWindows(settings, slot);
  const busyIntervals = allBusyIntervals
    .filter((interval) => hasOverlap(interval, window))
    .sort((first, second) => first.start.getTime() - second.start.getTime());

  const earliestEnd = addMinutes(slot.start, -(settings.minGapMin + SLOT_STEP_MIN));
  const latestStart = addMinutes(slot.end, MAX_LEAD_MIN);
  const previous = busyIntervals.find(({ end }) => end > earliestEnd && end <= slot.start);
  const next = busyIntervals.find(({ start }) => start >= slot.end && start <= latestStart);
  const neighbour = previous ?? next;
  return {
    window,
    busyIntervals,
    neighbour: neighbour
      ? { relation: neighbour === previous ? "after" : "before", title: neighbour.title }
      : null,
  };
}

export function isAfterDueDate(slot: Interval, dueDate: LocalDate | null): boolean {
  return dueDate !== null && toLocalDate(slot.start) > dueDate;
}
