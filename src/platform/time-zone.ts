import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import type { TimeZoneMonitor } from "@/lib/services/time-zone";

export function createTimeZoneMonitor(): TimeZoneMonitor {
  const initialTimeZone = getCalendars()[0].timeZone;
  return {
    hasChangedSinceLoad: () => getCalendars()[0].timeZone !== initialTimeZone,
    reloadApp: () => reloadAppAsync("the time zone changed"),
  };
}
