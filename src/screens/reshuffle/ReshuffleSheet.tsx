import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { CalendarGate } from "@/components/CalendarGate";
import { EmptyState } from "@/components/EmptyState";
import { LiveRegion } from "@/components/LiveRegion";
import { Sheet } from "@/components/Sheet";

import { PlacementCard } from "./PlacementCard";
import { useReshuffle } from "./use-reshuffle";

const PAGE_SIZE = 20;

/** With more cards than this, a button below them would be off the screen. */
const MAX_CARD_COUNT_ABOVE_BUTTON = 3;

type ReshuffleSheetProps = {
  /** Unscheduled tasks to place. Without it, the sheet places the missed tasks. */
  taskIds?: readonly string[];
  onClose: () => void;
};

export function ReshuffleSheet({ taskIds, onClose }: ReshuffleSheetProps): ReactNode {
  const { t } = useTranslation();
  const { calendar, placements, confirmLabel, status, setChoice, confirmPlan } =
    useReshuffle(taskIds);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hiddenCount = placements.length - visibleCount;
  const unplacedCount = placements.filter(({ choice, slot }) => choice === "move" && !slot).length;
  const isButtonFirst = placements.length > MAX_CARD_COUNT_ABOVE_BUTTON;

  const confirmAndClose = async (): Promise<void> => {
    if (await confirmPlan()) onClose();
  };

  const confirmation = (
    <>
      {status === "outdated" && (
        <Banner tone="info" icon="refresh-outline" text={t("reshuffle.outdated")} />
      )}
      {status === "failed" && (
        <Banner tone="error" icon="alert-circle-outline" text={t("common.saveFailed")} />
      )}
      {confirmLabel === null ? (
        <Button label={t("common.close")} variant="secondary" onPress={onClose} />
      ) : (
        <LiveRegion text={confirmLabel}>
          <Button
            label={confirmLabel}
            isBusy={status === "saving"}
            onPress={() => void confirmAndClose()}
          />
        </LiveRegion>
      )}
    </>
  );

  return (
    <Sheet
      title={taskIds ? t("task.action.findTime") : t("reshuffle.title")}
      subtitle={taskIds ? t("reshuffle.newTasksSubtitle") : t("reshuffle.subtitle")}
      onClose={onClose}
    >
      <CalendarGate calendar={calendar}>
        {placements.length === 0 && <EmptyState icon="checkmark" title={t("reshuffle.empty")} />}
        {unplacedCount > 0 && (
          <Banner
            tone="warning"
            icon="time-outline"
            text={t("reshuffle.unplaced", { count: unplacedCount })}
          />
        )}
        {isButtonFirst && confirmation}
        {placements.slice(0, visibleCount).map((placement) => (
          <PlacementCard
            key={placement.task.id}
            placement={placement}
            onChoose={(choice) => setChoice(placement.task.id, choice)}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={t("reshuffle.showMore", { hiddenCount: Math.min(hiddenCount, PAGE_SIZE) })}
            variant="text"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {!isButtonFirst && confirmation}
      </CalendarGate>
    </Sheet>
  );
}
