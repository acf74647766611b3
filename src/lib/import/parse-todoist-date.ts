import { parseTaskText } from "@/domain/suggestions/parse-task-text";
import type { TaskSuggestion } from "@/domain/suggestions/suggestion";
import type { Recurrence } from "@/domain/task/task";
import { addDays, toInstant, toLocalDate } from "@/domain/time/local-date";

import { parseTimestamp, type Timestamp } from "./parse-timestamp";

const MAX_DATE_LENGTH = 100;
/** A date without a year that passed this recently is overdue, and not in the next year. */
const OVERDUE_DAY_COUNT = 90;

const WEEK_WORD = /week|other|fortnight|woche|semaine|semana/i;

export type TodoistDate = Timestamp & { recurrence: Recurrence | null };

/** A phrase such as "every Monday, Friday" is partly recognized, and its part would be a wrong date. */
function isFullyRecognized(text: string, { phrases }: TaskSuggestion): boolean {
  const remainder = phrases
    .filter(({ kind }) => kind === "date" || kind === "time" || kind === "recurrence")
    .reduceRight((rest, { start, end }) => rest.slice(0, start) + rest.slice(end), text);
  return !/[\p{L}\p{N}]/u.test(remainder);
}

/** Reads Todoist's free-text date in `language`. Null unless every word is understood. */
export function parseTodoistDate(cell: string, language: string, now: Date): TodoistDate | null {
  const timestamp = parseTimestamp(cell);
  if (timestamp !== null) return { ...timestamp, recurrence: null };
  if (cell.length > MAX_DATE_LENGTH) return null;

  // "every! day" repeats from the completion, which is the nearest to Fernday's own rule.
  const text = cell.replace("!", "").replace("@", " ");
  const today = toLocalDate(now);
  // From the start of the day, so that "every day at 8" keeps today's occurrence.
  const parseOn = (date: string): TaskSuggestion =>
    parseTaskText(text, { now: toInstant(date), locale: language || "en" });
  const suggestion = parseOn(today);
  const { dueDate, startTime: time, recurrence } = suggestion;
  if (dueDate === null || parseTimestamp(dueDate) === null) return null;
  if (!isFullyRecognized(text, suggestion)) return null;
  // In Todoist "every 3rd Friday" is a day of the month, and not an interval of weeks.
  const hasWeekInterval = recurrence?.frequency === "weekly" && recurrence.interval > 1;
  if (hasWeekInterval && !WEEK_WORD.test(text)) return null;

  const earlierDate = recurrence ? null : parseOn(addDays(today, -OVERDUE_DAY_COUNT)).dueDate;
  const isSameDayOfYear = earlierDate?.endsWith(dueDate.slice("YYYY".length));
  const date = earlierDate && isSameDayOfYear ? earlierDate : dueDate;
  return { date, time, instant: null, recurrence };
}
