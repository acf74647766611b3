import type { Grammar } from "../grammar/grammar";
import { isCapitalized, type Token, tokenize } from "../grammar/tokenize";
import { addChronoPhrases } from "../phrases/add-chrono-phrases";
import { findPhrases } from "../phrases/find-phrases";
import { createPassage, hasRuleAt, type Passage } from "../phrases/passage";

/** A line as its writer meant it: lines that only wrapped are one. */
export type Line = Passage & {
  /** It had a bullet, a number or a checkbox, which is not among its tokens. */
  isListItem: boolean;
  isChecked: boolean;
  startsParagraph: boolean;
};

type RawLine = { tokens: Token[]; marker: string; startsParagraph: boolean };

/** A line that runs to the margin of a page has at least this many characters. */
const MIN_WRAPPED_LENGTH = 48;
const MAX_MARKER_LENGTH = 8;
const SENTENCE_ENDS = [".", "!", "?", ":"];
// Text recognition reads a bullet as "e", "o", "¢" or "«", before a capital letter or a digit.
const BULLET = /^(?:(?:[-–—*+•·◦▪‣●○■□☐☑☒✓✔>¢«»°©®=~_]+|\[[ xX]?\])\s*)+|^[eo]\s+(?=[\p{Lu}\d])/u;
const ITEM_NUMBER = /^(?:\(?\d{1,2}[.)]|[a-h]\))(?:\s+|(?=\p{L}))/u;
const CHECKED_MARKER = /\[[xX]\]|[☑☒✓✔]/;

function createRawLine(tokens: Token[], text: string): RawLine {
  const start = tokens[0]?.start ?? 0;
  const prefix = text.slice(
    start,
    Math.min(start + MAX_MARKER_LENGTH, tokens.at(-1)?.end ?? start),
  );
  // "7. Mai" and "7. 5. 2027" start with a date, not with the number of an item.
  const isDate =
    tokens[1]?.text === "." &&
    tokens[2]?.month !== undefined &&
    !tokens[3]?.number?.isOrdinal &&
    (tokens[3]?.number?.value ?? 99) > 31;
  const [marker = ""] = BULLET.exec(prefix) ?? (isDate ? null : ITEM_NUMBER.exec(prefix)) ?? [];
  return {
    tokens: marker ? tokens.filter((token) => token.start >= start + marker.length) : tokens,
    marker,
    startsParagraph: tokens[0]?.gap === "paragraph",
  };
}

function splitLines(tokens: readonly Token[], text: string): RawLine[] {
  const tokenGroups: Token[][] = [];
  for (const token of tokens) {
    if (token.gap === "line" || token.gap === "paragraph") tokenGroups.push([token]);
    else tokenGroups.at(-1)?.push(token);
  }
  return tokenGroups
    .map((group) => createRawLine(group, text))
    .filter((line) => line.tokens.length > 0);
}

function endsSentence(line: RawLine | undefined): boolean {
  return SENTENCE_ENDS.includes(line?.tokens.at(-1)?.text ?? "");
}

function isFullWidth({ tokens }: RawLine): boolean {
  return (tokens.at(-1)?.end ?? 0) - (tokens[0]?.start ?? 0) >= MIN_WRAPPED_LENGTH;
}

/** "by 15" and "March 2027", "March 15," and "2027", "2:00" and "PM". */
function breaksPhrase(previous: RawLine, next: RawLine, grammar: Grammar): boolean {
  const tail = previous.tokens.slice(-3);
  const head = next.tokens.slice(0, 3);
  const [last, first] = [tail.at(-1), head[0]];
  const mayBreak =
    tail.some((token) => token.number ?? token.month) &&
    (first?.number ?? first?.month ?? last?.number);
  if (!mayBreak || hasRuleAt(createPassage(next.tokens, grammar), "calendarDate", 0)) return false;
  return findPhrases([...tail, ...head], grammar).matches.some(
    ({ kind, fields, startIndex, endIndex }) =>
      (fields.month !== undefined || (kind === "time" && !first?.number)) &&
      startIndex < tail.length &&
      endIndex > tail.length,
  );
}

function continuesLine(lines: readonly RawLine[], index: number, grammar: Grammar): boolean {
  const [previous, line] = [lines[index - 1], lines[index]];
  const [last, first] = [previous?.tokens.at(-1), line?.tokens[0]];
  if (!previous || !line || !last || !first || line.marker) return false;
  const startsLowerCase = first.kind === "word" && !isCapitalized(first);
  if (endsSentence(previous)) {
    const endsWithDayNumber = last.text === "." && previous.tokens.at(-2)?.kind === "digits";
    return endsWithDayNumber && !line.startsParagraph && breaksPhrase(previous, line, grammar);
  }
  if (line.startsParagraph) return startsLowerCase && isFullWidth(previous) && last.text !== ",";
  if (breaksPhrase(previous, line, grammar)) return true;
  const isProse =
    endsSentence(line) ||
    line.tokens.some(
      (token) =>
        token.text === "." &&
        token.gap === "none" &&
        !line.tokens[line.tokens.indexOf(token) - 1]?.number,
    ) ||
    (isFullWidth(line) && endsSentence(lines[index + 1]));
  if (
    isFullWidth(previous) &&
    (isProse || (startsLowerCase && previous.tokens.some(isCapitalized)))
  )
    return true;
  const endsWithFunctionWord = hasRuleAt(createPassage([last], grammar), "functionWord", 0);
  return (
    endsWithFunctionWord &&
    !isCapitalized(last) &&
    (isFullWidth(previous) || first.number !== undefined || isProse)
  );
}

function joinWrappedLines(lines: readonly RawLine[], grammar: Grammar): RawLine[] {
  const joinedLines: RawLine[] = [];
  lines.forEach((line, index) => {
    const target = continuesLine(lines, index, grammar) ? joinedLines.at(-1) : undefined;
    if (target) for (const token of line.tokens) target.tokens.push(token);
    else joinedLines.push({ ...line, tokens: [...line.tokens] });
  });
  return joinedLines;
}

/** Splits `text` into lines and finds the phrases in each. */
export function readLines(text: string, grammar: Grammar, now: Date): Line[] {
  const rawLines = splitLines(tokenize(text, grammar.lexicon), text);
  return joinWrappedLines(rawLines, grammar).map(({ tokens, marker, startsParagraph }) => ({
    ...addChronoPhrases(findPhrases(tokens, grammar), text, now),
    isListItem: marker !== "",
    isChecked: CHECKED_MARKER.test(marker),
    startsParagraph,
  }));
}
