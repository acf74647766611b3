import { z } from "zod";

import type { Priority } from "@/domain/task/task";
import { toLocalDate } from "@/domain/time/local-date";
import { parseJson } from "@/lib/storage/parse-json";

import { createRowReport, type RowReport, type SourceTask } from "./imported-row";
import { createDateCellReader } from "./numeric-dates";
import { getMonthAndDay, parseTodoistDate, type TodoistDate } from "./parse-todoist-date";
import type { TableRow } from "./read-table";
import { createTimeZoneLookup, shiftRecurrence } from "./time-zone";

// 4 is Todoist's default, so it becomes Fernday's.
const PRIORITIES_BY_LEVEL = new Map<number, Priority>([
  [0, "medium"],
  [1, "high"],
  [2, "high"],
  [3, "medium"],
  [4, "medium"],
]);
const MINUTES_PER_DAY = 24 * 60;
const ATTACHMENT_PREFIX = "[[file ";
const ATTACHMENT_SUFFIX = "]]";

type Schedule = Pick<SourceTask, "dueDate" | "scheduledStart" | "recurrence">;

const attachmentSchema = z.object({ file_name: z.string(), file_url: z.string() }).partial();

/** Todoist writes a comment's attachment after its text, as JSON. */
function replaceAttachment(comment: string): string {
  const startIndex = comment.indexOf(ATTACHMENT_PREFIX);
  if (startIndex < 0 || !comment.endsWith(ATTACHMENT_SUFFIX)) return comment;
  const json = comment.slice(startIndex + ATTACHMENT_PREFIX.length, -ATTACHMENT_SUFFIX.length);
  const attachment = parseJson(json, attachmentSchema);
  const label = [attachment?.file_name, attachment?.file_url].filter(Boolean).join(" ");
  return label === "" ? comment : comment.slice(0, startIndex) + label;
}

function getRowType(row: TableRow): string {
  return row.getCell("type").toLowerCase();
}

/** Gives each task row the title of its section and the notes in the rows below it. */
function groupRows(rows: readonly TableRow[]): {
  groupsByTaskRow: Map<TableRow, { section: string; comments: string[] }>;
  attachedRows: Set<TableRow>;
} {
  const groupsByTaskRow = new Map<TableRow, { section: string; comments: string[] }>();
  const attachedRows = new Set<TableRow>();
  let section = "";
  let comments: string[] | null = null;
  for (const row of rows) {
    const type = getRowType(row);
    if (type === "note") {
      comments?.push(replaceAttachment(row.getCell("content")));
      if (comments !== null) attachedRows.add(row);
      continue;
    }
    if (type === "section") section = row.getCell("content");
    comments = type === "task" ? [] : null;
    if (comments !== null) groupsByTaskRow.set(row, { section, comments });
  }
  return { groupsByTaskRow, attachedRows };
}

function readDurationMin(row: TableRow): number | null {
  const amount = Number(row.getCell("duration").replace(/,(?=\d\d?$)/, "."));
  if (!(amount > 0)) return null;
  const isInDays = row.getCell("duration unit").toLowerCase() === "day";
  return Math.round(isInDays ? amount * MINUTES_PER_DAY : amount);
}

/** Returns the reader for the rows of one file. It gives null for a row that needs no report. */
export function createTodoistReader(
  rows: readonly TableRow[],
  now: Date,
): (row: TableRow) => SourceTask | RowReport | null {
  const { groupsByTaskRow, attachedRows } = groupRows(rows);
  const readDateCell = createDateCellReader(rows, ["date", "deadline"]);
  const findTimeZone = createTimeZoneLookup();
  const datesByText = new Map<string, TodoistDate | null>();

  const readDate = (row: TableRow, columnName: string): TodoistDate | null => {
    const text = readDateCell(row, columnName);
    if (text === "") return null;
    const language = row.getCell(`${columnName} lang`);
    const key = `${language} ${text}`;
    if (!datesByText.has(key)) datesByText.set(key, parseTodoistDate(text, language, now));
    return datesByText.get(key) ?? null;
  };

  const readStart = (row: TableRow, { date, time, instant }: TodoistDate): Date | null => {
    if (instant !== null || time === null) return instant;
    const timeZone = findTimeZone(row.getCell("timezone")) ?? findTimeZone("");
    return timeZone?.toInstant({ date, time }) ?? null;
  };

  const readSchedule = (row: TableRow, date: TodoistDate): Schedule => {
    const scheduledStart = readStart(row, date)?.toISOString() ?? null;
    if (date.recurrence === null) return { dueDate: date.date, scheduledStart, recurrence: null };
    const dueDate = scheduledStart === null ? date.date : toLocalDate(scheduledStart);
    const recurrence = shiftRecurrence(date.recurrence, date.date, dueDate);
    return { dueDate, scheduledStart, recurrence };
  };

  const readTask = (row: TableRow, section: string, comments: string[]): SourceTask => {
    const dateText = row.getCell("date");
    const deadlineText = row.getCell("deadline");
    const date = readDate(row, "date");
    const deadline = readDate(row, "deadline");
    const due = date ?? deadline;
    const isDateLost = dateText !== "" && date === null;
    const isDeadlineLost = deadlineText !== "" && deadline === null;
    const hasBothDates = date !== null && deadline !== null;
    const title = row.getCell("content");
    const description = row.getCell("description");
    // "Every Friday" resolves differently from week to week, and a spreadsheet may add a year.
    const dateIdentity = due?.isAbsolute ? getMonthAndDay(due.date) : dateText || deadlineText;
    const schedule = date
      ? readSchedule(row, date)
      : { dueDate: deadline?.date ?? null, scheduledStart: null, recurrence: null };
    return {
      ...schedule,
      rowNumber: row.rowNumber,
      identity: ["todoist", section, title, description, dateIdentity],
      hasYear: due?.hasYear,
      title,
      noteParagraphs: [
        description,
        ...comments,
        isDateLost ? `DATE: ${dateText}` : "",
        isDeadlineLost || hasBothDates ? `DEADLINE: ${deadline?.date ?? deadlineText}` : "",
      ],
      priority: PRIORITIES_BY_LEVEL.get(Number(row.getCell("priority"))),
      durationMin: readDurationMin(row),
      completedAt: null,
      changeReasons: [
        ...(isDateLost || isDeadlineLost ? (["date"] as const) : []),
        ...(date?.isNextDateGuessed ? (["nextDate"] as const) : []),
      ],
    };
  };

  return (row) => {
    const type = getRowType(row);
    const group = groupsByTaskRow.get(row);
    const content = row.getCell("content");
    if (row.hasExtraCells) return createRowReport(row.rowNumber, content, "extraCells");
    if (group) return readTask(row, group.section, group.comments);
    if (type === "meta" || attachedRows.has(row)) return null;
    if (type === "section") return createRowReport(row.rowNumber, content, "section");
    return createRowReport(row.rowNumber, content, type === "note" ? "orphanNote" : "unknownType");
  };
}
