import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";

import { motion } from "@/theme";

type CollapsingRowProps = { isCollapsed: boolean; children: ReactNode };

/** When `isCollapsed` turns on, the row stays for a moment, then fades and gives up its height. */
export function CollapsingRow({ isCollapsed, children }: CollapsingRowProps): ReactNode {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);

  useEffect(() => {
    const collapse = withTiming(1, { duration: motion.exitMs });
    progress.set(isCollapsed ? withDelay(motion.completionPauseMs, collapse) : 0);
  }, [isCollapsed, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -height.get() * progress.get(),
  }));

  return (
    <Animated.View style={animatedStyle}>
      <View onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}>{children}</View>
    </Animated.View>
  );
}
