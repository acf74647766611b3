import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";

import { createThemedStyles } from "@/hooks/use-theme";
import { radius } from "@/theme";

const HISTORY_LENGTH = 11;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 48;
const BAR_ANIMATION_MS = 100;
const BAR_OFFSETS = Array.from(
  { length: 2 * HISTORY_LENGTH - 1 },
  (_, barIndex) => barIndex - HISTORY_LENGTH + 1,
);

/** The latest input levels, newest first. Adding one causes no React render. */
export function useLevelHistory(): [SharedValue<number[]>, (level: number) => void] {
  const levels = useSharedValue<number[]>([]);
  return [levels, (level) => levels.set([level, ...levels.get()].slice(0, HISTORY_LENGTH))];
}

type LevelMeterProps = { levels: SharedValue<number[]> };

/** Each level enters at the centre and fades towards both edges. */
export function LevelMeter({ levels }: LevelMeterProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.meter}>
      {BAR_OFFSETS.map((offset) => (
        <LevelBar key={offset} levels={levels} historyIndex={Math.abs(offset)} />
      ))}
    </View>
  );
}

function LevelBar({ levels, historyIndex }: LevelMeterProps & { historyIndex: number }): ReactNode {
  const styles = useStyles();
  const heightStyle = useAnimatedStyle(() => {
    const level = (levels.get()[historyIndex] ?? 0) * (1 - historyIndex / HISTORY_LENGTH);
    const height = MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
    return { height: withTiming(height, { duration: BAR_ANIMATION_MS }) };
  });
  return <Animated.View style={[styles.bar, heightStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  meter: { flexDirection: "row", alignItems: "center", gap: 4, height: MAX_BAR_HEIGHT },
  bar: { width: 4, borderRadius: radius.full, backgroundColor: colors.primary },
}));
