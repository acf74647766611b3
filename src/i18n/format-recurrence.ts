import dayjs from "dayjs";
import type { TFunction } from "i18next";

import type { Recurrence } from "@/domain/task/task";

import type { Formatters } from "./formatters";

/** "Every Friday", or "Every 3 months on day 30". */
export function formatRecurrence(
  { anchorDate, frequency, interval }: Recurrence,
  t: TFunction,
  { formatDate }: Formatters,
): string {
  return t(`repeat.every.${frequency}`, {
    count: interval,
    weekday: formatDate(anchorDate, "weekday"),
    day: dayjs(anchorDate).date(),
    date: formatDate(anchorDate, "short"),
  });
}
