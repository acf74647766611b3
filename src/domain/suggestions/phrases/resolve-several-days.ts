import type { Dayjs } from "dayjs";

import type { Passage, PhraseMatch } from "./passage";
import { resolveDate } from "./resolve-date";
import type { TaskPhrase } from "./select-phrases";
import { findMatch } from "../grammar/automaton";

/** Reads each day of "every Monday and Thursday" or "the 1st and 15th of every month". */
export function resolveSeveralDays(
  sentence: Passage,
  match: PhraseMatch,
  today: Dayjs,
): TaskPhrase {
  const { frequency, interval, dayPart } = match.fields;
  const rule = sentence.grammar.getRule(frequency === "monthly" ? "monthDay" : "repeatWeekday");
  const dayPhrases: TaskPhrase[] = [];
  let nextDate: Dayjs | undefined;
  for (let index = match.startIndex; index < match.endIndex; index += 1) {
    const day = findMatch(rule, sentence, index)?.fields;
    const date = day && resolveDate({ ...day, frequency }, today);
    if (!date) continue;
    const fields = { ...day, frequency, interval, dayPart };
    dayPhrases.push({ ...match, kind: frequency ? "recurrence" : "date", fields, date });
    if (!nextDate || date.isBefore(nextDate)) nextDate = date;
  }
  return { ...match, date: nextDate, dayPhrases };
}
