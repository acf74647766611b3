import { createElement, type ReactNode } from "react";

import type { DateTimePickerProps } from "@/lib/services/date-time-picker";

/** A host element that a test drives with `pickDateTime`. */
export function FakeDateTimePicker({ label, value, onChange }: DateTimePickerProps): ReactNode {
  return createElement("DateTimePicker", { accessibilityLabel: label, value, onChange });
}
