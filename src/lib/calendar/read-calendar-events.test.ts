import { getDayInterval } from "@/domain/time/interval";
import { DEFAULT_SETTINGS, type Settings } from "@/lib/settings/settings";
import { ObservableValue } from "@/lib/storage/observable-value";

import { CALENDAR_TIMEOUT_MS, readCalendarEvents } from "./read-calendar-events";
import { FakeCalendarReader } from "../../../test/fakes/FakeCalendarReader";
import { buildEvent } from "../../../test/support/build-event";
import { setTimeZone } from "../../../test/support/set-time-zone";

const workEvent = buildEvent("10:00", "11:00");
const homeEvent = buildEvent("12:00", "13:00", { calendarId: "home" });

function buildReader(switches: Partial<FakeCalendarReader> = {}) {
  return Object.assign(new FakeCalendarReader([workEvent, homeEvent]), switches);
}

function readDay(
  calendarReader: FakeCalendarReader,
  settingChanges: Partial<Settings> = {},
  date = "2027-02-10",
) {
  const settings = { ...DEFAULT_SETTINGS, calendarEnabled: true, ...settingChanges };
  const runtime = { services: { calendarReader }, settings: new ObservableValue(settings) };
  return readCalendarEvents(runtime, getDayInterval(date));
}

afterEach(() => jest.useRealTimers());

test("with calendar access off, the calendar is not touched", async () => {
  const reader = buildReader();
  const listCalendars = jest.spyOn(reader, "listCalendars");

  expect(await readDay(reader, { calendarEnabled: false })).toMatchObject({ events: [] });
  expect(listCalendars).not.toHaveBeenCalled();
});

test("every calendar is read by default", async () => {
  expect(await readDay(buildReader())).toMatchObject({ events: [workEvent, homeEvent] });
});

test("only the chosen calendars that still exist are read", async () => {
  const result = await readDay(buildReader(), { calendarIds: ["home", "removed"] });

  expect(result).toMatchObject({ events: [homeEvent] });
});

test("when every chosen calendar is gone, the others are not read in its place", async () => {
  const result = await readDay(buildReader(), { calendarIds: ["removed"] });

  expect(result).toEqual({ status: "error", error: "removed" });
});

test("a device without calendars has no events", async () => {
  expect(await readDay(buildReader({ calendars: [] }))).toMatchObject({ events: [] });
});

test.each([
  [{ isPermitted: false }, "denied"],
  [{ isFailing: true }, "failed"],
])("a reader with %j gives the error %s", async (switches, error) => {
  expect(await readDay(buildReader(switches))).toEqual({ status: "error", error });
});

test("a read that does not end fails after the timeout", async () => {
  jest.useFakeTimers();
  const result = readDay(buildReader({ delayMs: 2 * CALENDAR_TIMEOUT_MS }));

  await jest.advanceTimersByTimeAsync(CALENDAR_TIMEOUT_MS);

  expect(await result).toEqual({ status: "error", error: "failed" });
});

describe.each(["Europe/Berlin", "America/Los_Angeles", "Pacific/Kiritimati", "UTC"])(
  "in %s",
  (timeZone) => {
    test.each([
      ["UTC midnights", "2027-02-10T00:00Z", "2027-02-11T00:00Z"],
      ["local times", "00:00", "23:59:59"],
    ])("an all-day event stored as %s is on 10 February only", async (_form, start, end) => {
      setTimeZone(timeZone);
      const reader = buildReader({ events: [buildEvent(start, end, { allDay: true })] });

      const results = await Promise.all(
        ["2027-02-09", "2027-02-10", "2027-02-11"].map((date) => readDay(reader, {}, date)),
      );

      expect(results).toMatchObject([
        { events: [] },
        { events: [getDayInterval("2027-02-10")] },
        { events: [] },
      ]);
    });
  },
);
