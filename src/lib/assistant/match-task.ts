import { compareByDueDate } from "@/domain/task/task-order";
import { getScheduledInterval } from "@/domain/task/task-status";
import { normalizeForSearch } from "@/domain/task/task-text";
import type { SnapshotTask } from "@/lib/shared-store/snapshot";

function splitWords(text: string): string[] {
  return normalizeForSearch(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/**
 * The task whose title holds every word of `spokenTitle`, ignoring case, accents and punctuation.
 * An exact title wins, then a task that has no block ahead of it, then the one that is due first.
 */
export function findMatchingTask<Candidate extends SnapshotTask>(
  tasks: readonly Candidate[],
  spokenTitle: string,
  now: Date,
): Candidate | undefined {
  const spokenWords = splitWords(spokenTitle);
  if (spokenWords.length === 0) return undefined;

  const matches = tasks.filter((task) => {
    const titleWords = splitWords(task.title);
    return spokenWords.every((word) => titleWords.includes(word));
  });
  const exactMatches = matches.filter(
    (task) => splitWords(task.title).length === spokenWords.length,
  );
  const candidates = (exactMatches.length > 0 ? exactMatches : matches).sort(compareByDueDate);
  const needsBlock = (task: Candidate): boolean => (getScheduledInterval(task)?.end ?? now) <= now;
  return candidates.find(needsBlock) ?? candidates[0];
}
