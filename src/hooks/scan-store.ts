import { create } from "zustand";

import { MAX_PAGE_COUNT } from "@/domain/scan/limits";
import type { PageEdits } from "@/domain/scan/page-edits";
import type { PdfPageRequest } from "@/lib/scan/import-files";
import { purgeScanFiles, type ScanProgress } from "@/lib/scan/scan-job";
import type { ScanPage } from "@/lib/scan/scan-page";
import type { ScanProblem } from "@/lib/scan/scan-problem";
import type { Services } from "@/lib/services/services";

export type ScanActivity = ScanProgress & { kind: "import" | "extract" | "export" };

export type PdfChoice = PdfPageRequest & { submit: (pageIndexes: number[]) => void };

/** The scan session. It lives in memory only, and no task refers to it. */
type ScanState = {
  /** Changes when the scan is discarded, so that a late Undo cannot bring back a purged page. */
  sessionNumber: number;
  pages: readonly ScanPage[];
  selectedIndex: number;
  /** Set from the opening of a picker, or the start of other work, to its end. */
  jobController: AbortController | null;
  activity: ScanActivity | null;
  pdfChoice: PdfChoice | null;
  problems: readonly ScanProblem[];
};

const IDLE_STATE = { jobController: null, activity: null, pdfChoice: null };
const EMPTY_STATE = { ...IDLE_STATE, pages: [], selectedIndex: 0, problems: [] };

export const useScanStore = create<ScanState>(() => ({ ...EMPTY_STATE, sessionNumber: 0 }));

export function getFreePageCount(): number {
  return MAX_PAGE_COUNT - useScanStore.getState().pages.length;
}

export function selectPage(selectedIndex: number): void {
  useScanStore.setState({ selectedIndex });
}

export function appendPage(page: ScanPage): void {
  useScanStore.setState(({ pages }) => ({ pages: [...pages, page] }));
}

export function updatePage(pageId: string, update: (page: ScanPage) => Partial<ScanPage>): void {
  useScanStore.setState(({ pages }) => ({
    pages: pages.map((page) => (page.id === pageId ? { ...page, ...update(page) } : page)),
  }));
}

export function editPage(pageId: string, changes: Partial<PageEdits>): void {
  updatePage(pageId, ({ edits }) => ({ edits: { ...edits, ...changes } }));
}

/** The selection stays on the same page. */
export function movePage(fromIndex: number, toIndex: number): void {
  const { pages, selectedIndex } = useScanStore.getState();
  const selectedPage = pages[selectedIndex];
  const movedPages = [...pages];
  movedPages.splice(toIndex, 0, ...movedPages.splice(fromIndex, 1));
  useScanStore.setState({
    pages: movedPages,
    selectedIndex: movedPages.findIndex((page) => page === selectedPage),
  });
}

/** Removes a page, and returns the function that restores it. Its files stay until the purge. */
export function deletePage(pageIndex: number): () => void {
  const { pages, sessionNumber } = useScanStore.getState();
  const remainingPages = [...pages];
  const deletedPages = remainingPages.splice(pageIndex, 1);
  useScanStore.setState({
    pages: remainingPages,
    selectedIndex: Math.max(0, Math.min(pageIndex, remainingPages.length - 1)),
  });

  return () => {
    const state = useScanStore.getState();
    if (state.sessionNumber !== sessionNumber || getFreePageCount() === 0) return;
    const restoredPages = [...state.pages];
    restoredPages.splice(pageIndex, 0, ...deletedPages);
    const selectedIndex = Math.min(pageIndex, state.pages.length);
    useScanStore.setState({ pages: restoredPages, selectedIndex });
  };
}

/** Stops the current job. The pages that it has added stay. */
export function cancelScanJob(): void {
  const { jobController, pdfChoice } = useScanStore.getState();
  jobController?.abort();
  pdfChoice?.submit([]);
  useScanStore.setState(IDLE_STATE);
}

/** Runs `work` unless another job is running, and then shows the problems that it resolves with. */
export async function runScanJob(
  work: (signal: AbortSignal) => Promise<readonly ScanProblem[]>,
): Promise<void> {
  if (useScanStore.getState().jobController !== null) return;
  const jobController = new AbortController();
  useScanStore.setState({ jobController, problems: [] });
  const problems = await work(jobController.signal);
  if (!jobController.signal.aborted) useScanStore.setState({ ...IDLE_STATE, problems });
}

/** Ends the scan and deletes every temporary file. It never rejects. */
export function discardScan(services: Services): Promise<void> {
  cancelScanJob();
  useScanStore.setState((state) => ({ ...EMPTY_STATE, sessionNumber: state.sessionNumber + 1 }));
  return purgeScanFiles(services);
}
