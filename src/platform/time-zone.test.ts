import { reloadAppAsync } from "expo";
import { clearInitialURL } from "expo-linking";
import { getCalendars } from "expo-localization";

import { createTimeZoneMonitor } from "./time-zone";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ clearInitialURL: jest.fn() }));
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

test("the last link is cleared before a reload", async () => {
  (getCalendars as jest.Mock).mockReturnValueOnce([{ timeZone: "Europe/Berlin" }]);
  const calls: string[] = [];
  jest.mocked(clearInitialURL).mockImplementation(() => void calls.push("clear"));
  jest.mocked(reloadAppAsync).mockImplementation(async () => void calls.push("reload"));

  await createTimeZoneMonitor().reloadApp();

  expect(calls).toEqual(["clear", "reload"]);
});
