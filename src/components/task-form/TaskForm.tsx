import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";

import { toLocalDate, type LocalDate } from "@/domain/time/local-date";
import { useToday } from "@/hooks/use-now";
import type { TaskFormValues } from "@/lib/tasks/task-form-values";

import { Card } from "../Card";
import { DueDateRow } from "./DueDateRow";
import { DurationRow } from "./DurationRow";
import { PriorityRow } from "./PriorityRow";
import { RepeatRow } from "./RepeatRow";
import { TaskTextFields } from "./TaskTextFields";
import { TimeRow } from "./TimeRow";

type TaskFormProps = {
  control: Control<TaskFormValues>;
  /** The saved task that is being edited. Absent for a task that is not saved yet. */
  taskId?: string;
  /** Shown above the title. */
  header?: ReactNode;
  /** A row below the notes. */
  textOption?: ReactNode;
};

export function TaskForm({ control, taskId, header, textOption }: TaskFormProps): ReactNode {
  const today = useToday();
  const { field: dueDate } = useController({ control, name: "dueDate" });
  const { field: start } = useController({ control, name: "scheduledStart" });
  const { field: recurrence } = useController({ control, name: "recurrence" });
  const { field: duration } = useController({ control, name: "durationMin" });
  const { field: priority } = useController({ control, name: "priority" });

  const handleDueDateChange = (date: LocalDate | null): void => {
    dueDate.onChange(date);
    // A new series starts on its due date. For a saved task, only this occurrence moves.
    if (taskId === undefined && date !== null && recurrence.value !== null) {
      recurrence.onChange({ ...recurrence.value, anchorDate: date });
    }
  };

  return (
    <>
      <Card hasDividers>
        <TaskTextFields control={control} header={header} />
        {textOption}
      </Card>
      <Card hasDividers>
        <DueDateRow dueDate={dueDate.value} onChange={handleDueDateChange} />
        <TimeRow
          taskId={taskId}
          scheduledStart={start.value}
          durationMin={duration.value}
          dueDate={dueDate.value}
          onChange={start.onChange}
        />
        <DurationRow durationMin={duration.value} onChange={duration.onChange} />
        <PriorityRow priority={priority.value} onChange={priority.onChange} />
        <RepeatRow
          recurrence={recurrence.value}
          defaultAnchorDate={dueDate.value ?? (start.value ? toLocalDate(start.value) : today)}
          onChange={recurrence.onChange}
        />
      </Card>
    </>
  );
}
