import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { layoutStyles } from "@/components/layout-styles";
import { ListRow } from "@/components/ListRow";
import { NotFoundScreen } from "@/components/NotFoundScreen";
import { Section } from "@/components/Section";
import { StackScreen } from "@/components/StackScreen";
import { TaskForm } from "@/components/task-form/TaskForm";
import type { Task } from "@/domain/task/task";
import { navigateBack } from "@/hooks/navigate-back";
import { openSheet } from "@/hooks/sheet-store";
import { useConfirm, useConfirmDiscardEdits } from "@/hooks/use-confirm";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useTask } from "@/hooks/use-tasks";
import { ConflictNotice } from "@/screens/sync/ConflictNotice";

import { TaskStatusLine } from "./TaskStatusLine";
import { useAutosavedForm } from "./use-autosaved-form";

export function TaskDetailScreen({ taskId }: { taskId: string }): ReactNode {
  const { t } = useTranslation();
  const task = useTask(taskId);
  // After Delete the form stays while the screen slides away.
  const [isDeletingHere, setIsDeletingHere] = useState(false);

  if (task === undefined || (task.deletedAt !== null && !isDeletingHere)) {
    return (
      <NotFoundScreen
        title={t("taskDetail.missing.title")}
        message={t("taskDetail.missing.message")}
      />
    );
  }
  return <TaskDetail task={task} onDelete={() => setIsDeletingHere(true)} />;
}

function TaskDetail({ task, onDelete }: { task: Task; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const confirmDiscardEdits = useConfirmDiscardEdits();
  const { toggleCompletion, deleteTask, unscheduleTask } = useTaskActions();
  const { control, hasUnsavedEdits, saveEdits, discardEdits } = useAutosavedForm(task);
  const isDone = task.completedAt !== null;

  useLeaveGuard(
    hasUnsavedEdits && task.deletedAt === null,
    async () => (await saveEdits()) || confirmDiscardEdits(),
  );

  // Each action saves the form first, so that it works on what the user sees.
  const handleToggleCompletion = async (): Promise<void> => {
    await saveEdits();
    if ((await toggleCompletion(task)) && !isDone) navigateBack();
  };

  const handleFindTime = async (): Promise<void> => {
    await saveEdits();
    openSheet({ kind: "findTime", taskId: task.id });
  };

  const handleUnschedule = async (): Promise<void> => {
    await saveEdits();
    await unscheduleTask(task);
  };

  const handleDelete = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: t("taskDetail.deleteTitle"),
      message: t("taskDetail.deleteMessage"),
      confirmLabel: t("task.action.delete"),
    });
    if (!isConfirmed) return;
    onDelete();
    if (await deleteTask(task)) navigateBack();
  };

  return (
    <StackScreen
      title={t("taskDetail.title")}
      footer={
        <>
          {!isDone && (
            <Button
              label={t("task.action.findTime")}
              variant="secondary"
              onPress={() => void handleFindTime()}
              style={layoutStyles.secondaryButton}
            />
          )}
          <Button
            label={isDone ? t("task.action.reopen") : t("task.action.complete")}
            icon={isDone ? "arrow-undo-outline" : "checkmark"}
            variant={isDone ? "secondary" : "primary"}
            onPress={() => void handleToggleCompletion()}
            style={layoutStyles.primaryButton}
          />
        </>
      }
    >
      <ConflictNotice task={task} onRestore={discardEdits} />
      <TaskForm control={control} taskId={task.id} header={<TaskStatusLine task={task} />} />
      <Section>
        {task.scheduledStart !== null && !isDone && (
          <ListRow
            icon="remove-circle-outline"
            label={t("task.action.unschedule")}
            onPress={() => void handleUnschedule()}
          />
        )}
        <ListRow
          icon="trash-outline"
          label={t("taskDetail.delete")}
          isDestructive
          onPress={() => void handleDelete()}
        />
      </Section>
    </StackScreen>
  );
}
