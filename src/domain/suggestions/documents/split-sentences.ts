import { isCapitalized } from "../grammar/tokenize";
import { hasRuleAt, type Passage, splitPassage } from "../phrases/passage";

const SENTENCE_ENDS = [".", "!", "?"];
const SENTENCE_STARTS = ["¿", "¡"];

/** Whether the full stop, "!" or "?" of the token at `index` ends a sentence. */
function endsSentence(line: Passage, index: number): boolean {
  const { tokens, matches, grammar } = line;
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || !next || next.gap === "none") return false;
  if (!isCapitalized(next) && !SENTENCE_STARTS.includes(next.text)) return false;
  // The dot of "p.m." or "20.11." may end the sentence too, and that of "Dr." never does.
  const phrase = matches.find(
    ({ startIndex, endIndex }) => startIndex <= index && index < endIndex,
  );
  if (phrase) return phrase.endIndex === index + 1 && (phrase.kind !== "context" || !token.hasDot);
  const isOrdinal =
    grammar.language.capitalizesNouns && previous?.kind === "digits" && previous.text.length <= 2;
  return token.hasDot ? hasRuleAt(line, "shortWeekday", index) : !isOrdinal;
}

export function splitSentences(line: Passage): Passage[] {
  const indexes: number[] = [];
  line.tokens.forEach(({ kind, text, hasDot }, index) => {
    const isStop = hasDot || (kind === "symbol" && SENTENCE_ENDS.includes(text));
    if (isStop && endsSentence(line, index)) indexes.push(index + 1);
  });
  return splitPassage(line, indexes);
}
