import { requestWidgetUpdate } from "react-native-android-widget";

import type { SharedStore } from "@/lib/services/shared-store";
import { renderAndroidWidget } from "@/widgets/AndroidWidget";
import { createWidgetTranslator } from "@/widgets/widget-content";
import { WIDGET_NAME } from "@/widgets/widget-names";
import { buildWidgetTimeline } from "@/widgets/widget-timeline";

import { widgetAlarmModule } from "../../modules/widget-alarm";

/**
 * The widget's handler and the assistant's links run inside the app's own JavaScript, so nothing is
 * queued and the snapshot is only drawn. An alarm asks for the next drawing.
 */
export function createSharedStore(): SharedStore {
  return {
    publishSnapshot: async (snapshot) => {
      const { entries, end } = buildWidgetTimeline(snapshot, 1);
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (size) =>
          renderAndroidWidget(entries[0] ?? null, createWidgetTranslator(snapshot.locale), size),
      });
      await widgetAlarmModule.scheduleUpdate(WIDGET_NAME, end.getTime());
    },
    readCommands: async () => [],
    removeCommand: async () => undefined,
    subscribeToCommands: () => () => undefined,
  };
}
