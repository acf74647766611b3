import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Checkbox } from "@/components/Checkbox";
import { TaskMarks, useTaskMarks } from "@/components/TaskMarks";
import { Touchable } from "@/components/Touchable";
import type { Task } from "@/domain/task/task";
import { addMinutes } from "@/domain/time/interval";
import { useFormatters } from "@/hooks/use-locale";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useColors } from "@/hooks/use-theme";
import { fonts, priorityTones, radius, sizes, spacing, tones, typography } from "@/theme";

import { Draggable } from "../drag/Draggable";
import { openTask } from "../open-task";
import { getBlockLayout, type BlockFrame } from "./block-frame";
import { BlockText } from "./BlockText";
import { useBlockAccessibility } from "./use-block-accessibility";
import { useGridMetrics } from "./use-grid-metrics";

const CHECKBOX_SIZE = 19;
const MAX_TOP_PADDING = 8;
const MAX_RESIZE_EDGE_HEIGHT = 18;

/** A narrower block has room for its title and its most important mark only. */
const WIDE_BLOCK_WIDTH = 200;

type TaskBlockProps = BlockFrame & {
  task: Task;
  startMs: number;
  isMissed: boolean;
  hasConflict: boolean;
};

export const TaskBlock = memo(function TaskBlock({
  task,
  startMs,
  isMissed,
  hasConflict,
  ...frame
}: TaskBlockProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatTime, formatTimeRange } = useFormatters();
  const { toggleCompletion } = useTaskActions();
  const { textScale } = useGridMetrics();
  const taskMarks = useTaskMarks(task);
  const start = new Date(startMs);
  const accessibilityProps = useBlockAccessibility(task, start);

  const { targetStyle, visibleHeight, hasTimeLine, titleLineCount } = getBlockLayout(frame);
  const isDone = task.completedAt !== null;
  const isWide = frame.width >= WIDE_BLOCK_WIDTH * textScale;
  const tone = isMissed ? "error" : priorityTones[task.priority];
  const foreground = colors[tones[tone].foreground];
  const lineHeight = typography.callout.lineHeight * textScale;
  const paddingTop = Math.min((visibleHeight - lineHeight) / 2, MAX_TOP_PADDING * textScale);
  const timeText = formatTimeRange({ start, end: addMinutes(start, task.durationMin) });

  const marks = [...taskMarks];
  if (hasConflict) {
    marks.push({ icon: "warning", color: "priorityHigh", label: t("timeline.overlapMark") });
  }
  const label = [
    task.title,
    timeText,
    isDone && t("task.status.done"),
    isMissed && t("task.status.missed"),
    ...marks.map((mark) => mark.label),
  ];
  const missedMark = { icon: "time-outline", color: "error", label: "" } as const;
  const narrowMarks = isMissed ? [missedMark] : marks.slice(-1);

  return (
    <Draggable
      taskId={task.id}
      mode="move"
      resizeFromY={visibleHeight - Math.min(visibleHeight / 4, MAX_RESIZE_EDGE_HEIGHT)}
      isDisabled={isDone}
      style={targetStyle}
    >
      <View
        style={[
          styles.fill,
          { height: visibleHeight, backgroundColor: colors[tones[tone].container] },
        ]}
      >
        <View style={[styles.stripe, { backgroundColor: foreground }]} />
        {hasTimeLine && !isDone && <View style={[styles.grip, { backgroundColor: foreground }]} />}
      </View>
      <Touchable
        {...accessibilityProps}
        label={label.filter(Boolean).join(", ")}
        onPress={() => openTask(task.id)}
        style={[styles.content, { paddingTop }]}
      >
        <View style={styles.titleRow}>
          <BlockText
            variant="callout"
            color={isDone ? "textSecondary" : "textPrimary"}
            numberOfLines={titleLineCount}
            style={[styles.title, isDone && styles.doneTitle]}
          >
            {task.title}
          </BlockText>
          <View style={[styles.trailing, { height: lineHeight }]}>
            {!isDone && <TaskMarks marks={isWide ? marks : narrowMarks} />}
            {isWide && isMissed && (
              <BlockText variant="label" color="error">
                {t("task.status.missed")}
              </BlockText>
            )}
            {isWide && !isMissed && !hasTimeLine && (
              <BlockText variant="micro" color="textSecondary" isTabular>
                {formatTime(start)}
              </BlockText>
            )}
          </View>
        </View>
        {hasTimeLine && (
          <BlockText variant="micro" color="textSecondary" isTabular>
            {timeText}
          </BlockText>
        )}
      </Touchable>
      <Checkbox
        label={t("task.action.completeNamed", { title: task.title })}
        isChecked={isDone}
        tone={tone}
        size={CHECKBOX_SIZE}
        onPress={() => void toggleCompletion(task)}
        style={[styles.checkbox, { paddingTop: paddingTop + (lineHeight - CHECKBOX_SIZE) / 2 }]}
      />
    </Draggable>
  );
});

const styles = StyleSheet.create({
  fill: { overflow: "hidden", borderRadius: radius.block },
  stripe: { width: sizes.stripe, height: "100%" },
  grip: {
    position: "absolute",
    bottom: 3,
    alignSelf: "center",
    width: 22,
    height: 3,
    borderRadius: radius.full,
    opacity: 0.28,
  },
  content: { position: "absolute", inset: 0, left: 40, paddingRight: spacing.sm },
  titleRow: { flexDirection: "row", gap: spacing.xs },
  title: { flex: 1, fontFamily: fonts.semibold },
  doneTitle: { textDecorationLine: "line-through" },
  trailing: { flexDirection: "row", alignItems: "center", gap: 6 },
  checkbox: { position: "absolute", top: 0, left: 0, justifyContent: "flex-start" },
});
