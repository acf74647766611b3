import { findMatch } from "../grammar/automaton";
import type { Grammar } from "../grammar/grammar";
import { isCapitalized, isUpperCase, type Token } from "../grammar/tokenize";
import { createPassage, hasRuleAt, type Passage, type PhraseMatch } from "./passage";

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
  const isNextName = next?.kind === "word" && isCapitalized(next) && !isUpperCase(next);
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
    const match = {
      kind,
      fields,
      startIndex,
      endIndex,
      start,
      end: tokens[endIndex - 1]?.end ?? start,
    };
    if (!isName(passage, match)) matches.push(match);
    if (kind === "date" || kind === "recurrence") rule = grammar.getRule("phraseAfterDate");
    startIndex = endIndex - 1;
  }
  return passage;
}
