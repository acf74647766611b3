import { v5 as createUuidV5 } from "uuid";

import type { Reminder } from "@/domain/reminders/get-expected-reminders";
import type { DeviceLocale } from "@/lib/services/device-locale";

const SEPARATOR = "_";

function hashValues({ taskId }: Reminder, values: unknown[]): string {
  return createUuidV5(JSON.stringify(values), taskId);
}

/** The start of the id, which stays when only the notification's text changes. */
export function getNotificationIdPrefix(reminder: Reminder): string {
  const { taskId, fireAt, scheduledStart, dueDate } = reminder;
  return taskId + SEPARATOR + hashValues(reminder, [fireAt, scheduledStart ?? dueDate]);
}

/** The task's id, a hash of the notification's time, and a hash of all that decides its text. */
export function getNotificationId(reminder: Reminder, locale: DeviceLocale): string {
  const textHash = hashValues(reminder, [reminder, locale, reminder.fireAt.getTimezoneOffset()]);
  return getNotificationIdPrefix(reminder) + SEPARATOR + textHash;
}

export function getNotificationTaskId(notificationId: string): string {
  const [taskId = ""] = notificationId.split(SEPARATOR);
  return taskId;
}
