import { isEventInRange, type CalendarEvent } from "@/domain/calendar/calendar-event";
import type { Task } from "@/domain/task/task";
import { getScheduledInterval } from "@/domain/task/task-status";
import { addMinutes, hasOverlap, MS_PER_MINUTE, type Interval } from "@/domain/time/interval";

import { roundUpToSlotStep } from "./find-free-slots";
import type { Span } from "./layout-columns";

/** A shorter block is drawn this long, so that its title fits. */
export const MIN_BLOCK_MIN = 20;

const TAP_STEP_MIN = 15;

/** A task or an event on one day's grid. The span is what is drawn; `interval` is the real time. */
export type TimelineEntry = Span & { key: string; rank: number; interval: Interval } & (
    { task: Task; event?: undefined } | { event: CalendarEvent; task?: undefined }
  );

export type EventConflict = { task: Task; event: CalendarEvent };

/** Elapsed minutes, so that a day of 23 or 25 hours keeps the same scale. */
export function getMinuteOfDay(instant: Date, day: Interval): number {
  return (instant.getTime() - day.start.getTime()) / MS_PER_MINUTE;
}

function getDrawnSpan(interval: Interval, day: Interval): Span {
  const dayLengthMin = getMinuteOfDay(day.end, day);
  const startMin = Math.min(
    Math.max(getMinuteOfDay(interval.start, day), 0),
    dayLengthMin - MIN_BLOCK_MIN,
  );
  const endMin = Math.min(getMinuteOfDay(interval.end, day), dayLengthMin);
  return { startMin, endMin: Math.max(endMin, startMin + MIN_BLOCK_MIN) };
}

/** `scheduledTasks` must touch `day`; `events` may lie outside it. Tasks rank before events. */
export function buildTimelineEntries(
  scheduledTasks: readonly Task[],
  events: readonly CalendarEvent[],
  day: Interval,
): TimelineEntry[] {
  const taskEntries = scheduledTasks.flatMap((task) => {
    const interval = getScheduledInterval(task);
    return interval
      ? { ...getDrawnSpan(interval, day), key: task.id, rank: 0, interval, task }
      : [];
  });
  const eventEntries = events
    .filter((event) => !event.allDay && isEventInRange(event, day))
    // The index keeps keys unique: occurrences of a recurring event share an eventId.
    .map((event, index) => {
      const key = `${index}:${event.eventId}`;
      return { ...getDrawnSpan(event, day), key, rank: 1, interval: event, event };
    });
  return [...taskEntries, ...eventEntries];
}

/** All-day events, and timed ones that cover the whole of `day`. */
export function getAllDayEvents(events: readonly CalendarEvent[], day: Interval): CalendarEvent[] {
  return events.filter((event) => event.start <= day.start && event.end >= day.end);
}

/** The tasks that are still ahead and that an event overlaps, earliest first. */
export function findEventConflicts(entries: readonly TimelineEntry[], now: Date): EventConflict[] {
  const events = entries.flatMap(({ event }) => (event && event.end > event.start ? event : []));
  return [...entries]
    .sort((first, second) => first.startMin - second.startMin)
    .flatMap(({ task, interval }) => {
      if (!task || task.completedAt !== null || interval.end <= now) return [];
      const event = events.find((candidate) => hasOverlap(candidate, interval));
      return event ? { task, event } : [];
    });
}

/** The quarter hour that holds `minuteOfDay`, or later if a block or the past reaches into it. */
export function getTappedStart(
  minuteOfDay: number,
  { day, entries, now }: { day: Interval; entries: readonly TimelineEntry[]; now: Date },
): Date {
  const tappedInstant = addMinutes(day.start, minuteOfDay);
  const quarterStart = addMinutes(day.start, Math.floor(minuteOfDay / TAP_STEP_MIN) * TAP_STEP_MIN);
  const lowerBounds = [quarterStart, now, ...entries.map(({ interval }) => interval.end)]
    .filter((bound) => bound <= tappedInstant)
    .map((bound) => bound.getTime());
  return new Date(roundUpToSlotStep(Math.max(...lowerBounds)));
}
