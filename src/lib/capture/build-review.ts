import { extractTaskCandidates } from "@/domain/suggestions/extract-task-candidates";
import { suggestSingleTask } from "@/domain/suggestions/suggest-single-task";
import type {
  ParseContext,
  Phrase,
  PhraseKind,
  TaskSuggestion,
} from "@/domain/suggestions/suggestion";
import type { TaskSource } from "@/domain/task/task";
import {
  buildFormValues,
  type PresetFields,
  type TaskFormValues,
} from "@/lib/tasks/task-form-values";

/** Text on its way to Review. */
export type Capture = {
  source: TaskSource;
  text: string;
  /** The number of scanned pages. */
  pageCount?: number;
  presetFields?: PresetFields;
  /** The kinds of phrase whose chip the user dismissed. */
  ignoredKinds?: readonly PhraseKind[];
};

export type ReviewCandidate = {
  id: string;
  values: TaskFormValues;
  isChecked: boolean;
  sourceText: string;
  phrases: readonly Phrase[];
};

export type ReviewMode = "single" | "several";

/** Ids are chosen here, so that saving again after a failure or a double tap adds no copy. */
export type Review = {
  context: ParseContext;
  singleTaskId: string;
  suggestion: TaskSuggestion;
  /** Empty when there is nothing to offer beside the single task. */
  candidates: ReviewCandidate[];
  initialMode: ReviewMode;
};

function chooseInitialMode(source: TaskSource, candidates: readonly TaskSuggestion[]): ReviewMode {
  // Typed lines are usually a title and its notes, unless several have a date of their own.
  const countedCandidates =
    source === "typed" ? candidates.filter(({ dueDate }) => dueDate !== null) : candidates;
  return countedCandidates.length > 1 ? "several" : "single";
}

export function buildReview(
  { source, text, ignoredKinds, presetFields }: Capture,
  { now, locale, createId }: { now: Date; locale: string; createId: () => string },
): Review {
  const context = { now, locale, ignoredKinds };
  // "Add task" asks the assistant for exactly one.
  const foundCandidates = source === "assistant" ? [] : extractTaskCandidates(text, context);
  // A scan's first line is often a letterhead, so even one candidate is worth offering.
  const minCandidateCount = source === "scan" ? 1 : 2;
  const offeredCandidates = foundCandidates.length >= minCandidateCount ? foundCandidates : [];
  const candidates = offeredCandidates.map((candidate) => ({
    id: createId(),
    // A preset time or duration cannot apply to several tasks, and a heading's date is no phrase.
    values: buildFormValues(candidate, { dueDate: candidate.dueDate ?? presetFields?.dueDate }),
    isChecked: true,
    sourceText: candidate.sourceText,
    phrases: candidate.phrases,
  }));
  return {
    context,
    singleTaskId: createId(),
    suggestion: suggestSingleTask(text, context),
    candidates,
    initialMode: chooseInitialMode(source, offeredCandidates),
  };
}
