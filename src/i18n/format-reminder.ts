import type { TFunction } from "i18next";

import type { Reminder } from "@/domain/reminders/get-expected-reminders";
import { getScheduledInterval } from "@/domain/task/task-status";
import { toLocalDate } from "@/domain/time/local-date";

import type { Formatters } from "./formatters";

/** The line below the task's title, worded for the day on which the reminder appears. */
export function formatReminder(reminder: Reminder, t: TFunction, formatters: Formatters): string {
  const fireDate = toLocalDate(reminder.fireAt);
  const interval = getScheduledInterval(reminder);
  if (interval !== null) return formatters.formatRelativeInterval(interval, fireDate);
  const date = formatters.formatRelativeDate(reminder.dueDate ?? fireDate, fireDate);
  return t("task.due", { date });
}
