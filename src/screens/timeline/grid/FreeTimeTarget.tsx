import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { getStartOfMinute, roundUpToSlotStep } from "@/domain/scheduling/find-free-slots";
import { findFreeGaps } from "@/domain/scheduling/free-gaps";
import { getTappedStart, type TimelineEntry } from "@/domain/scheduling/timeline-entries";
import type { Interval } from "@/domain/time/interval";
import { toLocalDate } from "@/domain/time/local-date";
import { startCapture } from "@/hooks/capture-store";
import { useFormatters } from "@/hooks/use-locale";
import { useNow } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";

import { useGridMetrics } from "./use-grid-metrics";

type FreeTimeTargetProps = { day: Interval; entries: readonly TimelineEntry[] };

function captureAt(start: Date): void {
  startCapture({ presetFields: { scheduledStart: start.toISOString() } });
}

/** Lies behind the blocks. A tap captures a task at that time; so does an action for each gap. */
export function FreeTimeTarget({ day, entries }: FreeTimeTargetProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { pointsPerMinute } = useGridMetrics();
  const now = getStartOfMinute(useNow());
  const settings = useSettings();
  const pressY = useRef<number>(undefined);

  const busyIntervals = entries.map(({ interval }) => interval);
  const gapActions = findFreeGaps({ ...settings, now, busyIntervals, searchRange: day })
    .filter((gap) => roundUpToSlotStep(gap.startMs) < gap.endMs)
    .map((gap) => new Date(roundUpToSlotStep(gap.startMs)))
    .map((start) => ({
      name: start.toISOString(),
      label: t("timeline.captureAt", { time: formatTime(start) }),
    }));

  // A keyboard or a screen reader presses without a position.
  const captureInGap = (actionName?: string): void => {
    const action = gapActions.find(({ name }) => name === actionName) ?? gapActions[0];
    if (action) captureAt(new Date(action.name));
    else startCapture({ presetFields: { dueDate: toLocalDate(day.start) } });
  };

  const handlePress = (): void => {
    const y = pressY.current;
    pressY.current = undefined;
    if (y === undefined) captureInGap();
    else captureAt(getTappedStart(y / pointsPerMinute, { day, entries, now }));
  };

  return (
    <Pressable
      role="button"
      aria-label={t("timeline.freeSpot")}
      accessibilityActions={[{ name: "activate" }, ...gapActions]}
      onAccessibilityAction={({ nativeEvent }) => captureInGap(nativeEvent.actionName)}
      onAccessibilityTap={() => captureInGap()}
      onPressIn={({ nativeEvent }) => {
        pressY.current = nativeEvent.locationY;
      }}
      onPress={handlePress}
      style={StyleSheet.absoluteFill}
    />
  );
}
