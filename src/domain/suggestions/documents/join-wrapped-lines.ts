import type { Grammar } from "../grammar/grammar";
import { isCapitalized, type Token } from "../grammar/tokenize";
import { findPhrases } from "../phrases/find-phrases";
import { createPassage, hasRuleAt } from "../phrases/passage";

/** `marker` is the line's bullet or number, or "". */
export type RawLine = { tokens: Token[]; marker: string; startsParagraph: boolean };

/** A line that runs to the margin of a page has at least this many characters. */
const MIN_WRAPPED_LENGTH = 48;
/** How many tokens on each side of a line break may belong to one phrase. */
const PHRASE_WINDOW = 3;
const SENTENCE_ENDS = [".", "!", "?", ":"];

function endsSentence(line: RawLine | undefined): boolean {
  return SENTENCE_ENDS.includes(line?.tokens.at(-1)?.text ?? "");
}

function isFullWidth({ tokens }: RawLine): boolean {
  return (tokens.at(-1)?.end ?? 0) - (tokens[0]?.start ?? 0) >= MIN_WRAPPED_LENGTH;
}

/** Rows of a table and lines of an address have no full stops. */
function isProse(line: RawLine, nextLine: RawLine | undefined): boolean {
  const hasFullStop = line.tokens.some(
    ({ text }, index) => text === "." && line.tokens[index + 1]?.gap !== "none",
  );
  return (
    hasFullStop || line.tokens.at(-1)?.text === "!" || (isFullWidth(line) && endsSentence(nextLine))
  );
}

function isDatePart(token: Token): boolean {
  return token.number !== undefined || token.month !== undefined;
}

/** "by 15" and "March 2027", "March 15," and "2027", "2:00" and "PM". */
function breaksPhrase(previous: RawLine, line: RawLine, grammar: Grammar): boolean {
  const tail = previous.tokens.slice(-PHRASE_WINDOW);
  const head = line.tokens.slice(0, PHRASE_WINDOW);
  if (!tail.some(isDatePart)) return false;
  const passage = createPassage(line.tokens, grammar);
  const canContinue =
    head.some(isDatePart) ||
    hasRuleAt(passage, "timeUnit", 0) ||
    hasRuleAt(passage, "dayPartPhrase", 0);
  if (!canContinue || hasRuleAt(passage, "dateShape", 0)) return false;
  return findPhrases([...tail, ...head], grammar).matches.some(
    ({ kind, fields, startIndex, endIndex }) =>
      startIndex < tail.length &&
      endIndex > tail.length &&
      (fields.month !== undefined || (kind === "time" && !head[0]?.number)),
  );
}

function continuesLine(lines: readonly RawLine[], index: number, grammar: Grammar): boolean {
  const [previous, line] = [lines[index - 1], lines[index]];
  const [last, first] = [previous?.tokens.at(-1), line?.tokens[0]];
  if (!previous || !line || !last || !first || line.marker) return false;
  const startsInLowerCase = first.kind === "word" && !isCapitalized(first);
  const isWrapped = isFullWidth(previous) && !endsSentence(previous);
  const endsWithFunctionWord =
    !isCapitalized(last) && hasRuleAt(createPassage([last], grammar), "functionWord", 0);
  // Text recognition sometimes puts an empty line inside a paragraph.
  if (line.startsParagraph) return isWrapped && (startsInLowerCase || endsWithFunctionWord);
  if (breaksPhrase(previous, line, grammar)) return true;
  const isProseLine = isProse(line, lines[index + 1]);
  if (endsWithFunctionWord) return isWrapped || isProseLine || isDatePart(first);
  return isWrapped && (isProseLine || (startsInLowerCase && previous.tokens.some(isCapitalized)));
}

export function joinWrappedLines(lines: RawLine[], grammar: Grammar): RawLine[] {
  if (lines.length < 2) return lines;
  const joinedLines: RawLine[] = [];
  lines.forEach((line, index) => {
    const target = continuesLine(lines, index, grammar) ? joinedLines.at(-1) : undefined;
    if (target) for (const token of line.tokens) target.tokens.push(token);
    else joinedLines.push({ ...line, tokens: [...line.tokens] });
  });
  return joinedLines;
}
