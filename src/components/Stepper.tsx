import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme";

import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { LiveRegion } from "./LiveRegion";

type StepperProps = {
  label: string;
  value: number;
  valueText: string;
  minValue: number;
  maxValue: number;
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  value,
  valueText,
  minValue,
  maxValue,
  step = 1,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t("common.decrease", { label })}
        isDisabled={value <= minValue}
        onPress={() => onChange(Math.max(minValue, (Math.ceil(value / step) - 1) * step))}
      />
      <LiveRegion text={valueText} style={styles.value}>
        <AppText variant="bodyStrong" isCentered isTabular>
          {valueText}
        </AppText>
      </LiveRegion>
      <IconButton
        icon="add"
        label={t("common.increase", { label })}
        isDisabled={value >= maxValue}
        onPress={() => onChange(Math.min(maxValue, (Math.floor(value / step) + 1) * step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  value: { flex: 1 },
});
