import type { ReactNode } from "react";
import { TextInput, View } from "react-native";
import Animated, {
  Easing,
  FadeIn,
  scrollTo,
  useAnimatedProps,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { SLOT_STEP_MIN } from "@/domain/scheduling/find-free-slots";
import { getMinuteOfDay, MIN_BLOCK_MIN } from "@/domain/scheduling/timeline-entries";
import { addMinutes, type Interval } from "@/domain/time/interval";
import { useFormatters } from "@/hooks/use-locale";
import { useServices } from "@/hooks/use-runtime";
import { createThemedStyles, useColors } from "@/hooks/use-theme";
import { priorityTones, radius, shadows, sizes, spacing, tones, typography } from "@/theme";

import { useDragController, type DragSession } from "./drag-context";
import { getDragValue, getScrollSpeed, snapMinutes } from "./drag-geometry";
import { BlockText } from "../grid/BlockText";
import { MAX_LABEL_FONT_SCALE, useGridMetrics } from "../grid/use-grid-metrics";

const SNAP_TIMING = { duration: 70, easing: Easing.out(Easing.quad) };

// A text input is the one text element whose content the UI thread can set without a render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type DropPreviewProps = { session: DragSession; day: Interval; contentHeight: number };

/** The lifted block at the time where it would land. It also scrolls the timeline near an edge. */
export function DropPreview({ session, day, contentHeight }: DropPreviewProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { gutterWidth } = useGridMetrics();
  const { playHaptic } = useServices();
  const { formatTimeRange } = useFormatters();
  const { scrollRef, scrollY, viewport, pointer } = useDragController();
  const { task, geometry } = session;
  const { minValue, maxValue, pointsPerMinute } = geometry;
  const { durationMin } = task;
  const isResizing = geometry.mode === "resize";
  const fixedStartMin = getMinuteOfDay(new Date(task.scheduledStart ?? day.start), day);

  // Formatting needs the JavaScript thread, so every label that the drag can show is made here.
  const labels = Array.from({ length: (maxValue - minValue) / SLOT_STEP_MIN + 1 }, (_, index) => {
    const minutes = minValue + index * SLOT_STEP_MIN;
    const start = addMinutes(day.start, isResizing ? fixedStartMin : minutes);
    return formatTimeRange({ start, end: addMinutes(start, isResizing ? minutes : durationMin) });
  });
  const initialLabel = labels[(snapMinutes(geometry.originMin) - minValue) / SLOT_STEP_MIN] ?? "";

  const value = useDerivedValue(() =>
    getDragValue(geometry, pointer.get(), scrollY.get(), viewport.get()),
  );
  useAnimatedReaction(
    () => value.get(),
    (current, previous) => {
      if (current !== null && previous !== null && current !== previous) {
        scheduleOnRN(playHaptic, "selection");
      }
    },
  );

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const speed = getScrollSpeed(geometry, pointer.get(), viewport.get());
    if (speed === 0) return;
    const maxScrollY = Math.max(0, contentHeight - viewport.get().height);
    const y = scrollY.get() + speed * (timeSincePreviousFrame ?? 0);
    scrollY.set(Math.min(Math.max(y, 0), maxScrollY));
    scrollTo(scrollRef, 0, scrollY.get(), false);
  });

  const positionStyle = useAnimatedStyle(() => {
    const minutes = value.get();
    if (minutes === null) return { opacity: 0 };
    const top = (isResizing ? fixedStartMin : minutes) * pointsPerMinute;
    const lengthMin = Math.max(isResizing ? minutes : durationMin, MIN_BLOCK_MIN);
    // A task that enters the timeline has no previous position to glide from.
    const translateY = geometry.mode === "schedule" ? top : withTiming(top, SNAP_TIMING);
    return {
      opacity: 1,
      height: withTiming(lengthMin * pointsPerMinute, SNAP_TIMING),
      transform: [{ translateY }],
    };
  });
  const labelProps = useAnimatedProps(() => {
    const text = labels[((value.get() ?? minValue) - minValue) / SLOT_STEP_MIN] ?? "";
    return { text, defaultValue: text };
  });

  const tone = tones[priorityTones[task.priority]];
  const color = colors[tone.foreground];
  return (
    <Animated.View aria-hidden style={[styles.preview, positionStyle]}>
      <Animated.View
        entering={FadeIn.duration(SNAP_TIMING.duration)}
        style={[styles.block, { borderColor: color, backgroundColor: colors[tone.container] }]}
      >
        <View style={styles.titleArea}>
          <BlockText variant="callout">{task.title}</BlockText>
        </View>
      </Animated.View>
      <AnimatedTextInput
        testID="drag-time"
        readOnly
        tabIndex={-1}
        defaultValue={initialLabel}
        animatedProps={labelProps}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[styles.time, { width: 2 * gutterWidth, backgroundColor: color }]}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { position: "absolute", top: 0, left: 4, right: -4, pointerEvents: "none" },
  block: {
    flex: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radius.block,
    borderWidth: 1,
    borderLeftWidth: sizes.stripe,
    boxShadow: shadows.floating,
  },
  titleArea: { flex: 1, maxHeight: sizes.touchTarget, justifyContent: "center" },
  // Above the block, where the finger does not cover it.
  time: {
    position: "absolute",
    top: -30,
    left: 0,
    height: 26,
    padding: 0,
    borderRadius: radius.full,
    color: colors.onPrimary,
    fontFamily: typography.label.fontFamily,
    fontSize: typography.label.fontSize,
    fontVariant: ["tabular-nums"],
    textAlign: "center",
  },
}));
