import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { Icon } from "@/components/Icon";
import { LiveRegion } from "@/components/LiveRegion";
import type { LocalDate } from "@/domain/time/local-date";
import { createThemedStyles } from "@/hooks/use-theme";
import { radius, spacing } from "@/theme";

import { useDragStore } from "./drag/drag-context";
import { useGridMetrics } from "./grid/use-grid-metrics";
import type { DayView } from "./use-day-view";

/** The height that the illustration and its text need, for each unit of text scale. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 280;

const BACKING_WIDTH = 250;

type EmptyDayKind = "firstRun" | "freeDay" | "wasFree" | "unplanned" | "allDone" | "wasDone";

export function getEmptyDayKind(
  { date, plan, missedCount, hasTasks }: DayView,
  unscheduledCount: number,
  today: LocalDate,
): EmptyDayKind | null {
  if (!hasTasks) return "firstRun";
  const isEverythingDone = plan.totalCount > 0 && plan.doneCount === plan.totalCount;
  if (unscheduledCount > 0) return plan.scheduledTasks.length === 0 ? "unplanned" : null;
  if (isEverythingDone && date !== today) return "wasDone";
  if (isEverythingDone && missedCount === 0) return "allDone";
  if (plan.totalCount > 0) return null;
  return date < today ? "wasFree" : "freeDay";
}

/** Floats over a grid that has no blocks. Taps and drops pass through it. */
export function EmptyDayOverlay({ kind }: { kind: EmptyDayKind }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { gutterWidth } = useGridMetrics();
  const isDragging = useDragStore((state) => state.session !== null);
  const [height, setHeight] = useState(Infinity);
  if (isDragging) return null;

  const text = t(`timeline.empty.${kind}`);
  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.overlay, { left: gutterWidth + spacing.sm }]}
    >
      <View style={[styles.backing, { width: BACKING_WIDTH * fontScale }]}>
        {height >= MIN_HEIGHT_FOR_ILLUSTRATION * fontScale ? (
          <EmptyState title={text} />
        ) : (
          <AppText variant="callout" isCentered maxFontSizeMultiplier={1.5}>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Stands below a grid that has blocks, where an overlay would hide them. */
export function EmptyDayNote({ kind }: { kind: EmptyDayKind }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isDone = kind === "allDone" || kind === "wasDone";
  const text = t(`timeline.empty.${kind}`);
  return (
    <LiveRegion text={text} style={styles.note}>
      <Icon name={isDone ? "checkmark-circle" : "leaf-outline"} />
      <AppText variant="callout" style={styles.noteText}>
        {text}
      </AppText>
    </LiveRegion>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: spacing.lg,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  // The shadow in the surface colour fades the hour lines out around the text.
  backing: {
    maxWidth: "100%",
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 0 12px 8px ${colors.surface}`,
  },
  note: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  noteText: { flex: 1 },
}));
