import { createPassage, hasRuleAt, type Passage, type PhraseMatch } from "./passage";
import { findMatch } from "../grammar/automaton";
import type { Grammar } from "../grammar/grammar";
import { isCapitalized, isUpperCase, type Token } from "../grammar/tokenize";

/** Whether the token at `index` is a capitalized word that neither is a title nor ends a phrase. */
function isNamePart(passage: Passage, index: number): boolean {
  const token = passage.tokens[index];
  if (token?.kind !== "word" || !isCapitalized(token) || isUpperCase(token)) return false;
  return !hasRuleAt(passage, "honorific", index) && !hasRuleAt(passage, "phraseEnd", index);
}

/**
 * A capitalized day or unit in mid-sentence before another capitalized word is a name: "write to
 * Domingo Pérez", "buy 5 Hour Energy". Title Case and German nouns give no such sign.
 */
function isName(passage: Passage, { kind, fields, startIndex, endIndex }: PhraseMatch): boolean {
  const { tokens, grammar } = passage;
  const hasNameForm = kind === "duration" || (kind === "date" && fields.day === undefined);
  if (!hasNameForm || grammar.language.capitalizesNouns) return false;
  const previous = tokens[startIndex - 1];
  const last = tokens[endIndex - 1];
  if (previous?.kind !== "word" || !last || !isCapitalized(last) || last.hasDot) return false;
  const isTitleCase = startIndex > 1 && isCapitalized(previous);
  return !isTitleCase && !hasRuleAt(passage, "leadIn", startIndex) && isNamePart(passage, endIndex);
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

/** Scans from the left and takes the longest phrase at each token. */
export function findPhrases(tokens: readonly Token[], grammar: Grammar): Passage {
  const matches: PhraseMatch[] = [];
  const passage = createPassage(tokens, grammar, matches);
  const phraseRule = grammar.getRule("phrase");
  let rule = phraseRule;
  for (let startIndex = 0; startIndex < tokens.length; startIndex += 1) {
    const found = findMatch(rule, passage, startIndex);
    rule = phraseRule;
    if (!found) continue;
    const { endIndex, fields } = found;
    const kind = fields.kind ?? "context";
    const start = tokens[startIndex]?.start ?? 0;
    const end = tokens[endIndex - 1]?.end ?? start;
    const match = { kind, fields, startIndex, endIndex, start, end };
    matches.push(match);
    if (kind === "date" || kind === "recurrence") rule = grammar.getRule("phraseAfterDate");
    startIndex = endIndex - 1;
  }
  return dropNames(passage);
}
