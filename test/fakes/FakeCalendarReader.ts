import {
  isEventInRange,
  type CalendarEvent,
  type DeviceCalendar,
} from "@/domain/calendar/calendar-event";
import type { Interval } from "@/domain/time/interval";
import type { CalendarListResult, CalendarReader } from "@/lib/services/calendar-reader";

export class FakeCalendarReader implements CalendarReader {
  calendars: DeviceCalendar[] = [
    { id: "work", title: "Work", accountName: "Exchange" },
    { id: "home", title: "Home", accountName: "iCloud" },
  ];
  isPermitted = true;
  /** Makes listEvents reject. */
  isFailing = false;
  /** How long listEvents takes. */
  delayMs = 0;

  constructor(public events: CalendarEvent[] = []) {}

  async requestPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async listCalendars(): Promise<CalendarListResult> {
    if (!this.isPermitted) return { error: "denied" };
    return this.calendars.length > 0 ? { calendars: this.calendars } : { error: "empty" };
  }

  async listEvents(calendarIds: readonly string[], range: Interval): Promise<CalendarEvent[]> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (this.isFailing) throw new Error("the calendar store is unavailable");
    return this.events
      .filter((event) => calendarIds.includes(event.calendarId) && isEventInRange(event, range))
      .map((event) => ({ ...event, start: new Date(event.start), end: new Date(event.end) }));
  }
}
