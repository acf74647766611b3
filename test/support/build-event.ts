import type { CalendarEvent } from "@/domain/calendar/calendar-event";
import type { Interval } from "@/domain/time/interval";

/** Each bound is a local date and time, or a time such as "10:00" on 10 February 2027. */
export function buildInterval(start: string, end: string): Interval {
  const toDate = (text: string) => new Date(text.includes("T") ? text : `2027-02-10T${text}`);
  return { start: toDate(start), end: toDate(end) };
}

/** A timed event in the fake's Work calendar. The bounds are as for buildInterval. */
export function buildEvent(
  start: string,
  end: string,
  overrides: Partial<CalendarEvent> = {},
): CalendarEvent {
  return {
    ...buildInterval(start, end),
    eventId: `event-${start}`,
    calendarId: "work",
    title: "Design review",
    allDay: false,
    ...overrides,
  };
}
