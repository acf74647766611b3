import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { getNextDueDate } from "@/domain/recurrence/get-next-due-date";
import { FREQUENCIES, MAX_RECURRENCE_INTERVAL, type Recurrence } from "@/domain/task/task";
import type { LocalDate } from "@/domain/time/local-date";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { formatRecurrence } from "@/i18n/format-recurrence";

import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { ListRow } from "../ListRow";
import { Sheet } from "../Sheet";
import { Stepper } from "../Stepper";

export type RepeatProps = {
  recurrence: Recurrence | null;
  /** The task's own date. Choosing a frequency starts the series there. */
  defaultAnchorDate: LocalDate;
  onChange: (recurrence: Recurrence | null) => void;
};

function IntervalCard({
  recurrence,
  defaultAnchorDate,
  onChange,
}: RepeatProps & { recurrence: Recurrence }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const nextDate = getNextDueDate(
    recurrence,
    defaultAnchorDate > today ? defaultAnchorDate : today,
  );
  const dateStyle = recurrence.frequency === "yearly" ? "withYear" : "medium";
  const dates = [nextDate, getNextDueDate(recurrence, nextDate)]
    .map((date) => formatters.formatDate(date, dateStyle))
    .join(" · ");

  return (
    <Card isPadded>
      <Stepper
        label={t("repeat.interval")}
        value={recurrence.interval}
        valueText={formatRecurrence(recurrence, t, formatters)}
        minValue={1}
        maxValue={MAX_RECURRENCE_INTERVAL}
        onChange={(interval) => onChange({ ...recurrence, interval })}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t("repeat.upcoming", { dates })}
      </AppText>
    </Card>
  );
}

/** Reports each choice at once. */
export function RepeatSheet({
  onClose,
  ...repeatProps
}: RepeatProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { recurrence, defaultAnchorDate, onChange } = repeatProps;

  return (
    <Sheet title={t("repeat.title")} subtitle={t("repeat.explanation")} onClose={onClose}>
      <Card hasDividers>
        <ListRow
          label={t("repeat.never")}
          isSelected={recurrence === null}
          onPress={() => onChange(null)}
        />
        {FREQUENCIES.map((frequency) => (
          <ListRow
            key={frequency}
            label={t(`repeat.frequency.${frequency}`)}
            isSelected={recurrence?.frequency === frequency}
            onPress={() =>
              onChange({
                anchorDate: defaultAnchorDate,
                frequency,
                interval: recurrence?.frequency === frequency ? recurrence.interval : 1,
              })
            }
          />
        ))}
      </Card>
      {recurrence && <IntervalCard {...repeatProps} recurrence={recurrence} />}
      <Button label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
