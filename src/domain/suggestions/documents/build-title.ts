import { truncateText } from "@/domain/task/task-text";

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
const KEPT_SYMBOLS = ['"', "“", "”", "„", "«", "»", "(", ")", "$", "£", "€", "%", "#", "+"];

/** Marks the tokens that a title does without. */
function markDroppedTokens(passage: Passage, phrases: readonly TaskPhrase[]): boolean[] {
  const { tokens } = passage;
  const spans = phrases.filter(({ kind }) => kind !== "context");
  const isDropped = tokens.map((token) =>
    spans.some(({ start, end }) => token.start >= start && token.end <= end),
  );
  tokens.forEach((_, index) =>
    isDropped.fill(true, index, matchRuleAt(passage, "schedulingVerb", index) ?? index),
  );
  const isPunctuation = (index: number): boolean =>
    tokens[index]?.kind === "symbol" && !KEPT_SYMBOLS.includes(tokens[index].text);
  for (let index = 0; index < tokens.length;) {
    const isSkipped = isDropped[index] || isPunctuation(index);
    const endIndex = isSkipped
      ? index + 1
      : matchAnyRuleAt(passage, ["taskOpener", "taskSeparator", "filler"], index);
    if (endIndex === undefined) break;
    isDropped.fill(true, index, endIndex);
    index = endIndex;
  }
  // German ends a sentence with the particle of its verb: "Geben Sie das Geld mit".
  let isBeforeGap = !passage.grammar.language.isVerbLast;
  for (let index = tokens.length - 1; index >= 0; index -= 1) {
    isBeforeGap ||= isDropped[index] === true;
    const isDangling = isBeforeGap && hasRuleAt(passage, "functionWord", index);
    if (!isDropped[index] && !isPunctuation(index) && !isDangling) break;
    isDropped[index] = true;
  }
  tokens.forEach(({ text }, index) => {
    isDropped[index] ||=
      text === "," && isDropped[index - 1] === true && isDropped[index + 1] === true;
  });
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

/** The passage without its `phrases` and without words such as "please" and "remind me to". */
export function buildTitle(text: string, passage: Passage, phrases: readonly TaskPhrase[]): string {
  const fullTitle = formatPassage(text, passage, phrases);
  const title =
    fullTitle.length > MAX_SHORT_TITLE_LENGTH
      ? formatPassage(text, dropIntroduction(passage, phrases), phrases)
      : fullTitle;
  // "iPhone" keeps its spelling.
  return shortenTitle(title.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase()));
}
