import { impactAsync } from "expo-haptics";
import { getCalendars } from "expo-localization";
import { Alert } from "react-native";

import { getDeviceLocale } from "./device-locale";
import { showDialog } from "./dialogs";
import { playHaptic } from "./haptics";

jest.mock("expo-haptics", () => ({
  impactAsync: jest.fn(),
  ImpactFeedbackStyle: { Light: "light" },
}));
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US" }],
  getCalendars: jest.fn(),
}));

const DIALOG = { title: "Delete?", buttons: [{ label: "Delete", value: "delete" }] };

test("the library's weekday 1 is Sunday", () => {
  jest.mocked(getCalendars).mockReturnValue([{ uses24hourClock: false, firstWeekday: 1 }]);

  expect(getDeviceLocale()).toEqual({
    languageTag: "en-US",
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

test("a dialog resolves with the value of the pressed button", async () => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, buttons) => buttons[0].onPress());

  await expect(showDialog(DIALOG)).resolves.toBe("delete");
});

test("a dismissed dialog resolves with null", async () => {
  jest
    .spyOn(Alert, "alert")
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  await expect(showDialog(DIALOG)).resolves.toBeNull();
});

test("a completion is a light impact", () => {
  jest.mocked(impactAsync).mockResolvedValue();

  playHaptic("complete");

  expect(impactAsync).toHaveBeenCalledWith("light");
});
