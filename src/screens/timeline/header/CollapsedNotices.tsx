import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { spacing } from "@/theme";

import { MAX_LABEL_FONT_SCALE } from "../grid/use-grid-metrics";
import type { DayView } from "../use-day-view";
import { useDayNotices } from "./use-day-notices";

/** Every notice as a chip, in one row. A press on a chip shows or hides its banner. */
export function CollapsedNotices(view: DayView): ReactNode {
  const notices = useDayNotices(view);
  const [expandedKey, setExpandedKey] = useState<string>();
  if (notices.length === 0) return null;

  return (
    <View>
      <ScrollView
        horizontal
        scrollsToTop={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        {notices.map(({ key, label, icon, tone }) => (
          <Chip
            key={key}
            label={label}
            icon={icon}
            tone={tone}
            isMultiSelect
            isSelected={key === expandedKey}
            maxFontScale={MAX_LABEL_FONT_SCALE}
            onPress={() => setExpandedKey(key === expandedKey ? undefined : key)}
          />
        ))}
      </ScrollView>
      {notices.find(({ key }) => key === expandedKey)?.banner}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.md },
  chips: { gap: 6, paddingHorizontal: spacing.md },
});
