import { createWidget } from "expo-widgets";

import type { SharedStore } from "@/lib/services/shared-store";
import { buildIosTimeline, getCompletionCommands } from "@/widgets/ios-timeline";
import { IosWidget } from "@/widgets/IosWidget";
import { WIDGET_NAME } from "@/widgets/widget-names";

import { sharedStoreModule } from "../../modules/shared-store";

/** The App Intents exchange files with the app. The widget has only its timeline to write to. */
export function createSharedStore(): SharedStore {
  const widget = createWidget<Parameters<typeof IosWidget>[0]>(WIDGET_NAME, IosWidget);
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());
  const queuedTickIds = new Set<string>();
  sharedStoreModule.addListener("onCommandQueued", notifyListeners);

  /** Copies new ticks from the timeline to the queue, until a read finds none. */
  async function queueTicks(): Promise<boolean> {
    const commands = getCompletionCommands(await widget.getTimeline());
    const newCommands = commands.filter(({ id }) => !queuedTickIds.has(id));
    if (newCommands.length === 0) return false;
    for (const { id, json } of newCommands) {
      await sharedStoreModule.writeCommand(id, json);
      queuedTickIds.add(id);
    }
    await queueTicks();
    return true;
  }

  return {
    publishSnapshot: async (snapshot) => {
      await sharedStoreModule.writeSnapshot(JSON.stringify(snapshot));
      const timeline = buildIosTimeline(snapshot);
      // updateTimeline erases the ticks, including one made since readCommands.
      const hasNewTicks = await queueTicks();
      widget.updateTimeline(timeline);
      if (hasNewTicks) notifyListeners();
    },
    readCommands: async () => {
      await queueTicks();
      return sharedStoreModule.readCommands();
    },
    removeCommand: (id) => sharedStoreModule.removeCommand(id),
    subscribeToCommands: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
