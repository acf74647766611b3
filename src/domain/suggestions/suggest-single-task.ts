import { findDocumentTasks } from "./documents/find-document-tasks";
import { isLetter, isTaskList } from "./documents/find-list-items";
import { type Line, readLines } from "./documents/read-lines";
import { findDatePhrase, type TaskSource } from "./documents/task-source";
import { isInstruction } from "./documents/words";
import { getGrammar } from "./grammar/grammar";
import { parseTaskText } from "./parse-task-text";
import { buildSuggestion } from "./phrases/build-suggestion";
import { createClock } from "./phrases/clock";
import type { ParseContext, TaskSuggestion } from "./suggestion";

const MIN_DOCUMENT_LINE_COUNT = 4;
const MIN_DOCUMENT_LENGTH = 300;

/** A first line such as "Call the school tomorrow" is the user's own, whatever follows it. */
function isDocument(text: string, lines: readonly Line[]): boolean {
  const [firstLine] = lines;
  const isOwnTask =
    firstLine?.matches.some(({ kind }) => kind !== "context") && isInstruction(firstLine);
  if (lines.length < 2 || isOwnTask || isTaskList(lines)) return false;
  return (
    isLetter(lines) || lines.length >= MIN_DOCUMENT_LINE_COUNT || text.length >= MIN_DOCUMENT_LENGTH
  );
}

/** The earliest deadline, or the earliest appointment if there is no deadline. */
function findFirstDeadline(sources: readonly TaskSource[]): TaskSource | undefined {
  const getTime = (source: TaskSource): number =>
    findDatePhrase(source.phrases)?.date?.valueOf() ?? 0;
  const datedSources = sources
    .filter((source) => findDatePhrase(source.phrases))
    .sort((first, second) => getTime(first) - getTime(second));
  return (
    datedSources.find((source) => findDatePhrase(source.phrases)?.isDeadline) ?? datedSources[0]
  );
}

/** Reads any capture as one task. A document is due on its first deadline. */
export function suggestSingleTask(text: string, context: ParseContext): TaskSuggestion {
  const grammar = getGrammar(context.locale);
  const lines = readLines(text, grammar, context.now);
  if (!isDocument(text, lines)) return parseTaskText(text, context);
  const capture = { ...createClock(context.now), text };
  const deadlinePhrases = findFirstDeadline(findDocumentTasks(lines, capture))?.phrases ?? [];
  const priorityPhrases = lines.flatMap((line) =>
    line.matches.filter(({ kind }) => kind === "priority"),
  );
  const phrases = [
    ...deadlinePhrases.filter(({ kind }) => kind !== "priority"),
    ...priorityPhrases,
  ].sort((first, second) => first.start - second.start);
  return buildSuggestion(text, phrases, context, capture);
}
