import { hasRuleAt, type Passage, type PhraseMatch } from "./passage";

function isClockTime({ kind, fields }: PhraseMatch): boolean {
  return kind === "time" && !fields.end && !fields.isFromNow;
}

/** In "at 2pm with Ana until 4pm", the second time becomes the duration of the first. */
export function linkRangeEnd(sentence: Passage, matches: PhraseMatch[]): PhraseMatch[] {
  if (matches.length < 2) return matches;
  const [first, second, third] = matches.filter(isClockTime);
  if (!first || !second || third) return matches;
  const tokensBetween = sentence.tokens.slice(first.endIndex, second.startIndex);
  if (tokensBetween.some(({ text }) => text === ",")) return matches;
  const isFromTo =
    !matches.some(({ endIndex }) => endIndex === second.startIndex) &&
    hasRuleAt(sentence, "rangeFrom", first.startIndex) &&
    hasRuleAt(sentence, "rangeTo", second.startIndex - 1);
  if (!isFromTo && !hasRuleAt(sentence, "until", second.startIndex)) return matches;
  const startIndex = isFromTo ? second.startIndex - 1 : second.startIndex;
  const start = sentence.tokens[startIndex]?.start ?? second.start;
  const fields = { end: second.fields };
  return matches.map((match) =>
    match === second ? { ...second, kind: "duration", fields, startIndex, start } : match,
  );
}
