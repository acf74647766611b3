import { useState } from "react";
import { useTranslation } from "react-i18next";

import { getStartOfMinute, SEARCH_DAY_COUNT } from "@/domain/scheduling/find-free-slots";
import {
  getReshuffleEdits,
  haveSameSlots,
  planReshuffle,
  type Placement,
  type ReshuffleChoice,
} from "@/domain/scheduling/plan-reshuffle";
import { addDays, toLocalDate } from "@/domain/time/local-date";
import { selectDate } from "@/hooks/selected-date-store";
import { useCalendarEvents, type CalendarState } from "@/hooks/use-calendar-events";
import { useNow, useToday } from "@/hooks/use-now";
import { useRuntime } from "@/hooks/use-runtime";
import { useSettings } from "@/hooks/use-settings";
import { useTaskActions } from "@/hooks/use-task-actions";
import { useTasks } from "@/hooks/use-tasks";

type ConfirmStatus = "idle" | "saving" | "outdated" | "failed";

type Reshuffle = {
  calendar: CalendarState;
  placements: Placement[];
  /** Null when confirming would change nothing. */
  confirmLabel: string | null;
  status: ConfirmStatus;
  setChoice: (taskId: string, choice: ReshuffleChoice) => void;
  /** Resolves with true once the batch is stored. */
  confirmPlan: () => Promise<boolean>;
};

/** The live preview for the missed tasks, or for the unscheduled tasks in `taskIds`. */
export function useReshuffle(taskIds: readonly string[] | undefined): Reshuffle {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { applyEdits } = useTaskActions();
  const now = getStartOfMinute(useNow());
  const today = useToday();
  const tasks = useTasks();
  const settings = useSettings();
  const calendar = useCalendarEvents(addDays(today, -1), addDays(today, SEARCH_DAY_COUNT));
  const [choices, setChoices] = useState<Record<string, ReshuffleChoice>>({});
  const [status, setStatus] = useState<ConfirmStatus>("idle");

  const { events } = calendar;
  const placements = planReshuffle({ now, tasks, events, settings, taskIds, choices });
  const count = getReshuffleEdits(placements, now).length;
  const isOnlyPlacing = count === placements.filter(({ slot }) => slot !== null).length;
  const placingVerb = taskIds === undefined ? "move" : "schedule";
  const verb = isOnlyPlacing ? placingVerb : "update";

  const storePlan = async (): Promise<ConfirmStatus | "stored"> => {
    const result = await calendar.readAgain();
    // The user agreed to go without the calendar only if the preview was made without it.
    if (result.status === "error" && calendar.error === null) return "idle";

    const confirmedAt = runtime.services.getNow();
    const currentPlacements = planReshuffle({
      now: getStartOfMinute(confirmedAt),
      tasks: runtime.tasks.getSnapshot(),
      events: result.status === "read" ? result.events : [],
      settings: runtime.settings.getSnapshot(),
      taskIds,
      choices,
    });
    if (!haveSameSlots(placements, currentPlacements)) return "outdated";

    const edits = getReshuffleEdits(currentPlacements, confirmedAt);
    const isStored = await applyEdits(edits, t(`reshuffle.message.${verb}`, { count }));
    if (!isStored) return "failed";

    // Undo takes the place of the link to new tasks, so Today turns to the first one's day.
    const firstSlot = currentPlacements.find(({ slot }) => slot !== null)?.slot;
    if (taskIds !== undefined && firstSlot) selectDate(toLocalDate(firstSlot.start), today);
    return "stored";
  };

  return {
    calendar,
    placements,
    status,
    confirmLabel: count === 0 ? null : t(`reshuffle.confirm.${verb}`, { count }),
    setChoice: (taskId, choice) => {
      if (status !== "saving") setChoices({ ...choices, [taskId]: choice });
    },
    confirmPlan: async () => {
      setStatus("saving");
      const outcome = await storePlan();
      if (outcome !== "stored") setStatus(outcome);
      return outcome === "stored";
    },
  };
}
