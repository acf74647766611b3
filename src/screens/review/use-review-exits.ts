import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import type { Task } from "@/domain/task/task";
import { toLocalDate } from "@/domain/time/local-date";
import { returnToCapture } from "@/hooks/capture-store";
import { showMessage } from "@/hooks/message-store";
import { navigateBack } from "@/hooks/navigate-back";
import { selectDate } from "@/hooks/selected-date-store";
import { openSheet } from "@/hooks/sheet-store";
import { useConfirm, useConfirmDiscardEdits } from "@/hooks/use-confirm";
import { useEndCapture } from "@/hooks/use-end-capture";
import { useLeaveGuard } from "@/hooks/use-leave-guard";
import { useToday } from "@/hooks/use-now";
import { useRuntime } from "@/hooks/use-runtime";
import type { Capture } from "@/lib/capture/build-review";
import { saveCapture } from "@/lib/capture/save-capture";
import type { TaskFormValues } from "@/lib/tasks/task-form-values";

export type NextStep = "none" | "findTime";

type ReviewState = { hasEdits: boolean; isEditingCandidate: boolean };

type ReviewExits = {
  saveDrafts: (drafts: (TaskFormValues & { id: string })[], nextStep: NextStep) => Promise<void>;
  discardCapture: () => Promise<void>;
};

function openFindTime(tasks: readonly Task[]): void {
  const [firstTask] = tasks;
  const taskIds = tasks.filter((task) => task.scheduledStart === null).map((task) => task.id);
  if (firstTask && tasks.length === 1)
    openSheet({ kind: "findTime", taskId: firstTask.id, isNewTask: true });
  else if (taskIds.length > 0) openSheet({ kind: "reshuffle", taskIds });
}

/** The three ways out of Review: saving, discarding, and going back to the capture. */
export function useReviewExits(
  capture: Capture,
  { hasEdits, isEditingCandidate }: ReviewState,
): ReviewExits {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const confirm = useConfirm();
  const confirmDiscardEdits = useConfirmDiscardEdits();
  const endCapture = useEndCapture();
  const hasEndedRef = useRef(false);

  useEffect(() => {
    hasEndedRef.current = false;
    return () => {
      hasEndedRef.current = true;
      returnToCapture(capture);
    };
  }, [capture]);

  // While a candidate is open, its editor handles the back gesture.
  useLeaveGuard(
    hasEdits && !isEditingCandidate,
    async () => hasEndedRef.current || confirmDiscardEdits(),
  );

  const leaveReview = (): void => {
    hasEndedRef.current = true;
    // An assistant's link can open over another capture, which must keep its screens and draft.
    if (capture.source === "assistant") return navigateBack();
    endCapture();
    router.dismissAll();
  };

  const confirmSave = (tasks: readonly Task[]): void => {
    const [firstTask] = tasks;
    const singleTask = tasks.length === 1 ? firstTask : undefined;
    if (singleTask?.scheduledStart) selectDate(toLocalDate(singleTask.scheduledStart), today);
    showMessage({
      text: t("review.saved", { count: tasks.length }),
      action: {
        label: t("task.action.view"),
        onPress: () => router.navigate(singleTask ? `/task/${singleTask.id}` : "/tasks"),
      },
    });
  };

  return {
    saveDrafts: async (drafts, nextStep) => {
      const result = await saveCapture(runtime, { source: capture.source, drafts }).catch(
        () => null,
      );
      // The first tap of a double tap has already left.
      if (hasEndedRef.current) return;
      if (result === null) return showMessage({ text: t("review.saveFailed") });
      if (result.status === "limitReached") {
        const reason = capture.source === "scan" ? "scan" : "voice";
        return router.navigate({ pathname: "/paywall", params: { reason } });
      }
      leaveReview();
      confirmSave(result.tasks);
      if (nextStep === "findTime") openFindTime(result.tasks);
    },
    discardCapture: async () => {
      // One unedited line is quicker to enter again than to confirm.
      const isEasyToRepeat =
        !hasEdits && capture.source !== "scan" && !capture.text.trim().includes("\n");
      const isConfirmed =
        isEasyToRepeat ||
        (await confirm({
          title: t("review.discardTitle"),
          message: t("review.discardMessage"),
          confirmLabel: t("common.discard"),
          cancelLabel: t("common.keepEditing"),
        }));
      if (isConfirmed && !hasEndedRef.current) leaveReview();
    },
  };
}
