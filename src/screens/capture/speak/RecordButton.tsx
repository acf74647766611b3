import dayjs from "dayjs";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { createThemedStyles, useColors } from "@/hooks/use-theme";
import { RECORDING_LIMIT_MS } from "@/lib/speech/recording";
import { radius, spacing } from "@/theme";

const RING_SIZE = 96;
const RING_WIDTH = 4;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const DISC_SIZE = 72;
const TICK_INTERVAL_MS = 250;

function formatElapsedTime(durationMs: number): string {
  return dayjs().startOf("day").add(durationMs, "ms").format("m:ss");
}

function useElapsedMs(isRunning: boolean): number {
  const [elapsedMs, setElapsedMs] = useState(0);
  useEffect(() => {
    if (!isRunning) return;
    const startTime = performance.now();
    const interval = setInterval(
      () => setElapsedMs(Math.min(performance.now() - startTime, RECORDING_LIMIT_MS)),
      TICK_INTERVAL_MS,
    );
    return () => {
      clearInterval(interval);
      setElapsedMs(0);
    };
  }, [isRunning]);
  return elapsedMs;
}

type RecordButtonProps = {
  isRecording: boolean;
  isDisabled: boolean;
  /** Shown below the button while it is not recording. */
  hint: string;
  onPress: () => void;
};

/** The microphone disc. While it records, its ring fills up to the time limit. */
export function RecordButton({
  isRecording,
  isDisabled,
  hint,
  onPress,
}: RecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const elapsedMs = useElapsedMs(isRecording);
  const center = RING_SIZE / 2;
  const ring = { cx: center, cy: center, r: RING_RADIUS, fill: "none", strokeWidth: RING_WIDTH };

  return (
    <View style={styles.container}>
      <Touchable
        label={isRecording ? t("voice.stop") : t("voice.record")}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={styles.target}
      >
        <View aria-hidden style={styles.ring}>
          <Svg width={RING_SIZE} height={RING_SIZE}>
            <Circle {...ring} stroke={colors.primaryContainer} />
            <Circle
              {...ring}
              stroke={colors.primary}
              strokeDasharray={RING_LENGTH}
              strokeDashoffset={RING_LENGTH * (1 - elapsedMs / RECORDING_LIMIT_MS)}
            />
          </Svg>
        </View>
        <View style={styles.disc}>
          <Icon
            name={isRecording ? "stop" : "mic"}
            size={isRecording ? 26 : 32}
            color="onPrimary"
          />
        </View>
      </Touchable>
      <AppText variant="caption" color="textSecondary" isCentered isTabular={isRecording}>
        {isRecording
          ? t("voice.elapsed", {
              elapsed: formatElapsedTime(elapsedMs),
              limit: formatElapsedTime(RECORDING_LIMIT_MS),
            })
          : hint}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: "center", gap: spacing.sm },
  target: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  // A circle's stroke starts at three o'clock.
  ring: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
}));
