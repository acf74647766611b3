import { MS_PER_DAY, type Interval } from "@/domain/time/interval";
import { addDays, toInstant, toLocalDate } from "@/domain/time/local-date";

/** An event of the device's calendar. It lives in memory only: never stored, synced or logged. */
export type CalendarEvent = Interval & {
  /** The occurrences of a recurring event share it. */
  eventId: string;
  calendarId: string;
  /** May be empty. */
  title: string;
  allDay: boolean;
};

export type DeviceCalendar = { id: string; title: string; accountName: string };

/** Like hasOverlap, except that an event of zero length counts where it starts. */
export function isEventInRange({ start, end }: Interval, range: Interval): boolean {
  return start < range.end && (end > range.start || start >= range.start);
}

function isUtcMidnight(instant: Date): boolean {
  return instant.getTime() % MS_PER_DAY === 0;
}

/**
 * Makes an all-day event run from local midnight to local midnight. Android stores it between UTC
 * midnights, and iOS ends it one second before local midnight.
 */
export function alignAllDayEvent(event: CalendarEvent): CalendarEvent {
  if (!event.allDay) return event;
  const isStoredInUtc = isUtcMidnight(event.start) && isUtcMidnight(event.end);
  const getDate = (instant: Date): string =>
    isStoredInUtc ? instant.toISOString().slice(0, 10) : toLocalDate(instant);
  const lastInstant = new Date(Math.max(event.start.getTime(), event.end.getTime() - 1));
  return {
    ...event,
    start: toInstant(getDate(event.start)),
    end: toInstant(addDays(getDate(lastInstant), 1)),
  };
}

/** An empty `calendarIds` selects every calendar, including those added later. */
export function selectCalendars(
  calendars: readonly DeviceCalendar[],
  calendarIds: readonly string[],
): DeviceCalendar[] {
  return calendars.filter(({ id }) => calendarIds.length === 0 || calendarIds.includes(id));
}

/** The `calendarIds` setting after toggling one calendar, or null when none would be left. */
export function toggleCalendarId(
  calendars: readonly DeviceCalendar[],
  calendarIds: readonly string[],
  toggledId: string,
): string[] | null {
  const selectedIds = selectCalendars(calendars, calendarIds).map(({ id }) => id);
  const nextIds = selectedIds.includes(toggledId)
    ? selectedIds.filter((id) => id !== toggledId)
    : [...selectedIds, toggledId];
  if (nextIds.length === 0) return null;
  return nextIds.length === calendars.length ? [] : nextIds;
}
