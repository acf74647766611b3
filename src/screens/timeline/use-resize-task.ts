import { useTranslation } from "react-i18next";

import { clampDuration } from "@/domain/task/clamp-duration";
import type { Task } from "@/domain/task/task";
import { useFormatters } from "@/hooks/use-locale";
import { useTaskActions } from "@/hooks/use-task-actions";

/** The returned function sets a duration, clamped to its limits, and offers Undo. */
export function useResizeTask(): (task: Task, durationMin: number) => Promise<boolean> {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { applyEdits } = useTaskActions();
  return (task, requestedMin) => {
    const durationMin = clampDuration(requestedMin);
    return applyEdits(
      [{ id: task.id, changes: { durationMin } }],
      t("timeline.resized", { duration: formatDuration(durationMin) }),
    );
  };
}
