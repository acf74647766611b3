import type { CalendarEvent } from "@/domain/calendar/calendar-event";
import type { Task } from "@/domain/task/task";
import { getScheduledInterval, isTaskActive } from "@/domain/task/task-status";
import type { Interval } from "@/domain/time/interval";

/** `title` is empty for an event without one. */
export type BusyInterval = Interval & { title: string };

type BusySources = {
  tasks: readonly Pick<
    Task,
    "id" | "title" | "scheduledStart" | "durationMin" | "completedAt" | "deletedAt"
  >[];
  events: readonly CalendarEvent[];
  /** The tasks that are being placed, whose own blocks are not busy. */
  excludedTaskIds?: readonly string[];
};

/** Timed events and the blocks of tasks that are neither done nor deleted, in no given order. */
export function getBusyIntervals({ tasks, events, excludedTaskIds }: BusySources): BusyInterval[] {
  const excludedIds = new Set(excludedTaskIds);
  const busyIntervals: BusyInterval[] = events.filter(
    (event) => !event.allDay && event.end.getTime() > event.start.getTime(),
  );
  for (const task of tasks) {
    if (!isTaskActive(task) || excludedIds.has(task.id)) continue;
    const interval = getScheduledInterval(task);
    if (interval !== null) busyIntervals.push({ ...interval, title: task.title });
  }
  return busyIntervals;
}
