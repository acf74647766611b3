import type { CalendarEvent, DeviceCalendar } from "@/domain/calendar/calendar-event";
import type { Interval } from "@/domain/time/interval";

export type CalendarListResult =
  | { calendars: DeviceCalendar[]; error?: undefined }
  | { error: "denied" | "unsupported" | "empty" };

/** The device's calendar. It has no way to write. A method rejects when the read itself fails. */
export type CalendarReader = {
  /** Shows the system's prompt if it may. Resolves with whether reading is allowed. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  listCalendars(): Promise<CalendarListResult>;
  /** The events that touch `range`, without cancelled and declined ones. */
  listEvents(calendarIds: readonly string[], range: Interval): Promise<CalendarEvent[]>;
};
