import { useState, type ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { layoutStyles } from "@/components/layout-styles";
import { SegmentedPicker } from "@/components/SegmentedPicker";
import { StackScreen } from "@/components/StackScreen";
import { showMessage } from "@/hooks/message-store";
import { useDeviceLocale } from "@/hooks/use-locale";
import { useRecognitionLocale } from "@/hooks/use-recognition-locale";
import { useServices } from "@/hooks/use-runtime";
import { useSettings } from "@/hooks/use-settings";
import { useTaskForm } from "@/hooks/use-task-form";
import { buildReview, type Capture, type ReviewCandidate } from "@/lib/capture/build-review";
import { buildFormValues, taskFormSchema } from "@/lib/tasks/task-form-values";

import { CandidateEditor } from "./CandidateEditor";
import { CANDIDATE_PAGE_SIZE, CandidateList } from "./CandidateList";
import { CaptureSummary } from "./CaptureSummary";
import { SingleTaskReview } from "./SingleTaskReview";
import { useReviewExits, type NextStep } from "./use-review-exits";

export function ReviewScreen({ capture }: { capture: Capture }): ReactNode {
  const { t } = useTranslation();
  const { getNow, createId } = useServices();
  const { removePhrasesFromTitle } = useSettings();
  const { languageTag } = useDeviceLocale();
  const recognitionLocale = useRecognitionLocale();
  const isRecognized = capture.source === "voice" || capture.source === "scan";
  const [review] = useState(() =>
    buildReview(capture, {
      now: getNow(),
      locale: isRecognized ? recognitionLocale : languageTag,
      createId,
    }),
  );
  const { suggestion } = review;

  const form = useTaskForm({
    ...buildFormValues(suggestion, capture.presetFields),
    title: removePhrasesFromTitle ? suggestion.titleWithoutPhrases : suggestion.title,
  });
  const { isDirty } = useFormState({ control: form.control });
  const [mode, setMode] = useState(review.initialMode);
  const [candidates, setCandidates] = useState(review.candidates);
  // Held here, because the list unmounts while a candidate is edited.
  const [visibleCount, setVisibleCount] = useState(CANDIDATE_PAGE_SIZE);
  const [editedCandidate, setEditedCandidate] = useState<ReviewCandidate | null>(null);
  const checkedCandidates = candidates.filter((candidate) => candidate.isChecked);
  const taskCount = mode === "single" ? 1 : checkedCandidates.length;

  const { saveDrafts, discardCapture } = useReviewExits(capture, {
    hasEdits: isDirty || candidates !== review.candidates,
    isEditingCandidate: editedCandidate !== null,
  });

  const updateCandidate = (id: string, changes: Partial<ReviewCandidate>): void =>
    setCandidates((current) =>
      current.map((candidate) => (candidate.id === id ? { ...candidate, ...changes } : candidate)),
    );

  const save = async (nextStep: NextStep): Promise<void> => {
    if (mode === "single") {
      return form.handleSubmit(
        (values) => saveDrafts([{ id: review.singleTaskId, ...values }], nextStep),
        () => showMessage({ text: t("task.form.fixErrors") }),
      )();
    }
    const invalidCandidate = checkedCandidates.find(
      ({ values }) => !taskFormSchema.safeParse(values).success,
    );
    if (invalidCandidate) return setEditedCandidate(invalidCandidate);
    return saveDrafts(
      checkedCandidates.map(({ id, values }) => ({ id, ...values })),
      nextStep,
    );
  };

  if (editedCandidate !== null) {
    return (
      <CandidateEditor
        candidate={editedCandidate}
        onConfirm={(values) => updateCandidate(editedCandidate.id, { values, isChecked: true })}
        onClose={() => setEditedCandidate(null)}
      />
    );
  }

  return (
    <StackScreen
      title={t("review.title")}
      action={
        <Button
          label={t("common.discard")}
          variant="destructive"
          isCompact
          maxFontScale={1.4}
          onPress={() => void discardCapture()}
        />
      }
      footer={
        <>
          <Button
            label={
              mode === "single" ? t("review.save") : t("review.saveCount", { count: taskCount })
            }
            variant="secondary"
            isDisabled={taskCount === 0}
            onPress={() => void save("none")}
            style={layoutStyles.secondaryButton}
          />
          <Button
            label={t("review.saveAndFindTime")}
            isDisabled={taskCount === 0}
            onPress={() => void save("findTime")}
            style={layoutStyles.primaryButton}
          />
        </>
      }
    >
      <CaptureSummary capture={capture} taskCount={taskCount} />
      {candidates.length > 0 && (
        <SegmentedPicker
          options={[
            { value: "single", label: t("review.oneTask") },
            { value: "several", label: t("review.tasksFound", { count: candidates.length }) },
          ]}
          value={mode}
          onChange={setMode}
        />
      )}
      {mode === "single" ? (
        <SingleTaskReview form={form} review={review} />
      ) : (
        <CandidateList
          candidates={candidates}
          visibleCount={visibleCount}
          onShowMore={() => setVisibleCount(visibleCount + CANDIDATE_PAGE_SIZE)}
          onToggle={({ id, isChecked }) => updateCandidate(id, { isChecked: !isChecked })}
          onEdit={setEditedCandidate}
        />
      )}
    </StackScreen>
  );
}
