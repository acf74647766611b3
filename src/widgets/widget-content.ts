import type { TFunction } from "i18next";

import { createI18n } from "@/i18n/create-i18n";
import { createFormatters, type Formatters } from "@/i18n/formatters";
import type { DeviceLocale } from "@/lib/services/device-locale";
import { priorityTones, tones, type ColorName } from "@/theme";

import type { WidgetEntry } from "./widget-timeline";

const APP_URL = "fernday://";

export type WidgetRow = {
  taskId: string;
  title: string;
  /** The start time, "Missed", or the duration of an unscheduled task. */
  detail: string;
  /** For the iOS lock screen: the title, after the start time or "Missed". */
  summary: string;
  checkboxColor: ColorName;
  detailColor: ColorName;
  checkboxLabel: string;
  url: string;
};

export type CaptureButton = { tab: "type" | "speak" | "scan"; label: string; url: string };

/** Texts and links for either platform. No value is null, which iOS cannot store for a widget. */
export type WidgetContent = {
  heading: string;
  rows: WidgetRow[];
  /** Shown once no row is left. */
  emptyText: string;
  /** The last one is the main button, and the only one in a small widget. */
  captureButtons: CaptureButton[];
  appUrl: string;
};

export type WidgetTranslator = { t: TFunction; formatters: Formatters };

export function createWidgetTranslator(locale: DeviceLocale): WidgetTranslator {
  const { t } = createI18n(locale.languageTag);
  return { t, formatters: createFormatters(locale, t) };
}

function buildRow(
  { task, isMissed }: WidgetEntry["items"][number],
  { t, formatters }: WidgetTranslator,
): WidgetRow {
  const timeText =
    task.scheduledStart === null
      ? formatters.formatDuration(task.durationMin)
      : formatters.formatTime(new Date(task.scheduledStart));
  const detail = isMissed ? t("task.status.missed") : timeText;
  return {
    taskId: task.id,
    title: task.title,
    detail,
    summary:
      task.scheduledStart === null ? task.title : `${detail}${isMissed ? " ·" : ""} ${task.title}`,
    checkboxColor: isMissed ? "error" : tones[priorityTones[task.priority]].foreground,
    detailColor: isMissed ? "error" : "textSecondary",
    checkboxLabel: t("task.action.completeNamed", { title: task.title }),
    url: `${APP_URL}task/${task.id}`,
  };
}

function getEmptyText(entry: WidgetEntry | null, t: TFunction): string {
  if (entry === null || entry.openCount > entry.items.length) return t("widgets.openApp");
  return entry.openCount + entry.doneCount > 0 ? t("widgets.allDone") : t("widgets.empty");
}

/** `entry` is null past the end of the timeline, where the tasks are no longer known. */
export function buildWidgetContent(
  entry: WidgetEntry | null,
  translator: WidgetTranslator,
): WidgetContent {
  const { t } = translator;
  return {
    heading: t("common.today"),
    rows: entry?.items.map((item) => buildRow(item, translator)) ?? [],
    emptyText: getEmptyText(entry, t),
    captureButtons: (["speak", "scan", "type"] as const).map((tab) => ({
      tab,
      label: t(`widgets.capture.${tab}`),
      url: `${APP_URL}capture?tab=${tab}`,
    })),
    appUrl: APP_URL,
  };
}
