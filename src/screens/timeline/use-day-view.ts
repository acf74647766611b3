import { useMemo } from "react";

import { getDayPlan, type DayPlan } from "@/domain/scheduling/day-plan";
import { findMissedTasks } from "@/domain/scheduling/missed-tasks";
import {
  buildTimelineEntries,
  findEventConflicts,
  type EventConflict,
  type TimelineEntry,
} from "@/domain/scheduling/timeline-entries";
import { getDayInterval, type Interval } from "@/domain/time/interval";
import { addDays, type LocalDate } from "@/domain/time/local-date";
import { useCalendarEvents, type CalendarState } from "@/hooks/use-calendar-events";
import { useNow } from "@/hooks/use-now";
import { useTasks } from "@/hooks/use-tasks";

/** Events are read this far to either side, so the next day chosen has its events at once. */
const EVENT_MARGIN_DAY_COUNT = 7;

export type DayView = {
  date: LocalDate;
  day: Interval;
  plan: DayPlan;
  calendar: CalendarState;
  entries: readonly TimelineEntry[];
  conflicts: readonly EventConflict[];
  /** Of every day, not only of `date`. */
  missedCount: number;
  /** False until the first task is saved. */
  hasTasks: boolean;
};

export function useDayView(date: LocalDate): DayView {
  const tasks = useTasks();
  const now = useNow();
  const calendar = useCalendarEvents(
    addDays(date, -EVENT_MARGIN_DAY_COUNT),
    addDays(date, EVENT_MARGIN_DAY_COUNT),
  );
  const { events } = calendar;

  // Memoized by hand: React Compiler would merge these into one scope that depends on `now`.
  const day = useMemo(() => getDayInterval(date), [date]);
  const plan = useMemo(() => getDayPlan(tasks, date), [tasks, date]);
  const entries = useMemo(
    () => buildTimelineEntries(plan.scheduledTasks, events, day),
    [plan, events, day],
  );
  const conflicts = findEventConflicts(entries, now);
  const missedCount = findMissedTasks(tasks, now).length;
  const hasTasks = tasks.some((task) => task.deletedAt === null);
  return { date, day, plan, calendar, entries, conflicts, missedCount, hasTasks };
}
