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
  const retainedPhrase = phrases.find(({ fields }) => fields.isUnsupportedRepeat);
  const { title, notes } = splitTitleAndNotes(text);
  const titleStart = text.length - text.trimStart().length;
  const spans = values.phrases
    .filter(({ start }) => start - titleStart < title.length && start !== retainedPhrase?.start)
    .map(({ start, end }) => ({ start: start - titleStart, end: end - titleStart }));
  const shortTitle = spans.length === 0 ? title : removeSpans(title, spans);
  const titleWithoutPhrases = LETTER_OR_DIGIT.test(shortTitle) ? shortTitle : title;
  return { title, notes, titleWithoutPhrases, ...values };
}
