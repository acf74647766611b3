import { getDistance, mapQuad, type Quad } from "./geometry";

/** A run of text as the recognizer found it: a whole line, or one cell of a table's row. */
export type RecognizedLine = { text: string; corners: Quad };

/** A line on the page after its skew is removed. */
type Line = { text: string; left: number; right: number; centerY: number; height: number };

/** Lines at the same height, from left to right. */
type Row = [Line, ...Line[]];

/** Both in line heights, between the centres of two lines. */
const MAX_ROW_OFFSET = 0.6;
const MIN_PARAGRAPH_DISTANCE = 2.4;

const MIN_COLUMN_LINE_COUNT = 3;
const MIN_PROSE_WORD_COUNT = 4;
const MIN_WRAPPED_LINE_SHARE = 0.3;

/** The median direction of the lines. A long line shows it better, so it has more weight. */
function getSkewAngle(lines: readonly RecognizedLine[]): number {
  const directions = lines
    .map(({ corners: [topLeft, topRight, bottomRight, bottomLeft] }) => {
      const deltaX = topRight.x + bottomRight.x - topLeft.x - bottomLeft.x;
      const deltaY = topRight.y + bottomRight.y - topLeft.y - bottomLeft.y;
      return { angle: Math.atan2(deltaY, deltaX), weight: deltaX ** 2 + deltaY ** 2 };
    })
    .sort((first, second) => first.angle - second.angle);
  let remainingWeight = directions.reduce((sum, { weight }) => sum + weight, 0) / 2;
  return directions.find(({ weight }) => (remainingWeight -= weight) <= 0)?.angle ?? 0;
}

function removeSkew({ text, corners }: RecognizedLine, angle: number): Line {
  const [topLeft, topRight, bottomRight, bottomLeft] = mapQuad(corners, ({ x, y }) => ({
    x: x * Math.cos(angle) + y * Math.sin(angle),
    y: y * Math.cos(angle) - x * Math.sin(angle),
  }));
  return {
    text: text.trim(),
    left: Math.min(topLeft.x, bottomLeft.x),
    right: Math.max(topRight.x, bottomRight.x),
    centerY: (topLeft.y + topRight.y + bottomRight.y + bottomLeft.y) / 4,
    height: Math.max(getDistance(topLeft, bottomLeft), getDistance(topRight, bottomRight)),
  };
}

function belongsToRow(line: Line, row: Row): boolean {
  return row.every(
    (cell) =>
      Math.abs(line.centerY - cell.centerY) < MAX_ROW_OFFSET * Math.max(line.height, cell.height) &&
      Math.min(line.right, cell.right) - Math.max(line.left, cell.left) < line.height,
  );
}

function groupRows(lines: readonly Line[]): Row[] {
  const rows: Row[] = [];
  for (const line of [...lines].sort((first, second) => first.centerY - second.centerY)) {
    const row = rows.at(-1);
    if (row && belongsToRow(line, row)) row.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => row.sort((first, second) => first.left - second.left));
}

/** Running text has long lines that continue a sentence. The cells of a table do not. */
function isProse(lines: readonly Line[]): boolean {
  const wrappedLines = lines.filter(
    ({ text }) => /^\p{Ll}/u.test(text) && text.split(" ").length >= MIN_PROSE_WORD_COUNT,
  );
  return (
    lines.length >= MIN_COLUMN_LINE_COUNT &&
    wrappedLines.length >= MIN_WRAPPED_LINE_SHARE * lines.length
  );
}

type Columns = { startIndex: number; endIndex: number; leftLines: Line[]; rightLines: Line[] };

/** The first run of rows that a gutter divides into two columns of running text. */
function findColumns(rows: readonly Row[]): Columns | null {
  for (const [rowIndex, [, secondCell]] of rows.entries()) {
    if (!secondCell) continue;
    const gutterX = secondCell.left - secondCell.height / 2;
    const isDivided = (index: number): boolean =>
      rows[index]?.every(({ left, right }) => right < gutterX || left > gutterX) ?? false;
    if (!isDivided(rowIndex)) continue;

    let startIndex = rowIndex;
    let endIndex = rowIndex;
    while (isDivided(startIndex - 1)) startIndex -= 1;
    while (isDivided(endIndex)) endIndex += 1;
    const lines = rows.slice(startIndex, endIndex).flat();
    const leftLines = lines.filter(({ left }) => left < gutterX);
    const rightLines = lines.filter(({ left }) => left > gutterX);
    if (isProse(leftLines) && isProse(rightLines)) {
      return { startIndex, endIndex, leftLines, rightLines };
    }
  }
  return null;
}

function orderRows(rows: Row[]): Row[] {
  const columns = findColumns(rows);
  if (columns === null) return rows;
  return [
    ...rows.slice(0, columns.startIndex),
    ...groupRows(columns.leftLines),
    ...orderRows(groupRows(columns.rightLines)),
    ...orderRows(rows.slice(columns.endIndex)),
  ];
}

/**
 * The text of a page in reading order. The cells of a table's row share a line, columns of running
 * text follow one another, and an empty line separates paragraphs.
 */
export function buildPageText(recognizedLines: readonly RecognizedLine[]): string {
  const skewAngle = getSkewAngle(recognizedLines);
  const lines = recognizedLines
    .map((line) => removeSkew(line, skewAngle))
    .filter(({ text }) => text !== "");
  const heights = lines.map(({ height }) => height).sort((first, second) => first - second);
  const paragraphDistance = MIN_PARAGRAPH_DISTANCE * (heights[heights.length >> 1] ?? 0);

  const text = orderRows(groupRows(lines))
    .map((row, rowIndex, rows) => {
      const distance = Math.abs(row[0].centerY - (rows[rowIndex - 1] ?? row)[0].centerY);
      return (distance > paragraphDistance ? "\n" : "") + row.map((cell) => cell.text).join(" ");
    })
    .join("\n");
  // Dust on a blank page is read as punctuation.
  return /[\p{L}\p{N}]/u.test(text) ? text : "";
}
