import {
  alignAllDayEvent,
  isEventInRange,
  selectCalendars,
  type CalendarEvent,
  type DeviceCalendar,
} from "@/domain/calendar/calendar-event";
import { addMinutes, type Interval } from "@/domain/time/interval";
import type { CalendarReader } from "@/lib/services/calendar-reader";
import type { Settings } from "@/lib/settings/settings";
import type { Observable } from "@/lib/storage/observable-value";

export const CALENDAR_TIMEOUT_MS = 10_000;

// An all-day event stored in UTC lies up to 14 hours from its local day.
const QUERY_MARGIN_MIN = 14 * 60;

/** "removed" means that none of the calendars chosen in Settings exists any more. */
export type CalendarError = "denied" | "unsupported" | "removed" | "failed";

export type CalendarEventsResult =
  | { status: "read"; events: CalendarEvent[]; calendars: DeviceCalendar[] }
  | { status: "error"; error: CalendarError };

type CalendarRuntime = {
  services: { calendarReader: CalendarReader };
  settings: Observable<Settings>;
};

const EMPTY_RESULT: CalendarEventsResult = { status: "read", events: [], calendars: [] };
const FAILED_RESULT: CalendarEventsResult = { status: "error", error: "failed" };

async function readSelectedCalendars(
  reader: CalendarReader,
  calendarIds: readonly string[],
  range: Interval,
): Promise<CalendarEventsResult> {
  const list = await reader.listCalendars();
  if (list.error === "empty") return EMPTY_RESULT;
  if (list.error !== undefined) return { status: "error", error: list.error };

  const calendars = selectCalendars(list.calendars, calendarIds);
  if (calendars.length === 0) return { status: "error", error: "removed" };

  const events = await reader.listEvents(
    calendars.map(({ id }) => id),
    {
      start: addMinutes(range.start, -QUERY_MARGIN_MIN),
      end: addMinutes(range.end, QUERY_MARGIN_MIN),
    },
  );
  return {
    status: "read",
    events: events.map(alignAllDayEvent).filter((event) => isEventInRange(event, range)),
    calendars,
  };
}

/**
 * The events in `range` from the calendars chosen in Settings, or none while calendar access is
 * off. It never prompts and never rejects, and it gives up after CALENDAR_TIMEOUT_MS.
 */
export function readCalendarEvents(
  { services, settings }: CalendarRuntime,
  range: Interval,
): Promise<CalendarEventsResult> {
  const { calendarEnabled, calendarIds } = settings.getSnapshot();
  if (!calendarEnabled) return Promise.resolve(EMPTY_RESULT);

  return new Promise((resolve) => {
    const timeout = setTimeout(() => resolve(FAILED_RESULT), CALENDAR_TIMEOUT_MS);
    void readSelectedCalendars(services.calendarReader, calendarIds, range)
      .catch(() => FAILED_RESULT)
      .then((result) => {
        clearTimeout(timeout);
        resolve(result);
      });
  });
}
