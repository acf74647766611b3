import { getTaskTime, SNOOZE_DURATION_MIN } from "@/domain/reminders/get-expected-reminders";
import { addMinutes } from "@/domain/time/interval";
import type { Runtime } from "@/lib/runtime/runtime";
import type { NotificationResponse, Notifications } from "@/lib/services/notifications";

import { getNotificationTaskId } from "./notification-id";
import { reconcileReminders } from "./reconcile-reminders";

function findTaskTime({ tasks }: Runtime, taskId: string): string | null {
  const task = tasks.getTask(taskId);
  return task ? getTaskTime(task) : null;
}

function snoozeTask(runtime: Runtime, taskId: string, taskTime: string): Promise<void> {
  const until = addMinutes(runtime.services.getNow(), SNOOZE_DURATION_MIN).toISOString();
  return runtime.reminders.settings.update((settings) => {
    const currentSnoozes = Object.entries(settings.snoozesByTaskId).filter(
      ([id, snooze]) => snooze.taskTime === findTaskTime(runtime, id),
    );
    return {
      ...settings,
      snoozesByTaskId: { ...Object.fromEntries(currentSnoozes), [taskId]: { taskTime, until } },
    };
  });
}

/** Needs no screen. Rejects when a write fails. */
async function handleNotificationResponse(
  runtime: Runtime,
  { notificationId, action }: NotificationResponse,
): Promise<void> {
  const taskId = getNotificationTaskId(notificationId);
  if (action === "open") return runtime.reminders.tappedTaskId.set(taskId);

  const taskTime = findTaskTime(runtime, taskId);
  if (taskTime !== null && action === "snooze") await snoozeTask(runtime, taskId, taskTime);
  if (taskTime !== null && action === "complete") {
    const completedAt = runtime.services.getNow().toISOString();
    await runtime.tasks.editTasks([{ id: taskId, changes: { completedAt } }]);
  }
  await reconcileReminders(runtime);
}

export function registerNotificationHandler(
  notifications: Notifications,
  getRuntime: () => Promise<Runtime>,
): void {
  notifications.setResponseHandler(async (response) =>
    handleNotificationResponse(await getRuntime(), response),
  );
}
