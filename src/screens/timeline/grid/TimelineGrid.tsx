import { useLayoutEffect, useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedScrollHandler } from "react-native-reanimated";

import { FLOATING_BAR_CLEARANCE } from "@/components/FloatingBar";
import { layoutStyles } from "@/components/layout-styles";
import type { DeviceCalendar } from "@/domain/calendar/calendar-event";
import {
  getMinuteOfDay,
  type EventConflict,
  type TimelineEntry,
} from "@/domain/scheduling/timeline-entries";
import type { Interval } from "@/domain/time/interval";
import { useNow } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { BlockLayer } from "./BlockLayer";
import { FreeTimeTarget } from "./FreeTimeTarget";
import { HourLines } from "./HourLines";
import { NowLine } from "./NowLine";
import { GRID_TOP_PADDING, useGridMetrics } from "./use-grid-metrics";
import { useTimelineScroll } from "./use-timeline-scroll";
import { useDragController, useDragStore } from "../drag/drag-context";
import { DropPreview } from "../drag/DropPreview";

/** Within this many minutes of an hour, the current time covers that hour's label. */
const LABEL_CLEARANCE_MIN = 15;

type TimelineGridProps = {
  day: Interval;
  entries: readonly TimelineEntry[];
  conflicts: readonly EventConflict[];
  calendars: readonly DeviceCalendar[];
  /** A notice floats over the grid, and the line of the current time would run into it. */
  hasOverlay: boolean;
};

export function TimelineGrid({
  day,
  entries,
  conflicts,
  calendars,
  hasOverlay,
}: TimelineGridProps): ReactNode {
  const now = useNow();
  const { pointsPerMinute, gutterWidth } = useGridMetrics();
  const { scrollRef, scrollY } = useDragController();
  const session = useDragStore((state) => state.session);
  const [size, setSize] = useState({ width: useWindowDimensions().width, height: 0 });
  // The first onLayout can follow the first frame, which would then show 00:00.
  useLayoutEffect(() => {
    const frame = scrollRef.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (frame) setSize(frame);
  }, [scrollRef]);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollY.set(contentOffset.y);
  });
  useTimelineScroll(day, entries, size.height);

  const gridHeight = getMinuteOfDay(day.end, day) * pointsPerMinute;
  const blockAreaWidth = size.width - gutterWidth - spacing.md;
  const nowMin = now >= day.start && now < day.end ? getMinuteOfDay(now, day) : null;
  const nearestHourIndex = Math.round((nowMin ?? 0) / 60);
  const isLabelCovered =
    nowMin !== null && Math.abs(nowMin - nearestHourIndex * 60) < LABEL_CLEARANCE_MIN;

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="timeline"
      onScroll={handleScroll}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={layoutStyles.fill}
      contentContainerStyle={styles.content}
    >
      <View style={{ height: gridHeight }}>
        <HourLines day={day} coveredHourIndex={isLabelCovered ? nearestHourIndex : null} />
        <FreeTimeTarget day={day} entries={entries} />
        {/* Behind the blocks, so that it does not strike through a title. */}
        {nowMin !== null && <NowLine minuteOfDay={nowMin} isLineHidden={hasOverlay} />}
        <View style={[styles.blockArea, { left: gutterWidth + 4, width: blockAreaWidth }]}>
          <BlockLayer
            entries={entries}
            conflicts={conflicts}
            calendars={calendars}
            width={blockAreaWidth}
          />
          {session && (
            <DropPreview
              session={session}
              day={day}
              contentHeight={GRID_TOP_PADDING + gridHeight + FLOATING_BAR_CLEARANCE}
            />
          )}
        </View>
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: GRID_TOP_PADDING, paddingBottom: FLOATING_BAR_CLEARANCE },
  blockArea: { position: "absolute", top: 0, bottom: 0, pointerEvents: "box-none" },
});
