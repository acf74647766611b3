import type { ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { getMinuteOfDay } from "@/domain/scheduling/timeline-entries";
import { addMinutes, type Interval } from "@/domain/time/interval";
import { useDeviceLocale, useFormatters } from "@/hooks/use-locale";
import { createThemedStyles } from "@/hooks/use-theme";

import { MAX_LABEL_FONT_SCALE, useGridMetrics } from "./use-grid-metrics";

const ROW_HEIGHT = 24;

type HourLinesProps = {
  day: Interval;
  /** The index of the label that the current time would cover. */
  coveredHourIndex: number | null;
};

/** One line for each hour that passes, so a skipped hour has none and a repeated one has two. */
export function HourLines({ day, coveredHourIndex }: HourLinesProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const { uses24HourClock } = useDeviceLocale();
  const { pointsPerMinute, gutterWidth } = useGridMetrics();
  const lineCount = Math.floor(getMinuteOfDay(day.end, day) / 60) + 1;

  const getLabel = (hourIndex: number): string => {
    const instant = addMinutes(day.start, hourIndex * 60);
    return uses24HourClock && instant >= day.end ? "24:00" : formatTime(instant);
  };

  return (
    <View aria-hidden style={styles.lines}>
      {Array.from({ length: lineCount }, (_, hourIndex) => (
        <View
          key={hourIndex}
          style={[styles.row, { top: hourIndex * 60 * pointsPerMinute - ROW_HEIGHT / 2 }]}
        >
          <AppText
            variant="micro"
            color="textSecondary"
            isTabular
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={{ width: gutterWidth }}
          >
            {hourIndex === coveredHourIndex ? "" : getLabel(hourIndex)}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: { position: "absolute", inset: 0, pointerEvents: "none" },
  row: {
    position: "absolute",
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
  },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
