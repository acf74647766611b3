import type { WidgetTaskHandlerProps } from "react-native-android-widget";
import { z } from "zod";

import { runBackgroundRefresh } from "@/lib/background/run-background-refresh";
import type { Runtime } from "@/lib/runtime/runtime";
import { applyCommand } from "@/lib/shared-store/apply-command";
import { refreshSharedStore } from "@/lib/shared-store/refresh-shared-store";

import { COMPLETE_ACTION } from "./widget-names";

const completeClickSchema = z.object({
  clickAction: z.literal(COMPLETE_ACTION),
  clickActionData: z.object({ taskId: z.uuid() }),
  // Added by the patch of react-native-android-widget, because Android can start the handler late.
  widgetInfo: z.object({ clickedAtMs: z.number() }),
});

/** Handles an event of the Android widget. Publishing the snapshot is what draws the widget. */
export async function handleWidgetEvent(
  event: Omit<WidgetTaskHandlerProps, "renderWidget">,
  getRuntime: () => Promise<Runtime>,
): Promise<void> {
  if (event.widgetAction === "WIDGET_DELETED") return;
  const runtime = await getRuntime();
  const { data: click } = completeClickSchema.safeParse(event);
  if (click === undefined) {
    await refreshSharedStore(runtime);
    return;
  }
  await applyCommand(runtime, {
    type: "completeTask",
    taskId: click.clickActionData.taskId,
    requestedAt: new Date(click.widgetInfo.clickedAtMs).toISOString(),
  });
  await runBackgroundRefresh(runtime);
}
