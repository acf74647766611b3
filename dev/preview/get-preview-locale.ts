import type { DeviceLocale } from "@/lib/services/device-locale";
import { getDeviceLocale } from "@/platform/device-locale";

/** A browser has no clock setting, so the preview uses the clock of the browser's language. */
export function getPreviewLocale(): DeviceLocale {
  const locale = getDeviceLocale();
  const hourFormat = new Intl.DateTimeFormat(locale.languageTag, { hour: "numeric" });
  return { ...locale, uses24HourClock: !hourFormat.resolvedOptions().hour12 };
}
