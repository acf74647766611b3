import type { Dayjs } from "dayjs";

import { applyCorrections } from "./apply-corrections";
import { linkRangeEnd } from "./link-range-end";
import {
  findRule,
  hasRule,
  hasRuleAt,
  type Passage,
  type PhraseMatch,
  type TokenRange,
} from "./passage";
import { getMonth, resolveDate } from "./resolve-date";
import { resolveSeveralDays } from "./resolve-several-days";

/** How many tokens may stand between a label and its date: "Statement date: ". */
const MAX_LABEL_DISTANCE = 5;

const MS_PER_DAY = 86_400_000;
const DAYS_PER_YEAR = 365;
const RECENT_DAY_COUNT = 75;
const DISTANT_DAY_COUNT = 240;

/** A phrase that can give the task a value. `date` is set for a date. */
export type TaskPhrase = PhraseMatch & {
  date?: Dayjs;
  isDeadline?: boolean;
  /** Today's date, written out in a document. */
  isIssueDate?: boolean;
  /** For a repeat on several days, a phrase for each. `date` is the next of those days. */
  dayPhrases?: TaskPhrase[];
};

/** `isDocument` is set for text with several lines, which may describe more than tasks. */
type SelectionContext = { today: Dayjs; isDocument: boolean };

function isWeekdayRange({ fields }: PhraseMatch): boolean {
  return (
    fields.day === undefined && fields.weekday !== undefined && fields.end?.weekday !== undefined
  );
}

function isRepeat({ kind, fields }: PhraseMatch): boolean {
  return kind === "recurrence" || fields.isUnsupportedRepeat === true;
}

function isWeeklyHours({ kind, fields }: PhraseMatch): boolean {
  const isWeekday = fields.weekday !== undefined && fields.day === undefined;
  return kind === "time" || kind === "recurrence" || (kind === "date" && isWeekday);
}

/** The index from which the times and weekdays of `sentence` are opening hours. */
function findOpeningHours(sentence: Passage, isDocument: boolean): number {
  const { matches } = sentence;
  const hasRange = matches.some(
    (match) => match.fields.end && (match.kind === "time" || isWeekdayRange(match)),
  );
  if (!hasRange) return Infinity;
  const lastDateEnd = matches.findLast(
    ({ kind, fields }) => kind === "date" && fields.day,
  )?.endIndex;
  const weekdayCount = matches.filter(({ fields }) => fields.weekday !== undefined).length;
  const isRepeated = matches.some(isRepeat) && !hasRuleAt(sentence, "actionVerb", 0);
  const isWeekly = matches.some(isWeekdayRange) || weekdayCount > 1 || isRepeated;
  if (isDocument && isWeekly && lastDateEnd === undefined) return 0;
  return findRule(sentence, "openingHoursCue", lastDateEnd)?.startIndex ?? Infinity;
}

function findLabel(
  sentence: Passage,
  name: "referenceLabel" | "deadlineCue",
  match: PhraseMatch,
): TokenRange | undefined {
  const previousDate = sentence.matches.findLast(
    (other) => other.kind === "date" && other.start < match.start,
  );
  const fromIndex = Math.max(previousDate?.endIndex ?? 0, match.startIndex - MAX_LABEL_DISTANCE);
  return findRule(sentence, name, fromIndex, match.startIndex + 1);
}

/** "Statement date: 4 June" describes the document, and "Send the revised plan 4 June" does not. */
function isReferenceDate(sentence: Passage, match: PhraseMatch): boolean {
  const label = findLabel(sentence, "referenceLabel", match);
  if (!label) return false;
  const tokensBetween = sentence.tokens.slice(label.endIndex, match.startIndex);
  return (
    tokensBetween.at(-1)?.text === ":" ||
    tokensBetween.every(
      ({ kind }, offset) =>
        kind !== "word" || hasRuleAt(sentence, "functionWord", label.endIndex + offset),
    )
  );
}

/** "The bill from 28 January" is about the past, although a bare date is the next such day. */
function isPastMention(
  sentence: Passage,
  { fields, startIndex }: PhraseMatch,
  date: Dayjs,
  { today, isDocument }: SelectionContext,
): boolean {
  if (getMonth(fields) === undefined || (fields.year ?? fields.end?.year) !== undefined)
    return false;
  // The "last" of "the last Thursday in November" is no sign of the past.
  if (fields.nth !== undefined) return false;
  const dayCount = (date.valueOf() - today.valueOf()) / MS_PER_DAY;
  if (dayCount <= RECENT_DAY_COUNT) return false;
  const isRecent = DAYS_PER_YEAR - dayCount <= RECENT_DAY_COUNT;
  if (!isDocument)
    return (
      isRecent && (hasRuleAt(sentence, "rangeFrom", startIndex) || hasRule(sentence, "pastTense"))
    );
  const previousDate = date.subtract(1, "year");
  if (fields.weekday !== undefined)
    return previousDate.day() === fields.weekday && previousDate.isBefore(today);
  if (isRecent || fields.role === "deadline") return isRecent;
  // A table may plan a whole year ahead, but a sentence would state the year.
  return (
    (dayCount > DISTANT_DAY_COUNT && sentence.tokens.at(-1)?.text === ".") ||
    hasRule(sentence, "pastTense")
  );
}

/** Null for a date in the past and for one that describes a document. */
function toDatePhrase(
  sentence: Passage,
  match: PhraseMatch,
  context: SelectionContext,
): TaskPhrase | null {
  if (match.fields.hasSeveralDays) return resolveSeveralDays(sentence, match, context.today);
  const date = resolveDate(match.fields, context.today);
  if (
    !date ||
    date.valueOf() < context.today.valueOf() ||
    isPastMention(sentence, match, date, context)
  )
    return null;
  const isDeadline =
    match.fields.role === "deadline" ||
    (context.isDocument && findLabel(sentence, "deadlineCue", match) !== undefined);
  if (context.isDocument && !isDeadline && isReferenceDate(sentence, match)) return null;
  const isWrittenToday =
    match.fields.day !== undefined && date.valueOf() === context.today.valueOf();
  const isIssueDate = context.isDocument && isWrittenToday && !isDeadline;
  // Spreading `match` takes several times as long on an interpreter.
  const { kind, fields, startIndex, endIndex, start, end } = match;
  return { kind, fields, startIndex, endIndex, start, end, date, isDeadline, isIssueDate };
}

/** Beside a repeat, "starting in April" becomes a date: the first day of April from today on. */
function toStartMonthPhrase(
  sentence: Passage,
  match: PhraseMatch,
  context: SelectionContext,
): TaskPhrase {
  if (!sentence.matches.some(isRepeat)) return match;
  const { today } = context;
  const firstDate = resolveDate(match.fields, today.date(1));
  if (!firstDate || isPastMention(sentence, match, firstDate, context)) return match;
  return { ...match, kind: "date", date: firstDate.isBefore(today) ? today : firstDate };
}

function toTaskPhrase(
  sentence: Passage,
  match: PhraseMatch,
  context: SelectionContext,
): TaskPhrase | null {
  if (match.fields.isStartMonth) return toStartMonthPhrase(sentence, match, context);
  return match.kind === "date" ? toDatePhrase(sentence, match, context) : match;
}

/** A repeat has no last day, so the "until 1 June" of "every Tuesday until 1 June" is only text. */
function isEndOfRepeat(sentence: Passage, { kind, fields, startIndex }: PhraseMatch): boolean {
  if (kind !== "date" || fields.month === undefined) return false;
  const followsRepeat = sentence.matches.some(
    (other) => other.startIndex < startIndex && isRepeat(other),
  );
  // The "à" of "à partir du" is also the word for "to".
  const isStart = hasRuleAt(sentence, "dateLeadIn", startIndex);
  return followsRepeat && !isStart && hasRuleAt(sentence, "rangeTo", startIndex);
}

/** Drops opening hours, corrected phrases, and dates that are no due date along with their times. */
export function selectTaskPhrases(
  sentence: Passage,
  today: Dayjs,
  isDocument: boolean,
): TaskPhrase[] {
  if (sentence.matches.length === 0) return [];
  const openingHoursIndex = findOpeningHours(sentence, isDocument);
  const phrases: TaskPhrase[] = [];
  let hasDroppedDate = false;
  for (const match of linkRangeEnd(sentence, applyCorrections(sentence))) {
    if (match.startIndex >= openingHoursIndex && isWeeklyHours(match)) continue;
    if (isEndOfRepeat(sentence, match)) continue;
    const phrase = toTaskPhrase(sentence, match, { today, isDocument });
    if (phrase) phrases.push(phrase);
    else hasDroppedDate = true;
  }
  const isOfDroppedDate = hasDroppedDate && !phrases.some(({ kind }) => kind === "date");
  return isOfDroppedDate ? phrases.filter(({ kind }) => kind !== "time") : phrases;
}
