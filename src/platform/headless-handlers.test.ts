import { registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import { registerHeadlessHandlers } from "./headless-handlers";
import { loadTestRuntime } from "../../test/support/load-test-runtime";

jest.mock("react-native-android-widget", () => ({ registerWidgetTaskHandler: jest.fn() }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success", Failed: "failed" },
  registerTaskAsync: jest.fn(async () => undefined),
}));

const runBackgroundTask = () => jest.mocked(defineTask).mock.lastCall![1]({} as never);

test("the task that is defined is the one that is registered", () => {
  registerHeadlessHandlers(loadTestRuntime);

  const [taskName] = jest.mocked(defineTask).mock.lastCall!;

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 15 });
});

test("the background task publishes the snapshot and reports success", async () => {
  const runtime = await loadTestRuntime();
  registerHeadlessHandlers(async () => runtime);

  expect(await runBackgroundTask()).toBe("success");
  expect(runtime.services.sharedStore.snapshot).not.toBeNull();
});

test("the background task reports failure when the stored data cannot be loaded", async () => {
  registerHeadlessHandlers(() => Promise.reject(new Error("storage is locked")));

  expect(await runBackgroundTask()).toBe("failed");
});

test("the widget's handler is registered only on Android", () => {
  jest.mocked(registerWidgetTaskHandler).mockClear();

  registerHeadlessHandlers(loadTestRuntime);

  expect(registerWidgetTaskHandler).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
