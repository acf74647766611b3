import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type ViewStyle } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { SlotContext } from "@/domain/scheduling/describe-slot";
import type { Interval } from "@/domain/time/interval";
import { toLocalDate } from "@/domain/time/local-date";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius, spacing } from "@/theme";

type SlotCardProps = {
  slot: Interval;
  context: SlotContext;
  isLate: boolean;
  onPress: () => void;
};

function getSegmentPosition({ start, end }: Interval, window: Interval): ViewStyle {
  const getPercentage = (instant: Date): number =>
    (100 * (instant.getTime() - window.start.getTime())) /
    (window.end.getTime() - window.start.getTime());
  return {
    left: `${Math.max(0, getPercentage(start))}%`,
    right: `${Math.max(0, 100 - getPercentage(end))}%`,
  };
}

/** A free slot, with a bar that shows where it lies among the day's busy times. */
export function SlotCard({ slot, context, isLate, onPress }: SlotCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatRelativeDate, formatTimeRange } = useFormatters();
  const date = formatRelativeDate(toLocalDate(slot.start), useToday());
  const { window, busyIntervals, neighbour } = context;
  const timeText = formatTimeRange(slot);
  const dayText = neighbour
    ? t(`findTime.${neighbour.relation}`, {
        date,
        title: neighbour.title || t("calendar.untitledEvent"),
      })
    : date;
  const label = [timeText, dayText, isLate && t("findTime.afterDueDate")];

  return (
    <Touchable label={label.filter(Boolean).join(", ")} onPress={() => onPress()}>
      <Card isPadded>
        <View style={styles.row}>
          <View style={styles.texts}>
            <View style={styles.heading}>
              <AppText variant="bodyStrong" isTabular>
                {timeText}
              </AppText>
              {isLate && <Chip tone="warning" label={t("findTime.afterDueDate")} />}
            </View>
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {dayText}
            </AppText>
          </View>
          <Icon name="chevron-forward" color="textSecondary" />
        </View>
        <View style={styles.bar}>
          {busyIntervals.map((interval, index) => (
            <View key={index} style={[styles.segment, getSegmentPosition(interval, window)]} />
          ))}
          <View style={[styles.segment, styles.slot, getSegmentPosition(slot, window)]} />
        </View>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  bar: {
    height: 10,
    overflow: "hidden",
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceSecondary,
  },
  segment: {
    position: "absolute",
    top: 0,
    bottom: 0,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  slot: { minWidth: spacing.sm, backgroundColor: colors.primary },
}));
