import {
  createPassage,
  findRule,
  hasRuleAt,
  type Passage,
  type PhraseMatch,
  type TokenRange,
} from "./passage";
import { findMatch } from "../grammar/automaton";
import { isCapitalized, isUpperCase } from "../grammar/tokenize";

/** How many tokens may stand between an ambiguous phrase and the words that decide it. */
const MAX_CUE_DISTANCE = 7;

/** Whether a capitalized word follows the phrase, and neither is a title nor ends a phrase. */
function isFollowedByName(passage: Passage, { startIndex, endIndex }: PhraseMatch): boolean {
  const token = passage.tokens[endIndex];
  if (token?.kind !== "word" || !isCapitalized(token) || isUpperCase(token)) return false;
  // After an article, the "Post" of "the Sunday Post" is no verb.
  if (hasRuleAt(passage, "the", startIndex) && hasRuleAt(passage, "actionVerb", endIndex))
    return !hasRuleAt(passage, "clearVerb", endIndex);
  return !hasRuleAt(passage, "honorific", endIndex) && !hasRuleAt(passage, "phraseEnd", endIndex);
}

/**
 * A capitalized day or unit in mid-sentence before another capitalized word is a name: "write to
 * Domingo Pérez", "buy 5 Hour Energy". Title Case and German nouns give no such sign.
 */
function isName(passage: Passage, match: PhraseMatch): boolean {
  const { kind, fields, startIndex, endIndex } = match;
  const { tokens, grammar } = passage;
  const hasNameForm = kind === "duration" || (kind === "date" && fields.day === undefined);
  if (!hasNameForm || grammar.language.capitalizesNouns) return false;
  const previous = tokens[startIndex - 1];
  const last = tokens[endIndex - 1];
  if (previous?.kind !== "word" || !last || !isCapitalized(last) || last.hasDot) return false;
  const isTitleCase = startIndex > 1 && isCapitalized(previous);
  return (
    !isTitleCase && !hasRuleAt(passage, "leadIn", startIndex) && isFollowedByName(passage, match)
  );
}

function dropNames(passage: Passage): Passage {
  if (!passage.matches.some((match) => isName(passage, match))) return passage;
  const matches = passage.matches.filter((match) => !isName(passage, match));
  // A time without any other date shows that the day of "Add Sunday Brunch at 11" is meant.
  const kinds = matches.map(({ kind }) => kind);
  const needsDate = kinds.includes("time") && !kinds.includes("date");
  return {
    ...passage,
    matches: passage.matches.filter(
      (match) => matches.includes(match) || (needsDate && match.kind === "date"),
    ),
  };
}

function isDateOrTime({ kind }: PhraseMatch): boolean {
  return kind === "date" || kind === "time" || kind === "recurrence";
}

/** The tokens around `match`, as far as the next "and" or punctuation on each side. */
function findCueRange(passage: Passage, match: PhraseMatch): TokenRange {
  const isInClause = (index: number): boolean =>
    !hasRuleAt(passage, "clauseEnd", index) &&
    Math.max(match.startIndex - index, index - match.endIndex) <= MAX_CUE_DISTANCE;
  let { startIndex, endIndex } = match;
  while (startIndex > 0 && isInClause(startIndex - 1)) startIndex -= 1;
  while (isInClause(endIndex)) endIndex += 1;
  return { startIndex, endIndex };
}

/** "Dilute the bleach 1:10" holds a ratio, and "dilute the bleach tomorrow at 1:10" a time. */
function isRuledOutByCue(passage: Passage, match: PhraseMatch): boolean {
  if (!isDateOrTime(match)) return false;
  const found = findMatch(passage.grammar.getRule("ambiguousPhrase"), passage, match.startIndex);
  if (!found?.fields.cue || found.endIndex !== match.endIndex) return false;
  const { startIndex, endIndex } = findCueRange(passage, match);
  const isSupported = passage.matches.some(
    (other) =>
      other !== match &&
      isDateOrTime(other) &&
      other.endIndex > startIndex &&
      other.startIndex < endIndex,
  );
  return !isSupported && findRule(passage, found.fields.cue, startIndex, endIndex) !== undefined;
}

/** Drops the phrases that only words outside them show to be no value. */
export function dropLookAlikes(passage: Passage): Passage {
  if (passage.matches.length === 0) return passage;
  const matches = passage.matches.filter((match) => !isRuledOutByCue(passage, match));
  return dropNames(createPassage(passage.tokens, passage.grammar, matches));
}
