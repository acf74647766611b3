import { useEffect } from "react";

import { discardScan } from "./scan-store";
import { useServices } from "./use-runtime";

/** Deletes, once at launch, the pages of a scan that was open when the app last ended. */
export function useScanPurge(): void {
  const services = useServices();
  useEffect(() => void discardScan(services), [services]);
}
