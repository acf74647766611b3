import type { ReactNode } from "react";
import type Animated from "react-native-reanimated";
import { useAnimatedRef, useSharedValue } from "react-native-reanimated";

import { SLOT_STEP_MIN } from "@/domain/scheduling/find-free-slots";
import { getMinuteOfDay } from "@/domain/scheduling/timeline-entries";
import { MAX_DURATION_MIN, MIN_DURATION_MIN, type Task } from "@/domain/task/task";
import { addMinutes, type Interval } from "@/domain/time/interval";
import { useRuntime } from "@/hooks/use-runtime";
import { useTaskActions } from "@/hooks/use-task-actions";

import { useGridMetrics } from "../grid/use-grid-metrics";
import { useResizeTask } from "../use-resize-task";
import { clearDragSession, DragContext, useDragStore, type DragController } from "./drag-context";
import {
  getDragValue,
  snapMinutes,
  type DragGeometry,
  type DragMode,
  type Point,
} from "./drag-geometry";

/** A placed task starts this far above the pointer, so that the finger does not hide its time. */
const PLACE_OFFSET_MIN = 30;

function getValueRange(
  task: Task,
  mode: DragMode,
  day: Interval,
): Pick<DragGeometry, "originMin" | "minValue" | "maxValue"> {
  if (mode === "resize") {
    return { originMin: task.durationMin, minValue: MIN_DURATION_MIN, maxValue: MAX_DURATION_MIN };
  }
  const maxValue = getMinuteOfDay(day.end, day) - SLOT_STEP_MIN;
  if (task.scheduledStart === null) return { originMin: -PLACE_OFFSET_MIN, minValue: 0, maxValue };
  // A block that began on the previous day has a negative start, and may keep it.
  const originMin = getMinuteOfDay(new Date(task.scheduledStart), day);
  return { originMin, minValue: Math.min(0, snapMinutes(originMin)), maxValue };
}

type DragProviderProps = { day: Interval; children: ReactNode };

/** Joins the drag sources (blocks and unscheduled rows) to the timeline that they drop on. */
export function DragProvider({ day, children }: DragProviderProps): ReactNode {
  const { tasks, services } = useRuntime();
  const { scheduleTask } = useTaskActions();
  const resizeTask = useResizeTask();
  const { pointsPerMinute } = useGridMetrics();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollY = useSharedValue(0);
  const viewport = useSharedValue({ x: 0, y: 0, width: 0, height: 0 });
  const pointer = useSharedValue({ x: 0, y: 0 });

  const beginDrag: DragController["beginDrag"] = (taskId, mode, originPointerY) => {
    const task = tasks.getTask(taskId);
    if (task === undefined) return;
    scrollRef.current
      ?.getNativeScrollRef()
      ?.measure((_x, _y, width, height, x, y) => viewport.set({ x, y, width, height }));
    const origin = { originPointerY, originScrollY: scrollY.get() };
    const geometry = { mode, pointsPerMinute, ...origin, ...getValueRange(task, mode, day) };
    useDragStore.setState({ session: { task, geometry } });
    services.playHaptic("lift");
  };

  const storeDrop = async (dropPointer: Point): Promise<void> => {
    const { session } = useDragStore.getState();
    if (session === null) return;
    const { task, geometry } = session;
    const value = getDragValue(geometry, dropPointer, scrollY.get(), viewport.get());
    if (value === null || value === snapMinutes(geometry.originMin)) return;
    if (geometry.mode === "resize") await resizeTask(task, value);
    else await scheduleTask(task, addMinutes(day.start, value));
  };

  // The preview stays until the frame after the write, so the block never shows at its old time.
  const dropTask = (dropPointer: Point): void =>
    void storeDrop(dropPointer).then(() => requestAnimationFrame(clearDragSession));

  return (
    <DragContext value={{ scrollRef, scrollY, viewport, pointer, beginDrag, dropTask }}>
      {children}
    </DragContext>
  );
}
