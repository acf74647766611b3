import * as Calendar from "expo-calendar";
import { PermissionsAndroid, Platform } from "react-native";

import { deviceCalendarReader } from "./calendar-reader";
import { buildEvent, buildInterval } from "../../test/support/build-event";

jest.mock("expo-calendar", () => ({
  AttendeeStatus: { DECLINED: "declined" },
  EntityTypes: { EVENT: "event" },
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  listEvents: jest.fn(),
}));

const library = Calendar as unknown as Record<keyof typeof Calendar, jest.Mock>;
const range = buildInterval("09:00", "17:00");

function setPermission(granted: boolean) {
  library.getCalendarPermissions.mockResolvedValue({ granted });
  library.requestCalendarPermissions.mockResolvedValue({ granted });
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(granted);
  jest.spyOn(PermissionsAndroid, "request").mockResolvedValue(granted ? "granted" : "denied");
}

function readEvent(overrides: object) {
  library.listEvents.mockResolvedValue([
    {
      id: "event-09:00",
      calendarId: "work",
      title: "Design review",
      startDate: range.start.toISOString(),
      endDate: range.end.toISOString(),
      allDay: false,
      status: "confirmed",
      ...overrides,
    },
  ]);
  return deviceCalendarReader.listEvents(["work"], range);
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
});

test("the permission request never needs write access on Android", async () => {
  expect(await deviceCalendarReader.requestPermission()).toBe(true);

  const isAndroid = Platform.OS === "android";
  expect(library.requestCalendarPermissions).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
  expect(jest.mocked(PermissionsAndroid.request).mock.calls).toEqual(
    isAndroid ? [["android.permission.READ_CALENDAR"]] : [],
  );
});

test("a refused request resolves with false", async () => {
  setPermission(false);

  expect(await deviceCalendarReader.requestPermission()).toBe(false);
});

test("without permission, listing calendars is denied", async () => {
  setPermission(false);

  expect(await deviceCalendarReader.listCalendars()).toEqual({ error: "denied" });
});

test("hidden calendars are left out", async () => {
  library.getCalendars.mockResolvedValue([
    { id: "1", title: "Work", source: { name: "Exchange" } },
    { id: "2", title: "Hidden", isVisible: false },
  ]);

  expect(await deviceCalendarReader.listCalendars()).toEqual({
    calendars: [{ id: "1", title: "Work", accountName: "Exchange" }],
  });
});

test("a device without calendars is empty", async () => {
  library.getCalendars.mockResolvedValue([]);

  expect(await deviceCalendarReader.listCalendars()).toEqual({ error: "empty" });
});

test("an unavailable library is unsupported", async () => {
  library.getCalendars.mockRejectedValue({ code: "ERR_UNAVAILABLE" });

  expect(await deviceCalendarReader.listCalendars()).toEqual({ error: "unsupported" });
});

test("an event keeps only the fields that the app shows", async () => {
  expect(await readEvent({ notes: "private" })).toEqual([buildEvent("09:00", "17:00")]);
});

test("an event without a title gets an empty one", async () => {
  expect(await readEvent({ title: null })).toMatchObject([{ title: "" }]);
});

test.each(["canceled", "cancelled"])("an event with status %s is left out", async (status) => {
  expect(await readEvent({ status })).toEqual([]);
});

test("an invitation that the user declined is left out where the system tells", async () => {
  const getAttendees = async () => [{ isCurrentUser: true, status: "declined" }];

  const events = await readEvent({ organizer: {}, getAttendees });

  expect(events).toHaveLength(Platform.OS === "ios" ? 0 : 1);
});

test("an invitation that someone else declined stays", async () => {
  const getAttendees = async () => [{ isCurrentUser: false, status: "declined" }];

  expect(await readEvent({ organizer: {}, getAttendees })).toHaveLength(1);
});

test("an empty list of calendars reads nothing", async () => {
  expect(await deviceCalendarReader.listEvents([], range)).toEqual([]);
  expect(library.listEvents).not.toHaveBeenCalled();
});
