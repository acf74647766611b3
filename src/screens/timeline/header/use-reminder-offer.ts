import { useTranslation } from "react-i18next";

import type { BannerProps } from "@/components/Banner";
import { isTaskActive } from "@/domain/task/task-status";
import { showMessage } from "@/hooks/message-store";
import { useReminderControls } from "@/hooks/use-reminders";
import { useServices } from "@/hooks/use-runtime";
import { useTasks } from "@/hooks/use-tasks";

/** The offer stands from the first scheduled task until the user answers. */
export function useReminderOffer(): BannerProps | null {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { settings, updateSettings, enableReminders } = useReminderControls();
  const tasks = useTasks();
  if (settings.hasAnsweredOffer) return null;
  if (!tasks.some((task) => task.scheduledStart !== null && isTaskActive(task))) return null;

  const acceptOffer = async (): Promise<void> => {
    if (await enableReminders()) return;
    showMessage({
      text: t("reminders.denied"),
      action: { label: t("common.openSettings"), onPress: () => void openSystemSettings() },
    });
  };

  return {
    tone: "primary",
    icon: "notifications-outline",
    text: t("reminders.offer.text"),
    action: { label: t("reminders.offer.accept"), onPress: () => void acceptOffer() },
    onDismiss: () => void updateSettings({ hasAnsweredOffer: true }),
  };
}
