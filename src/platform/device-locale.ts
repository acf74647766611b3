import { getCalendars, getLocales } from "expo-localization";

import type { DeviceLocale } from "@/lib/services/device-locale";

const LIBRARY_MONDAY = 2;

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    uses24HourClock: uses24hourClock ?? true,
    // expo-localization counts weekdays from 1 for Sunday.
    firstWeekday: (firstWeekday ?? LIBRARY_MONDAY) - 1,
  };
}
