import { useMemo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { FloatingBar } from "@/components/FloatingBar";
import { layoutStyles } from "@/components/layout-styles";
import { Screen } from "@/components/Screen";
import { getUnscheduledTasks } from "@/domain/scheduling/day-plan";
import { getAllDayEvents } from "@/domain/scheduling/timeline-entries";
import { startCapture } from "@/hooks/capture-store";
import { useSelectedDateStore } from "@/hooks/selected-date-store";
import { useNow, useToday } from "@/hooks/use-now";
import { useListedTasks } from "@/hooks/use-tasks";
import { createThemedStyles } from "@/hooks/use-theme";
import { sizes } from "@/theme";

import { DraggedCard } from "./drag/DraggedCard";
import { DragProvider } from "./drag/DragProvider";
import { EmptyDayNote, EmptyDayOverlay, getEmptyDayKind } from "./EmptyDayNotice";
import { AllDayRow } from "./grid/AllDayRow";
import { TimelineGrid } from "./grid/TimelineGrid";
import { DayHeader } from "./header/DayHeader";
import { UnscheduledColumn } from "./unscheduled/UnscheduledColumn";
import { UnscheduledTray } from "./unscheduled/UnscheduledTray";
import { useDayView } from "./use-day-view";
import { useTimeZoneReload } from "./use-time-zone-reload";

function DayPlanner(): ReactNode {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= sizes.wideWindow;
  const today = useToday();
  const date = useSelectedDateStore((state) => state.selectedDate) ?? today;
  const view = useDayView(date);
  const listedTasks = useListedTasks();
  const unscheduledTasks = useMemo(
    () => getUnscheduledTasks(listedTasks, date, today),
    [listedTasks, date, today],
  );

  const { day, entries, conflicts, calendar } = view;
  const { events, calendars } = calendar;
  const emptyKind = getEmptyDayKind(view, unscheduledTasks.length, today);
  const isGridEmpty = entries.length === 0;
  const presetFields = date === today ? undefined : { dueDate: date };

  return (
    <DragProvider day={day}>
      <Screen>
        <View style={styles.columns}>
          <View style={layoutStyles.fill}>
            <DayHeader {...view} />
            <View style={styles.timeline}>
              <AllDayRow events={getAllDayEvents(events, day)} calendars={calendars} />
              <View style={layoutStyles.fill}>
                <TimelineGrid
                  day={day}
                  entries={entries}
                  conflicts={conflicts}
                  calendars={calendars}
                  hasOverlay={emptyKind !== null && isGridEmpty}
                />
                {emptyKind && isGridEmpty && <EmptyDayOverlay kind={emptyKind} />}
              </View>
              <FloatingBar onCapture={() => startCapture({ presetFields })} />
            </View>
            {emptyKind && emptyKind !== "unplanned" && !isGridEmpty && (
              <EmptyDayNote kind={emptyKind} />
            )}
            {!isWide && unscheduledTasks.length > 0 && <UnscheduledTray tasks={unscheduledTasks} />}
          </View>
          {isWide && <UnscheduledColumn tasks={unscheduledTasks} />}
        </View>
      </Screen>
      <DraggedCard />
    </DragProvider>
  );
}

export function TimelineScreen(): ReactNode {
  useTimeZoneReload();
  // A change of time zone moves the bounds of every day, so nothing memoized may outlive it.
  return <DayPlanner key={useNow().getTimezoneOffset()} />;
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: "row" },
  timeline: {
    flex: 1,
    minHeight: 120,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
