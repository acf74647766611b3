import { createContext, use } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef, SharedValue } from "react-native-reanimated";
import { create } from "zustand";

import type { Task } from "@/domain/task/task";

import type { DragGeometry, DragMode, Frame, Point } from "./drag-geometry";

export type DragSession = { task: Task; geometry: DragGeometry };

/** Changes when a drag starts and ends. What changes in between lives in shared values. */
export const useDragStore = create<{ session: DragSession | null }>(() => ({ session: null }));

export function clearDragSession(): void {
  useDragStore.setState({ session: null });
}

export type DragController = {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  scrollY: SharedValue<number>;
  /** The visible part of the timeline, measured when a drag starts. */
  viewport: SharedValue<Frame>;
  pointer: SharedValue<Point>;
  beginDrag: (taskId: string, mode: DragMode, pointerY: number) => void;
  dropTask: (pointer: Point) => void;
};

export const DragContext = createContext<DragController | null>(null);

export function useDragController(): DragController {
  const controller = use(DragContext);
  if (controller === null) throw new Error("useDragController requires a DragProvider");
  return controller;
}
