import { useEffect, useState } from "react";

import type { CalendarEvent, DeviceCalendar } from "@/domain/calendar/calendar-event";
import type { Interval } from "@/domain/time/interval";
import { addDays, toInstant, type LocalDate } from "@/domain/time/local-date";
import {
  readCalendarEvents,
  type CalendarError,
  type CalendarEventsResult,
} from "@/lib/calendar/read-calendar-events";

import { useForegroundEffect } from "./use-foreground-effect";
import { useRuntime } from "./use-runtime";
import { useSettings } from "./use-settings";

export type CalendarState = {
  /** While `isLoading`, the events of the previous read. */
  events: readonly CalendarEvent[];
  calendars: readonly DeviceCalendar[];
  error: CalendarError | null;
  isLoading: boolean;
  refresh: () => void;
  /** Reads again without a loading state, shows the result and resolves with it. */
  readAgain: () => Promise<CalendarEventsResult>;
};

const NO_EVENTS = { events: [], calendars: [] };

/**
 * The events from `firstDate` to `lastDate`, both included. They are read again on foreground and
 * when the dates or the calendar settings change, and are held in component state only.
 */
export function useCalendarEvents(firstDate: LocalDate, lastDate: LocalDate): CalendarState {
  const runtime = useRuntime();
  const { calendarEnabled, calendarIds } = useSettings();
  const [refreshCount, setRefreshCount] = useState(0);
  const [response, setResponse] = useState<{ key: string; result: CalendarEventsResult }>();
  const key = JSON.stringify([firstDate, lastDate, calendarIds, refreshCount]);

  useEffect(() => {
    if (!calendarEnabled) return;
    let isCurrent = true;
    void readCalendarEvents(runtime, getRange(firstDate, lastDate)).then((result) => {
      if (isCurrent) setResponse({ key, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [runtime, calendarEnabled, firstDate, lastDate, key]);

  const refresh = (): void => setRefreshCount((count) => count + 1);
  useForegroundEffect(refresh);

  const result = calendarEnabled ? response?.result : undefined;
  const { events, calendars } = result?.status === "read" ? result : NO_EVENTS;
  return {
    events,
    calendars,
    error: result?.status === "error" ? result.error : null,
    isLoading: calendarEnabled && response?.key !== key,
    refresh,
    readAgain: async () => {
      const newResult = await readCalendarEvents(runtime, getRange(firstDate, lastDate));
      setResponse((current) => (current?.key === key ? { key, result: newResult } : current));
      return newResult;
    },
  };
}

function getRange(firstDate: LocalDate, lastDate: LocalDate): Interval {
  return { start: toInstant(firstDate), end: toInstant(addDays(lastDate, 1)) };
}
