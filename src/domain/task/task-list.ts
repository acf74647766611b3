import { addDays, type LocalDate } from "@/domain/time/local-date";

import type { Task } from "./task";
import { compareByDueDate, compareIsoValues } from "./task-order";
import { getTaskStatus } from "./task-status";
import { normalizeForSearch } from "./task-text";

export const TASK_FILTERS = ["open", "scheduled", "done", "missed"] as const;

export type TaskFilter = (typeof TASK_FILTERS)[number];

export type DueGroup = "overdue" | "today" | "soon" | "later" | "undated";

/** Latest first, since done tasks pile up. An undated one counts as due when it was completed. */
function compareDoneTasks(first: Task, second: Task): number {
  return compareIsoValues(second.dueDate ?? second.completedAt, first.dueDate ?? first.completedAt);
}

export function filterTasks(tasks: readonly Task[], filter: TaskFilter, now: Date): Task[] {
  return tasks
    .filter((task) => getTaskStatus(task, now) === filter)
    .sort(filter === "done" ? compareDoneTasks : compareByDueDate);
}

// Normalizing every task again on each keystroke costs several times the search itself.
const searchTexts = new WeakMap<Task, string>();

function getSearchText(task: Task): string {
  let searchText = searchTexts.get(task);
  if (searchText === undefined) {
    searchText = normalizeForSearch(`${task.title}\n${task.notes}`);
    searchTexts.set(task, searchText);
  }
  return searchText;
}

/** Does the work of a first search ahead of it. */
export function prepareSearch(tasks: readonly Task[]): void {
  tasks.forEach(getSearchText);
}

/** The tasks whose title or notes hold every word of `query`, ignoring case and accents. */
export function searchTasks(tasks: readonly Task[], query: string): readonly Task[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);
  return words.reduce(
    (matchingTasks, word) => matchingTasks.filter((task) => getSearchText(task).includes(word)),
    tasks,
  );
}

/** Puts the name of each due group before its first task. `tasks` is sorted by due date. */
export function insertDueGroups(tasks: readonly Task[], today: LocalDate): (Task | DueGroup)[] {
  const lastSoonDate = addDays(today, 7);
  const getDueGroup = ({ dueDate }: Task): DueGroup => {
    if (dueDate === null) return "undated";
    if (dueDate < today) return "overdue";
    if (dueDate === today) return "today";
    return dueDate <= lastSoonDate ? "soon" : "later";
  };

  const items: (Task | DueGroup)[] = [];
  let previousGroup: DueGroup | undefined;
  for (const task of tasks) {
    const group = getDueGroup(task);
    if (group !== previousGroup) items.push(group);
    items.push(task);
    previousGroup = group;
  }
  return items;
}
