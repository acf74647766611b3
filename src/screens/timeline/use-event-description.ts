import { useTranslation } from "react-i18next";

import type { CalendarEvent, DeviceCalendar } from "@/domain/calendar/calendar-event";
import { MS_PER_DAY } from "@/domain/time/interval";
import { toLocalDate } from "@/domain/time/local-date";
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
  const { formatDate, formatTime, formatTimeRange } = useFormatters();

  const formatEventTime = (): string => {
    const lengthMs = event.end.getTime() - event.start.getTime();
    if (event.allDay) return t("calendar.allDay");
    if (lengthMs <= 0) return formatTime(event.start);
    if (lengthMs < MS_PER_DAY / 2) return formatTimeRange(event);
    return [event.start, event.end]
      .map((instant) => `${formatDate(toLocalDate(instant), "short")} ${formatTime(instant)}`)
      .join(" – ");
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
