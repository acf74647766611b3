import { splitTitleAndNotes } from "@/domain/task/task-text";

import type { ParseContext, TaskSuggestion } from "../suggestion";
import { removeSpans } from "./remove-spans";
import { resolveTask } from "./resolve-task";
import type { TaskPhrase } from "./select-phrases";

const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Makes one task of the whole of `text`, into which `phrases` index. */
export function buildSuggestion(
  text: string,
  phrases: readonly TaskPhrase[],
  context: ParseContext,
): TaskSuggestion {
  const values = resolveTask(phrases, context);
  const keptStarts = phrases.flatMap(({ fields, start }) =>
    fields.isUnsupportedRepeat ? start : [],
  );
  const { title, notes } = splitTitleAndNotes(text);
  const titleStart = text.length - text.trimStart().length;
  const spans = values.phrases
    .filter(({ start }) => !keptStarts.includes(start))
    .map(({ start, end }) => ({ start: start - titleStart, end: end - titleStart }))
    .filter(({ start }) => start < title.length);
  const shortTitle = spans.length === 0 ? title : removeSpans(title, spans);
  const titleWithoutPhrases = LETTER_OR_DIGIT.test(shortTitle) ? shortTitle : title;
  return { title, notes, titleWithoutPhrases, ...values };
}
