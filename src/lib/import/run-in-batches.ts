const BATCH_SIZE = 500;

export type Progress = { doneCount: number; totalCount: number };
export type ReportProgress = (progress: Progress) => void;

/** Yields to the event loop between batches, so that the screen can show the progress. */
export async function runInBatches<Item>(
  items: readonly Item[],
  handleBatch: (batch: readonly Item[]) => unknown,
  reportProgress?: ReportProgress,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    reportProgress?.({ doneCount: startIndex, totalCount: items.length });
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    await handleBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
  }
}
