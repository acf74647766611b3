import { v5 as createUuidV5 } from "uuid";

import { clampDuration } from "@/domain/task/clamp-duration";
import type { TaskDraft } from "@/domain/task/create-task";
import { DEFAULT_DURATION_MIN, MAX_NOTES_LENGTH, type TaskFields } from "@/domain/task/task";
import { sanitizeText, splitTitleAndNotes, truncateText } from "@/domain/task/task-text";

/** Changing it would make a file that was imported before add its tasks again. */
const IMPORT_NAMESPACE = "6f1d3c52-8a47-4be9-9c0e-52d7a1b3e864";
const REPLACEMENT_CHARACTER = "\ufffd";
const MAX_REPORTED_TITLE_LENGTH = 120;

export type SkipReason =
  | "noTitle"
  | "section"
  | "orphanNote"
  | "unknownType"
  | "extraCells"
  | "notUtf8"
  | "abandoned"
  | "notATask"
  | "unknownStatus"
  | "invalid"
  | "exists";

export type ChangeReason = "date" | "nextDate" | "repeat" | "duration" | "priority" | "notesLength";

/** `rowNumber` is null for a task of a backup. */
export type RowReport = {
  rowNumber: number | null;
  title: string;
  reason: SkipReason | ChangeReason;
};

/** A task as the other app describes it, before Fernday's limits apply. */
export type SourceTask = Pick<TaskFields, "title" | "dueDate" | "scheduledStart" | "recurrence"> & {
  rowNumber: number;
  /** The values that tell this task from others, and that survive a spreadsheet. */
  identity: string[];
  /** The row states the year of `dueDate`, although `identity` leaves it out. */
  hasYear?: boolean;
  noteParagraphs: string[];
  priority: TaskFields["priority"] | undefined;
  durationMin: number | null;
  completedAt: string | null;
  changeReasons: ChangeReason[];
};

export function createRowReport(
  rowNumber: number | null,
  title: string,
  reason: RowReport["reason"],
): RowReport {
  return { rowNumber, title: truncateText(title, MAX_REPORTED_TITLE_LENGTH), reason };
}

function normalizeIdentityValue(value: string): string {
  return sanitizeText(value).normalize().replace(/\s+/g, " ");
}

/** The task gets its id, a random one, when it is saved. */
type ImportDraft = Omit<TaskDraft, "id"> & { importKey: string };

export type ImportedRow = Pick<SourceTask, "rowNumber" | "hasYear"> & {
  draft: ImportDraft;
  changes: RowReport[];
};

/** The key for one more task with the content of the row that gave `importKey`. */
export function getCopyKey(importKey: string): string {
  return createUuidV5(`copy ${importKey}`, IMPORT_NAMESPACE);
}

/**
 * Returns a function that turns the tasks of one file into drafts. `importKey` follows from the
 * task's identity and the number of equal tasks before it, so one file always gives the same keys.
 */
export function createRowBuilder(): (task: SourceTask) => ImportedRow | RowReport {
  const countsByIdentity = new Map<string, number>();

  return (task) => {
    const { rowNumber, dueDate, scheduledStart, recurrence, completedAt } = task;
    const { title, notes: titleOverflow } = splitTitleAndNotes(sanitizeText(task.title));
    const notes = sanitizeText(
      [titleOverflow, ...task.noteParagraphs].filter(Boolean).join("\n\n"),
    );
    if (title === "") return createRowReport(rowNumber, notes, "noTitle");
    if ((title + notes).includes(REPLACEMENT_CHARACTER)) {
      return createRowReport(rowNumber, title, "notUtf8");
    }

    const identity = JSON.stringify(task.identity.map(normalizeIdentityValue));
    const equalCount = countsByIdentity.get(identity) ?? 0;
    countsByIdentity.set(identity, equalCount + 1);

    const statedMin = task.durationMin ?? DEFAULT_DURATION_MIN;
    const durationMin = clampDuration(statedMin);
    const reasons = new Set(task.changeReasons);
    if (durationMin !== statedMin) reasons.add("duration");
    if (task.priority === undefined) reasons.add("priority");
    if (notes.length > MAX_NOTES_LENGTH) reasons.add("notesLength");

    return {
      rowNumber,
      hasYear: task.hasYear,
      changes: [...reasons].map((reason) => createRowReport(rowNumber, title, reason)),
      draft: {
        importKey: createUuidV5(`${equalCount} ${identity}`, IMPORT_NAMESPACE),
        source: "typed",
        title,
        notes: truncateText(notes, MAX_NOTES_LENGTH),
        priority: task.priority ?? "medium",
        dueDate,
        scheduledStart,
        durationMin,
        recurrence,
        completedAt,
      },
    };
  };
}
