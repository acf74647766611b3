import { useTranslation } from "react-i18next";
import type { AccessibilityProps } from "react-native";

import type { Task } from "@/domain/task/task";
import { addMinutes } from "@/domain/time/interval";
import { openSheet } from "@/hooks/sheet-store";
import { useFormatters } from "@/hooks/use-locale";
import { useTaskActions } from "@/hooks/use-task-actions";

import { useResizeTask } from "../use-resize-task";

const STEP_MIN = 15;

/** What dragging a block does, as actions for the screen reader. */
export function useBlockAccessibility(
  task: Task,
  start: Date,
): Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> {
  const { t } = useTranslation();
  const duration = useFormatters().formatDuration(STEP_MIN);
  const { scheduleTask } = useTaskActions();
  const resizeTask = useResizeTask();
  if (task.completedAt !== null) return {};

  const handlers: Record<string, () => unknown> = {
    earlier: () => scheduleTask(task, addMinutes(start, -STEP_MIN)),
    later: () => scheduleTask(task, addMinutes(start, STEP_MIN)),
    longer: () => resizeTask(task, task.durationMin + STEP_MIN),
    shorter: () => resizeTask(task, task.durationMin - STEP_MIN),
    findTime: () => openSheet({ kind: "findTime", taskId: task.id }),
  };
  return {
    accessibilityActions: [
      { name: "earlier", label: t("timeline.action.earlier", { duration }) },
      { name: "later", label: t("timeline.action.later", { duration }) },
      { name: "longer", label: t("timeline.action.longer", { duration }) },
      { name: "shorter", label: t("timeline.action.shorter", { duration }) },
      { name: "findTime", label: t("task.action.findTime") },
    ],
    onAccessibilityAction: ({ nativeEvent }) => void handlers[nativeEvent.actionName]?.(),
  };
}
