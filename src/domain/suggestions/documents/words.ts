import type { GrammarRuleName } from "../grammar/grammar";
import { isCapitalized, type Token } from "../grammar/tokenize";
import {
  hasRule,
  hasRuleAt,
  matchRuleAt,
  type Passage,
  type PhraseMatch,
} from "../phrases/passage";

const MIN_GUESSED_VERB_LENGTH = 5;
const EMPTY_WORD_RULES: readonly GrammarRuleName[] = [
  "taskOpener",
  "schedulingVerb",
  "functionWord",
  "filler",
];

/** For each token index, the phrase that it belongs to. */
export function mapTokensToPhrases({ matches }: Passage): (PhraseMatch | undefined)[] {
  const phrases: PhraseMatch[] = [];
  for (const match of matches) {
    if (match.kind === "context") continue;
    for (let index = match.startIndex; index < match.endIndex; index += 1) phrases[index] = match;
  }
  return phrases;
}

/** The index after the longest match of any of the rules, if one matches at `index`. */
export function matchAnyRuleAt(
  passage: Passage,
  names: readonly GrammarRuleName[],
  index: number,
): number | undefined {
  let endIndex: number | undefined;
  for (const name of names) {
    const ruleEndIndex = matchRuleAt(passage, name, index);
    if (ruleEndIndex !== undefined && ruleEndIndex > (endIndex ?? index)) endIndex = ruleEndIndex;
  }
  return endIndex;
}

/** The first index from `startIndex` on that holds neither punctuation nor a match of the rules. */
export function skipRules(
  passage: Passage,
  names: readonly GrammarRuleName[],
  startIndex = 0,
): number {
  let index = startIndex;
  for (;;) {
    const isSymbol = passage.tokens[index]?.kind === "symbol";
    const nextIndex = isSymbol ? index + 1 : matchAnyRuleAt(passage, names, index);
    if (nextIndex === undefined) return index;
    index = nextIndex;
  }
}

/** The words that say what the passage is about, without those that match `ignoredRules`. */
export function listContentWords(
  passage: Passage,
  ignoredRules: readonly GrammarRuleName[] = [],
): Token[] {
  const phrases = mapTokensToPhrases(passage);
  const names = [...EMPTY_WORD_RULES, ...ignoredRules];
  const words: Token[] = [];
  let skippedUntil = 0;
  passage.tokens.forEach((token, index) => {
    if (index < skippedUntil || phrases[index] || token.kind !== "word") return;
    skippedUntil = matchAnyRuleAt(passage, names, index) ?? 0;
    if (skippedUntil === 0) words.push(token);
  });
  return words;
}

/** A listed verb, or a word with the ending of an infinitive. */
export function isVerbAt(passage: Passage, index: number): boolean {
  if (hasRuleAt(passage, "actionVerb", index)) return true;
  const token = passage.tokens[index];
  if (token?.kind !== "word" || token.text.length < MIN_GUESSED_VERB_LENGTH || token.number)
    return false;
  const { infinitiveEndings, isVerbLast } = passage.grammar.language;
  if (isCapitalized(token) && (index > 0 || isVerbLast)) return false;
  // Nouns have these endings too ("azúcar"), but no article follows them.
  if (!isVerbLast && !hasRuleAt(passage, "functionWord", index + 1)) return false;
  return infinitiveEndings.some((ending) => token.text.endsWith(ending));
}

/** Whether the passage reads like an entry of a to-do list: "Buy milk", "Milch kaufen". */
export function isInstruction(passage: Passage): boolean {
  if (passage.grammar.language.isVerbLast && hasRule(passage, "actionVerb")) return true;
  const words = listContentWords(passage);
  const verbs = passage.grammar.language.isVerbLast ? [words[0], words.at(-1)] : [words[0]];
  return verbs.some((word) => word && isVerbAt(passage, passage.tokens.indexOf(word)));
}
