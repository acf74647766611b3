import { router, useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { StackScreen } from "@/components/StackScreen";
import { FREE_LIMIT } from "@/domain/allowance/allowance";
import { reviewCapture, startCapture } from "@/hooks/capture-store";
import { useRemainingCaptures } from "@/hooks/use-allowance";
import type { TaskRequest } from "@/lib/assistant/task-request";

function startTyping(): void {
  router.dismissTo("/");
  startCapture({ tab: "type" });
}

/** Opens Review, where saving takes a tap, or says why it cannot. It never writes. */
export function AddTaskLinkScreen({ title, date, duration }: TaskRequest): ReactNode {
  const { t } = useTranslation();
  const isLimitReached = useRemainingCaptures("assistant") === 0;
  const canReview = !isLimitReached && title !== "";

  // On focus, so that a purchase continues to Review once the Paywall has closed.
  useFocusEffect(
    useCallback(() => {
      if (!canReview) return;
      const presetFields = { dueDate: date, durationMin: duration };
      reviewCapture({ source: "assistant", text: title, presetFields }, "replace");
    }, [canReview, title, date, duration]),
  );

  if (canReview) return null;
  return (
    <StackScreen title={t("assistant.intent.addTask")}>
      {isLimitReached ? (
        <EmptyState
          icon="mic-outline"
          tone="warning"
          title={t("assistant.limit.title")}
          message={t("assistant.answer.limitReached", { limit: FREE_LIMIT })}
        >
          <Button
            label={t("assistant.limit.getPro")}
            onPress={() => router.push("/paywall?reason=voice")}
          />
          <Button label={t("widgets.capture.type")} variant="text" onPress={startTyping} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="mic-outline"
          title={t("assistant.missingTitle.title")}
          message={t("assistant.missingTitle.message")}
        >
          <Button label={t("widgets.capture.type")} onPress={startTyping} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
