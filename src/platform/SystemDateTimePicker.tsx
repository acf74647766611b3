import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { toLocalDate } from "@/domain/time/local-date";
import { useDeviceLocale, useFormatters } from "@/hooks/use-locale";
import { useColors } from "@/hooks/use-theme";
import type { DateTimePickerProps } from "@/lib/services/date-time-picker";

function IosPicker({ mode, label, value, onChange }: DateTimePickerProps): ReactNode {
  const colors = useColors();
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode === "time" ? "time" : "date"}
      display={mode === "date" ? "inline" : "compact"}
      accentColor={colors.primary}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

/** Android's pickers are dialogs, so this is a button that opens one. */
function AndroidPicker({ mode, label, value, onChange }: DateTimePickerProps): ReactNode {
  const { formatDate, formatTime } = useFormatters();
  const { uses24HourClock } = useDeviceLocale();
  const valueText =
    mode === "time"
      ? formatTime(value)
      : formatDate(toLocalDate(value), mode === "date" ? "long" : "medium");

  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode: mode === "time" ? "time" : "date",
      is24Hour: uses24HourClock,
      value,
      onValueChange: (_event, date) => onChange(date),
    });

  const handleMount = useEffectEvent(() => {
    if (mode === "date") openDialog();
  });
  useEffect(() => handleMount(), []);

  return (
    <Button
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      variant="secondary"
      isCompact={mode !== "date"}
      onPress={openDialog}
    />
  );
}

export const SystemDateTimePicker = Platform.OS === "android" ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({ picker: { alignSelf: "center" } });
