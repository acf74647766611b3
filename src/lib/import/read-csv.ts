import { FileProblemError } from "./file-problem";
import { createRowBuilder, type ImportedRow, type RowReport } from "./imported-row";
import { BYTES_PER_MEGABYTE, MAX_CSV_MEGABYTES } from "./limits";
import { readTable, type CsvFormat, type TableRow } from "./read-table";
import { createTickTickReader } from "./read-ticktick-rows";
import { createTodoistReader } from "./read-todoist-rows";
import { runInBatches, type ReportProgress } from "./run-in-batches";

export type CsvContents = { format: CsvFormat; rows: ImportedRow[]; skippedRows: RowReport[] };

/** Rejects with a FileProblemError when the file as a whole cannot be imported. */
export async function readCsv(
  text: string,
  now: Date,
  reportProgress?: ReportProgress,
): Promise<CsvContents> {
  if (text.length > MAX_CSV_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new FileProblemError({ cause: "tooLarge", maxMegabytes: MAX_CSV_MEGABYTES });
  }
  const { format, rows } = readTable(text);
  const readRow = (format === "todoist" ? createTodoistReader : createTickTickReader)(rows, now);
  const buildRow = createRowBuilder();
  const contents: CsvContents = { format, rows: [], skippedRows: [] };

  const addRow = (row: TableRow): void => {
    const sourceTask = readRow(row);
    if (sourceTask === null) return;
    const result = "reason" in sourceTask ? sourceTask : buildRow(sourceTask);
    if ("reason" in result) contents.skippedRows.push(result);
    else contents.rows.push(result);
  };
  await runInBatches(rows, (batch) => batch.forEach(addRow), reportProgress);
  return contents;
}
