import dayjs from "dayjs";

import { MAX_RECURRENCE_INTERVAL, type Recurrence } from "@/domain/task/task";
import type { LocalDate } from "@/domain/time/local-date";

const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const SORTED_WEEKDAY_CODES = "FR,MO,TH,TU,WE";
const RULE_FREQUENCIES = ["daily", "weekly", "monthly", "yearly"] as const;

/** Reads an iCalendar RRULE. Null when Fernday's rules cannot give the same dates. */
export function parseRepeatRule(rule: string, anchorDate: LocalDate): Recurrence | null {
  const parts = rule
    .toUpperCase()
    .replace(/^RRULE:/, "")
    .split(";")
    .filter(Boolean)
    .map((part) => part.split("="));
  const {
    FREQ: frequencyName = "",
    INTERVAL: intervalText = "1",
    WKST: _weekStart,
    ...restrictions
  }: Record<string, string | undefined> = Object.fromEntries(parts);
  const frequency = RULE_FREQUENCIES.find((name) => name === frequencyName.toLowerCase());
  const interval = Number(intervalText);
  if (!frequency || !Number.isInteger(interval)) return null;
  if (interval < 1 || interval > MAX_RECURRENCE_INTERVAL) return null;

  const entries = Object.entries(restrictions);
  const isEveryWeekday =
    (frequency === "daily" || frequency === "weekly") &&
    interval === 1 &&
    entries.length === 1 &&
    (restrictions.BYDAY?.split(",").sort().join() === SORTED_WEEKDAY_CODES ||
      (frequency === "daily" && restrictions.TT_SKIP === "WEEKEND"));
  if (isEveryWeekday) return { anchorDate, frequency: "weekdays", interval };

  const anchor = dayjs(anchorDate);
  const impliedRestrictions: Record<string, string | undefined> = {
    daily: {},
    weekly: { BYDAY: DAY_CODES[anchor.day()] },
    monthly: { BYMONTHDAY: String(anchor.date()) },
    yearly: { BYMONTHDAY: String(anchor.date()), BYMONTH: String(anchor.month() + 1) },
  }[frequency];
  const isImplied = entries.every(([name, value]) => impliedRestrictions[name] === value);
  return isImplied ? { anchorDate, frequency, interval } : null;
}
