import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CalendarGate } from "@/components/CalendarGate";
import { Chip, ChipGroup } from "@/components/Chip";
import { EmptyState } from "@/components/EmptyState";
import { LiveRegion } from "@/components/LiveRegion";
import { describeSlot, isAfterDueDate } from "@/domain/scheduling/describe-slot";
import {
  findFreeSlots,
  getStartOfMinute,
  SEARCH_DAY_COUNT,
} from "@/domain/scheduling/find-free-slots";
import { getBusyIntervals } from "@/domain/scheduling/get-busy-intervals";
import type { Task } from "@/domain/task/task";
import { getDayInterval } from "@/domain/time/interval";
import { addDays } from "@/domain/time/local-date";
import { useCalendarEvents } from "@/hooks/use-calendar-events";
import { useFormatters } from "@/hooks/use-locale";
import { useNow, useToday } from "@/hooks/use-now";
import { useSettings } from "@/hooks/use-settings";
import { useTasks } from "@/hooks/use-tasks";
import { spacing } from "@/theme";

import { SlotCard } from "./SlotCard";

type SlotListProps = { task: Task; onSelect: (start: Date) => void };

export function SlotList({ task, onSelect }: SlotListProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeInterval } = useFormatters();
  const now = getStartOfMinute(useNow());
  const today = useToday();
  const tasks = useTasks();
  const settings = useSettings();
  const [isDueDateChosen, setIsDueDateChosen] = useState(false);
  const upcomingDueDate = task.dueDate !== null && task.dueDate >= today ? task.dueDate : null;
  const searchDate = isDueDateChosen ? upcomingDueDate : null;

  // The day before counts too: the minimum gap after one of its events can reach past midnight.
  const calendar = useCalendarEvents(
    addDays(searchDate ?? today, -1),
    searchDate ?? addDays(today, SEARCH_DAY_COUNT),
  );
  const busyIntervals = getBusyIntervals({
    tasks,
    events: calendar.events,
    excludedTaskIds: [task.id],
  });
  const slots = findFreeSlots({
    ...settings,
    now,
    busyIntervals,
    durationMin: task.durationMin,
    searchRange: searchDate === null ? undefined : getDayInterval(searchDate),
  });
  const [firstSlot] = slots;

  return (
    <>
      {upcomingDueDate !== null && (
        <ChipGroup>
          <Chip
            label={t("findTime.soonest")}
            isSelected={!isDueDateChosen}
            onPress={() => setIsDueDateChosen(false)}
          />
          <Chip
            label={t("findTime.onDueDate")}
            isSelected={isDueDateChosen}
            onPress={() => setIsDueDateChosen(true)}
          />
        </ChipGroup>
      )}
      <CalendarGate calendar={calendar}>
        {firstSlot ? (
          <LiveRegion text={formatRelativeInterval(firstSlot, today)} style={styles.slots}>
            {slots.map((slot) => (
              <SlotCard
                key={slot.start.getTime()}
                slot={slot}
                context={describeSlot(slot, busyIntervals, settings)}
                isLate={isAfterDueDate(slot, task.dueDate)}
                onPress={() => onSelect(slot.start)}
              />
            ))}
          </LiveRegion>
        ) : (
          <EmptyState
            icon="time-outline"
            title={searchDate === null ? t("findTime.noSlot") : t("findTime.noSlotOnDueDate")}
            message={t("findTime.noSlotHint")}
          />
        )}
      </CalendarGate>
    </>
  );
}

const styles = StyleSheet.create({ slots: { gap: spacing.md } });
