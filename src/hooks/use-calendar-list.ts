import { useEffect, useState } from "react";

import type { CalendarListResult } from "@/lib/services/calendar-reader";

import { useForegroundEffect } from "./use-foreground-effect";
import { useServices } from "./use-runtime";

type CalendarList = CalendarListResult | { error: "failed" };

/** The device's calendars, read again on foreground. `list` is null until the first read ends. */
export function useCalendarList(): { list: CalendarList | null; refresh: () => void } {
  const { calendarReader } = useServices();
  const [list, setList] = useState<CalendarList | null>(null);
  const [refreshCount, setRefreshCount] = useState(0);

  useEffect(() => {
    void calendarReader.listCalendars().then(setList, () => setList({ error: "failed" }));
  }, [calendarReader, refreshCount]);

  const refresh = (): void => setRefreshCount((count) => count + 1);
  useForegroundEffect(refresh);
  return { list, refresh };
}
