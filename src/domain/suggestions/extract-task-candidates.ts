import { parseTaskText } from "./parse-task-text";
import type { ParseContext, TaskCandidate } from "./suggestion";

export function extractTaskCandidates(text: string, context: ParseContext): TaskCandidate[] {
  return text
    .split("\n")
    .map((sourceText) => ({ ...parseTaskText(sourceText, context), sourceText }))
    .filter((candidate) => candidate.dueDate !== null)
    .map((candidate) => ({ ...candidate, title: candidate.titleWithoutPhrases }));
}
