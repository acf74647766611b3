import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { roundUpToSlotStep } from "@/domain/scheduling/find-free-slots";
import { getBusyIntervals } from "@/domain/scheduling/get-busy-intervals";
import { addMinutes, hasOverlap } from "@/domain/time/interval";
import {
  addDays,
  toClockTime,
  toInstant,
  toLocalDate,
  type ClockTime,
  type LocalDate,
} from "@/domain/time/local-date";
import { useCalendarEvents } from "@/hooks/use-calendar-events";
import { useFormatters } from "@/hooks/use-locale";
import { useNow } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";
import { useTasks } from "@/hooks/use-tasks";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Card } from "./Card";
import { ListRow } from "./ListRow";
import { PickerRow } from "./PickerRow";

type ManualTimePickerProps = {
  /** The task's own block is not an overlap. */
  taskId?: string;
  durationMin: number;
  initialStart: Date | null;
  /** The day to start on when there is no `initialStart`. */
  defaultDate?: LocalDate | null;
  onConfirm: (start: Date) => void;
};

function getDefaultStart(now: Date, date: LocalDate | null, workStart: ClockTime): Date {
  return date !== null && date > toLocalDate(now)
    ? toInstant(date, workStart)
    : new Date(roundUpToSlotStep(now.getTime()));
}

/** The content of a sheet that sets any start time. An overlap is a warning, not an error. */
export function ManualTimePicker({
  taskId,
  durationMin,
  initialStart,
  defaultDate = null,
  onConfirm,
}: ManualTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatters();
  const now = useNow();
  const tasks = useTasks();
  const { workStart } = useSettings();
  const [start, setStart] = useState(
    () => initialStart ?? getDefaultStart(now, defaultDate, workStart),
  );
  const date = toLocalDate(start);
  const { events, error } = useCalendarEvents(date, addDays(date, 1));

  const block = { start, end: addMinutes(start, durationMin) };
  const excludedTaskIds = taskId === undefined ? [] : [taskId];
  const [overlap, ...otherOverlaps] = getBusyIntervals({ tasks, events, excludedTaskIds }).filter(
    (busyInterval) => hasOverlap(busyInterval, block),
  );
  const otherOverlapsText =
    otherOverlaps.length > 0
      ? ` ${t("findTime.manual.moreOverlaps", { count: otherOverlaps.length })}`
      : "";

  return (
    <>
      <Card hasDividers>
        <PickerRow
          mode="day"
          icon="calendar-outline"
          label={t("common.date")}
          value={start}
          onChange={(value) => setStart(toInstant(toLocalDate(value), toClockTime(start)))}
        />
        <PickerRow
          mode="time"
          icon="time-outline"
          label={t("common.time")}
          value={start}
          onChange={(value) => setStart(toInstant(date, toClockTime(value)))}
        />
        <ListRow
          icon="timer-outline"
          label={t("findTime.manual.end")}
          value={formatTime(block.end)}
        />
      </Card>
      {overlap && (
        <Banner
          tone="warning"
          icon="warning-outline"
          text={t("findTime.manual.overlap", {
            title: overlap.title || t("calendar.untitledEvent"),
          })}
          detail={formatTimeRange(overlap) + otherOverlapsText}
        />
      )}
      {block.end <= now && (
        <Banner tone="warning" icon="time-outline" text={t("findTime.manual.past")} />
      )}
      {error !== null && (
        <Banner tone="info" icon="calendar-outline" text={t(`calendar.error.${error}`)} />
      )}
      <Button label={t("findTime.manual.confirm")} onPress={() => onConfirm(start)} />
    </>
  );
}
