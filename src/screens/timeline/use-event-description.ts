import { useTranslation } from "react-i18next";

import type { CalendarEvent, DeviceCalendar } from "@/domain/calendar/calendar-event";
import { useFormatters } from "@/hooks/use-locale";
import { useServices } from "@/hooks/use-runtime";

type EventDescription = {
  title: string;
  /** The time and the calendar's name. */
  detail: string;
  /** For the screen reader. */
  label: string;
  /** Shows the title and the detail in full. */
  showDetails: () => void;
};

export type EventProps = { event: CalendarEvent; calendars: readonly DeviceCalendar[] };

export function useEventDescription({ event, calendars }: EventProps): EventDescription {
  const { t } = useTranslation();
  const { showDialog } = useServices();
  const { formatTime, formatTimeRange } = useFormatters();

  const formatEventTime = (): string => {
    if (event.allDay) return t("calendar.allDay");
    return event.end > event.start ? formatTimeRange(event) : formatTime(event.start);
  };

  const title = event.title || t("calendar.untitledEvent");
  const calendarTitle = calendars.find(({ id }) => id === event.calendarId)?.title;
  const details = [formatEventTime(), calendarTitle].filter(Boolean);
  const detail = details.join(" · ");
  const buttons = [{ label: t("common.close"), value: null, style: "cancel" }] as const;
  return {
    title,
    detail,
    label: [title, ...details, t("calendar.event")].join(", "),
    showDetails: () => void showDialog({ title, message: detail, buttons }),
  };
}
