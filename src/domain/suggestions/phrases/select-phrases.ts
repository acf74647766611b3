import type { Dayjs } from "dayjs";

import {
  findRule,
  hasRule,
  hasRuleAt,
  matchRuleAt,
  type Passage,
  type PhraseMatch,
  type TokenRange,
} from "./passage";
import { resolveDate } from "./resolve-date";

/** How many tokens may stand between a label and its date: "Statement date: ". */
const MAX_LABEL_DISTANCE = 5;
const MAX_CORRECTION_LENGTH = 10;
const RECENT_DAY_COUNT = 75;
const DISTANT_DAY_COUNT = 240;

/** A phrase that can give the task a value. `date` is set for a date. */
export type TaskPhrase = PhraseMatch & { date?: Dayjs; isDeadline?: boolean };

function isWeekdayRange({ fields }: PhraseMatch): boolean {
  return (
    fields.day === undefined && fields.weekday !== undefined && fields.end?.weekday !== undefined
  );
}

function isWeeklyHours({ kind, fields }: PhraseMatch): boolean {
  const isWeekday = fields.weekday !== undefined && fields.day === undefined;
  return kind === "time" || (kind !== "context" && isWeekday);
}

/** The index from which the times and weekdays of `sentence` are opening hours. */
function findOpeningHours(sentence: Passage, isDocument: boolean): number {
  const { matches } = sentence;
  const hasTimeRange = matches.some(({ kind, fields }) => kind === "time" && fields.end);
  const hasWeekdayRange = matches.some(isWeekdayRange);
  if (!hasTimeRange && !hasWeekdayRange) return Infinity;
  const lastDateEnd = matches.findLast(
    ({ kind, fields }) => kind === "date" && fields.day,
  )?.endIndex;
  const weekdayCount = matches.filter(({ fields }) => fields.weekday !== undefined).length;
  const isRepeated =
    matches.some(({ kind }) => kind === "recurrence") && !hasRuleAt(sentence, "actionVerb", 0);
  if (
    isDocument &&
    (hasWeekdayRange || weekdayCount > 1 || isRepeated) &&
    lastDateEnd === undefined
  )
    return 0;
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

/** "Move it from Monday to Friday" is no range. */
function applyMove(sentence: Passage, match: PhraseMatch): PhraseMatch {
  const { end } = match.fields;
  const isMove =
    end && hasRuleAt(sentence, "rangeFrom", match.startIndex) && hasRule(sentence, "moveVerb");
  return isMove ? { ...match, fields: end } : match;
}

/** "Monday, no wait, Tuesday" and "move the Monday call to Tuesday" both mean the second. */
function isCorrected(sentence: Passage, match: PhraseMatch, next: PhraseMatch): boolean {
  if (next.startIndex - match.endIndex > MAX_CORRECTION_LENGTH) return false;
  if (hasRuleAt(sentence, "rangeTo", next.startIndex - 1) && hasRule(sentence, "moveVerb"))
    return true;
  let index = match.endIndex;
  let hasCorrection = false;
  while (index < next.startIndex) {
    const correctionEnd = matchRuleAt(sentence, "correction", index);
    const phraseEnd = sentence.matches.find(({ startIndex }) => startIndex === index)?.endIndex;
    const isSkipped =
      sentence.tokens[index]?.kind === "symbol" || hasRuleAt(sentence, "filler", index);
    if ((correctionEnd ?? phraseEnd) === undefined && !isSkipped) return false;
    hasCorrection ||= correctionEnd !== undefined;
    index = correctionEnd ?? phraseEnd ?? index + 1;
  }
  return hasCorrection;
}

/** A document says "12 February" of the past too, which a bare date otherwise never means. */
function isPastMention(
  sentence: Passage,
  { fields }: PhraseMatch,
  date: Dayjs,
  today: Dayjs,
): boolean {
  if (fields.month === undefined || (fields.year ?? fields.end?.year) !== undefined) return false;
  const previousDate = date.subtract(1, "year");
  if (fields.weekday !== undefined)
    return previousDate.day() === fields.weekday && previousDate.isBefore(today);
  if (today.diff(previousDate, "day") <= RECENT_DAY_COUNT) return true;
  if (fields.role === "deadline") return false;
  const dayCount = date.diff(today, "day");
  // A table may plan a whole year ahead, but a sentence would state the year.
  if (dayCount > DISTANT_DAY_COUNT && sentence.tokens.at(-1)?.text === ".") return true;
  return dayCount > RECENT_DAY_COUNT && hasRule(sentence, "pastTense");
}

/** Drops opening hours, corrected phrases, past dates and dates that describe a document. */
export function selectTaskPhrases(
  sentence: Passage,
  today: Dayjs,
  isDocument: boolean,
): TaskPhrase[] {
  if (sentence.matches.length === 0) return [];
  const matches = sentence.matches.map((match) => applyMove(sentence, match));
  const openingHoursIndex = findOpeningHours(sentence, isDocument);
  return matches.flatMap((match, position): TaskPhrase[] => {
    if (match.startIndex >= openingHoursIndex && isWeeklyHours(match)) return [];
    // In "Monday at 3, no, Tuesday at 4" the replacement is the next phrase but one.
    const next =
      matches[position + 1]?.kind === match.kind ? matches[position + 1] : matches[position + 2];
    if (match.kind !== "context" && next?.kind === match.kind && isCorrected(sentence, match, next))
      return [];
    if (match.kind !== "date") return [match];
    const date = resolveDate(match.fields, today);
    if (!date || date.valueOf() < today.valueOf()) return [];
    if (!isDocument) return [{ ...match, date, isDeadline: match.fields.role === "deadline" }];
    if (isPastMention(sentence, match, date, today)) return [];
    const isDeadline =
      match.fields.role === "deadline" || findLabel(sentence, "deadlineCue", match) !== undefined;
    return !isDeadline && isReferenceDate(sentence, match) ? [] : [{ ...match, date, isDeadline }];
  });
}
