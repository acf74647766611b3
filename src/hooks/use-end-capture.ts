import { resetCapture } from "./capture-store";

/** The returned function drops the draft, after a save or a cancel. */
export function useEndCapture(): () => void {
  return resetCapture;
}
