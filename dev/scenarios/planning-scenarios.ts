import type { CalendarEvent } from "@/domain/calendar/calendar-event";
import { addMinutes } from "@/domain/time/interval";
import { addDays, toInstant, toLocalDate } from "@/domain/time/local-date";
import type { Settings } from "@/lib/settings/settings";

import { FakeCalendarReader } from "../../test/fakes/FakeCalendarReader";
import type { Scenario } from "../scenario";
import { createTaskSeed } from "./task-scenarios";

type SampleEvent = [title: string, dayOffset: number, time: string, durationMin: number];

const DAY_MIN = 24 * 60;

const SAMPLE_EVENTS: SampleEvent[] = [
  ["Design review", 0, "10:00", 60],
  ["Team check-in", 0, "14:30", 45],
  ["Stand-up", 1, "09:30", 20],
  ["Workshop", 1, "13:00", 150],
  ["Half term", 2, "00:00", 3 * DAY_MIN],
];

const CROWDED_EVENTS: SampleEvent[] = [
  ["Lunch", 0, "12:15", 45],
  ["", 0, "11:05", 30],
  ["Parcel deadline", 0, "14:00", 0],
  ["Bin day", 0, "00:00", DAY_MIN],
  ["Night train", -1, "21:00", 11 * 60],
  ["Trade fair", 2, "15:00", 2 * DAY_MIN],
  ...Array.from({ length: 30 }, (_, index): SampleEvent => [`Talk ${index + 1}`, 1, "11:30", 60]),
];

function buildEvents(sampleEvents: SampleEvent[], now: Date): CalendarEvent[] {
  return sampleEvents.map(([title, dayOffset, time, durationMin]) => {
    const start = toInstant(addDays(toLocalDate(now), dayOffset), time);
    const allDay = time === "00:00";
    const calendarId = allDay ? "home" : "work";
    return {
      eventId: title,
      calendarId,
      title,
      start,
      end: addMinutes(start, durationMin),
      allDay,
    };
  });
}

function createCalendarScenario(
  sampleEvents: SampleEvent[],
  switches: Partial<FakeCalendarReader> = {},
  settingChanges: Partial<Settings> = {},
): Scenario {
  return {
    replaceServices: ({ getNow }) => {
      const reader = new FakeCalendarReader(buildEvents(sampleEvents, getNow()));
      return { calendarReader: Object.assign(reader, switches) };
    },
    seed: ({ settings }) =>
      settings.update((current) => ({ ...current, calendarEnabled: true, ...settingChanges })),
  };
}

export const planningScenarios: Record<string, Scenario> = {
  calendar: createCalendarScenario(SAMPLE_EVENTS),
  "calendar-crowded": createCalendarScenario([...SAMPLE_EVENTS, ...CROWDED_EVENTS]),
  "calendar-full": createCalendarScenario([["Sailing course", -1, "08:00", 10 * DAY_MIN]]),
  "calendar-denied": createCalendarScenario(SAMPLE_EVENTS, { isPermitted: false }),
  "calendar-failing": createCalendarScenario(SAMPLE_EVENTS, { isFailing: true }),
  "calendar-slow": createCalendarScenario(SAMPLE_EVENTS, { delayMs: 8000 }),
  "calendar-removed": createCalendarScenario(SAMPLE_EVENTS, {}, { calendarIds: ["removed"] }),
  "missed-blocks": {
    seed: createTaskSeed(({ getInstant }) => [
      { title: "Renew passport", scheduledStart: getInstant(0, "09:30"), priority: "high" },
      { title: "Book eye test", scheduledStart: getInstant(-1, "16:00"), durationMin: 15 },
    ]),
  },
};
