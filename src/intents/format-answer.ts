import { FREE_LIMIT } from "@/domain/allowance/allowance";
import { toLocalDate } from "@/domain/time/local-date";
import { createI18n } from "@/i18n/create-i18n";
import { createFormatters } from "@/i18n/formatters";
import type { AddTaskOutcome } from "@/lib/assistant/plan-add-task";
import type { ScheduleTaskOutcome } from "@/lib/assistant/plan-schedule-task";
import type { DeviceLocale } from "@/lib/services/device-locale";

/** The sentence that the assistant shows and speaks. */
export function formatAnswer(
  outcome: AddTaskOutcome | ScheduleTaskOutcome,
  locale: DeviceLocale,
  now: Date,
): string {
  const { t } = createI18n(locale.languageTag);
  const { formatRelativeDate, formatRelativeTime } = createFormatters(locale, t);
  const today = toLocalDate(now);

  switch (outcome.status) {
    case "added": {
      const { title, dueDate, scheduledStart } = outcome.command.fields;
      if (scheduledStart !== null) {
        const time = formatRelativeTime(new Date(scheduledStart), today);
        return t("assistant.answer.addedWithTime", { title, time });
      }
      if (dueDate === null) return t("assistant.answer.added", { title });
      const date = formatRelativeDate(dueDate, today);
      return t("assistant.answer.addedWithDate", { title, date });
    }
    case "scheduled": {
      const time = formatRelativeTime(new Date(outcome.command.scheduledStart), today);
      return t("assistant.answer.scheduled", { title: outcome.title, time });
    }
    case "noMatch":
      return t("assistant.answer.noMatch", { title: outcome.title });
    case "limitReached":
      return t("assistant.answer.limitReached", { limit: FREE_LIMIT });
    case "noFreeBlock":
      return t("findTime.noSlot");
    default:
      return t(`assistant.answer.${outcome.status}`);
  }
}
