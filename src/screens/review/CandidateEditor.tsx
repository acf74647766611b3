import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { HighlightedPhrases } from "@/components/HighlightedPhrases";
import { layoutStyles } from "@/components/layout-styles";
import { StackScreen } from "@/components/StackScreen";
import { TaskForm } from "@/components/task-form/TaskForm";
import { useConfirmDiscardEdits } from "@/hooks/use-confirm";
import { useTaskForm } from "@/hooks/use-task-form";
import type { ReviewCandidate } from "@/lib/capture/build-review";
import type { TaskFormValues } from "@/lib/tasks/task-form-values";

type CandidateEditorProps = {
  candidate: ReviewCandidate;
  onConfirm: (values: TaskFormValues) => void;
  onClose: () => void;
};

/** Takes Review's place while one candidate is edited. Every way out keeps valid edits. */
export function CandidateEditor({
  candidate,
  onConfirm,
  onClose,
}: CandidateEditorProps): ReactNode {
  const { t } = useTranslation();
  const form = useTaskForm(candidate.values);
  const confirmDiscardEdits = useConfirmDiscardEdits();

  const finishEditing = (): void =>
    void form.handleSubmit(
      (values) => {
        onConfirm(values);
        onClose();
      },
      async () => {
        if (await confirmDiscardEdits()) onClose();
      },
    )();

  usePreventRemove(true, finishEditing);

  return (
    <StackScreen
      title={t("review.editTitle")}
      onBack={finishEditing}
      footer={
        <Button
          label={t("common.done")}
          onPress={finishEditing}
          style={layoutStyles.primaryButton}
        />
      }
    >
      <TaskForm
        control={form.control}
        header={
          <AppText variant="caption" color="textSecondary">
            <HighlightedPhrases text={candidate.sourceText} phrases={candidate.phrases} />
          </AppText>
        }
      />
    </StackScreen>
  );
}
