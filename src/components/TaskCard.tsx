import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type AccessibilityProps } from "react-native";

import type { Task } from "@/domain/task/task";
import { getScheduledInterval } from "@/domain/task/task-status";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { priorityTones, spacing } from "@/theme";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Checkbox } from "./Checkbox";
import { TaskMarks, useTaskMarks } from "./TaskMarks";
import { Touchable } from "./Touchable";

type TaskCardProps = Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> & {
  task: Task;
  isMissed?: boolean;
  /** A control at the trailing edge. */
  accessory?: ReactNode;
  onPress: () => void;
  onToggleCompletion: () => void;
};

export function TaskCard({
  task,
  isMissed = false,
  accessory,
  onPress,
  onToggleCompletion,
  ...accessibilityProps
}: TaskCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate, formatRelativeTime } = useFormatters();
  const today = useToday();
  const marks = useTaskMarks(task);

  const isDone = task.completedAt !== null;
  const start = getScheduledInterval(task)?.start;
  const isOverdue = !isDone && !start && task.dueDate !== null && task.dueDate < today;
  const dueText = task.dueDate === null ? null : formatRelativeDate(task.dueDate, today);
  const dateText = start ? formatRelativeTime(start, today) : dueText;
  const durationText = formatDuration(task.durationMin);
  const unbrokenDuration = durationText.replaceAll(" ", "\u00A0");
  const tone = isMissed ? "error" : priorityTones[task.priority];
  const label = [
    task.title,
    isMissed && t("task.status.missed"),
    isOverdue && t("task.overdue"),
    dateText,
    durationText,
    ...marks.map((mark) => mark.label),
  ];

  return (
    <Card stripeTone={tone} style={styles.card}>
      <Checkbox
        label={t("task.action.completeNamed", { title: task.title })}
        isChecked={isDone}
        tone={tone}
        onPress={onToggleCompletion}
      />
      <Touchable
        {...accessibilityProps}
        label={label.filter(Boolean).join(", ")}
        onPress={() => onPress()}
        style={[styles.content, accessory !== undefined && styles.beforeAccessory]}
      >
        <View style={styles.texts}>
          <AppText
            variant="bodyMedium"
            color={isDone ? "textSecondary" : "textPrimary"}
            numberOfLines={2}
            style={isDone && styles.doneTitle}
          >
            {task.title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {dateText !== null && (
              <AppText variant="caption" color={isMissed || isOverdue ? "error" : "textSecondary"}>
                {dateText}
              </AppText>
            )}
            {dateText === null ? unbrokenDuration : ` · ${unbrokenDuration}`}
          </AppText>
        </View>
        <TaskMarks marks={marks} />
      </Touchable>
      {accessory}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", paddingLeft: 6, paddingRight: spacing.md },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 60,
    paddingVertical: 10,
    paddingRight: spacing.xs,
  },
  beforeAccessory: { paddingRight: spacing.md },
  texts: { flex: 1 },
  doneTitle: { textDecorationLine: "line-through" },
});
