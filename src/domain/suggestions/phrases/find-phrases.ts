import type { Grammar } from "../grammar/grammar";
import type { Match } from "../grammar/matcher";
import { isDigitSeparator } from "../grammar/terminals";
import { isCapitalized, type Token } from "../grammar/tokenize";
import {
  createPassage,
  findLongestMatch,
  hasRuleAt,
  type Passage,
  type PhraseMatch,
} from "./passage";
import { isValidClock } from "./resolve-time";

/** Symbols that join the parts of an address or identifier: "monday.com", "report_friday". */
const IDENTIFIER_SYMBOLS = [".", "_", "@", "/", "\\", "="];

/** Whether the tokens before and at `index` are parts of one word, number or identifier. */
function isInsideUnit(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!previous || token?.gap !== "none") return false;
  if (token.kind !== "symbol") return previous.kind !== "symbol";
  const joinsWord = IDENTIFIER_SYMBOLS.includes(token.text) && next?.gap === "none";
  return isDigitSeparator(tokens, index) || (joinsWord && next.kind === "word");
}

function canStartPhrase(tokens: readonly Token[], index: number): boolean {
  return (
    !isInsideUnit(tokens, index) &&
    !(tokens[index - 1]?.kind === "symbol" && isInsideUnit(tokens, index - 1))
  );
}

function canEndPhrase(passage: Passage, { endIndex, fields }: Match): boolean {
  if (isInsideUnit(passage.tokens, endIndex) || !isValidClock(fields)) return false;
  if (fields.kind === "context" || passage.tokens[endIndex - 1]?.kind !== "digits") return true;
  return !hasRuleAt(passage, "quantityUnit", endIndex);
}

/**
 * A capitalized day or unit in mid-sentence before another capitalized word is a name: "write to
 * Domingo Pérez", "buy 5 Hour Energy". Title Case and languages that capitalize every noun give no such sign.
 */
function isName(passage: Passage, { kind, fields, startIndex, endIndex }: PhraseMatch): boolean {
  const { tokens, grammar } = passage;
  const [last, next] = [tokens[endIndex - 1], tokens[endIndex]];
  const hasNameForm = kind === "duration" || (kind === "date" && fields.day === undefined);
  if (!hasNameForm || grammar.language.capitalizesNouns || startIndex === 0) return false;
  if (!last || !isCapitalized(last) || last.hasDot || hasRuleAt(passage, "leadIn", startIndex))
    return false;
  const isNextName =
    next?.kind === "word" &&
    isCapitalized(next) &&
    next.sourceText !== next.sourceText.toUpperCase();
  if (
    !isNextName ||
    hasRuleAt(passage, "honorific", endIndex) ||
    hasRuleAt(passage, "phraseEnd", endIndex)
  ) {
    return false;
  }
  const previous = tokens[startIndex - 1];
  return previous?.kind === "word" && (startIndex === 1 || !isCapitalized(previous));
}

function findPhraseAt(
  passage: Passage,
  startIndex: number,
  followsDate: boolean,
): PhraseMatch | undefined {
  const { grammar, tokens } = passage;
  let matches = grammar.getRule("phrase").findMatches(passage, startIndex);
  if (followsDate) {
    matches = [...grammar.getRule("timeAfterDate").findMatches(passage, startIndex), ...matches];
  }
  if (matches.length === 0 || !canStartPhrase(tokens, startIndex)) return undefined;
  const longest = findLongestMatch(matches.filter((match) => canEndPhrase(passage, match)));
  const [first, last] = [tokens[startIndex], longest && tokens[longest.endIndex - 1]];
  if (!longest?.fields.kind || !first || !last) return undefined;
  const { endIndex, fields } = longest;
  return {
    kind: longest.fields.kind,
    fields,
    startIndex,
    endIndex,
    start: first.start,
    end: last.end,
  };
}

/** Scans from the left and takes the longest phrase at each token. */
export function findPhrases(tokens: readonly Token[], grammar: Grammar): Passage {
  const matches: PhraseMatch[] = [];
  const passage = createPassage(tokens, grammar, matches);
  let followsDate = false;
  for (let index = 0; index < tokens.length;) {
    const match = findPhraseAt(passage, index, followsDate);
    if (match && !isName(passage, match)) matches.push(match);
    followsDate = match?.kind === "date" || match?.kind === "recurrence";
    index = match?.endIndex ?? index + 1;
  }
  // A new passage, so that the cached matches of a long text are released line by line.
  return createPassage(tokens, grammar, matches);
}
