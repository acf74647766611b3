import { MAX_DURATION_MIN, type Priority, type Recurrence } from "@/domain/task/task";
import { MS_PER_MINUTE } from "@/domain/time/interval";
import { addDays, toInstant, toLocalDate } from "@/domain/time/local-date";

import { createRowReport, type RowReport, type SkipReason, type SourceTask } from "./imported-row";
import { createDateCellReader } from "./numeric-dates";
import { parseRepeatRule } from "./parse-repeat-rule";
import { parseTimestamp, type Timestamp } from "./parse-timestamp";
import type { TableRow } from "./read-table";
import { createTimeZoneLookup, shiftRecurrence, type TimeZone, type WallClock } from "./time-zone";

// 0 is "none", which becomes Fernday's default.
const PRIORITIES_BY_LEVEL = new Map<number, Priority>([
  [0, "medium"],
  [1, "low"],
  [3, "medium"],
  [5, "high"],
]);
const OPEN_STATUS = 0;
const DONE_STATUSES = [1, 2];
const ABANDONED_STATUS = -1;
/** A spreadsheet saves "true" in its own language. */
const TRUE_WORDS = ["true", "wahr", "vrai", "verdadero", "yes", "y", "1"];
const DATE_COLUMNS = ["start date", "due date", "created time", "completed time"];

type Schedule = Pick<SourceTask, "dueDate" | "scheduledStart" | "durationMin">;

const NO_SCHEDULE: Schedule = { dueDate: null, scheduledStart: null, durationMin: null };

function readFlag(row: TableRow, columnName: string): boolean {
  return TRUE_WORDS.includes(row.getCell(columnName).toLowerCase());
}

/** TickTick writes UTC, so a time that has lost its offset is in UTC too. */
function getInstant({ date, time, instant }: Timestamp): Date {
  if (time === null) return toInstant(date, "12:00");
  return instant ?? new Date(`${date}T${time}:00Z`);
}

function getWallClock(timestamp: Timestamp, timeZone: TimeZone): WallClock {
  if (timestamp.time === null) return { date: timestamp.date, time: "00:00" };
  return timeZone.toWallClock(getInstant(timestamp));
}

function readSchedule(
  row: TableRow,
  { start, due }: { start: Timestamp; due: Timestamp },
  timeZone: TimeZone,
): Schedule {
  const lengthMin = Math.round(
    (getInstant(due).getTime() - getInstant(start).getTime()) / MS_PER_MINUTE,
  );
  if (readFlag(row, "is all day") || due.time === null || start.time === null) {
    const { date, time } = getWallClock(due, timeZone);
    // A range of days ends at the midnight after its last day.
    const isRangeEnd = lengthMin > 0 && due.time !== null && time === "00:00";
    return { ...NO_SCHEDULE, dueDate: isRangeEnd ? addDays(date, -1) : date };
  }

  // A floating time is the same on the clock wherever the user is.
  const getDeviceInstant = (timestamp: Timestamp): Date => {
    if (!readFlag(row, "is floating")) return getInstant(timestamp);
    const { date, time } = getWallClock(timestamp, timeZone);
    return toInstant(date, time);
  };
  if (lengthMin < 0 || lengthMin > MAX_DURATION_MIN) {
    return { ...NO_SCHEDULE, dueDate: toLocalDate(getDeviceInstant(due)), durationMin: lengthMin };
  }
  const startInstant = getDeviceInstant(start);
  return {
    dueDate: toLocalDate(startInstant),
    scheduledStart: startInstant.toISOString(),
    durationMin: lengthMin || null,
  };
}

/** The days that the rule of a block names are those of the task's own time zone. */
function readRecurrence(
  rule: string,
  { dueDate, scheduledStart }: Schedule,
  sourceStart: WallClock,
): Recurrence | null {
  if (dueDate === null) return null;
  const sourceDate = scheduledStart === null ? dueDate : sourceStart.date;
  const recurrence = parseRepeatRule(rule, sourceDate);
  return recurrence && shiftRecurrence(recurrence, sourceDate, dueDate);
}

function findSkipReason(row: TableRow, status: number): SkipReason | null {
  if (row.hasExtraCells) return "extraCells";
  if (row.getCell("kind").toLowerCase() === "note") return "notATask";
  if (status === ABANDONED_STATUS) return "abandoned";
  return status === OPEN_STATUS || DONE_STATUSES.includes(status) ? null : "unknownStatus";
}

/** Returns the reader for the rows of one file. */
export function createTickTickReader(
  rows: readonly TableRow[],
  now: Date,
): (row: TableRow) => SourceTask | RowReport {
  const readDateCell = createDateCellReader(rows, DATE_COLUMNS);
  const findTimeZone = createTimeZoneLookup();

  return (row) => {
    const title = row.getCell("title");
    const status = Number(row.getCell("status"));
    const skipReason = findSkipReason(row, status);
    if (skipReason !== null) return createRowReport(row.rowNumber, title, skipReason);

    const readTimestamp = (name: string): Timestamp | null =>
      parseTimestamp(readDateCell(row, name));
    const readInstant = (name: string): string | undefined => {
      const timestamp = readTimestamp(name);
      return timestamp ? getInstant(timestamp).toISOString() : undefined;
    };
    const dueColumn = row.getCell("due date") === "" ? "start date" : "due date";
    const dueText = row.getCell(dueColumn);
    const due = readTimestamp(dueColumn);
    const timeZone = findTimeZone(row.getCell("timezone"));
    const start = readTimestamp("start date") ?? due;
    const schedule =
      start && due && timeZone ? readSchedule(row, { start, due }, timeZone) : NO_SCHEDULE;

    const isOpen = status === OPEN_STATUS;
    const rule = isOpen ? row.getCell("repeat") : "";
    const recurrence =
      rule && start && timeZone
        ? readRecurrence(rule, schedule, getWallClock(start, timeZone))
        : null;
    const isDateLost = dueText !== "" && schedule.dueDate === null;
    const isRuleLost = rule !== "" && recurrence === null;
    const identityTimes = [readInstant("created time"), readInstant(dueColumn)];

    return {
      ...schedule,
      rowNumber: row.rowNumber,
      // The taskId column only numbers the rows of one export. A spreadsheet may drop seconds.
      identity: [
        "ticktick",
        title,
        ...identityTimes.map((instant) => instant?.slice(0, "YYYY-MM-DDTHH:mm".length) ?? ""),
      ],
      title,
      noteParagraphs: [
        row.getCell("content"),
        isDateLost ? `Due Date: ${dueText} ${row.getCell("timezone")}`.trim() : "",
        isRuleLost ? `Repeat: ${rule}` : "",
      ],
      priority: PRIORITIES_BY_LEVEL.get(Number(row.getCell("priority"))),
      recurrence,
      completedAt: isOpen ? null : (readInstant("completed time") ?? now.toISOString()),
      changeReasons: [
        ...(isDateLost ? (["date"] as const) : []),
        ...(isRuleLost ? (["repeat"] as const) : []),
      ],
    };
  };
}
