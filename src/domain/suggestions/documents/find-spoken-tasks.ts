import { buildTitle } from "./build-title";
import { splitSentences } from "./split-sentences";
import { splitSpokenList } from "./split-spoken-list";
import { type CaptureContext, findDatePhrase, type TaskSource } from "./task-source";
import { isInstruction, listContentWords } from "./words";
import { listUsedPhrases } from "../phrases/choose-phrases";
import { getOffsets, hasRule, type Passage } from "../phrases/passage";
import { selectTaskPhrases, type TaskPhrase } from "../phrases/select-phrases";

function isLeading(clause: Passage, date: TaskPhrase): boolean {
  return (
    !date.fields.dayPart &&
    !date.dayPhrases &&
    listContentWords(clause).every(({ start }) => start > date.start)
  );
}

function isTimeOfDay({ kind, fields }: TaskPhrase): boolean {
  return kind === "time" ? !fields.isFromNow : kind === "context" && fields.dayPart !== undefined;
}

function findTasksOfSentence(
  sentence: Passage,
  capture: CaptureContext,
  isDocument: boolean,
): TaskSource[] {
  const clauses = splitSpokenList(sentence);
  let leadingDate: TaskPhrase | undefined;
  return clauses.flatMap((clause) => {
    if (listContentWords(clause, ["taskSeparator"]).length === 0) return [];
    const isReport = hasRule(clause, "pastTense");
    const phrases = selectTaskPhrases(clause, capture.today, isDocument && isReport);
    const isTask =
      phrases.some(({ kind }) => kind !== "context") ||
      isInstruction(clause) ||
      hasRule(clause, "taskOpener") ||
      (clauses.length > 1 && !isReport);
    if (!isTask) return [];
    const title = buildTitle(capture.text, clause, listUsedPhrases(phrases));
    // In "tomorrow dentist at 9 and gym at 6pm", both times are tomorrow's.
    const date = findDatePhrase(phrases);
    if (date) leadingDate = isLeading(clause, date) ? date : undefined;
    const sharedDates = !date && leadingDate && phrases.some(isTimeOfDay) ? [leadingDate] : [];
    return [{ title, phrases: [...sharedDates, ...phrases], ...getOffsets(clause) }];
  });
}

/** The tasks of running text, as dictated or typed on one line. */
export function findSpokenTasks(line: Passage, capture: CaptureContext): TaskSource[] {
  const sentences = splitSentences(line);
  return sentences.flatMap((sentence) =>
    findTasksOfSentence(sentence, capture, sentences.length > 1),
  );
}
