import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Chip, ChipGroup } from "@/components/Chip";
import { Icon } from "@/components/Icon";
import { isAfterDueDate } from "@/domain/scheduling/describe-slot";
import type { Placement, ReshuffleChoice } from "@/domain/scheduling/plan-reshuffle";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { priorityTones, spacing } from "@/theme";

const MISSED_TASK_CHOICES = [
  { choice: "move", labelKey: "reshuffle.choice.move" },
  { choice: "complete", labelKey: "reshuffle.choice.complete" },
  { choice: "unschedule", labelKey: "reshuffle.choice.unschedule" },
] as const;

const NEW_TASK_CHOICES = [
  { choice: "move", labelKey: "reshuffle.choice.schedule" },
  { choice: "unschedule", labelKey: "reshuffle.choice.skip" },
] as const;

function PlacementOutcome({ task, choice, slot }: Placement): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeInterval, formatRelativeTime } = useFormatters();
  const today = useToday();

  if (choice === "move" && slot === null) {
    return (
      <AppText variant="caption" color="error">
        {task.scheduledStart === null ? t("findTime.noSlot") : t("reshuffle.outcome.staysMissed")}
      </AppText>
    );
  }
  const unmovedText =
    choice === "complete" ? t("reshuffle.outcome.done") : t("reshuffle.outcome.unscheduled");
  if (task.scheduledStart === null) {
    return (
      <AppText variant="label" color={slot ? "primary" : "textSecondary"} isTabular>
        {slot ? formatRelativeInterval(slot, today) : unmovedText}
      </AppText>
    );
  }

  const from = formatRelativeTime(new Date(task.scheduledStart), today);
  const to = slot ? formatRelativeTime(slot.start, today) : unmovedText;
  return (
    <View
      accessible
      role="group"
      aria-label={t("reshuffle.changeLabel", { from, to })}
      style={styles.change}
    >
      <AppText variant="caption" color="textSecondary" isTabular style={styles.previousTime}>
        {from}
      </AppText>
      <Icon name="arrow-forward" size={14} color="textSecondary" />
      <AppText variant="label" color="primary" isTabular>
        {to}
      </AppText>
    </View>
  );
}

type PlacementCardProps = { placement: Placement; onChoose: (choice: ReshuffleChoice) => void };

export function PlacementCard({ placement, onChoose }: PlacementCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const { task, slot } = placement;
  const isUnplaced = placement.choice === "move" && slot === null;
  const options = (task.scheduledStart === null ? NEW_TASK_CHOICES : MISSED_TASK_CHOICES).map(
    ({ choice, labelKey }) => ({
      choice,
      label: t(isUnplaced && choice === "move" ? "reshuffle.choice.keep" : labelKey),
    }),
  );

  return (
    <Card stripeTone={priorityTones[task.priority]} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyMedium" numberOfLines={2} style={styles.title}>
          {task.title}
        </AppText>
        {task.priority === "high" && <Icon name="flag" size={15} color="priorityHigh" />}
      </View>
      {task.dueDate !== null && (
        <AppText variant="caption" color="textSecondary">
          {t("task.due", { date: formatRelativeDate(task.dueDate, today) })}
        </AppText>
      )}
      <PlacementOutcome {...placement} />
      {slot !== null && isAfterDueDate(slot, task.dueDate) && (
        <AppText variant="caption" color="priorityHigh">
          {t("findTime.afterDueDate")}
        </AppText>
      )}
      <ChipGroup>
        {options.map(({ choice, label }) => (
          <Chip
            key={choice}
            label={label}
            accessibilityLabel={`${label}, ${task.title}`}
            isSelected={choice === placement.choice}
            onPress={() => onChoose(choice)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: spacing.md, paddingBottom: 6, paddingLeft: 16, paddingRight: 12 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
  change: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  previousTime: { textDecorationLine: "line-through" },
});
