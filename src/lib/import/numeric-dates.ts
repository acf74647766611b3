import { FileProblemError } from "./file-problem";
import type { TableRow } from "./read-table";

const DAY_AND_MONTH = /(^|[\s,])(\d{1,2})([./-])(\d{1,2})(?:\3(\d{4}|\d{2}))?(?=$|[\s,T])/;
const YEAR_FIRST = /(^|\s)(\d{4})[./-](\d{1,2})[./-](\d{1,2})(?=$|[\s,T])/;
const MONTH_NAMES = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const MAX_MONTH = MONTH_NAMES.length;

type DateOrder = "dayFirst" | "monthFirst";
type NumericDate = {
  match: string;
  first: number;
  second: number;
  year?: string;
  isDotted: boolean;
};

function findNumericDate(text: string): NumericDate | null {
  const [match, , first, separator, second, year] = DAY_AND_MONTH.exec(text) ?? [];
  // Without a year, "9.30" is a time and "9-11" a range of hours.
  if (match === undefined || (year === undefined && separator !== "/")) return null;
  return { match, first: Number(first), second: Number(second), year, isDotted: separator === "." };
}

function getEvidentOrder({ first, second, isDotted }: NumericDate): DateOrder | null {
  if (second > MAX_MONTH) return "monthFirst";
  return first > MAX_MONTH || isDotted ? "dayFirst" : null;
}

function formatIsoDate(year: string, month: number | string, day: number | string): string {
  const padNumber = (value: number | string): string => String(value).padStart(2, "0");
  return `${year.padStart(4, "20")}-${padNumber(month)}-${padNumber(day)}`;
}

/**
 * A spreadsheet rewrites dates in its own locale. Returns a function that reads a date cell with
 * such a date rewritten as "YYYY-MM-DD", or as "10 Feb" when it has no year. For "03/04/2027" it
 * follows the other dates of the file, and throws a FileProblemError when they do not decide.
 */
export function createDateCellReader(
  rows: readonly TableRow[],
  columnNames: readonly string[],
): (row: TableRow, columnName: string) => string {
  const evidentOrders = new Set(
    rows
      .flatMap((row) => columnNames.flatMap((name) => findNumericDate(row.getCell(name)) ?? []))
      .flatMap((date) => getEvidentOrder(date) ?? []),
  );
  const [fileOrder] = evidentOrders.size === 1 ? evidentOrders : [];

  return (row, columnName) => {
    const value = row.getCell(columnName);
    const date = findNumericDate(value);
    if (date === null) {
      return value.replace(
        YEAR_FIRST,
        (_match, space: string, year: string, month: string, day: string) =>
          space + formatIsoDate(year, month, day),
      );
    }
    const order = getEvidentOrder(date) ?? fileOrder;
    if (order === undefined && date.first !== date.second) {
      throw new FileProblemError({ cause: "ambiguousDate", rowNumber: row.rowNumber, value });
    }
    const [day, month] =
      order === "monthFirst" ? [date.second, date.first] : [date.first, date.second];
    const dateText =
      date.year === undefined
        ? `${day} ${MONTH_NAMES[month - 1] ?? "?"}`
        : formatIsoDate(date.year, month, day);
    return value.replace(date.match, ` ${dateText}`).trim();
  };
}
