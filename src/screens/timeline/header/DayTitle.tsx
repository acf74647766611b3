import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { DateSheet } from "@/components/DateSheet";
import { IconButton } from "@/components/IconButton";
import { countDaysBetween, type LocalDate } from "@/domain/time/local-date";
import { selectDate } from "@/hooks/selected-date-store";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { spacing } from "@/theme";

import { MAX_LABEL_FONT_SCALE } from "../grid/use-grid-metrics";

export function DayTitle({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasOwnName = Math.abs(countDaysBetween(today, date)) <= 1;
  const title = hasOwnName ? formatRelativeDate(date, today) : formatDate(date, "weekday");

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title.charAt(0).toUpperCase() + title.slice(1)}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {formatDate(date, hasOwnName ? "long" : "withYear")}
        </AppText>
      </View>
      {date !== today && (
        <Button
          label={t("common.today")}
          accessibilityLabel={t("common.goToToday")}
          variant="surface"
          isCompact
          maxFontScale={MAX_LABEL_FONT_SCALE}
          onPress={() => selectDate(today, today)}
        />
      )}
      <IconButton
        icon="calendar-outline"
        label={t("timeline.pickDate")}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateSheet
          title={t("timeline.pickDate")}
          date={date}
          onChange={(pickedDate) => selectDate(pickedDate, today)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  texts: { flex: 1 },
});
