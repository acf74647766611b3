import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Task } from "@/domain/task/task";
import { useIsSyncTurnedOn } from "@/hooks/use-is-sync-turned-on";
import type { ColorName } from "@/theme";

import { Icon, type IconName } from "./Icon";

type TaskMark = { icon: IconName; color: ColorName; label: string };

export const SYNC_PROBLEM_MARKS = {
  conflict: {
    icon: "git-compare-outline",
    color: "priorityHigh",
    labelKey: "task.syncState.conflict",
  },
  rejection: { icon: "alert-circle-outline", color: "error", labelKey: "sync.rejection.mark" },
} as const;

export function getSyncProblem(task: Task): keyof typeof SYNC_PROBLEM_MARKS | null {
  if (task.rejectionMessage !== undefined) return "rejection";
  return task.conflictText === undefined ? null : "conflict";
}

/** The small signs on a task. The caller adds each `label` to its own accessibility label. */
export function useTaskMarks(task: Task): TaskMark[] {
  const { t } = useTranslation();
  // Without sync every task stays pending, and a mark on each would say nothing.
  const isSyncTurnedOn = useIsSyncTurnedOn();
  const marks: TaskMark[] = [];
  const syncProblem = getSyncProblem(task);
  if (syncProblem !== null) {
    const { icon, color, labelKey } = SYNC_PROBLEM_MARKS[syncProblem];
    marks.push({ icon, color, label: t(labelKey) });
  } else if (isSyncTurnedOn && task.syncState === "pending") {
    const label = t("task.syncState.pending");
    marks.push({ icon: "cloud-upload-outline", color: "textSecondary", label });
  }
  if (task.recurrence !== null) {
    marks.push({ icon: "repeat", color: "textSecondary", label: t("task.repeats") });
  }
  if (task.priority === "low") {
    marks.push({ icon: "arrow-down", color: "priorityLow", label: t("task.priorityLabel.low") });
  }
  if (task.priority === "high") {
    marks.push({ icon: "flag", color: "priorityHigh", label: t("task.priorityLabel.high") });
  }
  return marks;
}

export function TaskMarks({ marks }: { marks: readonly TaskMark[] }): ReactNode {
  if (marks.length === 0) return null;
  return (
    <View style={styles.marks}>
      {marks.map(({ icon, color }) => (
        <Icon key={icon} name={icon} size={15} color={color} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: "row", alignItems: "center", gap: 6 },
});
