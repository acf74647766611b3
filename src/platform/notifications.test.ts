import * as ExpoNotifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";

import { createDeviceNotifications } from "./notifications";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-notifications", () => ({
  DEFAULT_ACTION_IDENTIFIER: "default",
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: "waiting" }],
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [{ request: { identifier: "presented" } }],
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const REMINDER = {
  taskId: "task",
  title: "Call plumber",
  scheduledStart: new Date("2027-02-11T00:05").toISOString(),
  durationMin: 30,
  dueDate: null,
  fireAt: new Date("2027-02-10T23:55"),
};

const createNotifications = (languageTag = "en-GB") =>
  createDeviceNotifications(() => ({ languageTag, uses24HourClock: true, firstWeekday: 1 }));
const buildResponse = (actionIdentifier: string) =>
  ({ actionIdentifier, notification: { request: { identifier: "id" } } }) as never;

beforeEach(jest.resetAllMocks);

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the permission %o is %s", async (status, expectedPermission) => {
  library.getPermissionsAsync.mockResolvedValue(status as never);

  expect(await createNotifications().getPermission()).toBe(expectedPermission);
});

test.each([
  [REMINDER, "Tomorrow 00:05–00:35"],
  [{ ...REMINDER, scheduledStart: null, dueDate: "2027-02-10" }, "Due: Today"],
])("a reminder is worded for the day on which it appears", async (reminder, body) => {
  await createNotifications().schedule("id", reminder);

  expect(library.scheduleNotificationAsync.mock.calls[0]?.[0]).toMatchObject({
    identifier: "id",
    content: { title: "Call plumber", body, categoryIdentifier: "reminder" },
    trigger: { date: REMINDER.fireAt },
  });
});

test("the buttons are in the device's language and do not open the app", async () => {
  await createNotifications("de-DE").schedule("id", REMINDER);

  const options = { opensAppToForeground: false };
  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith("reminder", [
    { identifier: "complete", buttonTitle: "Fertig", options },
    { identifier: "snooze", buttonTitle: expect.stringMatching(/^In 10/), options },
  ]);
});

test("waiting and presented notifications are both listed", async () => {
  expect(await createNotifications().listIds()).toEqual(["waiting", "presented"]);
});

test("removing cancels and dismisses", async () => {
  await createNotifications().remove("id");

  expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id");
  expect(library.dismissNotificationAsync).toHaveBeenCalledWith("id");
});

test("the tap that launched the app is handled", () => {
  const handleResponse = jest.fn(async () => undefined);
  library.getLastNotificationResponse.mockReturnValue(buildResponse("default"));

  createNotifications().setResponseHandler(handleResponse);

  expect(handleResponse).toHaveBeenCalledWith({ notificationId: "id", action: "open" });
});

test("a button that reaches both the listener and Android's task is handled once", async () => {
  const handleResponse = jest.fn(async () => undefined);
  createNotifications().setResponseHandler(handleResponse);
  const tasks = jest.mocked(defineTask).mock.calls.map(([, runTask]) => runTask);

  library.addNotificationResponseReceivedListener.mock.calls[0]?.[0](buildResponse("snooze"));
  await Promise.all(tasks.map((runTask) => runTask({ data: buildResponse("snooze") } as never)));

  expect(tasks).toHaveLength(Platform.OS === "android" ? 1 : 0);
  expect(handleResponse.mock.calls).toEqual([[{ notificationId: "id", action: "snooze" }]]);
});
