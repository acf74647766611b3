import type { Interval } from "@/domain/time/interval";
import type { ClockTime } from "@/domain/time/local-date";

export type WorkingHours = {
  workStart: ClockTime;
  /** At or before `workStart`, the window ends on the next day. */
  workEnd: ClockTime;
  /** The weekdays on which a window starts. 0 is Sunday. */
  workDays: readonly number[];
};

// Reshuffle builds a week of windows for each task, so this avoids parsing a date string.
function getInstantOnDay(origin: Date, dayOffset: number, time: ClockTime): Date {
  const hours = Number(time.slice(0, 2));
  const minutes = Number(time.slice(3));
  const day = origin.getDate() + dayOffset;
  return new Date(origin.getFullYear(), origin.getMonth(), day, hours, minutes);
}

/** The whole working windows that overlap `range`, earliest first. */
export function getWorkWindows(
  { workStart, workEnd, workDays }: WorkingHours,
  range: Interval,
): Interval[] {
  const endDayOffset = workEnd <= workStart ? 1 : 0;
  const firstWeekday = range.start.getDay();
  const windows: Interval[] = [];
  // The window that started on the previous day may still be open.
  for (let dayOffset = -1; ; dayOffset += 1) {
    const start = getInstantOnDay(range.start, dayOffset, workStart);
    if (start >= range.end) return windows;
    // A skipped hour can push the end of one window past the start of the next.
    const nominalEnd = getInstantOnDay(range.start, dayOffset + endDayOffset, workEnd);
    const nextStart = getInstantOnDay(range.start, dayOffset + 1, workStart);
    const end = nominalEnd < nextStart ? nominalEnd : nextStart;
    const isWorkDay = workDays.includes((firstWeekday + dayOffset + 7) % 7);
    if (isWorkDay && end > range.start && end > start) windows.push({ start, end });
  }
}
