import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ManualTimePicker } from "@/components/ManualTimePicker";
import { Sheet } from "@/components/Sheet";
import { getScheduledInterval, isTaskActive } from "@/domain/task/task-status";
import { toLocalDate } from "@/domain/time/local-date";
import { selectDate } from "@/hooks/selected-date-store";
import { useFormatters } from "@/hooks/use-locale";
import { useNow, useToday } from "@/hooks/use-now";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useTask } from "@/hooks/use-tasks";

import { SlotList } from "./SlotList";

type FindTimeSheetProps = { taskId: string; isNewTask?: boolean; onClose: () => void };

export function FindTimeSheet({ taskId, isNewTask, onClose }: FindTimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormatters();
  const { scheduleTask } = useTaskActions();
  const task = useTask(taskId);
  const now = useNow();
  const today = useToday();
  const isSaving = useRef(false);
  const [isManual, setIsManual] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  if (task === undefined || !isTaskActive(task)) {
    return (
      <Sheet title={t("task.action.findTime")} onClose={onClose}>
        <EmptyState icon="checkmark" title={t("findTime.taskGone")} />
        <Button label={t("common.close")} variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }

  const scheduleAt = async (start: Date): Promise<void> => {
    // A second write would change nothing, and its Undo would replace the one that works.
    if (isSaving.current) return;
    isSaving.current = true;
    const isSaved = await scheduleTask(task, start);
    if (isSaved) {
      if (isNewTask) selectDate(toLocalDate(start), today);
      onClose();
    } else {
      isSaving.current = false;
      setHasSaveFailed(true);
    }
  };

  const block = getScheduledInterval(task);
  const subtitle = [
    task.title,
    formatDuration(task.durationMin),
    task.dueDate !== null && t("task.due", { date: formatRelativeDate(task.dueDate, today) }),
  ];

  return (
    <Sheet
      title={t("task.action.findTime")}
      subtitle={subtitle.filter(Boolean).join(" · ")}
      onClose={onClose}
    >
      {hasSaveFailed && (
        <Banner tone="error" icon="alert-circle-outline" text={t("common.saveFailed")} />
      )}
      {isManual ? (
        <ManualTimePicker
          taskId={task.id}
          durationMin={task.durationMin}
          initialStart={block !== null && block.end > now ? block.start : null}
          defaultDate={task.dueDate}
          onConfirm={(start) => void scheduleAt(start)}
        />
      ) : (
        <SlotList task={task} onSelect={(start) => void scheduleAt(start)} />
      )}
      <Button
        label={isManual ? t("findTime.showSlots") : t("findTime.pickTime")}
        variant="text"
        onPress={() => setIsManual(!isManual)}
      />
    </Sheet>
  );
}
