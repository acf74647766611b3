import {
  AttendeeStatus,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  listEvents,
  requestCalendarPermissions,
  type ExpoCalendarEvent,
} from "expo-calendar";
import { PermissionsAndroid, Platform } from "react-native";

import type { CalendarEvent } from "@/domain/calendar/calendar-event";
import type { CalendarListResult, CalendarReader } from "@/lib/services/calendar-reader";

// Android reports the first spelling and iOS the second.
const CANCELLED_STATUSES: readonly string[] = ["canceled", "cancelled"];

// On Android the library's permission calls also need WRITE_CALENDAR, which the manifest blocks.
const READ_CALENDAR = "android.permission.READ_CALENDAR";

async function hasPermission(): Promise<boolean> {
  if (Platform.OS === "android") return PermissionsAndroid.check(READ_CALENDAR);
  return (await getCalendarPermissions()).granted;
}

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === "android") {
    return (await PermissionsAndroid.request(READ_CALENDAR)) === "granted";
  }
  return (await requestCalendarPermissions()).granted;
}

async function listCalendars(): Promise<CalendarListResult> {
  if (!(await hasPermission())) return { error: "denied" };
  try {
    const calendars = (await getCalendars(EntityTypes.EVENT))
      // Android returns no events for a calendar that is hidden in the calendar app.
      .filter((calendar) => calendar.isVisible !== false)
      .map(({ id, title, source }) => ({
        id,
        title: title ?? "",
        accountName: source?.name ?? "",
      }));
    return calendars.length > 0 ? { calendars } : { error: "empty" };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_UNAVAILABLE") return { error: "unsupported" };
    throw error;
  }
}

/** Only iOS tells which attendee is the user, and only an invitation has an organizer. */
async function isDeclined(event: ExpoCalendarEvent): Promise<boolean> {
  if (Platform.OS !== "ios" || !event.organizer) return false;
  const attendees = await event.getAttendees();
  return attendees.some(
    ({ isCurrentUser, status }) => isCurrentUser && status === AttendeeStatus.DECLINED,
  );
}

async function readEvent(event: ExpoCalendarEvent): Promise<CalendarEvent | null> {
  if (CANCELLED_STATUSES.includes(event.status) || (await isDeclined(event))) return null;
  return {
    eventId: event.id,
    calendarId: event.calendarId,
    title: event.title?.trim() ?? "",
    start: new Date(event.startDate),
    end: new Date(event.endDate),
    allDay: event.allDay,
  };
}

export const deviceCalendarReader: CalendarReader = {
  requestPermission,
  listCalendars,
  listEvents: async (calendarIds, { start, end }) => {
    // To the library, an empty list means every calendar.
    if (calendarIds.length === 0) return [];
    const events = await listEvents([...calendarIds], start, end);
    return (await Promise.all(events.map(readEvent))).filter((event) => event !== null);
  },
};
