import { findMatchEnd } from "../grammar/automaton";
import type { Fields, MatchKind } from "../grammar/fields";
import type { Grammar, GrammarRuleName } from "../grammar/grammar";
import type { MatchInput } from "../grammar/pattern";
import type { Token } from "../grammar/tokenize";

/** A half-open range of token indexes. */
export type TokenRange = { startIndex: number; endIndex: number };

/** `start` and `end` are offsets into the text. */
export type PhraseMatch = TokenRange & {
  kind: MatchKind;
  fields: Fields;
  start: number;
  end: number;
};

/** A line, sentence or clause, with the phrases in it. */
export type Passage = MatchInput & { grammar: Grammar; matches: readonly PhraseMatch[] };

export function createPassage(
  tokens: readonly Token[],
  grammar: Grammar,
  matches: readonly PhraseMatch[] = [],
): Passage {
  return { tokens, grammar, matches, isMonthFirst: grammar.isMonthFirst };
}

export function slicePassage(passage: Passage, startIndex: number, endIndex: number): Passage {
  const matches = passage.matches
    .filter((match) => match.startIndex >= startIndex && match.endIndex <= endIndex)
    .map((match) => ({
      ...match,
      startIndex: match.startIndex - startIndex,
      endIndex: match.endIndex - startIndex,
    }));
  return createPassage(passage.tokens.slice(startIndex, endIndex), passage.grammar, matches);
}

/** Cuts `passage` before each of the ascending `indexes`. */
export function splitPassage(passage: Passage, indexes: readonly number[]): Passage[] {
  if (indexes.length === 0) return [passage];
  return [0, ...indexes].map((startIndex, position) =>
    slicePassage(passage, startIndex, indexes[position] ?? passage.tokens.length),
  );
}

/** The offsets of the passage in the text. */
export function getOffsets({ tokens }: Passage): { start: number; end: number } {
  return { start: tokens[0]?.start ?? 0, end: tokens.at(-1)?.end ?? 0 };
}

/** The index after the longest match of the rule at `index`. */
export function matchRuleAt(
  passage: Passage,
  name: GrammarRuleName,
  index: number,
): number | undefined {
  return findMatchEnd(passage.grammar.getRule(name), passage, index);
}

export function hasRuleAt(passage: Passage, name: GrammarRuleName, index: number): boolean {
  return matchRuleAt(passage, name, index) !== undefined;
}

/** The first match of the rule that starts in the range of token indexes. */
export function findRule(
  passage: Passage,
  name: GrammarRuleName,
  fromIndex = 0,
  toIndex = passage.tokens.length,
): TokenRange | undefined {
  const rule = passage.grammar.getRule(name);
  for (let startIndex = Math.max(0, fromIndex); startIndex < toIndex; startIndex += 1) {
    const endIndex = findMatchEnd(rule, passage, startIndex);
    if (endIndex) return { startIndex, endIndex };
  }
  return undefined;
}

export function hasRule(passage: Passage, name: GrammarRuleName): boolean {
  return findRule(passage, name) !== undefined;
}
