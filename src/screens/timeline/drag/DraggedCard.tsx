import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { priorityTones, radius, shadows } from "@/theme";

import { useDragController, useDragStore, type DragSession } from "./drag-context";
import { getDragValue } from "./drag-geometry";

const CARD_WIDTH = 220;
const POINTER_OFFSET_Y = 56;

function PointerFollower({ task, geometry }: DragSession): ReactNode {
  const { pointer, viewport } = useDragController();
  const positionStyle = useAnimatedStyle(() => ({
    opacity: getDragValue(geometry, pointer.get(), 0, viewport.get()) === null ? 1 : 0,
    transform: [
      { translateX: Math.max(0, pointer.get().x - CARD_WIDTH / 2) },
      { translateY: pointer.get().y - POINTER_OFFSET_Y },
    ],
  }));
  return (
    <Animated.View aria-hidden style={[styles.card, positionStyle]}>
      <Card isPadded stripeTone={priorityTones[task.priority]}>
        <AppText variant="bodyMedium" numberOfLines={1}>
          {task.title}
        </AppText>
      </Card>
    </Animated.View>
  );
}

/** An unscheduled task on its way to the timeline. Its parent must start at the window's origin. */
export function DraggedCard(): ReactNode {
  const session = useDragStore((state) => state.session);
  return session?.geometry.mode === "schedule" ? <PointerFollower {...session} /> : null;
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    top: 0,
    left: 0,
    width: CARD_WIDTH,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
    pointerEvents: "none",
  },
});
