import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { TaskCard } from "@/components/TaskCard";
import type { DeviceCalendar } from "@/domain/calendar/calendar-event";
import type { TimelineEntry } from "@/domain/scheduling/timeline-entries";
import { getTaskStatus } from "@/domain/task/task-status";
import { useFormatters } from "@/hooks/use-locale";
import { useNow } from "@/hooks/use-now";
import { useTaskActions } from "@/hooks/use-task-actions";

import { openTask } from "../open-task";
import { useEventDescription, type EventProps } from "../use-event-description";
import type { BlockFrame } from "./block-frame";
import { MutedBlock } from "./MutedBlock";

type OverflowProps = {
  entries: readonly [TimelineEntry, ...TimelineEntry[]];
  calendars: readonly DeviceCalendar[];
};

function EventRow(props: EventProps): ReactNode {
  const { title, detail } = useEventDescription(props);
  return (
    <Card>
      <ListRow
        icon="calendar-clear-outline"
        iconColor="textSecondary"
        label={title}
        detail={detail}
      />
    </Card>
  );
}

function OverflowSheet({
  entries,
  calendars,
  onClose,
}: OverflowProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { toggleCompletion } = useTaskActions();
  const now = useNow();
  return (
    <Sheet title={t("timeline.sameTime")} onClose={onClose}>
      {entries.map(({ key, task, event }) =>
        task ? (
          <TaskCard
            key={key}
            task={task}
            isMissed={getTaskStatus(task, now) === "missed"}
            onToggleCompletion={() => void toggleCompletion(task)}
            onPress={() => {
              onClose();
              openTask(task.id);
            }}
          />
        ) : (
          <EventRow key={key} event={event} calendars={calendars} />
        ),
      )}
      <Button label={t("common.close")} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

/** Stands for the entries that do not fit side by side, and lists them when pressed. */
export function OverflowBlock({
  frame,
  ...props
}: OverflowProps & { frame: BlockFrame }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t("timeline.more", { hiddenCount: props.entries.length });
  const detail = formatTime(props.entries[0].interval.start);
  return (
    <>
      <MutedBlock
        frame={frame}
        title={title}
        detail={detail}
        label={`${title}, ${detail}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OverflowSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
