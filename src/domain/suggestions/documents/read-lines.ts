import { joinWrappedLines, type RawLine } from "./join-wrapped-lines";
import type { Grammar } from "../grammar/grammar";
import { type Token, tokenize } from "../grammar/tokenize";
import { addChronoPhrases } from "../phrases/add-chrono-phrases";
import { findPhrases } from "../phrases/find-phrases";
import type { Passage } from "../phrases/passage";

/** A line as its writer meant it: lines that only wrapped are one. */
export type Line = Passage & {
  /** It had a bullet, a number or a checkbox, which is not among its tokens. */
  isListItem: boolean;
  isChecked: boolean;
  startsParagraph: boolean;
};

/** Longer lines are cut, which keeps the time linear in the length of any text. */
const MAX_LINE_TOKEN_COUNT = 500;
const MAX_MARKER_LENGTH = 8;
const BULLET = /^(?:(?:[-–—*+•·◦▪‣●○■□☐☑☒✓✔>¢«»°©®=~_]+|\[[ xX]?\])\s*)+/;
// Text recognition reads a round bullet as "e", "o" or "@", and a checkbox as "O", "CJ" or "[1".
const MISREAD_BULLET = /^e\s+|^@\s*(?=\p{Lu})|^(?:[oO0QD]|O?[CL([][\]JU)1l_]\]?)\s+(?=\p{Lu})/u;
const ITEM_NUMBER = /^(?:\(?\d{1,2}[.)]|[a-h]\))(?:\s+|(?=\p{L}))/u;
const CHECKED_MARKER = /\[[xX]\]|[☑☒✓✔]/;

/** "7. Mai", "7. 5." and "7. - 9. Mai" start with a day, but "1. May 7: concert" with a number. */
function startsWithDay([, dot, second, third, fourth]: readonly Token[]): boolean {
  if (dot?.text !== "." || !second) return false;
  if (second.kind === "digits") return third?.text === "." && fourth?.gap !== "none";
  const isDayThird = third?.kind === "digits" && third.text.length <= 2 && third.gap === "space";
  return second.month === undefined ? second.text === "-" : !isDayThird;
}

/** The bullet, checkbox or number that starts `prefix`, or "". */
function findMarker(prefix: string, tokens: readonly Token[]): string {
  const bullet = BULLET.exec(prefix) ?? MISREAD_BULLET.exec(prefix);
  if (bullet) return bullet[0];
  const itemNumber = ITEM_NUMBER.exec(prefix);
  return itemNumber && !startsWithDay(tokens) ? itemNumber[0] : "";
}

function createRawLine(tokens: Token[], text: string): RawLine {
  const start = tokens[0]?.start ?? 0;
  const prefix = text.slice(start, Math.min(start + MAX_MARKER_LENGTH, tokens.at(-1)?.end ?? 0));
  const marker = findMarker(prefix, tokens);
  return {
    tokens: marker ? tokens.filter((token) => token.start >= start + marker.length) : tokens,
    marker,
    startsParagraph: tokens[0]?.gap === "paragraph",
  };
}

function splitLines(tokens: readonly Token[], text: string): RawLine[] {
  const lines: RawLine[] = [];
  let startIndex = 0;
  for (let endIndex = 1; endIndex <= tokens.length; endIndex += 1) {
    const gap = tokens[endIndex]?.gap ?? "line";
    if (gap !== "line" && gap !== "paragraph") continue;
    const line = createRawLine(tokens.slice(startIndex, endIndex), text);
    if (line.tokens.length > 0) lines.push(line);
    startIndex = endIndex;
  }
  return lines;
}

/** Cuts after a full stop where there is one, so that no phrase is torn. */
function cutLongLine(line: RawLine): RawLine[] {
  if (line.tokens.length <= MAX_LINE_TOKEN_COUNT) return [line];
  const parts: RawLine[] = [];
  for (let startIndex = 0; startIndex < line.tokens.length;) {
    const tokens = line.tokens.slice(startIndex, startIndex + MAX_LINE_TOKEN_COUNT);
    const stopIndex = tokens.findLastIndex(
      ({ text }, index) => text === "." && tokens[index - 1]?.kind === "word",
    );
    const isCut = tokens.length === MAX_LINE_TOKEN_COUNT && stopIndex > 0;
    parts.push({ ...line, tokens: isCut ? tokens.slice(0, stopIndex + 1) : tokens });
    startIndex += isCut ? stopIndex + 1 : tokens.length;
  }
  return parts;
}

/** Splits `text` into lines and finds the phrases in each. */
export function readLines(text: string, grammar: Grammar, now: Date): Line[] {
  const rawLines = splitLines(tokenize(text, grammar.lexicon), text);
  const lines: Line[] = [];
  for (const rawLine of joinWrappedLines(rawLines, grammar)) {
    for (const { tokens, marker, startsParagraph } of cutLongLine(rawLine)) {
      const { matches, isMonthFirst } = addChronoPhrases(findPhrases(tokens, grammar), text, now);
      const isListItem = marker !== "";
      const isChecked = isListItem && CHECKED_MARKER.test(marker);
      lines.push({
        tokens,
        grammar,
        matches,
        isMonthFirst,
        isListItem,
        isChecked,
        startsParagraph,
      });
    }
  }
  return lines;
}
