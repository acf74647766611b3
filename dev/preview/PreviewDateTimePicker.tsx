import { toClockTime, toInstant, toLocalDate } from "@/domain/time/local-date";
import { useColors } from "@/hooks/use-theme";
import type { DateTimePickerProps } from "@/lib/services/date-time-picker";
import { fonts, radius, sizes, spacing } from "@/theme";
import type { ReactNode } from "react";

import { PreviewMonthCalendar } from "./PreviewMonthCalendar";

/** Replaces the system picker, which renders nothing in a browser. */
export function PreviewDateTimePicker({
  mode,
  label,
  value,
  onChange,
}: DateTimePickerProps): ReactNode {
  const colors = useColors();
  const date = toLocalDate(value);
  const time = toClockTime(value);

  if (mode === "date") {
    return <PreviewMonthCalendar date={date} onChange={(day) => onChange(toInstant(day, time))} />;
  }
  return (
    <input
      aria-label={label}
      type={mode === "time" ? "time" : "date"}
      value={mode === "time" ? time : date}
      onChange={({ target }) => {
        if (target.value === "") return;
        onChange(mode === "time" ? toInstant(date, target.value) : toInstant(target.value, time));
      }}
      style={{
        height: sizes.touchTarget - spacing.sm,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radius.block,
        background: colors.primaryContainer,
        color: colors.primary,
        colorScheme: "light dark",
        font: `15px ${fonts.semibold}`,
      }}
    />
  );
}
