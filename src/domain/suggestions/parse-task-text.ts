import { type Line, readLines } from "./documents/read-lines";
import { splitSentences } from "./documents/split-sentences";
import { isInstruction } from "./documents/words";
import { getGrammar } from "./grammar/grammar";
import { buildSuggestion } from "./phrases/build-suggestion";
import { createClock } from "./phrases/clock";
import { addExclamation } from "./phrases/exclamation";
import { getOffsets } from "./phrases/passage";
import { selectTaskPhrases, type TaskPhrase } from "./phrases/select-phrases";
import type { ParseContext, TaskSuggestion } from "./suggestion";

/** This function runs on every keystroke, so it looks for phrases only in the first page or so. */
const MAX_PARSED_LENGTH = 2000;

function getParsedPrefix(text: string): string {
  if (text.length <= MAX_PARSED_LENGTH) return text;
  // A cut inside "15 March" or "120 min" would change its value, so the last line or word goes.
  const prefix = text.slice(0, MAX_PARSED_LENGTH);
  const lineEnd = prefix.lastIndexOf("\n");
  return prefix.slice(0, lineEnd > MAX_PARSED_LENGTH / 2 ? lineEnd : prefix.lastIndexOf(" ") + 1);
}

/** A date in a first line such as "Call the school tomorrow" wins over any in the text below. */
function preferTitleDate(phrases: TaskPhrase[], lines: readonly Line[]): TaskPhrase[] {
  const firstLine = lines[0];
  if (!firstLine || lines.length === 1) return phrases;
  const titleEnd = getOffsets(firstLine).end;
  const dates = phrases.filter(({ kind }) => kind === "date");
  const hasCompetingDates =
    dates.some(({ end }) => end <= titleEnd) && dates.some(({ end }) => end > titleEnd);
  if (!hasCompetingDates || !isInstruction(firstLine)) return phrases;
  return phrases.filter(({ kind, end }) => end <= titleEnd || (kind !== "date" && kind !== "time"));
}

/** Reads the whole of `text` as one task. */
export function parseTaskText(text: string, context: ParseContext): TaskSuggestion {
  const grammar = getGrammar(context.locale);
  const clock = createClock(context.now);
  const lines = readLines(getParsedPrefix(text), grammar, context.now);
  const foundPhrases: TaskPhrase[] = [];
  for (const line of lines) {
    if (line.matches.length === 0) continue;
    for (const sentence of splitSentences(line))
      foundPhrases.push(...selectTaskPhrases(sentence, clock.today, lines.length > 1));
  }
  const phrases = addExclamation(preferTitleDate(foundPhrases, lines), text);
  return buildSuggestion(text, phrases, context, clock);
}
