import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_DURATION_MIN, MIN_DURATION_MIN } from "@/domain/task/task";
import { useFormatters } from "@/hooks/use-locale";
import { spacing } from "@/theme";

import { Chip, ChipGroup } from "../Chip";
import { ListRow } from "../ListRow";
import { Stepper } from "../Stepper";

const PRESET_DURATIONS_MIN = [15, 30, 45, 60, 120];

// Longer durations move in quarter hours, so that eight hours is not ninety presses away.
const getStepMin = (durationMin: number): number => (durationMin < 120 ? 5 : 15);

type DurationRowProps = { durationMin: number; onChange: (durationMin: number) => void };

export function DurationRow({ durationMin, onChange }: DurationRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [hasChosenOther, setHasChosenOther] = useState(false);
  const isOther = hasChosenOther || !PRESET_DURATIONS_MIN.includes(durationMin);

  return (
    <View>
      <ListRow
        icon="timer-outline"
        label={t("task.form.duration")}
        value={formatDuration(durationMin)}
      />
      <View style={styles.controls}>
        <ChipGroup>
          {PRESET_DURATIONS_MIN.map((presetMin) => (
            <Chip
              key={presetMin}
              label={presetMin < 60 ? String(presetMin) : formatDuration(presetMin)}
              accessibilityLabel={formatDuration(presetMin)}
              isSelected={!isOther && presetMin === durationMin}
              onPress={() => {
                setHasChosenOther(false);
                onChange(presetMin);
              }}
              style={styles.chip}
            />
          ))}
          <Chip
            label={t("task.form.otherDuration")}
            isSelected={isOther}
            onPress={() => setHasChosenOther(true)}
            style={styles.chip}
          />
        </ChipGroup>
        {isOther && (
          <Stepper
            label={t("task.form.duration")}
            value={durationMin}
            valueText={formatDuration(durationMin)}
            minValue={MIN_DURATION_MIN}
            maxValue={MAX_DURATION_MIN}
            step={getStepMin(durationMin)}
            onChange={(value) => {
              setHasChosenOther(true);
              onChange(value);
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.sm,
  },
  chip: { flexGrow: 1 },
});
