import { isCapitalized } from "../grammar/tokenize";
import { hasRuleAt, type Passage, splitPassage } from "../phrases/passage";

const SENTENCE_ENDS = [".", "!", "?"];
const SENTENCE_STARTS = ["¿", "¡"];

const SENTENCE_START_RULES = ["functionWord", "taskOpener", "pronoun"] as const;
const MAX_ORDINAL_LENGTH = 2;

/** Whether the full stop, "!" or "?" of the token at `index` ends a sentence. */
function endsSentence(line: Passage, index: number): boolean {
  const { tokens, matches, grammar } = line;
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token || !next || next.gap === "none") return false;
  if (!isCapitalized(next) && !SENTENCE_STARTS.includes(next.text)) return false;
  const phrase = matches.find(
    ({ startIndex, endIndex }) => startIndex <= index && index < endIndex,
  );
  if (phrase && phrase.endIndex > index + 1) return false;
  // German writes "14.05. Ausflug" and "2. Stock", so there a capital letter alone proves nothing.
  const mayBeOrdinal = previous?.kind === "digits" && previous.text.length <= MAX_ORDINAL_LENGTH;
  if (grammar.language.capitalizesNouns && token.text === "." && mayBeOrdinal) {
    return SENTENCE_START_RULES.some((name) => hasRuleAt(line, name, index + 1));
  }
  // The dot of "p.m." or "Sat." may end the sentence too, and that of "Dr." never does.
  if (!token.hasDot) return true;
  return phrase ? phrase.kind !== "context" : hasRuleAt(line, "shortWeekday", index);
}

export function splitSentences(line: Passage): Passage[] {
  const indexes: number[] = [];
  line.tokens.forEach(({ kind, text, hasDot }, index) => {
    const isStop = hasDot || (kind === "symbol" && SENTENCE_ENDS.includes(text));
    if (isStop && endsSentence(line, index)) indexes.push(index + 1);
  });
  return splitPassage(line, indexes);
}
