import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { runBackgroundRefresh } from "@/lib/background/run-background-refresh";
import type { Runtime } from "@/lib/runtime/runtime";

import { registerWidgetHandler } from "./widget-handler";

const REFRESH_TASK_NAME = "refresh";
const REFRESH_INTERVAL_MIN = 15;

/** Call it at module scope of an entry point: the system runs these handlers without any screen. */
export function registerHeadlessHandlers(getRuntime: () => Promise<Runtime>): void {
  defineTask(REFRESH_TASK_NAME, async () => {
    const isRefreshed = await getRuntime().then(runBackgroundRefresh, () => false);
    return isRefreshed ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  // Nothing depends on the task, and the next launch registers it again.
  registerTaskAsync(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MIN }).catch(
    () => undefined,
  );

  registerWidgetHandler(getRuntime);
}
