import { matchAnyRuleAt } from "./words";
import type { Token } from "../grammar/tokenize";
import { findRule, hasRuleAt, matchRuleAt, type Passage } from "../phrases/passage";
import type { TaskPhrase } from "../phrases/select-phrases";

const MAX_ASIDE_TOKEN_COUNT = 4;
const CURRENCY_SYMBOLS = ["$", "£", "€"];
const KEPT_SYMBOLS = ['"', "“", "”", "„", "«", "»", "(", ")", "%", "#", "+", ...CURRENCY_SYMBOLS];
const LEADING_RULES = ["taskOpener", "taskSeparator", "filler"] as const;

function isPunctuation(token: Token | undefined): boolean {
  return token?.kind === "symbol" && !KEPT_SYMBOLS.includes(token.text);
}

/** Drops "um, remind me to", and the number that starts a row of a table before its date. */
function dropLeadingWords(passage: Passage, isDropped: boolean[]): void {
  for (let index = 0; index < passage.tokens.length;) {
    const token = passage.tokens[index];
    const isNumericCell = index === 0 && token?.kind === "digits" && isDropped[1];
    const isSkipped = isDropped[index] || isPunctuation(token) || isNumericCell;
    const endIndex = isSkipped ? index + 1 : matchAnyRuleAt(passage, LEADING_RULES, index);
    if (endIndex === undefined) return;
    isDropped.fill(true, index, endIndex);
    index = endIndex;
  }
}

/** The "in" of "check-in", or of "hand it in by Friday", where the date has its own lead-in. */
function isParticle(passage: Passage, index: number): boolean {
  return (
    passage.tokens[index]?.gap === "hyphen" ||
    (hasRuleAt(passage, "in", index) && hasRuleAt(passage, "leadIn", index + 1))
  );
}

/** "Book Day is on 4 March and children may dress up" is about Book Day. */
function dropCopula(passage: Passage, isDropped: boolean[]): void {
  const copula = findRule(passage, "copula");
  if (!copula) return;
  const followsPhrases = copula.startIndex > 0 && isDropped.indexOf(false) === copula.startIndex;
  // A German sentence goes on after its date: "ist am 1. April fällig".
  const precedesPhrase = isDropped[copula.endIndex] && !passage.grammar.language.isVerbLast;
  if (!followsPhrases && !precedesPhrase) return;
  const restIndex = isDropped.indexOf(false, copula.endIndex);
  const isNewClause = hasRuleAt(passage, "and", restIndex) && passage.tokens.at(-1)?.text === ".";
  isDropped.fill(true, copula.startIndex, isNewClause ? undefined : copula.endIndex);
}

/** Drops the "for" of "Exam set for 4 May", and the numeric cells that end a row of a table. */
function dropTrailingWords(passage: Passage, isDropped: boolean[]): void {
  const { tokens, grammar } = passage;
  const lastDroppedIndex = isDropped.lastIndexOf(true);
  const lastWordIndex = tokens.findLastIndex(({ kind }) => kind === "word");
  const hasAmount = tokens
    .slice(lastDroppedIndex)
    .some(({ text }) => CURRENCY_SYMBOLS.includes(text));
  if (lastDroppedIndex >= lastWordIndex && !hasAmount) {
    isDropped.fill(true, lastDroppedIndex, tokens.at(-1)?.text === ")" ? -1 : undefined);
  }
  // German ends a sentence with the particle of its verb: "Geben Sie das Geld mit".
  let canDropFunctionWord = !grammar.language.isVerbLast;
  for (let index = tokens.length - 1; index >= 0; index -= 1) {
    canDropFunctionWord ||= isDropped[index] === true;
    const isFunctionWord =
      canDropFunctionWord &&
      hasRuleAt(passage, "functionWord", index) &&
      !isParticle(passage, index);
    if (!isDropped[index] && !isPunctuation(tokens[index]) && !isFunctionWord) return;
    isDropped[index] = true;
  }
}

/** Drops the middle of "Your permit, issued on 2 April 2025, expires on 1 April". */
function dropDatedAsides({ tokens, matches }: Passage, isDropped: boolean[]): void {
  for (const { fields, startIndex, endIndex } of matches) {
    if (!fields.month || isDropped[startIndex] || tokens[endIndex]?.text !== ",") continue;
    const leadTokens = tokens.slice(Math.max(0, startIndex - MAX_ASIDE_TOKEN_COUNT), startIndex);
    const comma = leadTokens.findLast(({ text }) => text === ",");
    if (comma) isDropped.fill(true, tokens.indexOf(comma), endIndex + 1);
  }
}

/** The comma of "Concert, 6pm in the hall" only sets the phrase apart. */
function isCommaOfPhrase(passage: Passage, isDropped: readonly boolean[], index: number): boolean {
  const [followsPhrase, precedesPhrase] = [isDropped[index - 1], isDropped[index + 1]];
  if (followsPhrase && precedesPhrase) return true;
  const nextIndex = isDropped.indexOf(false, index + 1);
  const closesPhrase = followsPhrase && passage.grammar.language.isVerbLast; // "am Freitag, 5. März, im"
  return Boolean(closesPhrase || precedesPhrase) && hasRuleAt(passage, "functionWord", nextIndex);
}

/** For each token, whether the title does without it. */
export function markDroppedTokens(passage: Passage, phrases: readonly TaskPhrase[]): boolean[] {
  const { tokens } = passage;
  // A repeat on several days becomes several tasks, but any other unsupported one would be lost.
  const spans = [
    ...phrases.filter(({ kind, fields }) => kind !== "context" && !fields.isUnsupportedRepeat),
    ...passage.matches.filter(({ fields }) => fields.hasSeveralDays),
  ];
  const isDropped = tokens.map((token) =>
    spans.some(({ start, end }) => token.start >= start && token.end <= end),
  );
  tokens.forEach(({ text }, index) => {
    isDropped.fill(true, index, matchRuleAt(passage, "schedulingVerb", index) ?? index);
    if (text === ",") isDropped[index] ||= isCommaOfPhrase(passage, isDropped, index);
  });
  dropLeadingWords(passage, isDropped);
  dropCopula(passage, isDropped);
  dropDatedAsides(passage, isDropped);
  dropTrailingWords(passage, isDropped);
  return isDropped;
}
