import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { AppText } from "@/components/AppText";
import { Touchable } from "@/components/Touchable";
import { countTasksInWeek } from "@/domain/scheduling/day-plan";
import { addDays, getWeekDates, type LocalDate } from "@/domain/time/local-date";
import { selectDate } from "@/hooks/selected-date-store";
import { useDeviceLocale, useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { useTasks } from "@/hooks/use-tasks";
import { createThemedStyles } from "@/hooks/use-theme";
import { motion, radius } from "@/theme";

import { MAX_LABEL_FONT_SCALE } from "../grid/use-grid-metrics";

const MAX_DOT_COUNT = 3;
const SWIPE_DISTANCE = 48;

type DayButtonProps = { date: LocalDate; taskCount: number; isSelected: boolean };

function DayButton({ date, taskCount, isSelected }: DayButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const today = useToday();
  const isToday = date === today;
  const label = [
    formatDate(date, "long"),
    isToday && t("common.today"),
    taskCount > 0 && t("timeline.taskCount", { count: taskCount }),
  ];

  return (
    <Touchable
      label={label.filter(Boolean).join(", ")}
      role="radio"
      aria-checked={isSelected}
      accessibilityActions={[
        { name: "previousWeek", label: t("timeline.previousWeek") },
        { name: "nextWeek", label: t("timeline.nextWeek") },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectDate(addDays(date, nativeEvent.actionName === "nextWeek" ? 7 : -7), today)
      }
      onPress={() => selectDate(date, today)}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      <AppText
        variant="micro"
        color={isSelected || isToday ? "primary" : "textSecondary"}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {formatDate(date, "shortWeekday")}
      </AppText>
      <View style={[styles.disc, isToday && styles.todayDisc, isSelected && styles.selectedDisc]}>
        <AppText
          variant={isSelected ? "bodyStrong" : "bodyMedium"}
          color={isSelected ? "onPrimary" : "textPrimary"}
          isTabular
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
      <View style={styles.dots}>
        {Array.from({ length: Math.min(taskCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
          <View key={dotIndex} style={styles.dot} />
        ))}
      </View>
    </Touchable>
  );
}

type WeekDaysProps = { firstDate: LocalDate; selectedDate: LocalDate };

// A component of its own, so that choosing another day of the same week counts nothing again.
function WeekDays({ firstDate, selectedDate }: WeekDaysProps): ReactNode {
  const taskCounts = countTasksInWeek(useTasks(), firstDate);
  const dates = getWeekDates(firstDate, useDeviceLocale().firstWeekday);
  return dates.map((date, dayIndex) => (
    <DayButton
      key={date}
      date={date}
      taskCount={taskCounts[dayIndex] ?? 0}
      isSelected={date === selectedDate}
    />
  ));
}

/** The week that holds `date`. A swipe turns to the previous or the next week. */
export function WeekSelector({ date }: { date: LocalDate }): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const { width } = useWindowDimensions();
  const [firstDate = date] = getWeekDates(date, useDeviceLocale().firstWeekday);
  const offsetX = useSharedValue(0);

  const turnWeek = (direction: number): void => selectDate(addDays(date, 7 * direction), today);
  const swipe = Gesture.Pan()
    .withTestId("week-swipe")
    .activeOffsetX([-12, 12])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      offsetX.set(translationX);
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        const direction = translationX < 0 ? 1 : -1;
        scheduleOnRN(turnWeek, direction);
        offsetX.set((direction * width) / 2);
      }
      offsetX.set(withTiming(0, { duration: motion.enterMs, easing: Easing.out(Easing.cubic) }));
    });
  const swipeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (2 * Math.abs(offsetX.get())) / width),
    transform: [{ translateX: offsetX.get() }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View role="radiogroup" style={[styles.week, swipeStyle]}>
        <WeekDays firstDate={firstDate} selectedDate={date} />
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: "row", marginHorizontal: -6 },
  day: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 5, borderRadius: radius.card },
  selectedDay: { backgroundColor: colors.primaryContainer },
  disc: {
    width: 34,
    height: 34,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  todayDisc: { borderWidth: 1.5, borderColor: colors.primary },
  selectedDisc: { backgroundColor: colors.primary },
  dots: { flexDirection: "row", gap: 2, height: 4 },
  dot: { width: 4, height: 4, borderRadius: radius.full, backgroundColor: colors.primary },
}));
