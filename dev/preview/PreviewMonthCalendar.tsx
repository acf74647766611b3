import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { Touchable } from "@/components/Touchable";
import { addDays, getWeekDates, toLocalDate, type LocalDate } from "@/domain/time/local-date";
import { useDeviceLocale, useFormatters } from "@/hooks/use-locale";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius, sizes } from "@/theme";
import dayjs from "dayjs";
import { useState, type ReactNode } from "react";
import { View } from "react-native";

const WEEK_ROW_COUNT = 6;
const MAX_FONT_SCALE = 1.3;

type PreviewMonthCalendarProps = { date: LocalDate; onChange: (date: LocalDate) => void };

export function PreviewMonthCalendar({ date, onChange }: PreviewMonthCalendarProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { firstWeekday } = useDeviceLocale();
  const [month, setMonth] = useState(() => dayjs(date).startOf("month"));
  const firstDate = toLocalDate(month.toDate());
  const dates = Array.from({ length: WEEK_ROW_COUNT }).flatMap((_, weekIndex) =>
    getWeekDates(addDays(firstDate, 7 * weekIndex), firstWeekday),
  );

  return (
    <View style={styles.grid}>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.month}>
          {formatDate(firstDate, "monthAndYear")}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          isPlain
          onPress={() => setMonth(month.subtract(1, "month"))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          isPlain
          onPress={() => setMonth(month.add(1, "month"))}
        />
      </View>
      {dates.slice(0, 7).map((day) => (
        <AppText
          key={day}
          variant="micro"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.column}
        >
          {formatDate(day, "shortWeekday")}
        </AppText>
      ))}
      {dates.map((day) => (
        <View key={day} style={styles.column}>
          {month.isSame(day, "month") && (
            <Touchable
              label={formatDate(day, "long")}
              onPress={() => onChange(day)}
              style={[styles.day, day === date && styles.selectedDay]}
            >
              <AppText
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                color={day === date ? "onPrimary" : "textPrimary"}
              >
                {dayjs(day).date()}
              </AppText>
            </Touchable>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  header: { width: "100%", flexDirection: "row", alignItems: "center" },
  month: { flex: 1 },
  column: { width: "14.28%", alignItems: "center" },
  day: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  selectedDay: { backgroundColor: colors.primary },
}));
