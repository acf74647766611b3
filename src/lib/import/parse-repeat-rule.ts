import dayjs, { type Dayjs } from "dayjs";

import { getNextDueDate } from "@/domain/recurrence/get-next-due-date";
import { MAX_RECURRENCE_INTERVAL, type Recurrence } from "@/domain/task/task";
import { addDays, toLocalDate, type LocalDate } from "@/domain/time/local-date";

const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const FREQUENCIES_BY_SORTED_DAYS = new Map<string | undefined, Recurrence["frequency"]>([
  ["FR,MO,TH,TU,WE", "weekdays"],
  ["FR,MO,SA,SU,TH,TU,WE", "daily"],
]);
const RULE_FREQUENCIES = ["daily", "weekly", "monthly", "yearly"] as const;
/** Enough steps back to reach a month of 31 days, or a leap year. */
const ANCHOR_STEP_COUNT = 12;

type RuleFrequency = (typeof RULE_FREQUENCIES)[number];
type Restrictions = Record<string, string | undefined>;

function getImpliedRestrictions(frequency: RuleFrequency, anchor: Dayjs): Restrictions {
  return {
    daily: {},
    weekly: { BYDAY: DAY_CODES[anchor.day()] },
    monthly: { BYMONTHDAY: String(anchor.date()) },
    yearly: { BYMONTHDAY: String(anchor.date()), BYMONTH: String(anchor.month() + 1) },
  }[frequency];
}

/**
 * The latest date up to `dueDate` that is on the day which `restrictions` names. It is earlier than
 * `dueDate` when the task was postponed, or when that month is too short.
 */
function findAnchorDate(
  { frequency, interval }: { frequency: RuleFrequency; interval: number },
  restrictions: Restrictions,
  dueDate: LocalDate,
): LocalDate | null {
  const due = dayjs(dueDate);
  const monthStart = due.date(1).month(Number(restrictions.BYMONTH ?? due.month() + 1) - 1);
  const dayOfMonth = Number(restrictions.BYMONTHDAY ?? due.date());
  for (let stepIndex = 0; stepIndex < ANCHOR_STEP_COUNT; stepIndex += 1) {
    const anchor =
      frequency === "weekly"
        ? due.subtract(stepIndex, "day")
        : monthStart
            .subtract(stepIndex * interval, frequency === "yearly" ? "year" : "month")
            .date(dayOfMonth);
    const implied = getImpliedRestrictions(frequency, anchor);
    const isMatch = Object.entries(restrictions).every(([name, value]) => implied[name] === value);
    if (isMatch && anchor <= due) return toLocalDate(anchor.toDate());
  }
  return null;
}

/** Reads an iCalendar RRULE. Null when Fernday's rules cannot give the same dates. */
export function parseRepeatRule(rule: string, dueDate: LocalDate): Recurrence | null {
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

  const isEveryWeek = (frequency === "daily" || frequency === "weekly") && interval === 1;
  const dayListFrequency =
    frequency === "daily" && restrictions.TT_SKIP === "WEEKEND"
      ? "weekdays"
      : FREQUENCIES_BY_SORTED_DAYS.get(restrictions.BYDAY?.split(",").sort().join());
  if (isEveryWeek && dayListFrequency && Object.keys(restrictions).length === 1) {
    return { anchorDate: dueDate, frequency: dayListFrequency, interval };
  }

  // A series on the 31st falls on the last day of a shorter month.
  if (restrictions.BYMONTHDAY === "-1") restrictions.BYMONTHDAY = "31";
  const anchorDate = findAnchorDate({ frequency, interval }, restrictions, dueDate);
  if (anchorDate === null) return null;
  const recurrence = { anchorDate, frequency, interval };
  // A moved task does not tell which weeks or months an interval skips.
  const isMoved = getNextDueDate(recurrence, addDays(dueDate, -1)) !== dueDate;
  return isMoved && interval > 1 ? null : recurrence;
}
