import type { SkImage } from "@shopify/react-native-skia";
import { useEffect, useState } from "react";

import { updatePage, useScanStore } from "@/hooks/scan-store";
import { useServices } from "@/hooks/use-runtime";
import { decodeImage } from "@/imaging/draw-page";
import { runScanStep, runWritingStep, type ScanJob } from "@/lib/scan/scan-job";
import { createThumbnail } from "@/lib/scan/scan-page";

/** Redraws the thumbnail of each page that was edited, except the one that is being opened. */
async function refreshThumbnails(job: ScanJob, openedUri: string): Promise<void> {
  for (const page of useScanStore.getState().pages) {
    if (page.uri === openedUri || page.thumbnail.edits === page.edits) continue;
    const thumbnail = await runWritingStep(job, () => createThumbnail(job.services, page));
    updatePage(page.id, () => ({ thumbnail }));
  }
}

/**
 * Decodes the page at `uri` for as long as the caller is mounted, which must be keyed by the page.
 * Thumbnails are refreshed first: no other page is decoded at that moment.
 */
export function usePageImage(uri: string): SkImage | "loading" | "unreadable" {
  const services = useServices();
  const [state, setState] = useState<SkImage | "loading" | "unreadable">("loading");

  useEffect(() => {
    const controller = new AbortController();
    const job = { services, signal: controller.signal };
    let image: SkImage | undefined;
    const loadImage = async (): Promise<void> => {
      const bytes = await services.scan.files.readBytes(uri);
      if (job.signal.aborted) return;
      image = decodeImage(bytes);
      setState(image);
    };
    refreshThumbnails(job, uri)
      // An outdated thumbnail is tried again when the next page opens.
      .catch(() => undefined)
      .then(() => runScanStep(job, loadImage))
      .catch(() => job.signal.aborted || setState("unreadable"));

    return () => {
      controller.abort();
      image?.dispose();
      setState("loading");
    };
  }, [services, uri]);

  return state;
}
