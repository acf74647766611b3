import { z } from "zod";

import { sharedTaskSchema, type SharedTask, type Task } from "@/domain/task/task";
import { sanitizeText } from "@/domain/task/task-text";
import { FileProblemError } from "@/lib/import/file-problem";
import { createRowReport, type RowReport } from "@/lib/import/imported-row";
import { runInBatches, type ReportProgress } from "@/lib/import/run-in-batches";
import { parseJson } from "@/lib/storage/parse-json";

const BACKUP_FORMAT = "fernday-backup";
const BACKUP_VERSION = 1;

const envelopeSchema = z.looseObject({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

// The sync server refuses an id in upper case, NUL and lone surrogates.
const backupTaskSchema = sharedTaskSchema.refine(
  ({ id, title, notes }) =>
    id === id.toLowerCase() &&
    title.trim() !== "" &&
    sanitizeText(title) === title &&
    sanitizeText(notes) === notes,
);

const titleSchema = z.object({ title: z.string() }).catch({ title: "" });

export type BackupContents = { format: "backup"; tasks: SharedTask[]; skippedRows: RowReport[] };

/** Every task that is not deleted, without this device's sync state. */
export function serializeBackup(tasks: readonly Task[], now: Date): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    tasks: tasks
      .filter(({ deletedAt }) => deletedAt === null)
      .map((task) => sharedTaskSchema.parse(task)),
  });
}

function readEntries(text: string): unknown[] {
  const envelope = parseJson(text, envelopeSchema);
  if (envelope !== undefined && envelope.version > BACKUP_VERSION) {
    throw new FileProblemError({ cause: "newerBackup" });
  }
  if (Array.isArray(envelope?.tasks)) return envelope.tasks;
  const cause = text.includes(BACKUP_FORMAT) ? "damagedBackup" : "unknownFormat";
  throw new FileProblemError({ cause });
}

/** An invalid task is reported, and the others are read. Rejects with a FileProblemError. */
export async function readBackup(
  text: string,
  reportProgress?: ReportProgress,
): Promise<BackupContents> {
  const tasksById = new Map<string, SharedTask>();
  const skippedRows: RowReport[] = [];
  const addEntry = (entry: unknown): void => {
    const { data: task } = backupTaskSchema.safeParse(entry);
    if (task === undefined || task.deletedAt !== null || tasksById.has(task.id)) {
      skippedRows.push(createRowReport(null, titleSchema.parse(entry).title, "invalid"));
    } else {
      tasksById.set(task.id, task);
    }
  };
  await runInBatches(readEntries(text), (batch) => batch.forEach(addEntry), reportProgress);
  return { format: "backup", tasks: [...tasksById.values()], skippedRows };
}
