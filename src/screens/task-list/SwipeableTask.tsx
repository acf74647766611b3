import { router } from "expo-router";
import { memo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { AppText } from "@/components/AppText";
import { CollapsingRow } from "@/components/CollapsingRow";
import { Icon, type IconName } from "@/components/Icon";
import { TaskCard } from "@/components/TaskCard";
import type { Task } from "@/domain/task/task";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useTask } from "@/hooks/use-tasks";
import { useColors } from "@/hooks/use-theme";
import { radius, spacing } from "@/theme";

const ACTION_WIDTH = 96;

type SwipeableTaskProps = { listedTask: Task; isMissed: boolean };

/** Swiping right completes or reopens the task, and swiping left deletes it. */
export const SwipeableTask = memo(function SwipeableTask({
  listedTask,
  isMissed,
}: SwipeableTaskProps): ReactNode {
  const { t } = useTranslation();
  const { toggleCompletion, deleteTask } = useTaskActions();
  const task = useTask(listedTask.id) ?? listedTask;
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The actions' icons and labels are mounted only during a swipe, which makes each new row cheaper.
  const [isSwiping, setIsSwiping] = useState(false);
  const wasDone = listedTask.completedAt !== null;
  const toggleLabel = wasDone ? t("task.action.reopen") : t("task.action.complete");

  const handleSwipe = async (direction: SwipeDirection): Promise<void> => {
    await (direction === SwipeDirection.RIGHT ? toggleCompletion(task) : deleteTask(task));
    swipeableRef.current?.close();
  };

  return (
    <CollapsingRow isCollapsed={!wasDone && task.completedAt !== null}>
      <Swipeable
        ref={swipeableRef}
        leftThreshold={ACTION_WIDTH}
        rightThreshold={ACTION_WIDTH}
        renderLeftActions={() => (
          <SwipeAction
            edge="left"
            hasContent={isSwiping}
            icon={wasDone ? "arrow-undo" : "checkmark"}
            label={toggleLabel}
          />
        )}
        renderRightActions={() => (
          <SwipeAction
            edge="right"
            hasContent={isSwiping}
            icon="trash-outline"
            label={t("task.action.delete")}
          />
        )}
        onSwipeableOpenStartDrag={() => setIsSwiping(true)}
        onSwipeableClose={() => setIsSwiping(false)}
        onSwipeableWillOpen={(direction) => void handleSwipe(direction)}
        containerStyle={styles.container}
      >
        <TaskCard
          task={task}
          isMissed={isMissed}
          onPress={() => {
            // With a mouse, the release that ends a swipe is a press too.
            if (!isSwiping) router.navigate(`/task/${task.id}`);
          }}
          onToggleCompletion={() => void toggleCompletion(task)}
          accessibilityActions={[
            { name: "toggleCompletion", label: toggleLabel },
            { name: "delete", label: t("task.action.delete") },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            void (nativeEvent.actionName === "delete" ? deleteTask(task) : toggleCompletion(task))
          }
        />
      </Swipeable>
    </CollapsingRow>
  );
});

type SwipeActionProps = {
  edge: "left" | "right";
  icon: IconName;
  label: string;
  hasContent: boolean;
};

function SwipeAction({ edge, icon, label, hasContent }: SwipeActionProps): ReactNode {
  const colors = useColors();
  const backgroundColor = edge === "left" ? colors.primary : colors.error;
  return (
    <View aria-hidden style={[styles.action, styles[edge], { backgroundColor }]}>
      {hasContent && (
        <View style={styles.actionContent}>
          <Icon name={icon} color="onPrimary" />
          <AppText variant="micro" color="onPrimary" isCentered maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.sm, borderRadius: radius.card },
  action: { flex: 1, justifyContent: "center", borderRadius: radius.card },
  left: { alignItems: "flex-start" },
  right: { alignItems: "flex-end" },
  actionContent: { width: ACTION_WIDTH, alignItems: "center", gap: 2 },
});
