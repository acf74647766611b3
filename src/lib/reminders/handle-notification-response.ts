import { getTaskTime, SNOOZE_DURATION_MIN } from "@/domain/reminders/get-expected-reminders";
import { addMinutes } from "@/domain/time/interval";
import { runBackgroundRefresh } from "@/lib/background/run-background-refresh";
import type { Runtime } from "@/lib/runtime/runtime";
import type { NotificationResponse, Notifications } from "@/lib/services/notifications";
import { applyCommand } from "@/lib/shared-store/apply-command";
import { refreshSharedStore } from "@/lib/shared-store/refresh-shared-store";

import { getNotificationTaskId } from "./notification-id";

function findTaskTime({ tasks }: Runtime, taskId: string): string | null {
  const task = tasks.getTask(taskId);
  return task ? getTaskTime(task) : null;
}

async function snoozeTask(runtime: Runtime, taskId: string): Promise<void> {
  const taskTime = findTaskTime(runtime, taskId);
  if (taskTime === null) return;
  const until = addMinutes(runtime.services.getNow(), SNOOZE_DURATION_MIN).toISOString();
  await runtime.reminders.settings.update((settings) => {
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

  // A widget may have completed the task earlier. If this fails, its command stays queued.
  await refreshSharedStore(runtime).catch(() => undefined);
  if (action === "snooze") {
    await snoozeTask(runtime, taskId);
  } else {
    const requestedAt = runtime.services.getNow().toISOString();
    await applyCommand(runtime, { type: "completeTask", taskId, requestedAt });
  }
  await runBackgroundRefresh(runtime);
}

export function registerNotificationHandler(
  notifications: Notifications,
  getRuntime: () => Promise<Runtime>,
): void {
  notifications.setResponseHandler(async (response) =>
    handleNotificationResponse(await getRuntime(), response),
  );
}
