import type { CalendarEvent } from "@/domain/calendar/calendar-event";
import type { TaskEdit } from "@/domain/task/apply-task-edits";
import { PRIORITIES, type Task } from "@/domain/task/task";
import { compareIsoValues } from "@/domain/task/task-order";
import { isTaskActive } from "@/domain/task/task-status";
import type { Interval } from "@/domain/time/interval";

import { findFreeSlots, getDefaultSearchRange } from "./find-free-slots";
import { getBusyIntervals } from "./get-busy-intervals";
import { findMissedTasks } from "./missed-tasks";
import type { WorkingHours } from "./work-windows";

export type ReshuffleChoice = "move" | "complete" | "unschedule";

export type Placement = {
  task: Task;
  choice: ReshuffleChoice;
  /** Null when the task is not moved, or does not fit. */
  slot: Interval | null;
};

type ReshuffleOptions = {
  now: Date;
  tasks: readonly Task[];
  events: readonly CalendarEvent[];
  settings: WorkingHours & { minGapMin: number };
  /** Places these unscheduled tasks in place of the missed ones. */
  taskIds?: readonly string[];
  /** By task id. The default is "move". */
  choices?: Readonly<Record<string, ReshuffleChoice>>;
};

function compareByPriority(first: Task, second: Task): number {
  return PRIORITIES.indexOf(second.priority) - PRIORITIES.indexOf(first.priority);
}

function selectTasksInOrder({ now, tasks, taskIds }: ReshuffleOptions): Task[] {
  if (taskIds === undefined) {
    return findMissedTasks(tasks, now).sort(
      (first, second) =>
        compareByPriority(first, second) ||
        compareIsoValues(first.scheduledStart, second.scheduledStart),
    );
  }
  // The task that is due first chooses first, so that as many as possible meet their due date.
  return tasks
    .filter((task) => isTaskActive(task) && task.scheduledStart === null)
    .filter((task) => taskIds.includes(task.id))
    .sort(
      (first, second) =>
        compareIsoValues(first.dueDate, second.dueDate) || compareByPriority(first, second),
    );
}

/** Gives each task the first Find Time slot. Each placement is busy for the next task. */
export function planReshuffle(options: ReshuffleOptions): Placement[] {
  const { now, tasks, events, settings, choices = {} } = options;
  const selectedTasks = selectTasksInOrder(options);
  const excludedTaskIds = selectedTasks.map(({ id }) => id);
  const busyIntervals: Interval[] = getBusyIntervals({ tasks, events, excludedTaskIds });
  const search = { ...settings, now, busyIntervals, searchRange: getDefaultSearchRange(now) };

  return selectedTasks.map((task) => {
    const choice = choices[task.id] ?? "move";
    if (choice !== "move") return { task, choice, slot: null };
    const [slot = null] = findFreeSlots({ ...search, durationMin: task.durationMin });
    if (slot !== null) busyIntervals.push(slot);
    return { task, choice, slot };
  });
}

/** One edit for each task that the plan changes. */
export function getReshuffleEdits(placements: readonly Placement[], now: Date): TaskEdit[] {
  return placements.flatMap(({ task: { id, scheduledStart }, choice, slot }): TaskEdit[] => {
    if (slot !== null) return [{ id, changes: { scheduledStart: slot.start.toISOString() } }];
    if (choice === "complete") return [{ id, changes: { completedAt: now.toISOString() } }];
    const isUnscheduled = choice === "unschedule" && scheduledStart !== null;
    return isUnscheduled ? [{ id, changes: { scheduledStart: null } }] : [];
  });
}

export function haveSameSlots(first: readonly Placement[], second: readonly Placement[]): boolean {
  const serialize = (placements: readonly Placement[]): string =>
    JSON.stringify(placements.map(({ task, slot }) => [task.id, slot]));
  return serialize(first) === serialize(second);
}
