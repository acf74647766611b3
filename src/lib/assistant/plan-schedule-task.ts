import type { CalendarEvent } from "@/domain/calendar/calendar-event";
import {
  findFreeSlots,
  getDefaultSearchRange,
  getStartOfMinute,
} from "@/domain/scheduling/find-free-slots";
import { getBusyIntervals } from "@/domain/scheduling/get-busy-intervals";
import { addMinutes, type Interval } from "@/domain/time/interval";
import type { Command } from "@/lib/shared-store/command";
import type { Snapshot } from "@/lib/shared-store/snapshot";

import { findMatchingTask } from "./match-task";

export type ScheduleTaskOutcome =
  | { status: "scheduled"; title: string; command: Extract<Command, { type: "scheduleTask" }> }
  | { status: "noMatch"; title: string }
  | { status: "noFreeBlock" | "calendarFailed" };

type ScheduleTaskOptions = {
  snapshot: Snapshot;
  title: string;
  /** Returns null when the calendar cannot be read. Not called while calendar access is off. */
  readEvents: (range: Interval) => CalendarEvent[] | null;
  now: Date;
};

/** Decides "Schedule task": the first Find Time slot of the task that matches `title`. */
export function planScheduleTask(options: ScheduleTaskOptions): ScheduleTaskOutcome {
  const { snapshot, title, readEvents, now } = options;
  const { settings } = snapshot;
  const task = findMatchingTask(snapshot.tasks, title, now);
  if (task === undefined) return { status: "noMatch", title };

  // The gap after an event that has just ended is still busy.
  const range = {
    ...getDefaultSearchRange(now),
    start: addMinutes(getStartOfMinute(now), -settings.minGapMin),
  };
  const events = settings.calendarEnabled ? readEvents(range) : [];
  if (events === null) return { status: "calendarFailed" };

  const busyIntervals = getBusyIntervals({
    tasks: snapshot.tasks.map((task) => ({ ...task, completedAt: null, deletedAt: null })),
    events,
    excludedTaskIds: [task.id],
  });
  const [slot] = findFreeSlots({
    ...settings,
    now: getStartOfMinute(now),
    busyIntervals,
    durationMin: task.durationMin,
  });
  if (slot === undefined) return { status: "noFreeBlock" };
  return {
    status: "scheduled",
    title: task.title,
    command: {
      type: "scheduleTask",
      taskId: task.id,
      requestedAt: now.toISOString(),
      scheduledStart: slot.start.toISOString(),
    },
  };
}
