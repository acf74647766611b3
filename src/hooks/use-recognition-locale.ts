import { useDeviceLocale } from "./use-locale";
import { useSettings } from "./use-settings";

/** Returns the BCP 47 tag in which speech and scans are recognized and parsed. */
export function useRecognitionLocale(): string {
  const { languageTag } = useDeviceLocale();
  return useSettings().locale ?? languageTag;
}
