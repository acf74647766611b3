/** A half-open span, in minutes from the start of the day. */
export type Span = { startMin: number; endMin: number };

type ColumnCell<Item> = Span & {
  /** One item, or the several that share the last column because they do not fit side by side. */
  items: [Item, ...Item[]];
  /** Fractions of the available width. */
  left: number;
  width: number;
};

function isOverlapping(first: Span, second: Span): boolean {
  return first.startMin < second.endMin && second.startMin < first.endMin;
}

/** Groups items that overlap directly or through others. Both levels are in order of start. */
function findClusters<Item extends Span>(
  items: readonly Item[],
): (Span & { items: [Item, ...Item[]] })[] {
  const clusters: (Span & { items: [Item, ...Item[]] })[] = [];
  const sortedItems = [...items].sort(
    (first, second) => first.startMin - second.startMin || second.endMin - first.endMin,
  );
  for (const item of sortedItems) {
    const cluster = clusters.at(-1);
    if (cluster !== undefined && item.startMin < cluster.endMin) {
      cluster.items.push(item);
      cluster.endMin = Math.max(cluster.endMin, item.endMin);
    } else {
      clusters.push({ startMin: item.startMin, endMin: item.endMin, items: [item] });
    }
  }
  return clusters;
}

function assignColumns<Item extends Span>(items: readonly Item[], maxCount: number): Item[][] {
  const columns: Item[][] = [];
  for (const item of items) {
    const column = columns.find(
      (others, index) =>
        index === maxCount - 1 || others.every((other) => !isOverlapping(item, other)),
    );
    if (column) column.push(item);
    else columns.push([item]);
  }
  return columns;
}

/**
 * Lays overlapping items side by side in at most `maxColumnCount` columns, and returns the cells
 * in order of start. Items of a lower `rank` get the leading columns.
 */
export function layoutColumns<Item extends Span & { rank: number }>(
  items: readonly Item[],
  maxColumnCount: number,
): ColumnCell<Item>[] {
  return findClusters(items).flatMap((cluster) => {
    const rankedItems = [...cluster.items].sort((first, second) => first.rank - second.rank);
    const columns = assignColumns(rankedItems, maxColumnCount).map(findClusters);
    return columns
      .flatMap((cells, columnIndex) =>
        cells.map((cell) => {
          // A cell widens over the columns that are free beside it.
          const blockedIndex = columns.findIndex(
            (others, index) =>
              index > columnIndex && others.some((other) => isOverlapping(cell, other)),
          );
          const endIndex = blockedIndex === -1 ? columns.length : blockedIndex;
          const left = columnIndex / columns.length;
          return { ...cell, left, width: (endIndex - columnIndex) / columns.length };
        }),
      )
      .sort((first, second) => first.startMin - second.startMin);
  });
}
