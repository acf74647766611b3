import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { CollapsingRow } from "@/components/CollapsingRow";
import { IconButton } from "@/components/IconButton";
import { TaskCard } from "@/components/TaskCard";
import type { Task } from "@/domain/task/task";
import { openSheet } from "@/hooks/sheet-store";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useTask } from "@/hooks/use-tasks";
import { spacing } from "@/theme";

import { Draggable } from "../drag/Draggable";
import { openTask } from "../open-task";

/** With less width for each unit of text scale, the Find Time button is an icon. */
const MIN_WIDTH_FOR_LABEL = 350;

const UnscheduledRow = memo(function UnscheduledRow({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const { toggleCompletion } = useTaskActions();
  const { width, fontScale } = useWindowDimensions();
  const task = useTask(taskId);
  if (task === undefined) return null;

  const isDone = task.completedAt !== null;
  const findTimeLabel = t("timeline.findTimeFor", { title: task.title });
  const openFindTime = (): void => openSheet({ kind: "findTime", taskId });
  const findTimeButton =
    Math.min(width, 400) / fontScale >= MIN_WIDTH_FOR_LABEL ? (
      <Button
        label={t("task.action.findTime")}
        accessibilityLabel={findTimeLabel}
        variant="secondary"
        isCompact
        onPress={openFindTime}
      />
    ) : (
      <IconButton
        icon="time-outline"
        color="primary"
        label={findTimeLabel}
        onPress={openFindTime}
      />
    );

  return (
    <CollapsingRow isCollapsed={isDone}>
      <View style={styles.row}>
        <Draggable taskId={taskId} mode="schedule" isDisabled={isDone}>
          <TaskCard
            task={task}
            accessory={findTimeButton}
            accessibilityActions={[{ name: "schedule", label: t("timeline.action.schedule") }]}
            onAccessibilityAction={openFindTime}
            onPress={() => openTask(taskId)}
            onToggleCompletion={() => void toggleCompletion(task)}
          />
        </Draggable>
      </View>
    </CollapsingRow>
  );
});

export function UnscheduledList({ tasks }: { tasks: readonly Task[] }): ReactNode {
  return (
    <FlatList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item }) => <UnscheduledRow taskId={item.id} />}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
      scrollsToTop={false}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.md },
  row: { paddingBottom: spacing.sm },
});
