import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { Easing, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import type { Task } from "@/domain/task/task";
import { createThemedStyles } from "@/hooks/use-theme";
import { motion, radius, sizes, spacing } from "@/theme";

import { UnscheduledHeading } from "./UnscheduledHeading";
import { UnscheduledList } from "./UnscheduledList";

/** One card and the top edge of the next. */
const COLLAPSED_LIST_HEIGHT = 82;
const EXPANDED_HEIGHT_FRACTION = 0.3;

/** In a window lower than this for each unit of text scale, the collapsed tray is only a heading. */
const MIN_HEIGHT_FOR_CARD = 660;

/** The unscheduled list below the timeline. A tap or a swipe on its heading expands it. */
export function UnscheduledTray({ tasks }: { tasks: readonly Task[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);

  const collapsedHeight =
    height / fontScale >= MIN_HEIGHT_FOR_CARD ? COLLAPSED_LIST_HEIGHT * fontScale : 0;
  const maxHeight = isExpanded ? height * EXPANDED_HEIGHT_FRACTION : collapsedHeight;
  const expandedMinHeight = sizes.touchTarget + COLLAPSED_LIST_HEIGHT * fontScale;
  const heightStyle = useAnimatedStyle(() => ({
    maxHeight: withTiming(maxHeight, {
      duration: isExpanded ? motion.enterMs : motion.exitMs,
      easing: Easing.out(Easing.cubic),
    }),
  }));
  const swipe = Gesture.Pan()
    .activeOffsetY([-10, 10])
    .onEnd(({ translationY }) => {
      scheduleOnRN(setIsExpanded, translationY < 0);
    });

  return (
    <View style={[styles.tray, isExpanded && { minHeight: expandedMinHeight }]}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          <Touchable
            label={`${t("timeline.unscheduled")}, ${t("timeline.taskCount", { count: tasks.length })}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.heading}
          >
            <UnscheduledHeading taskCount={tasks.length} />
            <Icon
              name={isExpanded ? "chevron-down" : "chevron-up"}
              size={17}
              color="textSecondary"
            />
          </Touchable>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
      <Animated.View style={[styles.list, heightStyle]}>
        {maxHeight > 0 && <UnscheduledList tasks={tasks} />}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Where height is short, the tray shrinks to its minimum before the header does.
  tray: {
    flexShrink: 1000,
    minHeight: sizes.touchTarget,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: sizes.touchTarget,
    paddingTop: 6,
    paddingHorizontal: spacing.lg,
  },
  handle: {
    position: "absolute",
    top: 6,
    alignSelf: "center",
    width: 36,
    height: 5,
    borderRadius: radius.full,
    backgroundColor: colors.border,
    pointerEvents: "none",
  },
  list: { flexShrink: 1, overflow: "hidden" },
}));
