import type { SharedTask } from "@/domain/task/task";
import { readBackup, type BackupContents } from "@/lib/backup/backup-file";
import { mergeBackupTask } from "@/lib/backup/restore-tasks";
import { createTaskLookup } from "@/lib/tasks/create-task-lookup";
import type { TaskRepository } from "@/lib/tasks/task-repository";

import { FileProblemError } from "./file-problem";
import { createRowReport, type ImportedRow, type RowReport } from "./imported-row";
import { readCsv, type CsvContents } from "./read-csv";
import type { ReportProgress } from "./run-in-batches";

type BackupPreview = {
  format: "backup";
  addedTasks: SharedTask[];
  /** Tasks with a field that is newer in the backup. */
  updatedTasks: SharedTask[];
  /** Tasks that were deleted after the backup was made. */
  deletedTasks: SharedTask[];
  skippedRows: RowReport[];
};

/** What importing a file would do. The `rows` of a CSV file are those that are not here yet. */
export type FilePreview = CsvContents | BackupPreview;

function previewBackup(tasks: TaskRepository, contents: BackupContents): BackupPreview {
  const findTask = createTaskLookup(tasks);
  const preview: BackupPreview = {
    format: "backup",
    addedTasks: [],
    updatedTasks: [],
    deletedTasks: [],
    skippedRows: [...contents.skippedRows],
  };
  for (const backupTask of contents.tasks) {
    const storedTask = findTask(backupTask.id);
    const task = mergeBackupTask(storedTask, backupTask);
    if (task.deletedAt !== null) preview.deletedTasks.push(backupTask);
    else if (storedTask?.deletedAt !== null) preview.addedTasks.push(backupTask);
    else if (task !== storedTask) preview.updatedTasks.push(backupTask);
    else preview.skippedRows.push(createRowReport(null, task.title, "exists"));
  }
  return preview;
}

function previewCsv(
  tasks: TaskRepository,
  { format, rows, skippedRows }: CsvContents,
): CsvContents {
  const findTask = createTaskLookup(tasks);
  const isStored = ({ draft }: ImportedRow): boolean => findTask(draft.id)?.deletedAt === null;
  const storedRows = rows
    .filter(isStored)
    .map(({ rowNumber, draft }) => createRowReport(rowNumber, draft.title, "exists"));
  return {
    format,
    rows: rows.filter((row) => !isStored(row)),
    skippedRows: [...skippedRows, ...storedRows],
  };
}

/** Writes nothing. Rejects with a FileProblemError when the file as a whole is refused. */
export async function previewFile(
  tasks: TaskRepository,
  text: string,
  { now, reportProgress }: { now: Date; reportProgress?: ReportProgress },
): Promise<FilePreview> {
  // This also removes a byte order mark.
  const trimmedText = text.trimStart();
  if (trimmedText === "") throw new FileProblemError({ cause: "empty" });
  return trimmedText.startsWith("{")
    ? previewBackup(tasks, await readBackup(trimmedText, reportProgress))
    : previewCsv(tasks, await readCsv(text, now, reportProgress));
}
