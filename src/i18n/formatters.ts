import dayjs from "dayjs";
import type { TFunction } from "i18next";

import { MS_PER_DAY, type Interval } from "@/domain/time/interval";
import {
  addDays,
  countDaysBetween,
  toLocalDate,
  type ClockTime,
  type LocalDate,
} from "@/domain/time/local-date";
import type { DeviceLocale } from "@/lib/services/device-locale";

import { getLanguage } from "./create-i18n";

const DATE_STYLES = {
  /** Wednesday 10 February */
  long: { weekday: "long", day: "numeric", month: "long" },
  /** Wed 10 Feb */
  medium: { weekday: "short", day: "numeric", month: "short" },
  /** 10 Feb */
  short: { day: "numeric", month: "short" },
  /** 10 Feb 2027 */
  withYear: { day: "numeric", month: "short", year: "numeric" },
  monthAndYear: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const ANY_SUNDAY = "2023-01-01";

type DateStyle = keyof typeof DATE_STYLES;

export type Formatters = {
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** "Today", "Tomorrow", "Yesterday", a weekday within six days, or else the date. */
  formatRelativeDate: (date: LocalDate, today: LocalDate) => string;
  /** `weekday` 0 is Sunday. */
  formatWeekday: (weekday: number, style: "weekday" | "shortWeekday") => string;
  formatTime: (instant: Date) => string;
  formatClockTime: (time: ClockTime) => string;
  /** "09:00–09:30", or from 12 hours on "22 Feb 08:00 – 4 Mar 08:00" */
  formatTimeRange: (interval: Interval) => string;
  /** "Tomorrow 09:00" */
  formatRelativeTime: (instant: Date, today: LocalDate) => string;
  /** "Tomorrow 09:00–09:30" */
  formatRelativeInterval: (interval: Interval, today: LocalDate) => string;
  /** "45 min", "2 h" or "1 h 30 min" */
  formatDuration: (durationMin: number) => string;
};

export function createFormatters(locale: DeviceLocale, t: TFunction): Formatters {
  // Month and weekday names must be in the interface language, even when the device's is another.
  const language = getLanguage(locale.languageTag);
  const dateLocale = locale.languageTag.startsWith(language) ? locale.languageTag : "en-GB";
  const timePattern = locale.uses24HourClock ? "HH:mm" : "h:mm\u00a0A";
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  const formatDate: Formatters["formatDate"] = (date, style) => {
    // Creating a format is slow on Android. In UTC it stays right after a change of time zone.
    dateFormats[style] ??= new Intl.DateTimeFormat(dateLocale, {
      ...DATE_STYLES[style],
      timeZone: "UTC",
    });
    return dateFormats[style].format(new Date(`${date}T12:00:00Z`));
  };

  const formatRelativeDate: Formatters["formatRelativeDate"] = (date, today) => {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t("common.today");
    if (dayCount === 1) return t("common.tomorrow");
    if (dayCount === -1) return t("common.yesterday");
    if (dayCount > 1 && dayCount < 7) return formatDate(date, "weekday");
    return formatDate(date, dayjs(date).isSame(today, "year") ? "short" : "withYear");
  };

  const formatTime: Formatters["formatTime"] = (instant) => dayjs(instant).format(timePattern);

  const formatTimeRange: Formatters["formatTimeRange"] = ({ start, end }) => {
    if (end.getTime() - start.getTime() >= MS_PER_DAY / 2) {
      return [start, end]
        .map((instant) => `${formatDate(toLocalDate(instant), "short")} ${formatTime(instant)}`)
        .join(" – ");
    }
    const hasSharedMeridiem =
      !locale.uses24HourClock && dayjs(start).format("A") === dayjs(end).format("A");
    const startText = hasSharedMeridiem ? dayjs(start).format("h:mm") : formatTime(start);
    return `${startText}–${formatTime(end)}`;
  };

  return {
    formatDate,
    formatRelativeDate,
    formatTime,
    formatTimeRange,
    formatWeekday: (weekday, style) => formatDate(addDays(ANY_SUNDAY, weekday), style),
    formatClockTime: (time) => dayjs(`${ANY_SUNDAY}T${time}`).format(timePattern),
    formatRelativeTime: (instant, today) =>
      `${formatRelativeDate(toLocalDate(instant), today)} ${formatTime(instant)}`,
    formatRelativeInterval: (interval, today) =>
      `${formatRelativeDate(toLocalDate(interval.start), today)} ${formatTimeRange(interval)}`,
    formatDuration: (durationMin) => {
      const hours = Math.floor(durationMin / 60);
      const minutes = durationMin % 60;
      if (hours === 0) return t("common.duration.minutes", { minutes });
      if (minutes === 0) return t("common.duration.hours", { hours });
      return t("common.duration.hoursAndMinutes", { hours, minutes });
    },
  };
}
