import { getNextDueDate } from "@/domain/recurrence/get-next-due-date";
import { extractTaskCandidates } from "@/domain/suggestions/extract-task-candidates";
import { parseTaskText } from "@/domain/suggestions/parse-task-text";
import type { ParseContext, TaskSuggestion } from "@/domain/suggestions/suggestion";
import type { Recurrence } from "@/domain/task/task";
import { addDays, toInstant, toLocalDate } from "@/domain/time/local-date";

import { parseTimestamp, type Timestamp } from "./parse-timestamp";

const MAX_DATE_LENGTH = 100;
/** A date without a year that passed this recently is overdue, and not in the next year. */
const OVERDUE_DAY_COUNT = 90;

const WEEK_WORD = /week|other|fortnight|woche|semaine|semana/i;
const FIRST_WORD = /\b(1st|first|1\.|erste|1er|premier|primer)/i;
const START_WORD = /start|from|partir|desde|\b(on|ab|am|le|el)\s/i;
const END_WORD = /until|till|ending|\bbis\b|jusqu|hasta/i;
const DAY_OF_MONTH_RULE = /^every (?=\d\d?(st|nd|rd|th)( at .*)?$)/i;
const YEAR = /\b20\d\d\b/;

export type TodoistDate = Timestamp & { recurrence: Recurrence | null };

/** A phrase such as "every day for 3 weeks" is partly recognized, and its part would be a wrong date. */
function isFullyRecognized(text: string, { phrases }: TaskSuggestion): boolean {
  const remainder = phrases
    .filter(({ kind }) => kind === "date" || kind === "time" || kind === "recurrence")
    .reduceRight((rest, { start, end }) => rest.slice(0, start) + rest.slice(end), text);
  return !/[\p{L}\p{N}]/u.test(remainder);
}

/** Rules that the parser understands word by word, but that mean something else in Todoist. */
function isUnsupportedRule(text: string, { recurrence, phrases }: TaskSuggestion): boolean {
  if (recurrence === null) return false;
  if (END_WORD.test(text)) return true;
  // Unless it is named as the start, a date beside the rule restricts it.
  if (phrases.some(({ kind }) => kind === "date") && !START_WORD.test(text)) return true;
  // "Every 3rd Friday" is a day of the month, and not an interval of weeks.
  const hasOrdinal = recurrence.interval > 1 || FIRST_WORD.test(text);
  return recurrence.frequency === "weekly" && hasOrdinal && !WEEK_WORD.test(text);
}

/** A task has one rule, so the parser reads "every mon, fri" as a date, or as a task for each day. */
function isRuleWithSeveralDays(text: string, context: ParseContext): boolean {
  return extractTaskCandidates(`Task ${text}`, context).some(
    ({ recurrence }) => recurrence !== null,
  );
}

/** Reads Todoist's free-text date in `language`. Null unless every word is understood. */
export function parseTodoistDate(cell: string, language: string, now: Date): TodoistDate | null {
  const timestamp = parseTimestamp(cell);
  if (timestamp !== null) {
    // A spreadsheet writes a plain date with the time 00:00.
    const time = timestamp.time === "00:00" ? null : timestamp.time;
    return { ...timestamp, time, recurrence: null };
  }
  if (cell.length > MAX_DATE_LENGTH) return null;

  // "every! day" repeats from the completion, which is the nearest to Fernday's own rule.
  const text = cell
    .replace("!", "")
    .replace("@", " ")
    .replace(DAY_OF_MONTH_RULE, "every month on the ");
  const locale = /^[a-z]{2}/i.exec(language)?.[0].toLowerCase() ?? "en";
  const today = toLocalDate(now);
  // From the start of the day, so that "every day at 8" keeps today's occurrence.
  const parseOn = (date: string): TaskSuggestion =>
    parseTaskText(text, { now: toInstant(date), locale });
  // The parser ignores a date that is long past.
  const year = YEAR.exec(text)?.[0];
  const suggestion = parseOn(year !== undefined && year < today ? `${year}-01-01` : today);
  const { dueDate, startTime: time, recurrence } = suggestion;
  if (dueDate === null || parseTimestamp(dueDate) === null) return null;
  if (!isFullyRecognized(text, suggestion) || isUnsupportedRule(text, suggestion)) return null;

  if (recurrence !== null) {
    const date = getNextDueDate(recurrence, addDays(today, -1));
    return { date, time, instant: null, recurrence };
  }
  if (isRuleWithSeveralDays(text, { now, locale })) return null;
  const earlierDate = parseOn(addDays(today, -OVERDUE_DAY_COUNT)).dueDate;
  const isSameDayOfYear = earlierDate?.endsWith(dueDate.slice("YYYY".length));
  const date = earlierDate && isSameDayOfYear ? earlierDate : dueDate;
  return { date, time, instant: null, recurrence };
}
