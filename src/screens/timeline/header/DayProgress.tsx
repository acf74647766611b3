import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { ProgressBar } from "@/components/ProgressBar";
import { getStartOfMinute } from "@/domain/scheduling/find-free-slots";
import { countFreeMinutes } from "@/domain/scheduling/free-gaps";
import { getBusyIntervals } from "@/domain/scheduling/get-busy-intervals";
import { useFormatters } from "@/hooks/use-locale";
import { useNow } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";
import { spacing } from "@/theme";

import { MAX_LABEL_FONT_SCALE } from "../grid/use-grid-metrics";
import type { DayView } from "../use-day-view";

export function DayProgress({ day, plan, calendar }: DayView): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = getStartOfMinute(useNow());
  const settings = useSettings();
  const { doneCount, totalCount, scheduledTasks } = plan;
  const busyIntervals = getBusyIntervals({ tasks: scheduledTasks, events: calendar.events });
  const freeMinutes = countFreeMinutes({ ...settings, now, busyIntervals, searchRange: day });
  const freeText =
    freeMinutes > 0
      ? t("timeline.freeTime", { duration: formatDuration(freeMinutes) })
      : t("timeline.noFreeTime");

  return (
    <View style={styles.row}>
      <AppText
        variant="label"
        color={totalCount > 0 ? "primary" : "textSecondary"}
        isTabular
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {totalCount > 0
          ? t("timeline.progress", { done: doneCount, total: totalCount })
          : t("timeline.taskCount", { count: 0 })}
      </AppText>
      <ProgressBar
        label={t("timeline.progressLabel")}
        value={doneCount}
        maxValue={totalCount}
        style={styles.bar}
      />
      {day.end > now && (
        <AppText
          variant="caption"
          color="textSecondary"
          isTabular
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {freeText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  bar: { flexGrow: 1, flexBasis: 40 },
});
