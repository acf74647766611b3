import { useEffect, useEffectEvent, useLayoutEffect, useState } from "react";
import type { Control } from "react-hook-form";
import { AppState } from "react-native";

import { pickChangedFields } from "@/domain/task/edit-task";
import type { Task } from "@/domain/task/task";
import { useRuntime } from "@/hooks/use-runtime";
import { useTaskForm } from "@/hooks/use-task-form";
import { useWriteGuard } from "@/hooks/use-write-guard";
import { pickFormValues, pickValidValues, type TaskFormValues } from "@/lib/tasks/task-form-values";

const SAVE_DELAY_MS = 400;

type Edits = Partial<TaskFormValues>;

type AutosavedForm = {
  control: Control<TaskFormValues>;
  hasUnsavedEdits: boolean;
  /** Saves the valid edits now. Resolves with true when no edit is left unsaved. */
  saveEdits: () => Promise<boolean>;
  /** Drops the unsaved edits of the fields in `values`, which are being saved another way. */
  discardEdits: (values: Edits) => void;
};

/** The title is stored trimmed, so a space that the user has just typed is not a difference. */
function trimTitle(values: TaskFormValues): TaskFormValues {
  return { ...values, title: values.title.trim() };
}

function omitFields(values: Edits, omittedValues: Edits): Edits {
  return Object.fromEntries(Object.entries(values).filter(([name]) => !(name in omittedValues)));
}

/**
 * A form that saves each field shortly after the user edits it. A field without an unsaved edit
 * shows the stored task, so it follows a change from elsewhere, such as a sync.
 */
export function useAutosavedForm(task: Task): AutosavedForm {
  const { tasks } = useRuntime();
  const guardWrite = useWriteGuard();
  const { control, getValues, setValues, subscribe } = useTaskForm(pickFormValues(task));
  const [edits, setEdits] = useState<Edits>({});
  const hasUnsavedEdits = Object.keys(edits).length > 0;

  const saveEdits = async (): Promise<boolean> => {
    const changes = pickValidValues(edits);
    if (Object.keys(changes).length === 0) return !hasUnsavedEdits;
    if (!(await guardWrite(() => tasks.editTasks([{ id: task.id, changes }])))) return false;
    // After an edit during the write, the fields stay unsaved until the write that follows it.
    setEdits((currentEdits) =>
      currentEdits === edits ? omitFields(edits, changes) : currentEdits,
    );
    return Object.keys(changes).length === Object.keys(edits).length;
  };
  const handleAutosave = useEffectEvent(saveEdits);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ type, name, values }) => {
          if (type !== "change" || name === undefined) return;
          const value = trimTitle(values)[name as keyof TaskFormValues];
          setEdits((currentEdits) => ({ ...currentEdits, [name]: value }));
        },
      }),
    [subscribe],
  );

  // A passive effect could run after the next keystroke, and overwrite it.
  useLayoutEffect(() => {
    const differences = pickChangedFields(trimTitle(getValues()), pickFormValues(task));
    const values = omitFields(differences, edits);
    if (Object.keys(values).length > 0) setValues(values, { shouldValidate: true });
  }, [task, edits, getValues, setValues]);

  useEffect(() => {
    if (!hasUnsavedEdits) return;
    const timeout = setTimeout(() => void handleAutosave(), SAVE_DELAY_MS);
    const subscription = AppState.addEventListener("change", () => void handleAutosave());
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [hasUnsavedEdits, edits]);

  return {
    control,
    hasUnsavedEdits,
    saveEdits,
    discardEdits: (values) => setEdits((currentEdits) => omitFields(currentEdits, values)),
  };
}
