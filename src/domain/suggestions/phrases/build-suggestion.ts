import { splitTitleAndNotes } from "@/domain/task/task-text";

import type { ParseContext, Phrase, TaskSuggestion } from "../suggestion";
import type { Clock } from "./clock";
import { removeSpans } from "./remove-spans";
import { resolveTask } from "./resolve-task";
import type { TaskPhrase } from "./select-phrases";

const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** `titleStart` is the offset of `title` in the text into which `phrases` index. */
function removePhrases(title: string, titleStart: number, phrases: readonly Phrase[]): string {
  const spans = phrases
    .filter(({ start }) => start - titleStart < title.length)
    .map(({ start, end }) => ({ start: start - titleStart, end: end - titleStart }));
  if (spans.length === 0) return title;
  const shortTitle = removeSpans(title, spans);
  return LETTER_OR_DIGIT.test(shortTitle) ? shortTitle : title;
}

/** Makes one task of the whole of `text`, into which `phrases` index. */
export function buildSuggestion(
  text: string,
  phrases: readonly TaskPhrase[],
  context: ParseContext,
  clock: Clock,
): TaskSuggestion {
  const values = resolveTask(phrases, context, clock);
  const retainedPhrase = phrases.find(({ fields }) => fields.isUnsupportedRepeat);
  const removedPhrases = retainedPhrase
    ? values.phrases.filter(({ start }) => start !== retainedPhrase.start)
    : values.phrases;
  const { title, notes } = splitTitleAndNotes(text);
  const titleStart = text.length - text.trimStart().length;
  const titleWithoutPhrases = removePhrases(title, titleStart, removedPhrases);
  return Object.assign(values, { title, notes, titleWithoutPhrases });
}
