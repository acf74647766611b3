import type { Dayjs } from "dayjs";

import { findListItems } from "./find-list-items";
import type { Line } from "./read-lines";
import { splitSentences } from "./split-sentences";
import type { CaptureContext } from "./task-source";
import { hasRuleAt, type Passage, splitPassage } from "../phrases/passage";
import { hasDateFields, resolveDate } from "../phrases/resolve-date";
import { selectTaskPhrases, type TaskPhrase } from "../phrases/select-phrases";

const MAX_HEADER_LINE_COUNT = 20;
const MAX_ISSUE_AGE_DAYS = 90;

/** A list item, a sentence, or the part of a sentence that belongs to one of its dates. */
export type Statement = {
  passage: Passage;
  phrases: TaskPhrase[];
  line: Line;
  isListItem: boolean;
};

/** Where the clause of the second date starts: at the first "and" or ";", or else the first comma. */
function findClauseStart(
  sentence: Passage,
  first: TaskPhrase,
  second: TaskPhrase,
): number | undefined {
  let joinerIndex: number | undefined;
  let commaIndex: number | undefined;
  for (let index = first.endIndex; index < second.startIndex; index += 1) {
    const { text, gap } = sentence.tokens[index] ?? {};
    const isInPhrase = sentence.matches.some(
      (match) => match.startIndex < index && index < match.endIndex,
    );
    if (isInPhrase) continue;
    if (text === ";" || hasRuleAt(sentence, "and", index)) joinerIndex ??= index;
    else if (text === "," || (text === "-" && gap !== "none")) commaIndex ??= index;
  }
  return joinerIndex ?? commaIndex;
}

function splitAtDates(sentence: Passage, phrases: readonly TaskPhrase[]): Passage[] {
  const dates = phrases.filter(({ kind, fields }) => kind === "date" && fields.day !== undefined);
  const indexes = dates.flatMap((date, position) => {
    const nextDate = dates[position + 1];
    return (nextDate && findClauseStart(sentence, date, nextDate)) ?? [];
  });
  return splitPassage(sentence, indexes);
}

/** The first date with a year that lies a short time back is the day the document was written. */
function findIssueDate(lines: readonly Line[], today: Dayjs): Dayjs | undefined {
  return lines
    .slice(0, MAX_HEADER_LINE_COUNT)
    .flatMap(({ matches }) =>
      matches.filter(({ kind, fields }) => kind === "date" && fields.year && !fields.end),
    )
    .map(({ fields }) => resolveDate(fields, today))
    .find(
      (date): date is Dayjs =>
        date !== null && !date.isAfter(today) && today.diff(date, "day") <= MAX_ISSUE_AGE_DAYS,
    );
}

/** "Pay within 14 days" counts from the day of the letter, not from the day it is scanned. */
function countFromIssueDate(phrase: TaskPhrase, issueDate: Dayjs | undefined): TaskPhrase {
  const { count, ...baseFields } = phrase.fields;
  if (!issueDate || count === undefined || hasDateFields(baseFields)) return phrase;
  return { ...phrase, date: resolveDate(phrase.fields, issueDate) ?? phrase.date };
}

export function readStatements(lines: readonly Line[], { today }: CaptureContext): Statement[] {
  const listItems = findListItems(lines);
  const issueDate = findIssueDate(lines, today);
  const selectPhrases = (passage: Passage): TaskPhrase[] =>
    selectTaskPhrases(passage, today, true).map((phrase) => countFromIssueDate(phrase, issueDate));
  return lines.flatMap((line): Statement[] => {
    if (line.isChecked) return [];
    if (listItems.has(line))
      return [{ passage: line, phrases: selectPhrases(line), line, isListItem: true }];
    return splitSentences(line).flatMap((sentence) => {
      const phrases = selectPhrases(sentence);
      return splitAtDates(sentence, phrases).map((passage) => ({
        passage,
        phrases: passage === sentence ? phrases : selectPhrases(passage),
        line,
        isListItem: false,
      }));
    });
  });
}
