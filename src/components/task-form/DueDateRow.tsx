import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { LocalDate } from "@/domain/time/local-date";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";

import { DateSheet } from "../DateSheet";
import { ListRow } from "../ListRow";

type DueDateRowProps = { dueDate: LocalDate | null; onChange: (dueDate: LocalDate | null) => void };

export function DueDateRow({ dueDate, onChange }: DueDateRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t("task.form.dueDate");
  const openSheet = (): void => setIsSheetOpen(true);
  const dateText = dueDate === null ? null : formatRelativeDate(dueDate, today);

  return (
    <>
      <ListRow
        icon="calendar-outline"
        label={label}
        value={dateText ?? t("task.form.noDueDate")}
        valueTone={dueDate === null ? undefined : dueDate < today ? "error" : "primary"}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <DateSheet
          title={label}
          date={dueDate}
          onChange={onChange}
          onClear={() => onChange(null)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
