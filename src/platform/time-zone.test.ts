import { getCalendars } from "expo-localization";

import { createTimeZoneMonitor } from "./time-zone";

jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

test.each([
  ["Europe/Berlin", false],
  ["America/New_York", true],
])("loaded in Berlin and now in %s, the zone has changed: %s", (timeZone, hasChanged) => {
  (getCalendars as jest.Mock)
    .mockReturnValueOnce([{ timeZone: "Europe/Berlin" }])
    .mockReturnValueOnce([{ timeZone }]);

  expect(createTimeZoneMonitor().hasChangedSinceLoad()).toBe(hasChanged);
});
