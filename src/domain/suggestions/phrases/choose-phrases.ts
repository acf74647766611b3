import type { PhraseKind } from "../suggestion";
import type { TaskPhrase } from "./select-phrases";

export type ChosenPhrases = Partial<Record<PhraseKind, TaskPhrase>>;

/** A deadline outranks a plain date, which outranks the date of "Sunday's party". */
function rankDate({ isDeadline, isIssueDate, fields }: TaskPhrase): number {
  if (isIssueDate) return -1;
  const isAttribute = fields.role === "attribute" || fields.role === "possessive";
  return (isDeadline ? 4 : 0) + (isAttribute ? 0 : 2) + (fields.day === undefined ? 0 : 1);
}

/** The best date, the time closest to it, and the first phrase of each other kind. */
export function choosePhrases(phrases: readonly TaskPhrase[]): ChosenPhrases {
  const chosen: ChosenPhrases = {};
  for (const phrase of phrases) {
    if (phrase.kind === "context") continue;
    const current = chosen[phrase.kind];
    if (!current || (phrase.kind === "date" && rankDate(phrase) > rankDate(current))) {
      chosen[phrase.kind] = phrase;
    }
  }
  // A task repeats on one weekday only, so the second of "every Monday and Thursday" stays a word.
  const isExtraWeekday =
    chosen.date?.fields.weekday !== undefined && chosen.date.fields.day === undefined;
  if (isExtraWeekday && chosen.recurrence?.fields.weekday !== undefined) chosen.date = undefined;
  const { date } = chosen;
  const hasSeveralDates = phrases.some((phrase) => phrase.kind === "date" && phrase !== date);
  if (date && hasSeveralDates) {
    const getDistance = ({ start, end }: TaskPhrase): number =>
      Math.max(start - date.end, date.start - end);
    const times = phrases.filter(({ kind }) => kind === "time");
    chosen.time = times.sort((first, second) => getDistance(first) - getDistance(second))[0];
  }
  return chosen;
}

/** The phrases that give the task a value, in the order of the text. */
export function listUsedPhrases(
  phrases: readonly TaskPhrase[],
  chosen = choosePhrases(phrases),
): (TaskPhrase & { kind: PhraseKind })[] {
  return phrases.filter(
    (phrase): phrase is TaskPhrase & { kind: PhraseKind } =>
      phrase.kind === "priority" || (phrase.kind !== "context" && chosen[phrase.kind] === phrase),
  );
}
