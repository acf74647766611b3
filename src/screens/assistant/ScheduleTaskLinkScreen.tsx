import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { StackScreen } from "@/components/StackScreen";
import { MAX_TITLE_LENGTH } from "@/domain/task/task";
import { isTaskActive } from "@/domain/task/task-status";
import { truncateText } from "@/domain/task/task-text";
import { openSheet } from "@/hooks/sheet-store";
import { useNow } from "@/hooks/use-now";
import { useTasks } from "@/hooks/use-tasks";
import { findMatchingTask } from "@/lib/assistant/match-task";

import { TodayRedirect } from "./TodayRedirect";

/** Opens Find Time for the task that matches `title`. Its first slot is then one tap away. */
export function ScheduleTaskLinkScreen({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const activeTasks = useTasks().filter(isTaskActive);
  const task = findMatchingTask(activeTasks, title, useNow());

  if (task !== undefined) {
    return <TodayRedirect onArrive={() => openSheet({ kind: "findTime", taskId: task.id })} />;
  }
  const texts =
    title === ""
      ? { title: t("assistant.missingTitle.title"), message: t("assistant.missingTitle.message") }
      : {
          title: t("assistant.answer.noMatch", { title: truncateText(title, MAX_TITLE_LENGTH) }),
          message: t("assistant.noMatchMessage"),
        };
  return (
    <StackScreen title={t("assistant.intent.scheduleTask")}>
      <EmptyState icon="search-outline" {...texts}>
        <Button label={t("assistant.showTasks")} onPress={() => router.dismissTo("/tasks")} />
      </EmptyState>
    </StackScreen>
  );
}
