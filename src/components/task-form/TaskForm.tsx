import type { ReactNode } from "react";
import { Controller, useWatch, type Control } from "react-hook-form";

import type { TaskFormValues } from "@/lib/tasks/task-form-values";

import { Card } from "../Card";
import { DueDateRow } from "./DueDateRow";
import { DurationRow } from "./DurationRow";
import { PriorityRow } from "./PriorityRow";
import { TaskTextFields } from "./TaskTextFields";
import { TimeRow } from "./TimeRow";

type TaskFormProps = {
  control: Control<TaskFormValues>;
  /** The saved task that is being edited, so that its own block is not reported as an overlap. */
  taskId?: string;
  /** Shown above the title. */
  header?: ReactNode;
  /** A row below the notes. */
  textOption?: ReactNode;
};

export function TaskForm({ control, taskId, header, textOption }: TaskFormProps): ReactNode {
  const [dueDate, durationMin] = useWatch({ control, name: ["dueDate", "durationMin"] });
  return (
    <>
      <Card hasDividers>
        <TaskTextFields control={control} header={header} />
        {textOption}
      </Card>
      <Card hasDividers>
        <Controller
          control={control}
          name="dueDate"
          render={({ field }) => <DueDateRow dueDate={field.value} onChange={field.onChange} />}
        />
        <Controller
          control={control}
          name="scheduledStart"
          render={({ field }) => (
            <TimeRow
              taskId={taskId}
              scheduledStart={field.value}
              durationMin={durationMin}
              dueDate={dueDate}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="durationMin"
          render={({ field }) => (
            <DurationRow durationMin={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="priority"
          render={({ field }) => <PriorityRow priority={field.value} onChange={field.onChange} />}
        />
      </Card>
    </>
  );
}
