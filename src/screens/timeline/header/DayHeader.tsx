import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/theme";

import { useGridMetrics } from "../grid/use-grid-metrics";
import type { DayView } from "../use-day-view";
import { DayBanners } from "./DayBanners";
import { DayProgress } from "./DayProgress";
import { DayTitle } from "./DayTitle";
import { WeekSelector } from "./WeekSelector";

/** Past this share of the window, what is below the title scrolls and the timeline keeps its room. */
const MAX_HEIGHT_FRACTION = 0.29;

/** Added for each unit of text scale above 1, so that the first banner stays whole. */
const LARGE_TEXT_ALLOWANCE = 50;

export function DayHeader(view: DayView): ReactNode {
  const { height } = useWindowDimensions();
  const { textScale } = useGridMetrics();
  const maxHeight = height * MAX_HEIGHT_FRACTION + (textScale - 1) * LARGE_TEXT_ALLOWANCE;
  return (
    <View>
      <DayTitle date={view.date} />
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        persistentScrollbar
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        <WeekSelector date={view.date} />
        {view.hasTasks && <DayProgress {...view} />}
        <DayBanners calendar={view.calendar} conflicts={view.conflicts} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: 10 },
});
