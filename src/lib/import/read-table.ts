import Papa from "papaparse";

import { FileProblemError } from "./file-problem";
import { MAX_CSV_ROW_COUNT } from "./limits";

export type CsvFormat = "todoist" | "ticktick";

export type TableRow = {
  /** As a spreadsheet numbers it. */
  rowNumber: number;
  /** The trimmed cell of a column named in lower case, or "" when there is no such column. */
  getCell: (columnName: string) => string;
  /** An unquoted delimiter has shifted the cells. */
  hasExtraCells: boolean;
};

const IDENTIFYING_COLUMNS: [CsvFormat, string[]][] = [
  ["ticktick", ["title", "list name", "status"]],
  ["todoist", ["type", "content", "priority"]],
];
const DELIMITERS = [",", ";", "\t", "|"];
const MAX_PREAMBLE_ROW_COUNT = 30;
const MAX_PREAMBLE_LENGTH = 20_000;

type Header = { format: CsvFormat; delimiter: string; rowIndex: number; columnNames: string[] };

function normalizeColumnName(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/[\s_]+/g, " ")
    .trim();
}

/** TickTick's preamble defeats the parser's own guess of the delimiter, so the header decides. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(text.slice(0, MAX_PREAMBLE_LENGTH), {
      delimiter,
      newline: "\n",
      preview: MAX_PREAMBLE_ROW_COUNT,
    });
    for (const [rowIndex, cells] of data.entries()) {
      const columnNames = cells.map(normalizeColumnName);
      const [format] =
        IDENTIFYING_COLUMNS.find(([, names]) =>
          names.every((name) => columnNames.includes(name)),
        ) ?? [];
      if (format) return { format, delimiter, rowIndex, columnNames };
    }
  }
  throw new FileProblemError({ cause: "unknownFormat" });
}

function indexColumns(columnNames: readonly string[]): Map<string, number> {
  const indexesByName = new Map<string, number>();
  for (const [columnIndex, name] of columnNames.entries()) {
    if (name !== "" && indexesByName.has(name)) {
      throw new FileProblemError({ cause: "duplicateColumn", value: name });
    }
    indexesByName.set(name, columnIndex);
  }
  return indexesByName;
}

/** The non-empty rows below the header. Throws a FileProblemError for another kind of file. */
export function readTable(fileText: string): { format: CsvFormat; rows: TableRow[] } {
  const text = fileText.replace(/\r\n?/g, "\n");
  const { format, delimiter, rowIndex: headerIndex, columnNames } = findHeader(text);
  const indexesByName = indexColumns(columnNames);
  const rows: TableRow[] = [];
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole text into lines before the row limit can stop it.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      rowNumber += 1;
      if (rowNumber <= headerIndex + 1) return;
      if (errors.length > 0) throw new FileProblemError({ cause: "brokenQuotes", rowNumber });
      const lastFilledIndex = cells.findLastIndex((cell) => cell.trim() !== "");
      if (lastFilledIndex < 0) return;
      if (rows.length === MAX_CSV_ROW_COUNT) {
        throw new FileProblemError({ cause: "tooManyRows", maxRowCount: MAX_CSV_ROW_COUNT });
      }
      rows.push({
        rowNumber,
        getCell: (name) => cells[indexesByName.get(name) ?? -1]?.trim() ?? "",
        hasExtraCells: lastFilledIndex >= columnNames.length,
      });
    },
  });
  return { format, rows };
}
