import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/theme";

import type { DayView } from "../use-day-view";
import { DayBanners } from "./DayBanners";
import { DayProgress } from "./DayProgress";
import { DayTitle } from "./DayTitle";
import { WeekSelector } from "./WeekSelector";

/** Very large text in a small window can pass this share of it; the header then scrolls. */
const MAX_HEIGHT_FRACTION = 0.5;

/** In a window lower than this for each unit of text scale, banners need the progress row's room. */
const MIN_HEIGHT_FOR_PROGRESS = 360;

export function DayHeader(view: DayView): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isProgressShown = view.hasTasks && height / fontScale >= MIN_HEIGHT_FOR_PROGRESS;
  const maxHeight = height * MAX_HEIGHT_FRACTION;
  return (
    <View style={styles.header}>
      <DayTitle date={view.date} />
      <ScrollView
        alwaysBounceVertical={false}
        scrollsToTop={false}
        persistentScrollbar
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
      >
        <WeekSelector date={view.date} />
        {isProgressShown && <DayProgress {...view} />}
        <DayBanners {...view} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexShrink: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: 10 },
});
