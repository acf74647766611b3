import { splitTitleAndNotes } from "@/domain/task/task-text";

import type { TaskSuggestion } from "../suggestion";
import { removeSpans } from "./remove-spans";
import type { TaskValues } from "./resolve-task";

const LETTER_OR_DIGIT = /[\p{L}\d]/u;

/** Adds the title and the notes of `text` to the values, whose phrases index into it. */
export function buildSuggestion(text: string, values: TaskValues): TaskSuggestion {
  const { title, notes } = splitTitleAndNotes(text);
  const titleStart = text.length - text.trimStart().length;
  const spans = values.phrases
    .map(({ start, end }) => ({ start: start - titleStart, end: end - titleStart }))
    .filter(({ start }) => start < title.length);
  const shortTitle = spans.length === 0 ? title : removeSpans(title, spans);
  const titleWithoutPhrases = LETTER_OR_DIGIT.test(shortTitle) ? shortTitle : title;
  return { title, notes, titleWithoutPhrases, ...values };
}
