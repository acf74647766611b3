import { shortenTitle } from "./documents/build-title";
import { findDocumentTasks } from "./documents/find-document-tasks";
import { findSpokenTasks } from "./documents/find-spoken-tasks";
import { readLines } from "./documents/read-lines";
import type { CaptureContext, TaskSource } from "./documents/task-source";
import { getGrammar } from "./grammar/grammar";
import { createClock } from "./phrases/clock";
import { resolveTask } from "./phrases/resolve-task";
import type { ParseContext, TaskCandidate } from "./suggestion";

const LINE_BREAK = /[\r\n]/;

/** A repeat holds one day, so "gym every Monday and Thursday" becomes a task for each. */
function splitRepeat(source: TaskSource): TaskSource[] {
  const repeat = source.phrases.find(({ dayPhrases }) => dayPhrases);
  if (!repeat?.dayPhrases) return [source];
  return repeat.dayPhrases.map((dayPhrase) => ({
    ...source,
    phrases: source.phrases.flatMap((phrase) => {
      if (phrase === repeat) return dayPhrase;
      // Another date can start a repeat, but would make the tasks of single days all the same.
      return phrase.kind === "date" && dayPhrase.kind === "date" ? [] : phrase;
    }),
  }));
}

function buildCandidate(
  source: TaskSource,
  capture: CaptureContext,
  context: ParseContext,
): TaskCandidate {
  const values = resolveTask(source.phrases, context, capture);
  const sourceText = capture.text.slice(source.start, source.end);
  // A date that comes from a heading lies outside the source text.
  const phrases = values.phrases
    .filter(({ start }) => start >= source.start)
    .map(({ kind, start, end }) => ({
      kind,
      start: start - source.start,
      end: end - source.start,
    }));
  const title = source.title || shortenTitle(sourceText.replace(/\s+/g, " "));
  return { ...values, title, titleWithoutPhrases: title, notes: "", phrases, sourceText };
}

/** Finds each task in a letter, bill, table, list or dictation, in the order of the text. */
export function extractTaskCandidates(text: string, context: ParseContext): TaskCandidate[] {
  const lines = readLines(text, getGrammar(context.locale), context.now);
  const capture = { ...createClock(context.now), text };
  const isRunningText = !LINE_BREAK.test(text.trim());
  const sources = isRunningText
    ? lines.flatMap((line) => findSpokenTasks(line, capture))
    : findDocumentTasks(lines, capture);
  return sources.flatMap(splitRepeat).map((source) => buildCandidate(source, capture, context));
}
