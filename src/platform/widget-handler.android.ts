import { registerWidgetTaskHandler } from "react-native-android-widget";

import type { Runtime } from "@/lib/runtime/runtime";
import { handleWidgetEvent } from "@/widgets/handle-widget-event";

export function registerWidgetHandler(getRuntime: () => Promise<Runtime>): void {
  registerWidgetTaskHandler((event) => handleWidgetEvent(event, getRuntime));
}
