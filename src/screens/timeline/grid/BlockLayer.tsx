import type { ReactNode } from "react";

import type { DeviceCalendar } from "@/domain/calendar/calendar-event";
import { layoutColumns } from "@/domain/scheduling/layout-columns";
import type { EventConflict, TimelineEntry } from "@/domain/scheduling/timeline-entries";
import { getTaskStatus } from "@/domain/task/task-status";
import { useNow } from "@/hooks/use-now";

import { EventBlock } from "./EventBlock";
import { OverflowBlock } from "./OverflowBlock";
import { TaskBlock } from "./TaskBlock";
import { useGridMetrics } from "./use-grid-metrics";

const MIN_COLUMN_WIDTH = 100;

type BlockLayerProps = {
  entries: readonly TimelineEntry[];
  conflicts: readonly EventConflict[];
  calendars: readonly DeviceCalendar[];
  width: number;
};

/** The day's blocks. They are rendered in order of time, which is the screen reader's order. */
export function BlockLayer({ entries, conflicts, calendars, width }: BlockLayerProps): ReactNode {
  const now = useNow();
  const { pointsPerMinute, textScale } = useGridMetrics();
  const maxColumnCount = Math.max(2, Math.floor(width / (MIN_COLUMN_WIDTH * textScale)));

  return layoutColumns(entries, maxColumnCount).map((cell) => {
    const lengthMin = cell.endMin - cell.startMin;
    const frame = {
      top: cell.startMin * pointsPerMinute,
      height: lengthMin * pointsPerMinute,
      left: cell.left * width,
      width: cell.width * width,
      lengthMin,
    };
    const { key, task, event, interval } = cell.items[0];
    if (cell.items.length > 1) {
      return <OverflowBlock key={key} frame={frame} entries={cell.items} calendars={calendars} />;
    }
    if (event) return <EventBlock key={key} {...frame} event={event} calendars={calendars} />;
    return (
      <TaskBlock
        key={key}
        {...frame}
        task={task}
        startMs={interval.start.getTime()}
        isMissed={getTaskStatus(task, now) === "missed"}
        hasConflict={conflicts.some((conflict) => conflict.task.id === task.id)}
      />
    );
  });
}
