import { truncateText } from "@/domain/task/task-text";

import type { Token } from "../grammar/tokenize";
import {
  findRule,
  getOffsets,
  hasRuleAt,
  matchRuleAt,
  type Passage,
  slicePassage,
} from "../phrases/passage";
import { removeSpans } from "../phrases/remove-spans";
import type { TaskPhrase } from "../phrases/select-phrases";
import { findDatePhrase } from "./task-source";
import { listContentWords, matchAnyRuleAt } from "./words";

const MAX_SHORT_TITLE_LENGTH = 80;
const MIN_MAIN_CLAUSE_WORD_COUNT = 2;
const MIN_SUBJECT_WORD_COUNT = 4;
const CURRENCY_SYMBOLS = ["$", "£", "€"];
const KEPT_SYMBOLS = ['"', "“", "”", "„", "«", "»", "(", ")", "%", "#", "+", ...CURRENCY_SYMBOLS];
const LEADING_RULES = ["taskOpener", "taskSeparator", "filler"] as const;

function isPunctuation(token: Token | undefined): boolean {
  return token?.kind === "symbol" && !KEPT_SYMBOLS.includes(token.text);
}

/** Drops "um, remind me to". */
function dropLeadingWords(passage: Passage, isDropped: boolean[]): void {
  for (let index = 0; index < passage.tokens.length;) {
    const isSkipped = isDropped[index] || isPunctuation(passage.tokens[index]);
    const endIndex = isSkipped ? index + 1 : matchAnyRuleAt(passage, LEADING_RULES, index);
    if (endIndex === undefined) return;
    isDropped.fill(true, index, endIndex);
    index = endIndex;
  }
}

/** Drops the "is" of "The exam is on 4 May", and the numeric cells that end a row of a table. */
function dropTrailingWords(passage: Passage, isDropped: boolean[]): void {
  const { tokens, grammar } = passage;
  const lastDroppedIndex = isDropped.lastIndexOf(true);
  const lastWordIndex = tokens.findLastIndex(({ kind }) => kind === "word");
  const hasAmount = tokens
    .slice(lastDroppedIndex)
    .some(({ text }) => CURRENCY_SYMBOLS.includes(text));
  if (lastDroppedIndex >= lastWordIndex && !hasAmount) isDropped.fill(true, lastDroppedIndex);
  // German ends a sentence with the particle of its verb: "Geben Sie das Geld mit".
  let canDangle = !grammar.language.isVerbLast;
  for (let index = tokens.length - 1; index >= 0; index -= 1) {
    canDangle ||= isDropped[index] === true;
    const isDangling =
      canDangle && tokens[index]?.gap !== "hyphen" && hasRuleAt(passage, "functionWord", index);
    if (!isDropped[index] && !isPunctuation(tokens[index]) && !isDangling) return;
    isDropped[index] = true;
  }
}

/** For each token, whether the title does without it. */
function markDroppedTokens(passage: Passage, phrases: readonly TaskPhrase[]): boolean[] {
  const { tokens } = passage;
  const spans = phrases.filter(({ kind }) => kind !== "context");
  const isDropped = tokens.map((token) =>
    spans.some(({ start, end }) => token.start >= start && token.end <= end),
  );
  tokens.forEach(({ text }, index) => {
    isDropped.fill(true, index, matchRuleAt(passage, "schedulingVerb", index) ?? index);
    if (text === "," && isDropped[index - 1] && isDropped[index + 1]) isDropped[index] = true;
  });
  dropLeadingWords(passage, isDropped);
  dropTrailingWords(passage, isDropped);
  return isDropped;
}

function formatPassage(text: string, passage: Passage, phrases: readonly TaskPhrase[]): string {
  const { start, end } = getOffsets(passage);
  const isDropped = markDroppedTokens(passage, phrases);
  // A span reaches to the next token, since the apostrophe in "don't" is no token of its own.
  const droppedSpans = passage.tokens
    .map((token, index) => ({
      start: token.start - start,
      end: (passage.tokens[index + 1]?.start ?? end) - start,
    }))
    .filter((_, index) => isDropped[index]);
  return removeSpans(text.slice(start, end), droppedSpans);
}

/** "Following your referral, an appointment has been made" is about the appointment. */
function dropIntroduction(passage: Passage, phrases: readonly TaskPhrase[]): Passage {
  const { tokens } = passage;
  const dateIndex = findDatePhrase(phrases)?.startIndex ?? tokens.length;
  const commaIndex = tokens.findIndex(
    ({ text }, index) => text === "," && tokens[index + 1]?.gap !== "none",
  );
  const startIndex = findRule(passage, "taskOpener", 1, dateIndex)?.startIndex ?? commaIndex;
  if (startIndex <= 0 || startIndex >= dateIndex - 1) return passage;
  const mainClause = slicePassage(passage, startIndex, tokens.length);
  return listContentWords(mainClause).length >= MIN_MAIN_CLAUSE_WORD_COUNT ? mainClause : passage;
}

export function shortenTitle(title: string): string {
  if (title.length <= MAX_SHORT_TITLE_LENGTH) return title;
  const prefix = truncateText(title, MAX_SHORT_TITLE_LENGTH - 1);
  const spaceIndex = prefix.lastIndexOf(" ");
  return `${spaceIndex > 0 ? prefix.slice(0, spaceIndex) : prefix}…`;
}

/** "You are summoned for jury service on 19 April at the County Courthouse" ends at its date. */
function dropDetails(passage: Passage, phrases: readonly TaskPhrase[]): Passage {
  const dateIndex = passage.tokens.findIndex(
    ({ start }) => start === findDatePhrase(phrases)?.start,
  );
  if (dateIndex === -1 || passage.grammar.language.isVerbLast) return passage;
  const subject = slicePassage(passage, 0, dateIndex);
  return listContentWords(subject).length >= MIN_SUBJECT_WORD_COUNT ? subject : passage;
}

/** The passage without its `phrases` and without words such as "please" and "remind me to". */
export function buildTitle(text: string, passage: Passage, phrases: readonly TaskPhrase[]): string {
  let shortPassage = passage;
  let title = formatPassage(text, passage, phrases);
  for (const shortenPassage of [dropIntroduction, dropDetails]) {
    if (title.length <= MAX_SHORT_TITLE_LENGTH) break;
    shortPassage = shortenPassage(shortPassage, phrases);
    title = formatPassage(text, shortPassage, phrases);
  }
  // "iPhone" keeps its spelling.
  return shortenTitle(title.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase()));
}
