import { dropLookAlikes } from "./drop-look-alikes";
import { createPassage, type Passage, type PhraseMatch } from "./passage";
import { findMatch } from "../grammar/automaton";
import type { Grammar } from "../grammar/grammar";
import type { Token } from "../grammar/tokenize";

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
  return dropLookAlikes(passage);
}
