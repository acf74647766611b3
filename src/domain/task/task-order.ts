import type { Task } from "./task";

/** Ascending order of ISO dates or instants, with null last. */
export function compareIsoValues(first: string | null, second: string | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -1 : 1;
}

type OrderedFields = Pick<Task, "dueDate" | "scheduledStart" | "createdAt">;

/** By due date with undated tasks last, then by scheduled start, then oldest first. */
export function compareByDueDate(first: OrderedFields, second: OrderedFields): number {
  return (
    compareIsoValues(first.dueDate, second.dueDate) ||
    compareIsoValues(first.scheduledStart, second.scheduledStart) ||
    compareIsoValues(first.createdAt, second.createdAt)
  );
}
