import { isCapitalized } from "../grammar/tokenize";
import { type Passage, splitPassage } from "../phrases/passage";

const SENTENCE_ENDS = [".", "!", "?"];
const SENTENCE_STARTS = ["¿", "¡"];

function startsSentence(line: Passage, index: number, endsPhrase: boolean): boolean {
  const [beforePrevious, previous, token] = [
    line.tokens[index - 2],
    line.tokens[index - 1],
    line.tokens[index],
  ];
  if (!previous || !token || token.gap === "none") return false;
  if (!isCapitalized(token) && !SENTENCE_STARTS.includes(token.text)) return false;
  // The dot of "p.m." or "20.11." may end the sentence too, and that of "Dr." never does.
  if (endsPhrase) return previous.hasDot || previous.text === ".";
  const isOrdinalDot =
    line.grammar.language.capitalizesNouns &&
    beforePrevious?.kind === "digits" &&
    beforePrevious.text.length <= 2;
  return SENTENCE_ENDS.includes(previous.text) && !isOrdinalDot;
}

export function splitSentences(line: Passage): Passage[] {
  const phraseEnds = new Set<number>();
  const phraseIndexes = new Set<number>();
  for (const { startIndex, endIndex, kind } of line.matches) {
    if (kind !== "context") phraseEnds.add(endIndex);
    for (let index = startIndex + 1; index < endIndex; index += 1) phraseIndexes.add(index);
  }
  const indexes: number[] = [];
  for (let index = 1; index < line.tokens.length; index += 1) {
    if (!phraseIndexes.has(index) && startsSentence(line, index, phraseEnds.has(index)))
      indexes.push(index);
  }
  return splitPassage(line, indexes);
}
