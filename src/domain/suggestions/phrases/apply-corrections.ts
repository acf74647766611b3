import { hasRule, hasRuleAt, matchRuleAt, type Passage, type PhraseMatch } from "./passage";

/** In "at 3 on Monday, no, Tuesday at 4", two phrases stand between a time and its replacement. */
const MAX_PHRASE_DISTANCE = 3;

/** "Move it from Monday to Friday" is no range. */
function applyMove(sentence: Passage, match: PhraseMatch): PhraseMatch {
  const { end } = match.fields;
  const isMove =
    end && hasRuleAt(sentence, "rangeFrom", match.startIndex) && hasRule(sentence, "moveVerb");
  return isMove ? { ...match, fields: end } : match;
}

/** Whether only a correction, fillers and other phrases stand between `match` and `next`. */
function isCorrected(sentence: Passage, match: PhraseMatch, next: PhraseMatch): boolean {
  let index = match.endIndex;
  let hasCorrection = false;
  while (index < next.startIndex) {
    const correctionEnd = matchRuleAt(sentence, "correction", index);
    const phraseEnd = sentence.matches.find(({ startIndex }) => startIndex === index)?.endIndex;
    const isSkipped =
      sentence.tokens[index]?.kind === "symbol" || hasRuleAt(sentence, "filler", index);
    if ((correctionEnd ?? phraseEnd) === undefined && !isSkipped) return false;
    hasCorrection ||= correctionEnd !== undefined;
    index = correctionEnd ?? phraseEnd ?? index + 1;
  }
  return hasCorrection;
}

function isMoveTarget(sentence: Passage, match: PhraseMatch): boolean {
  return hasRuleAt(sentence, "rangeTo", match.startIndex - 1) && hasRule(sentence, "moveVerb");
}

/** "Monday, no wait, Tuesday" and "move the Monday call to Tuesday" both mean Tuesday. */
export function applyCorrections(sentence: Passage): PhraseMatch[] {
  const matches = sentence.matches.map((match) => applyMove(sentence, match));
  if (matches.length < 2) return matches;
  const remainingMatches: PhraseMatch[] = [];
  matches.forEach((match, position) => {
    const laterMatches = matches.slice(position + 1, position + 1 + MAX_PHRASE_DISTANCE);
    const next =
      match.kind === "context" ? undefined : laterMatches.find(({ kind }) => kind === match.kind);
    if (next && isCorrected(sentence, match, next)) {
      // The replacement covers the replaced phrase and the "no wait", so a title loses them too.
      if (next === laterMatches[0]) matches[position + 1] = { ...next, start: match.start };
    } else if (!next || !isMoveTarget(sentence, next)) {
      remainingMatches.push(match);
    }
  });
  return remainingMatches;
}
