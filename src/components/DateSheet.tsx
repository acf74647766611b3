import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  addDays,
  getWeekday,
  toInstant,
  toLocalDate,
  type LocalDate,
} from "@/domain/time/local-date";
import { useToday } from "@/hooks/use-now";
import { useServices } from "@/hooks/use-runtime";

import { Button } from "./Button";
import { Chip, ChipGroup } from "./Chip";
import { Sheet } from "./Sheet";

type DateSheetProps = {
  title: string;
  date: LocalDate | null;
  onChange: (date: LocalDate) => void;
  /** Offers "No due date". */
  onClear?: () => void;
  onClose: () => void;
};

/** Reports each choice at once, and stays open until a shortcut or Done is pressed. */
export function DateSheet({ title, date, onChange, onClear, onClose }: DateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const today = useToday();
  const shortcuts = [
    { label: t("common.today"), date: today },
    { label: t("common.tomorrow"), date: addDays(today, 1) },
    { label: t("common.nextWeek"), date: addDays(today, (8 - getWeekday(today)) % 7 || 7) },
  ];

  const confirmDate = (confirmedDate: LocalDate): void => {
    onChange(confirmedDate);
    onClose();
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <ChipGroup>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            isSelected={shortcut.date === date}
            onPress={() => confirmDate(shortcut.date)}
          />
        ))}
        {onClear && date !== null && (
          <Chip
            label={t("task.form.noDueDate")}
            icon="close"
            onPress={() => {
              onClear();
              onClose();
            }}
          />
        )}
      </ChipGroup>
      <DateTimePicker
        mode="date"
        label={t("common.date")}
        value={toInstant(date ?? today, "12:00")}
        onChange={(value) => onChange(toLocalDate(value))}
      />
      <Button label={t("common.done")} onPress={() => confirmDate(date ?? today)} />
    </Sheet>
  );
}
