import { useEffect, useEffectEvent, useState } from "react";
import { useWatch, type Control } from "react-hook-form";
import { AppState } from "react-native";

import { pickChangedFields } from "@/domain/task/edit-task";
import type { Task } from "@/domain/task/task";
import { useRuntime } from "@/hooks/use-runtime";
import { useTaskForm } from "@/hooks/use-task-form";
import { useWriteGuard } from "@/hooks/use-write-guard";
import { pickFormValues, pickValidValues, type TaskFormValues } from "@/lib/tasks/task-form-values";

const SAVE_DELAY_MS = 400;

type AutosavedForm = {
  control: Control<TaskFormValues>;
  hasUnsavedEdits: boolean;
  /** Saves the valid edits now. Resolves with true when no edit is left unsaved. */
  saveEdits: () => Promise<boolean>;
};

/** The title is stored trimmed, so a space at its end is not yet an edit. */
function findEdits(task: TaskFormValues, values: TaskFormValues): Partial<TaskFormValues> {
  return pickChangedFields(task, { ...values, title: values.title.trim() });
}

/**
 * A form that saves its changed fields shortly after each edit. A change from elsewhere, such as a
 * sync, replaces the fields that the user has not edited.
 */
export function useAutosavedForm(task: Task): AutosavedForm {
  const { tasks } = useRuntime();
  const guardWrite = useWriteGuard();
  // The version of the task that the form's unedited fields come from.
  const [baseTask, setBaseTask] = useState(task);
  const { control, getValues, setValues } = useTaskForm(pickFormValues(task));
  const values = useWatch({ control, compute: (current: TaskFormValues) => current });
  const hasUnsavedEdits = Object.keys(findEdits(baseTask, values)).length > 0;

  const saveEdits = async (): Promise<boolean> => {
    const edits = findEdits(baseTask, getValues());
    const changes = pickValidValues(edits);
    const isWritten = await guardWrite(() => tasks.editTasks([{ id: task.id, changes }]));
    return isWritten && Object.keys(changes).length === Object.keys(edits).length;
  };
  const handleAutosave = useEffectEvent(saveEdits);

  const handleTaskChange = useEffectEvent(() => {
    const currentTask = tasks.getTask(task.id);
    if (currentTask === undefined || currentTask === baseTask) return;
    const edits = findEdits(baseTask, getValues());
    const externalChanges = Object.entries(
      pickChangedFields(baseTask, pickFormValues(currentTask)),
    );
    setValues(Object.fromEntries(externalChanges.filter(([name]) => !(name in edits))));
    setBaseTask(currentTask);
  });

  useEffect(() => tasks.subscribe(() => handleTaskChange()), [tasks]);

  useEffect(() => {
    if (!hasUnsavedEdits) return;
    const timeout = setTimeout(() => void handleAutosave(), SAVE_DELAY_MS);
    const subscription = AppState.addEventListener("change", () => void handleAutosave());
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [hasUnsavedEdits, values]);

  return { control, hasUnsavedEdits, saveEdits };
}
