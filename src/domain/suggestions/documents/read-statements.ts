import { hasRuleAt, type Passage, splitPassage } from "../phrases/passage";
import { selectTaskPhrases, type TaskPhrase } from "../phrases/select-phrases";
import { findListItems } from "./find-list-items";
import type { Line } from "./read-lines";
import { splitSentences } from "./split-sentences";
import type { Capture } from "./task-source";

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

export function readStatements(lines: readonly Line[], { today }: Capture): Statement[] {
  const listItems = findListItems(lines);
  return lines.flatMap((line): Statement[] => {
    if (line.isChecked) return [];
    if (listItems.has(line))
      return [
        { passage: line, phrases: selectTaskPhrases(line, today, true), line, isListItem: true },
      ];
    return splitSentences(line).flatMap((sentence) => {
      const phrases = selectTaskPhrases(sentence, today, true);
      return splitAtDates(sentence, phrases).map((passage) => ({
        passage,
        phrases: passage === sentence ? phrases : selectTaskPhrases(passage, today, true),
        line,
        isListItem: false,
      }));
    });
  });
}
