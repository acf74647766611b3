import type { Dayjs } from "dayjs";

import type { Recurrence } from "@/domain/task/task";
import { toLocalDate } from "@/domain/time/local-date";

import type { ChosenPhrases } from "./choose-phrases";
import type { Fields } from "../grammar/fields";

const MAX_DAY_OF_MONTH = 31;
const MONTHS_PER_YEAR = 12;

function getDayOfMonth({ day, nth, weekday }: Fields = {}): number | undefined {
  return nth === -1 && weekday === undefined ? MAX_DAY_OF_MONTH : day;
}

/**
 * A monthly series takes its day from its anchor. When the month of `dueDate` is too short for
 * `day`, the anchor is in the latest earlier month of the series that has that day.
 */
function findMonthlyAnchor(dueDate: Dayjs, day: number, interval: number): Dayjs {
  if (day <= dueDate.daysInMonth()) return dueDate;
  const earlierMonths = Array.from({ length: MONTHS_PER_YEAR }, (_value, stepIndex) =>
    dueDate.subtract((stepIndex + 1) * interval, "month"),
  );
  return earlierMonths.find((month) => day <= month.daysInMonth())?.date(day) ?? dueDate;
}

export function resolveRecurrence(chosen: ChosenPhrases, dueDate: Dayjs): Recurrence | null {
  const { frequency, interval = 1 } = chosen.recurrence?.fields ?? {};
  if (frequency === undefined) return null;
  const day = getDayOfMonth(chosen.recurrence?.fields) ?? getDayOfMonth(chosen.date?.fields);
  const anchor =
    frequency === "monthly" && day ? findMonthlyAnchor(dueDate, day, interval) : dueDate;
  return { anchorDate: toLocalDate(anchor.toDate()), frequency, interval };
}
