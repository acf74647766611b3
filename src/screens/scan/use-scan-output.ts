import { useTranslation } from "react-i18next";

import { reviewCapture } from "@/hooks/capture-store";
import { dismissMessage } from "@/hooks/message-store";
import { runScanJob, useScanStore, type ScanActivity } from "@/hooks/scan-store";
import { useRecognitionLocale } from "@/hooks/use-recognition-locale";
import { useServices } from "@/hooks/use-runtime";
import { exportPages, type ExportFormat } from "@/lib/scan/export-pages";
import { extractText } from "@/lib/scan/extract-text";
import { getProblemCode, type ScanJob, type ScanProgress } from "@/lib/scan/scan-job";
import type { ScanPage } from "@/lib/scan/scan-page";
import type { Services } from "@/lib/services/services";

const FAILURE_CODES = { extract: "recognitionFailed", export: "exportFailed" } as const;

type OutputWork = (
  job: ScanJob,
  pages: readonly ScanPage[],
  onProgress: (progress: ScanProgress) => void,
) => Promise<void>;

function runOutputJob(
  services: Services,
  kind: Exclude<ScanActivity["kind"], "import">,
  work: OutputWork,
): void {
  void runScanJob(async (signal) => {
    const job = { services, signal };
    const onProgress = (progress: ScanProgress): void => {
      if (!signal.aborted) useScanStore.setState({ activity: { kind, ...progress } });
    };
    // An Undo would change the pages while they are being read.
    dismissMessage();
    try {
      await work(job, useScanStore.getState().pages, onProgress);
      return [];
    } catch (error) {
      return [{ code: getProblemCode(job, error, FAILURE_CODES[kind]) }];
    }
  });
}

type ScanOutput = { extractScanText: () => void; exportScan: (format: ExportFormat) => void };

export function useScanOutput(): ScanOutput {
  const { t } = useTranslation();
  const services = useServices();
  const locale = useRecognitionLocale();
  return {
    extractScanText: () =>
      runOutputJob(services, "extract", async (job, pages, onProgress) => {
        const text = await extractText(job, pages, { locale, onProgress });
        if (!job.signal.aborted) reviewCapture({ source: "scan", text, pageCount: pages.length });
      }),
    exportScan: (format) =>
      runOutputJob(services, "export", async (job, pages, onProgress) => {
        const title = t("scan.export.fileTitle");
        const files = await exportPages(job, pages, { format, title, onProgress });
        if (job.signal.aborted) return;
        // The editor, not the progress, lies behind the share sheet.
        useScanStore.setState({ activity: null });
        await services.scan.shareFiles(files);
      }),
  };
}
