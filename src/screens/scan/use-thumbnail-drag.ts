import { useState } from "react";
import {
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type AnimatedRef,
  type SharedValue,
} from "react-native-reanimated";
import type Animated from "react-native-reanimated";

export const THUMBNAIL_SIZE = { width: 58, height: 74 } as const;

/** The distance from one thumbnail to the next. */
export const THUMBNAIL_PITCH = THUMBNAIL_SIZE.width + 4;

const AUTO_SCROLL_POINTS_PER_MS = 0.45;

/** The thumbnail that is being dragged. `startScrollX` is the strip's offset when it was lifted. */
type Drag = { pageIndex: number; translationX: number; startScrollX: number };

export type ThumbnailDrag = {
  drag: SharedValue<Drag | null>;
  scrollX: SharedValue<number>;
  setAutoScroll: (isActive: boolean) => void;
};

/** The dragged thumbnail's position within the strip's content. */
export function getDraggedX(
  { pageIndex, translationX, startScrollX }: Drag,
  scrollX: number,
): number {
  "worklet";
  return pageIndex * THUMBNAIL_PITCH + translationX + scrollX - startScrollX;
}

export function getDropIndex(drag: Drag, scrollX: number, pageCount: number): number {
  "worklet";
  const nearestIndex = Math.round(getDraggedX(drag, scrollX) / THUMBNAIL_PITCH);
  return Math.max(0, Math.min(pageCount - 1, nearestIndex));
}

type Strip = {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onScroll: ReturnType<typeof useAnimatedScrollHandler>;
  stripWidth: number;
  setStripWidth: (width: number) => void;
  thumbnailDrag: ThumbnailDrag;
};

/** The state of a drag in the strip, which scrolls while a thumbnail is held at either end. */
export function useThumbnailDrag(pageCount: number): Strip {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollX = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => scrollX.set(contentOffset.x));
  const drag = useSharedValue<Drag | null>(null);
  const [stripWidth, setStripWidth] = useState(0);

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    const currentDrag = drag.get();
    if (currentDrag === null) return;
    const visibleX = getDraggedX(currentDrag, scrollX.get()) - scrollX.get();
    const direction = Number(visibleX > stripWidth - THUMBNAIL_PITCH) - Number(visibleX < 0);
    if (direction === 0) return;
    const distance = direction * AUTO_SCROLL_POINTS_PER_MS * (timeSincePreviousFrame ?? 0);
    const maxScrollX = pageCount * THUMBNAIL_PITCH - stripWidth;
    scrollTo(scrollRef, Math.max(0, Math.min(maxScrollX, scrollX.get() + distance)), 0, false);
  }, false);

  const setAutoScroll = (isActive: boolean): void => autoScroll.setActive(isActive);
  return {
    scrollRef,
    onScroll,
    stripWidth,
    setStripWidth,
    thumbnailDrag: { drag, scrollX, setAutoScroll },
  };
}
