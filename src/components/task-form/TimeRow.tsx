import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getScheduledInterval } from "@/domain/task/task-status";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import type { TaskFormValues } from "@/lib/tasks/task-form-values";

import { Button } from "../Button";
import { ListRow } from "../ListRow";
import { ManualTimePicker } from "../ManualTimePicker";
import { Sheet } from "../Sheet";

type TimeRowProps = Pick<TaskFormValues, "scheduledStart" | "durationMin" | "dueDate"> & {
  taskId?: string;
  onChange: (scheduledStart: string | null) => void;
};

export function TimeRow({
  taskId,
  scheduledStart,
  durationMin,
  dueDate,
  onChange,
}: TimeRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeInterval } = useFormatters();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const interval = getScheduledInterval({ scheduledStart, durationMin });

  const confirmStart = (start: string | null): void => {
    onChange(start);
    setIsSheetOpen(false);
  };

  return (
    <>
      <ListRow
        icon="time-outline"
        label={t("task.form.time")}
        value={interval ? formatRelativeInterval(interval, today) : t("task.form.notScheduled")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("task.form.time")} onClose={() => setIsSheetOpen(false)}>
          <ManualTimePicker
            taskId={taskId}
            durationMin={durationMin}
            initialStart={interval?.start ?? null}
            defaultDate={dueDate}
            onConfirm={(start) => confirmStart(start.toISOString())}
          />
          {interval && (
            <Button
              label={t("task.action.unschedule")}
              variant="text"
              onPress={() => confirmStart(null)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
