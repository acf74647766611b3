import type { PhraseKind } from "../suggestion";
import type { TaskPhrase } from "./select-phrases";

export type ChosenPhrases = Partial<Record<PhraseKind | "startMonth", TaskPhrase>>;

function isAttribute({ fields }: TaskPhrase): boolean {
  return fields.role === "attribute" || fields.role === "possessive";
}

/**
 * A deadline outranks a plain date, which outranks the date of "Sunday's party". Among equals,
 * "5 March" outranks "tomorrow", which outranks "Sunday".
 */
function rankDate(phrase: TaskPhrase): number {
  const { isDeadline, isIssueDate, fields } = phrase;
  if (isIssueDate) return -1;
  const criteria = [
    isDeadline,
    !isAttribute(phrase),
    fields.day !== undefined,
    Boolean(fields.dayOffset),
  ];
  return criteria.reduce((rank, isMet) => rank * 2 + (isMet ? 1 : 0), 0);
}

function getDistance(first: TaskPhrase, second: TaskPhrase): number {
  return Math.max(first.start - second.end, second.start - first.end);
}

/** In "call Ana tomorrow and collect the parcel on Friday at 4", the time is not tomorrow's. */
function chooseTime(
  times: readonly TaskPhrase[],
  date: TaskPhrase,
  otherDates: readonly TaskPhrase[],
): TaskPhrase | undefined {
  const isTimeOfOtherDate = (time: TaskPhrase): boolean =>
    otherDates.some(
      (other) =>
        !isAttribute(other) &&
        !other.isIssueDate &&
        !other.fields.isStartMonth &&
        getDistance(time, other) < getDistance(time, date),
    );
  return times
    .filter((time) => !isTimeOfOtherDate(time))
    .sort((first, second) => getDistance(first, date) - getDistance(second, date))[0];
}

/** The best date, the time closest to it, and the first phrase of each other kind. */
export function choosePhrases(phrases: readonly TaskPhrase[]): ChosenPhrases {
  const chosen: ChosenPhrases = {};
  for (const phrase of phrases) {
    if (phrase.kind === "context") continue;
    const key = phrase.fields.isStartMonth ? "startMonth" : phrase.kind;
    const current = chosen[key];
    if (!current || (key === "date" && rankDate(phrase) > rankDate(current))) chosen[key] = phrase;
  }
  // A weekday elsewhere in the text is not the first day of "every Monday".
  const isOtherWeekday =
    chosen.date?.fields.weekday !== undefined && chosen.date.fields.day === undefined;
  if (isOtherWeekday && chosen.recurrence?.fields.weekday !== undefined) chosen.date = undefined;
  const { date } = chosen;
  if (!date || !chosen.time) return chosen;
  const otherDates = phrases.filter(
    (phrase) => phrase.kind === "date" && phrase.date?.valueOf() !== date.date?.valueOf(),
  );
  if (otherDates.length > 0) {
    chosen.time = chooseTime(
      phrases.filter(({ kind }) => kind === "time"),
      date,
      otherDates,
    );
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
      phrase.kind === "priority" ||
      phrase === chosen.startMonth ||
      (phrase.kind !== "context" && chosen[phrase.kind] === phrase),
  );
}
