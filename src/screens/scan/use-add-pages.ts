import { dismissMessage } from "@/hooks/message-store";
import { appendPage, getFreePageCount, runScanJob, useScanStore } from "@/hooks/scan-store";
import { useServices } from "@/hooks/use-runtime";
import { importFiles, type ImportTarget } from "@/lib/scan/import-files";
import { getProblemCode, runScanStep, type ScanJob } from "@/lib/scan/scan-job";
import type { ScanProblem } from "@/lib/scan/scan-problem";
import type { PageSource, PickedFile } from "@/lib/services/page-picker";

const STORE_TARGET: ImportTarget = {
  getFreePageCount,
  addPage: appendPage,
  choosePdfPages: (request) =>
    new Promise((resolve) => {
      const submit = (pageIndexes: number[]): void => {
        useScanStore.setState({ pdfChoice: null });
        resolve(pageIndexes);
      };
      useScanStore.setState({ pdfChoice: { ...request, submit } });
    }),
  onProgress: (progress) => useScanStore.setState({ activity: { kind: "import", ...progress } }),
};

async function pickFiles(job: ScanJob, source: PageSource): Promise<PickedFile[] | ScanProblem> {
  try {
    // As a step, so that the purge of an earlier scan cannot delete the picker's new copies.
    const result = await runScanStep(job, () =>
      job.services.scan.picker.pickFiles(source, getFreePageCount()),
    );
    if (result.status === "picked") return result.files;
    return { code: source === "camera" ? "cameraDenied" : "photosDenied" };
  } catch (error) {
    return { code: getProblemCode(job, error, "pickFailed") };
  }
}

/** The returned function opens a picker and imports its files. `onPicked` runs between the two. */
export function useAddPages(onPicked?: () => void): (source: PageSource) => void {
  const services = useServices();
  return (source) =>
    void runScanJob(async (signal) => {
      const job = { services, signal };
      const files = await pickFiles(job, source);
      if (!Array.isArray(files)) return [files];
      if (files.length === 0 || signal.aborted) return [];

      // The Undo of a deleted page would otherwise compete with the import for the last free page.
      dismissMessage();
      onPicked?.();
      const firstNewIndex = useScanStore.getState().pages.length;
      const problems = await importFiles(job, files, STORE_TARGET);
      if (!signal.aborted && useScanStore.getState().pages.length > firstNewIndex) {
        useScanStore.setState({ selectedIndex: firstNewIndex });
      }
      return problems;
    });
}
