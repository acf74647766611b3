import { getNextDueDate } from "@/domain/recurrence/get-next-due-date";
import { extractTaskCandidates } from "@/domain/suggestions/extract-task-candidates";
import { parseTaskText } from "@/domain/suggestions/parse-task-text";
import type { ParseContext, TaskSuggestion } from "@/domain/suggestions/suggestion";
import type { Recurrence } from "@/domain/task/task";
import { addDays, toInstant, toLocalDate, type LocalDate } from "@/domain/time/local-date";

import { normalizeTodoistDate } from "./normalize-todoist-date";
import { parseTimestamp, type Timestamp } from "./parse-timestamp";

const MAX_DATE_LENGTH = 100;
/** A date without a year that passed this recently is overdue, and not in the next year. */
const OVERDUE_DAY_COUNT = 90;
/** A series whose start has no year has already begun, unless that start is this near. */
const FUTURE_START_DAY_COUNT = 90;
const DAYS_PER_YEAR = 365;

const WEEK_WORD = /week|other|fortnight|woche|semaine|semana/i;
const FIRST_WORD = /\b(1st|first|1\.|erste|1er|premier|primer)/i;
const SERIES_START_WORD = /start|from|partir|desde|\bab\s/i;
const DATE_WORD = /\b(on|am|le|el)\s/i;
const END_WORD = /until|till|ending|\bbis\b|jusqu|hasta/i;
const YEAR = /\b20\d\d\b/;

export type TodoistDate = Timestamp & {
  recurrence: Recurrence | null;
  /** The text names a day and a month, as opposed to "Monday" or a rule. */
  isAbsolute: boolean;
  hasYear?: boolean;
  isNextDateGuessed?: boolean;
};

/** "MM-DD". */
export function getMonthAndDay(date: LocalDate): string {
  return date.slice("YYYY-".length);
}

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
  const isStartNamed = SERIES_START_WORD.test(text) || DATE_WORD.test(text);
  if (phrases.some(({ kind }) => kind === "date") && !isStartNamed) return true;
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

/** The export has a rule as the user once typed it, and not the date on which it is next due. */
function resolveSeries(
  text: string,
  recurrence: Recurrence,
  { today, parseOn }: { today: LocalDate; parseOn: (date: LocalDate) => TaskSuggestion },
): { recurrence: Recurrence; isNextDateGuessed: boolean } {
  if (YEAR.test(text)) return { recurrence, isNextDateGuessed: false };
  const parseRuleOn = (date: LocalDate): Recurrence => parseOn(date).recurrence ?? recurrence;
  const hasInterval = recurrence.interval > 1;

  if (SERIES_START_WORD.test(text)) {
    const earlierRule = parseRuleOn(addDays(today, FUTURE_START_DAY_COUNT - DAYS_PER_YEAR));
    const isSameStart =
      getMonthAndDay(earlierRule.anchorDate) === getMonthAndDay(recurrence.anchorDate);
    return { recurrence: isSameStart ? earlierRule : recurrence, isNextDateGuessed: true };
  }
  const previousDayRule = parseRuleOn(addDays(today, -1));
  // The parser starts "every Wednesday" after today.
  if (previousDayRule.anchorDate === today) {
    return { recurrence: previousDayRule, isNextDateGuessed: hasInterval };
  }
  const startsOnAnyDay = previousDayRule.anchorDate < today && recurrence.anchorDate === today;
  const isEveryDay = recurrence.frequency === "daily" || recurrence.frequency === "weekdays";
  return { recurrence, isNextDateGuessed: hasInterval || (startsOnAnyDay && !isEveryDay) };
}

/** Reads Todoist's free-text date in `language`. Null unless every word is understood. */
export function parseTodoistDate(cell: string, language: string, now: Date): TodoistDate | null {
  const timestamp = parseTimestamp(cell);
  if (timestamp !== null) {
    // A spreadsheet writes a plain date with the time 00:00.
    const time = timestamp.time === "00:00" ? null : timestamp.time;
    return { ...timestamp, time, recurrence: null, isAbsolute: true, hasYear: true };
  }
  if (cell.length > MAX_DATE_LENGTH) return null;

  const text = normalizeTodoistDate(cell);
  const locale = /^[a-z]{2}/i.exec(language)?.[0].toLowerCase() ?? "en";
  const today = toLocalDate(now);
  // From the start of the day, so that "every day at 8" keeps today's occurrence.
  const parseOn = (date: LocalDate): TaskSuggestion =>
    parseTaskText(text, { now: toInstant(date), locale });
  // The parser ignores a date that is long past, and a start that has just passed.
  const year = YEAR.exec(text)?.[0];
  let suggestion = parseOn(year !== undefined && year < today ? `${year}-01-01` : today);
  if (SERIES_START_WORD.test(text) && !isFullyRecognized(text, suggestion)) {
    suggestion = parseOn(addDays(today, -OVERDUE_DAY_COUNT));
  }
  const { dueDate, startTime: time, recurrence } = suggestion;
  if (dueDate === null || parseTimestamp(dueDate) === null) return null;
  if (!isFullyRecognized(text, suggestion) || isUnsupportedRule(text, suggestion)) return null;

  if (recurrence !== null) {
    const series = resolveSeries(text, recurrence, { today, parseOn });
    const date = getNextDueDate(series.recurrence, addDays(today, -1));
    return { ...series, date, time, instant: null, isAbsolute: false };
  }
  if (isRuleWithSeveralDays(text, { now, locale })) return null;
  const earlierDate = parseOn(addDays(today, -OVERDUE_DAY_COUNT)).dueDate;
  const isSameDayOfYear =
    earlierDate !== null && getMonthAndDay(earlierDate) === getMonthAndDay(dueDate);
  const date = isSameDayOfYear ? earlierDate : dueDate;
  const hasYear = year !== undefined;
  return { date, time, instant: null, recurrence, isAbsolute: isSameDayOfYear || hasYear, hasYear };
}
