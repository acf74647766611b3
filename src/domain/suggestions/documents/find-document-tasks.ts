import { buildStatementTitle, isGeneric, refersBack } from "./build-statement-title";
import type { Line } from "./read-lines";
import { readStatements, type Statement } from "./read-statements";
import {
  type CaptureContext,
  findDatePhrase,
  findTimePhrase,
  type TaskSource,
} from "./task-source";
import { isInstruction, listContentWords } from "./words";
import { getOffsets, hasRule, hasRuleAt } from "../phrases/passage";
import { getMonth } from "../phrases/resolve-date";
import { resolveTime } from "../phrases/resolve-time";
import type { TaskPhrase } from "../phrases/select-phrases";

/** How many statements after "Date: 12 May" may give its time. */
const MAX_TIME_DISTANCE = 2;
const MAX_NOTE_TOKEN_COUNT = 8;
const MIN_KEYWORD_LENGTH = 5;
const MONTHS_PER_YEAR = 12;

const PASSING_MENTION_RULES = ["openingHoursCue", "pastTense", "closing"] as const;

/** `phrases` may hold a date or a time from a neighbor of the statement. */
type Entry = { statement: Statement; index: number; phrases: TaskPhrase[] };

/** A date of today on paper is the day it was written, unless a time still ahead says otherwise. */
function isDayOfWriting(
  date: TaskPhrase,
  { passage, phrases }: Statement,
  { today, currentMinute }: CaptureContext,
): boolean {
  if (!date.date?.isSame(today) || date.isDeadline) return false;
  const time = findTimePhrase(phrases);
  if (!time) return date.isIssueDate || !isInstruction(passage);
  const { minuteOfDay } = resolveTime(time.fields, { lastAfternoonHour: 0 });
  return minuteOfDay <= currentMinute;
}

/** The range of "1 April to 31 October, 10am to 5pm" is too long for an event. */
function isSeason({ fields: { month, end } }: TaskPhrase): boolean {
  if (month === undefined || end?.month === undefined) return false;
  return (end.month - month + MONTHS_PER_YEAR) % MONTHS_PER_YEAR > 1;
}

function isDatedTask(statement: Statement, capture: CaptureContext): boolean {
  const { passage, phrases } = statement;
  const date = findDatePhrase(phrases);
  if (!date || isDayOfWriting(date, statement, capture)) return false;
  if (hasRule(passage, "noActionCue") && !hasRule(passage, "taskOpener")) return false;
  const hasTimeRange = findTimePhrase(phrases)?.fields.end !== undefined;
  if (hasTimeRange && isSeason(date)) return false;
  if (getMonth(date.fields) !== undefined) return true;
  const isWeeklyHours = hasTimeRange && listContentWords(passage).length === 0;
  if (isWeeklyHours) return false;
  // Letters mention weekdays in passing, so "Friday" needs another sign of being a task.
  if (PASSING_MENTION_RULES.some((name) => hasRule(passage, name))) return false;
  return (
    date.isDeadline ||
    findTimePhrase(phrases) !== undefined ||
    passage.tokens.length <= MAX_NOTE_TOKEN_COUNT ||
    isInstruction(passage) ||
    hasRule(passage, "eventWord")
  );
}

/** "Please bring a packed lunch", unless it depends on a condition or on a date in the past. */
function isUndatedRequest({ passage }: Statement): boolean {
  return (
    hasRuleAt(passage, "request", 0) &&
    passage.matches.every(({ kind }) => kind !== "date") &&
    !hasRule(passage, "subordinator") &&
    !hasRule(passage, "paymentWord")
  );
}

/** The time from "Time: 10:40" or "The coach leaves at 8.30am" after a statement with a date. */
function findFollowingTime(statements: readonly Statement[], index: number): TaskPhrase[] {
  const nextStatements = statements.slice(index + 1, index + 1 + MAX_TIME_DISTANCE);
  for (const { passage, phrases, line, isListItem } of nextStatements) {
    if (isListItem || passage.matches.some(({ kind }) => kind === "date" || kind === "recurrence"))
      break;
    const time = findTimePhrase(phrases);
    const isRelated =
      line === statements[index]?.line ||
      time?.startIndex === 0 ||
      hasRule(passage, "fieldLabel") ||
      !line.startsParagraph;
    if (time && !time.fields.isFromNow && isRelated) return [time];
  }
  return [];
}

/** In a program, "Monday 3 May" on a line of its own dates the items and times below it. */
function isDateHeading(statement: Statement, next: Statement | undefined): boolean {
  if (!next || findDatePhrase(next.phrases)) return false;
  if (listContentWords(statement.passage).length > 0) {
    // "Shopping tomorrow:"
    return (
      !statement.isListItem && next.isListItem && statement.passage.tokens.at(-1)?.text === ":"
    );
  }
  const startsWithTime = findTimePhrase(next.phrases)?.startIndex === 0;
  return (
    !findTimePhrase(statement.phrases) && (next.isListItem || (startsWithTime && !isGeneric(next)))
  );
}

function findEntries(statements: readonly Statement[], capture: CaptureContext): Entry[] {
  const isReceipt = statements.some(({ passage }) => hasRule(passage, "receiptCue"));
  let headingDate: TaskPhrase | undefined;
  return statements.flatMap((statement, index): Entry[] => {
    const { phrases, isListItem } = statement;
    const [date, time] = [findDatePhrase(phrases), findTimePhrase(phrases)];
    if (date && isDateHeading(statement, statements[index + 1])) {
      headingDate = date;
      return [];
    }
    if (!date && headingDate && (isListItem || time?.startIndex === 0)) {
      return [{ statement, index, phrases: [headingDate, ...phrases] }];
    }
    if (isListItem) return [{ statement, index, phrases }];
    headingDate = undefined;
    if (isUndatedRequest(statement)) {
      // "Please sign the form. It is due on 5 March." is one task, which the second sentence gives.
      const next = statements[index + 1];
      const isDatedByNext =
        next && findDatePhrase(next.phrases) && refersBack(statements, index + 1);
      return isDatedByNext ? [] : [{ statement, index, phrases: [] }];
    }
    if (!isDatedTask(statement, capture) || (isReceipt && !date?.isDeadline)) return [];
    const followingTime = time || date?.isDeadline ? [] : findFollowingTime(statements, index);
    return [{ statement, index, phrases: [...phrases, ...followingTime] }];
  });
}

/** A bill states its due date in the summary, in the text and on the payment slip. */
function isRepetition({ statement, phrases }: Entry, earlier: Entry): boolean {
  if (statement.isListItem || statement.line.isListItem) return false;
  const [time, earlierTime] = [findTimePhrase(phrases), findTimePhrase(earlier.phrases)];
  if (time && time.fields.hour !== earlierTime?.fields.hour) return false;
  const passages = [statement.passage, earlier.statement.passage];
  if (passages.every((passage) => hasRule(passage, "paymentWord"))) return true;
  if (isGeneric(statement) || isGeneric(earlier.statement)) return true;
  // Rows of a table share words without repeating each other.
  if (passages.every(({ tokens }) => tokens.at(-1)?.text !== ".")) return false;
  const earlierWords = listContentWords(earlier.statement.passage).map(({ text }) => text);
  return listContentWords(statement.passage).some(
    ({ text }) => text.length >= MIN_KEYWORD_LENGTH && earlierWords.includes(text),
  );
}

function dropRepetitions(entries: readonly Entry[]): Entry[] {
  const entriesByDate = new Map<number, Entry>();
  return entries.filter((entry) => {
    const dateKey = findDatePhrase(entry.phrases)?.date?.valueOf();
    if (dateKey === undefined) return true;
    const earlier = entriesByDate.get(dateKey);
    if (earlier && isRepetition(entry, earlier)) return false;
    entriesByDate.set(dateKey, entry);
    return true;
  });
}

/** The deadlines, appointments and action items of a letter, bill, table or list. */
export function findDocumentTasks(lines: readonly Line[], capture: CaptureContext): TaskSource[] {
  const statements = readStatements(lines, capture);
  return dropRepetitions(findEntries(statements, capture)).map(({ statement, index, phrases }) => {
    const { start, end } = getOffsets(statement.passage);
    const title = buildStatementTitle(capture.text, statements, index);
    return { title, phrases, start, end: Math.max(end, phrases.at(-1)?.end ?? end) };
  });
}
