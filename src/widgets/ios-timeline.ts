import type { WidgetTimelineEntry } from "expo-widgets";

import { toInstant, toLocalDate } from "@/domain/time/local-date";
import type { QueuedCommand } from "@/lib/services/shared-store";
import { completeCommandSchema } from "@/lib/shared-store/command";
import type { Snapshot } from "@/lib/shared-store/snapshot";
import { darkColors, lightColors, type Colors } from "@/theme";

import { buildWidgetContent, createWidgetTranslator, type WidgetContent } from "./widget-content";
import { buildWidgetTimeline, type WidgetEntry } from "./widget-timeline";

// WidgetKit renders every entry in advance, within the extension's memory limit.
const MAX_ENTRY_COUNT = 60;

export type IosWidgetProps = WidgetContent & {
  /** The layout replaces {done} and {total}, because a tick changes them without the app. */
  progressTemplate: string;
  openCount: number;
  doneCount: number;
  dayStart: string;
  colors: Record<"light" | "dark", Colors>;
  /** The instant of each tick since the app last published, by task id. */
  completions: Record<string, string>;
};

type IosTimeline = WidgetTimelineEntry<IosWidgetProps>[];

export function buildIosTimeline(snapshot: Snapshot): IosTimeline {
  const translator = createWidgetTranslator(snapshot.locale);
  const { entries, end } = buildWidgetTimeline(snapshot, MAX_ENTRY_COUNT);
  const buildEntry = (date: Date, entry: WidgetEntry | null): IosTimeline[number] => ({
    date,
    props: {
      ...buildWidgetContent(entry, translator),
      progressTemplate: translator.t("widgets.progress", { done: "{done}", total: "{total}" }),
      openCount: entry?.openCount ?? 0,
      doneCount: entry?.doneCount ?? 0,
      dayStart: toInstant(toLocalDate(date)).toISOString(),
      colors: { light: lightColors, dark: darkColors },
      completions: {},
    },
  });
  return [...entries.map((entry) => buildEntry(entry.start, entry)), buildEntry(end, null)];
}

/** The ticks recorded in `timeline`, as commands. The same tick always gets the same id. */
export function getCompletionCommands(
  timeline: WidgetTimelineEntry<Partial<IosWidgetProps>>[],
): QueuedCommand[] {
  const completions = new Map(
    timeline.flatMap(({ props }) => Object.entries(props.completions ?? {})),
  );
  return [...completions].flatMap(([taskId, requestedAt]) => {
    const command = completeCommandSchema.safeParse({ type: "completeTask", taskId, requestedAt });
    if (!command.success) return [];
    return [{ id: `${taskId}-${Date.parse(requestedAt)}`, json: JSON.stringify(command.data) }];
  });
}
