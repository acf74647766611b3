import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/theme";

import type { DayView } from "../use-day-view";
import { CollapsedNotices } from "./CollapsedNotices";
import { DayBanners } from "./DayBanners";
import { DayProgress } from "./DayProgress";
import { DayTitle } from "./DayTitle";
import { WeekSelector } from "./WeekSelector";

/** Very large text in a small window can pass this share of it; the header then scrolls. */
const MAX_HEIGHT_FRACTION = 0.5;

/** In a window lower than this for each unit of text scale, a banner leaves too little timeline. */
const MIN_HEIGHT_FOR_BANNER = 360;

export function DayHeader(view: DayView): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_BANNER;
  const maxHeight = height * MAX_HEIGHT_FRACTION;
  return (
    <View style={styles.header}>
      <DayTitle date={view.date} />
      <ScrollView
        ref={scrollRef}
        alwaysBounceVertical={false}
        scrollsToTop={false}
        persistentScrollbar
        style={{ maxHeight }}
        contentContainerStyle={styles.content}
        // An expanded banner is the last child, and can lie below the visible area.
        onContentSizeChange={() => isCompact && scrollRef.current?.scrollToEnd()}
      >
        <WeekSelector date={view.date} />
        {view.hasTasks && <DayProgress {...view} />}
        {isCompact ? <CollapsedNotices {...view} /> : <DayBanners {...view} />}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexShrink: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: 10 },
});
