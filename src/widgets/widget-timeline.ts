import { MAX_DURATION_MIN } from "@/domain/task/task";
import { compareByDueDate } from "@/domain/task/task-order";
import { getScheduledInterval } from "@/domain/task/task-status";
import { addMinutes, getDayInterval, hasOverlap, type Interval } from "@/domain/time/interval";
import { addDays, toInstant, toLocalDate, type LocalDate } from "@/domain/time/local-date";
import type { Snapshot, SnapshotTask } from "@/lib/shared-store/snapshot";

const DAY_COUNT = 14;

/** A widget shows three. The rest move up when tasks are ticked while the app is not running. */
const MAX_TASK_COUNT = 10;

/** What a widget shows from `start` until the next entry starts. */
export type WidgetEntry = {
  start: Date;
  /** The first of the day's tasks: blocks still ahead, missed blocks, then unscheduled tasks. */
  items: { task: SnapshotTask; isMissed: boolean }[];
  openCount: number;
  doneCount: number;
};

type Block = Interval & { task: SnapshotTask };

function getSortedBlocks(tasks: readonly SnapshotTask[], range: Interval): Block[] {
  // Comparing strings spares two Date objects for each block outside the range.
  const earliestStart = addMinutes(range.start, -MAX_DURATION_MIN).toISOString();
  const latestStart = range.end.toISOString();
  return tasks
    .filter(
      ({ scheduledStart: start }) => start !== null && start > earliestStart && start < latestStart,
    )
    .flatMap((task) => {
      const interval = getScheduledInterval(task);
      return interval === null ? [] : [{ ...interval, task }];
    })
    .sort((first, second) => first.start.getTime() - second.start.getTime());
}

/** Overdue, due on `date` or undated. */
function isUnscheduledOn(task: SnapshotTask, date: LocalDate): boolean {
  return task.scheduledStart === null && (task.dueDate === null || task.dueDate <= date);
}

/** `start`, then each end of a block before `end`: the moments at which a day's content changes. */
function getChangeTimes(blocks: readonly Block[], { start, end }: Interval): Date[] {
  const endTimes = blocks
    .map((block) => block.end.getTime())
    .filter((time) => time > start.getTime() && time < end.getTime());
  return [start.getTime(), ...new Set(endTimes)]
    .sort((first, second) => first - second)
    .map((time) => new Date(time));
}

/**
 * The entries from the snapshot's creation on, so that a widget stays right without the app. There
 * is one for each midnight and each end of a block, for up to 14 days. The last one is valid until
 * `end`.
 */
export function buildWidgetTimeline(
  snapshot: Snapshot,
  maxEntryCount: number,
): { entries: WidgetEntry[]; end: Date } {
  const now = new Date(snapshot.createdAt);
  const today = toLocalDate(now);
  const endDate = addDays(today, DAY_COUNT);
  const range = { start: toInstant(today), end: toInstant(endDate) };
  const allBlocks = getSortedBlocks(snapshot.tasks, range);
  const allUnscheduledTasks = snapshot.tasks
    .filter((task) => isUnscheduledOn(task, endDate))
    .sort(compareByDueDate);
  const entries: WidgetEntry[] = [];

  for (let dayOffset = 0; dayOffset < DAY_COUNT; dayOffset += 1) {
    const date = addDays(today, dayOffset);
    const day = getDayInterval(date);
    const blocks = allBlocks.filter((block) => hasOverlap(block, day));
    const unscheduledTasks = allUnscheduledTasks.filter((task) => isUnscheduledOn(task, date));

    for (const start of getChangeTimes(blocks, dayOffset === 0 ? { ...day, start: now } : day)) {
      if (entries.length === maxEntryCount) return { entries, end: start };
      const items = [
        ...blocks.filter(({ end }) => end > start).map(({ task }) => ({ task, isMissed: false })),
        ...blocks.filter(({ end }) => end <= start).map(({ task }) => ({ task, isMissed: true })),
        ...unscheduledTasks.slice(0, MAX_TASK_COUNT).map((task) => ({ task, isMissed: false })),
      ];
      entries.push({
        start,
        items: items.slice(0, MAX_TASK_COUNT),
        openCount: blocks.length + unscheduledTasks.length,
        doneCount: dayOffset === 0 ? snapshot.doneCount : 0,
      });
    }
  }
  return { entries, end: range.end };
}
