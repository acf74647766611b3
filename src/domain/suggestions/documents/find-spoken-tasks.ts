import { listUsedPhrases } from "../phrases/choose-phrases";
import { getOffsets, hasRule, type Passage } from "../phrases/passage";
import { selectTaskPhrases } from "../phrases/select-phrases";
import { buildTitle } from "./build-title";
import { splitSentences } from "./split-sentences";
import { splitSpokenList } from "./split-spoken-list";
import type { Capture, TaskSource } from "./task-source";
import { isInstruction, listContentWords } from "./words";

function findTasksOfSentence(
  sentence: Passage,
  capture: Capture,
  isDocument: boolean,
): TaskSource[] {
  const clauses = splitSpokenList(sentence);
  return clauses.flatMap((clause) => {
    if (listContentWords(clause, ["taskSeparator"]).length === 0) return [];
    const isReport = hasRule(clause, "pastTense");
    const phrases = selectTaskPhrases(clause, capture.today, isDocument && isReport);
    const isTask =
      phrases.some(({ kind }) => kind !== "context") ||
      isInstruction(clause) ||
      hasRule(clause, "taskOpener") ||
      (clauses.length > 1 && !isReport);
    return isTask
      ? [
          {
            title: buildTitle(capture.text, clause, listUsedPhrases(phrases)),
            phrases,
            ...getOffsets(clause),
          },
        ]
      : [];
  });
}

/** The tasks of running text, as dictated or typed on one line. */
export function findSpokenTasks(line: Passage, capture: Capture): TaskSource[] {
  const sentences = splitSentences(line);
  return sentences.flatMap((sentence) =>
    findTasksOfSentence(sentence, capture, sentences.length > 1),
  );
}
