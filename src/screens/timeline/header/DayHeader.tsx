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

export function DayHeader(view: DayView): ReactNode {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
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
        <DayBanners {...view} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: 10 },
});
