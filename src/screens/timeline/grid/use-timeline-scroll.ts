import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { getMinuteOfDay, type TimelineEntry } from "@/domain/scheduling/timeline-entries";
import type { Interval } from "@/domain/time/interval";
import { toInstant, toLocalDate } from "@/domain/time/local-date";
import { useRuntime } from "@/hooks/use-runtime";

import { GRID_TOP_PADDING, useGridMetrics } from "./use-grid-metrics";
import { useDragController, useDragStore } from "../drag/drag-context";

/** The share of the viewport above the current time, or above a block that was just scheduled. */
const LEAD_FRACTION = 0.4;

type ScrollInputs = { dayStartMs: number; pointsPerMinute: number; scheduledAt: string };

function getScheduledAt({ task }: TimelineEntry): string {
  return task?.fieldUpdatedAt.scheduledStart ?? "";
}

/**
 * Opens today at the current time and another day at its first task or at working hours, and brings
 * a block into view when it is scheduled on this device.
 */
export function useTimelineScroll(
  day: Interval,
  entries: readonly TimelineEntry[],
  viewportHeight: number,
): void {
  const { services, settings, installation } = useRuntime();
  const { scrollRef, scrollY } = useDragController();
  const { pointsPerMinute } = useGridMetrics();
  const isMotionReduced = useReducedMotion();
  const previousInputsRef = useRef<ScrollInputs>(undefined);

  const [latestEntry] = entries
    .filter(({ task }) => task?.deviceId === installation.deviceId)
    .sort((first, second) => (getScheduledAt(first) < getScheduledAt(second) ? 1 : -1));
  const scheduledAt = latestEntry ? getScheduledAt(latestEntry) : "";
  const dayStartMs = day.start.getTime();
  const isMeasured = viewportHeight > 0;

  const scrollToY = (y: number, animated: boolean): void =>
    scrollRef.current?.scrollTo({ y: Math.max(0, y), animated });

  const scrollToOpeningTime = useEffectEvent(() => {
    const now = services.getNow();
    if (now >= day.start && now < day.end) {
      scrollToY(getMinuteOfDay(now, day) * pointsPerMinute - viewportHeight * LEAD_FRACTION, false);
      return;
    }
    const workStart = toInstant(toLocalDate(day.start), settings.getSnapshot().workStart);
    const workStartMin = getMinuteOfDay(workStart, day);
    const taskStarts = entries.flatMap(({ task, startMin }) => (task ? startMin : []));
    const firstMin = taskStarts.length > 0 ? Math.min(...taskStarts) : workStartMin;
    const isNearWorkStart = (firstMin - workStartMin) * pointsPerMinute < viewportHeight / 2;
    const topMin = isNearWorkStart ? Math.min(firstMin, workStartMin) : firstMin - 60;
    scrollToY(topMin * pointsPerMinute, false);
  });

  const revealLatestEntry = useEffectEvent(() => {
    if (latestEntry === undefined || useDragStore.getState().session !== null) return;
    const y = GRID_TOP_PADDING + latestEntry.startMin * pointsPerMinute;
    const isVisible = y >= scrollY.get() && y <= scrollY.get() + viewportHeight * 0.85;
    if (!isVisible) scrollToY(y - viewportHeight * LEAD_FRACTION, !isMotionReduced);
  });

  useLayoutEffect(() => {
    if (!isMeasured) return;
    const previousInputs = previousInputsRef.current;
    // A change of text size rescales the grid, so the old offset would show another hour.
    const isNewGrid =
      previousInputs?.dayStartMs !== dayStartMs ||
      previousInputs.pointsPerMinute !== pointsPerMinute;
    if (!isNewGrid && scheduledAt <= previousInputs.scheduledAt) return;
    previousInputsRef.current = { dayStartMs, pointsPerMinute, scheduledAt };
    if (isNewGrid) scrollToOpeningTime();
    else revealLatestEntry();
  }, [isMeasured, dayStartMs, pointsPerMinute, scheduledAt]);
}
