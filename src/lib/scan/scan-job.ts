import type { Services } from "@/lib/services/services";
import { SerialQueue } from "@/lib/storage/serial-queue";

import { ScanError, type ScanProblemCode } from "./scan-problem";

/** Work on pages that can be cancelled between two of its steps. */
export type ScanJob = { services: Services; signal: AbortSignal };

export type ScanProgress = { pageIndex: number; pageCount: number };

/** Android's image encoder truncates its output on a full disk, so space is checked first. */
const MIN_FREE_BYTE_COUNT = 30_000_000;

// One queue for all page work: only one page is decoded at a time, and a purge follows the last
// write of a cancelled job.
const stepQueue = new SerialQueue();

/** Runs `step` after all earlier steps, unless the job has been cancelled by then. */
export function runScanStep<Result>(job: ScanJob, step: () => Promise<Result>): Promise<Result> {
  return stepQueue.run(() => {
    if (job.signal.aborted) throw new Error("scan job was cancelled");
    return step();
  });
}

function isDiskFull({ services }: ScanJob): boolean {
  return services.scan.files.getFreeByteCount() < MIN_FREE_BYTE_COUNT;
}

/** `runScanStep` for a step that writes files. */
export function runWritingStep<Result>(job: ScanJob, step: () => Promise<Result>): Promise<Result> {
  return runScanStep(job, () => {
    if (isDiskFull(job)) throw new ScanError("diskFull");
    return step();
  });
}

/** Each library reports a full disk in its own words, so the free space decides. */
export function getProblemCode(
  job: ScanJob,
  error: unknown,
  defaultCode: ScanProblemCode,
): ScanProblemCode {
  if (error instanceof ScanError) return error.code;
  return isDiskFull(job) ? "diskFull" : defaultCode;
}

/** Deletes every temporary file. A failure is left to the next purge, at launch at the latest. */
export function purgeScanFiles({ scan }: Services): Promise<void> {
  return stepQueue.run(() => scan.files.purge()).catch(() => undefined);
}
