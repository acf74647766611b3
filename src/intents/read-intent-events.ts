import { z } from "zod";

import { selectCalendars, type CalendarEvent } from "@/domain/calendar/calendar-event";
import type { Interval } from "@/domain/time/interval";
import { parseJson } from "@/lib/storage/parse-json";

/** Implemented by IntentCalendar.swift. It returns "null" when the app may not read the calendar. */
export type ReadCalendar = (startMs: number, endMs: number) => string;

const calendarSchema = z.object({
  calendarIds: z.array(z.string()),
  events: z.array(
    z.object({
      calendarId: z.string(),
      startMs: z.number(),
      endMs: z.number(),
      allDay: z.boolean(),
      isCancelled: z.boolean(),
      isDeclined: z.boolean(),
    }),
  ),
});

/** The events of the selected calendars, without titles. Null when they cannot be read. */
export function readIntentEvents(
  readCalendar: ReadCalendar,
  selectedIds: readonly string[],
  range: Interval,
): CalendarEvent[] | null {
  const result = parseJson(
    readCalendar(range.start.getTime(), range.end.getTime()),
    calendarSchema,
  );
  if (result === undefined) return null;

  const calendars = result.calendarIds.map((id) => ({ id, title: "", accountName: "" }));
  const calendarIds = selectCalendars(calendars, selectedIds).map(({ id }) => id);
  if (calendars.length > 0 && calendarIds.length === 0) return null;
  return result.events
    .filter((event) => calendarIds.includes(event.calendarId))
    .filter((event) => !event.isCancelled && !event.isDeclined)
    .map(({ calendarId, startMs, endMs, allDay }) => ({
      eventId: "",
      title: "",
      calendarId,
      allDay,
      start: new Date(startMs),
      end: new Date(endMs),
    }));
}
