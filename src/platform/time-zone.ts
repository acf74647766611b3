import { reloadAppAsync } from "expo";
import { clearInitialURL } from "expo-linking";
import { getCalendars } from "expo-localization";

import type { TimeZoneMonitor } from "@/lib/services/time-zone";

export function createTimeZoneMonitor(): TimeZoneMonitor {
  const initialTimeZone = getCalendars()[0].timeZone;
  return {
    hasChangedSinceLoad: () => getCalendars()[0].timeZone !== initialTimeZone,
    reloadApp: () => {
      // On iOS the router would otherwise follow the last link again, such as a widget's button.
      clearInitialURL();
      return reloadAppAsync("the time zone changed");
    },
  };
}
