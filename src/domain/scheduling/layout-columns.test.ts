import fc from "fast-check";

import { layoutColumns } from "./layout-columns";

function buildItem(startMin: number, endMin: number, rank = 0) {
  return { startMin, endMin, rank };
}

function getColumns(items: ReturnType<typeof buildItem>[]) {
  return layoutColumns(items, 4).map(({ left, width }) => [left, width]);
}

test("blocks that only touch keep the full width", () => {
  expect(getColumns([buildItem(0, 30), buildItem(30, 60)])).toEqual([
    [0, 1],
    [0, 1],
  ]);
});

test("overlapping blocks share the width", () => {
  expect(getColumns([buildItem(0, 45), buildItem(15, 60)])).toEqual([
    [0, 0.5],
    [0.5, 0.5],
  ]);
});

test("the lower rank takes the leading column, even when it starts later", () => {
  expect(getColumns([buildItem(0, 45, 1), buildItem(15, 60)])).toEqual([
    [0.5, 0.5],
    [0, 0.5],
  ]);
});

test("a block widens over the columns that are free beside it", () => {
  const items = [buildItem(0, 120), buildItem(0, 30), buildItem(0, 30), buildItem(60, 90)];

  expect(getColumns(items).at(-1)).toEqual([1 / 3, 2 / 3]);
});

test("of 30 simultaneous blocks, those beyond the column limit share the last cell", () => {
  const cells = layoutColumns(
    Array.from({ length: 30 }, () => buildItem(0, 60)),
    3,
  );

  expect(cells.map(({ items }) => items.length)).toEqual([1, 1, 28]);
});

test("every block is in exactly one cell, and no two cells cover each other", () => {
  const item = fc
    .tuple(fc.nat(600), fc.integer({ min: 20, max: 200 }), fc.nat(1))
    .map(([startMin, lengthMin, rank]) => buildItem(startMin, startMin + lengthMin, rank));

  const property = fc.property(fc.array(item), fc.integer({ min: 2, max: 5 }), (items, limit) => {
    const cells = layoutColumns(items, limit);
    const coveredCells = cells.filter((first) =>
      cells.some(
        (second) =>
          first !== second &&
          first.startMin < second.endMin &&
          second.startMin < first.endMin &&
          first.left <= second.left &&
          second.left < first.left + first.width - 1e-9,
      ),
    );
    expect(coveredCells).toEqual([]);
    expect(cells.flatMap((cell) => cell.items)).toHaveLength(items.length);
  });
  fc.assert(property);
});
