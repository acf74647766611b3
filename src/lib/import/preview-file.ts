import type { SharedTask } from "@/domain/task/task";
import { readBackup, type BackupContents } from "@/lib/backup/backup-file";
import { mergeBackupTask } from "@/lib/backup/restore-tasks";
import { createTaskLookup } from "@/lib/tasks/create-task-lookup";
import type { TaskRepository } from "@/lib/tasks/task-repository";

import { createRowMatcher } from "./existing-tasks";
import { FileProblemError } from "./file-problem";
import { createRowReport, type ImportedRow, type RowReport } from "./imported-row";
import { readCsv, type CsvContents } from "./read-csv";
import { runInBatches, type ReportProgress } from "./run-in-batches";

type BackupPreview = {
  format: "backup";
  addedTasks: SharedTask[];
  /** Tasks with a field that is newer in the backup. */
  updatedTasks: SharedTask[];
  /** Tasks that were deleted after the backup was made. */
  deletedTasks: SharedTask[];
  skippedRows: RowReport[];
};

/** `rows` are those that are not here yet. */
type CsvPreview = CsvContents & {
  /**
   * The rows that are already here, under unused keys. A Todoist export does not name its project,
   * so only the user can tell a second import from another project with equal rows.
   */
  copyRows: ImportedRow[];
};

/** What importing a file would do. */
export type FilePreview = CsvPreview | BackupPreview;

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

async function previewCsv(
  tasks: TaskRepository,
  { format, rows, skippedRows }: CsvContents,
): Promise<CsvPreview> {
  const matchRow = createRowMatcher(tasks.getSnapshot());
  const preview: CsvPreview = { format, rows: [], copyRows: [], skippedRows: [...skippedRows] };

  const addRow = (row: ImportedRow): void => {
    const { isStored, unusedKey } = matchRow(row);
    const newRow = { ...row, draft: { ...row.draft, importKey: unusedKey } };
    if (!isStored) {
      preview.rows.push(newRow);
      return;
    }
    preview.skippedRows.push(createRowReport(row.rowNumber, row.draft.title, "exists"));
    if (format === "todoist") preview.copyRows.push(newRow);
  };
  await runInBatches(rows, (batch) => batch.forEach(addRow));
  preview.skippedRows.sort((first, second) => (first.rowNumber ?? 0) - (second.rowNumber ?? 0));
  return preview;
}

/** The preview once the user has chosen to add the rows that are already here. */
export function includeCopyRows({ format, rows, copyRows, skippedRows }: CsvPreview): CsvPreview {
  return {
    format,
    copyRows,
    rows: [...rows, ...copyRows].sort((first, second) => first.rowNumber - second.rowNumber),
    skippedRows: skippedRows.filter(({ reason }) => reason !== "exists"),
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
