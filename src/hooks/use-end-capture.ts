import { resetCapture } from "./capture-store";
import { discardScan } from "./scan-store";
import { useServices } from "./use-runtime";

/** The returned function drops the draft, after a save or a cancel. */
export function useEndCapture(): () => void {
  const services = useServices();
  return () => {
    resetCapture();
    void discardScan(services);
  };
}
