import { v5 as createUuidV5 } from "uuid";

import type { Reminder } from "@/domain/reminders/get-expected-reminders";
import type { DeviceLocale } from "@/lib/services/device-locale";

const SEPARATOR = "_";

/** The task's id, then a hash of all that decides the notification's time and text. */
export function getNotificationId(reminder: Reminder, locale: DeviceLocale): string {
  const content = JSON.stringify([reminder, locale, reminder.fireAt.getTimezoneOffset()]);
  return reminder.taskId + SEPARATOR + createUuidV5(content, reminder.taskId);
}

export function getNotificationTaskId(notificationId: string): string {
  const [taskId = ""] = notificationId.split(SEPARATOR);
  return taskId;
}
