import { useTranslation } from "react-i18next";
import { create } from "zustand";

import type { TaskEdit } from "@/domain/task/apply-task-edits";
import type { Task, TaskFields } from "@/domain/task/task";
import { toLocalDate } from "@/domain/time/local-date";

import { showMessage } from "./message-store";
import { useFormatters } from "./use-locale";
import { useRuntime } from "./use-runtime";
import { freezeListedTasks } from "./use-tasks";
import { useWriteGuard } from "./use-write-guard";

const DOUBLE_TAP_INTERVAL_MS = 500;

const useLastToggleStore = create(() => ({ taskId: "", timeMs: 0 }));

/** Records a toggle of `taskId`, and returns false if it is the second tap of a double tap. */
function registerToggle(taskId: string, timeMs: number): boolean {
  const lastToggle = useLastToggleStore.getState();
  const elapsedMs = Math.abs(timeMs - lastToggle.timeMs);
  if (lastToggle.taskId === taskId && elapsedMs < DOUBLE_TAP_INTERVAL_MS) return false;
  useLastToggleStore.setState({ taskId, timeMs });
  return true;
}

/** Each action shows a message with Undo. It resolves with false when nothing was written. */
type TaskActions = {
  applyEdits: (edits: readonly TaskEdit[], messageText: string) => Promise<boolean>;
  toggleCompletion: (task: Task) => Promise<boolean>;
  deleteTask: (task: Task) => Promise<boolean>;
  scheduleTask: (task: Task, start: Date) => Promise<boolean>;
  unscheduleTask: (task: Task) => Promise<boolean>;
};

export function useTaskActions(): TaskActions {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { tasks, services } = useRuntime();
  const guardWrite = useWriteGuard();

  const applyEdits: TaskActions["applyEdits"] = (edits, messageText) =>
    guardWrite(async () => {
      const undo = await tasks.editTasks(edits);
      showMessage({
        text: messageText,
        action: { label: t("common.undo"), onPress: () => void guardWrite(undo) },
      });
    });

  const applyEdit = (task: Task, changes: Partial<TaskFields>, text: string): Promise<boolean> =>
    applyEdits([{ id: task.id, changes }], text);

  return {
    applyEdits,
    toggleCompletion: async (task) => {
      const now = services.getNow();
      // Reopening clears the start time, which the Undo of a double tap could not bring back.
      if (!registerToggle(task.id, now.getTime())) return false;
      if (task.completedAt !== null) {
        const changes = { completedAt: null, scheduledStart: null };
        return applyEdit(task, changes, t("task.message.reopened"));
      }
      services.playHaptic("complete");
      freezeListedTasks(tasks.getSnapshot());
      return applyEdit(task, { completedAt: now.toISOString() }, t("task.message.completed"));
    },
    deleteTask: (task) =>
      applyEdit(task, { deletedAt: services.getNow().toISOString() }, t("task.message.deleted")),
    scheduleTask: (task, start) => {
      const time = formatRelativeTime(start, toLocalDate(services.getNow()));
      const changes = { scheduledStart: start.toISOString() };
      return applyEdit(task, changes, t("task.message.scheduled", { time }));
    },
    unscheduleTask: (task) =>
      applyEdit(task, { scheduledStart: null }, t("task.message.unscheduled")),
  };
}
