import { truncateText } from "@/domain/task/task-text";

import { markDroppedTokens } from "./mark-dropped-tokens";
import { findDatePhrase } from "./task-source";
import { listContentWords } from "./words";
import { findRule, getOffsets, type Passage, slicePassage } from "../phrases/passage";
import { removeSpans } from "../phrases/remove-spans";
import type { TaskPhrase } from "../phrases/select-phrases";

const MAX_SHORT_TITLE_LENGTH = 80;
const MIN_MAIN_CLAUSE_WORD_COUNT = 2;
const MIN_SUBJECT_WORD_COUNT = 4;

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
