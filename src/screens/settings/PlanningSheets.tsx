import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { PickerRow } from "@/components/PickerRow";
import { Sheet } from "@/components/Sheet";
import { Stepper } from "@/components/Stepper";
import { SwitchRow } from "@/components/SwitchRow";
import { getOrderedWeekdays, toClockTime, toInstant } from "@/domain/time/local-date";
import { useDeviceLocale, useFormatters } from "@/hooks/use-locale";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";
import type { Settings } from "@/lib/settings/settings";

const MAX_GAP_MIN = 60;

// The picker needs a date. On this one no time zone changes its clocks, so every time exists.
const PICKER_DATE = "2025-06-11";

type PlanningSheetProps = { onClose: () => void };

type SettingsSheetProps = PlanningSheetProps & {
  title: string;
  subtitle: string;
  changes: Partial<Settings>;
  children: ReactNode;
};

/** Saves `changes` however the sheet is closed. */
function SettingsSheet({ changes, onClose, children, ...texts }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const saveAndClose = (): void => {
    void updateSettings(changes);
    onClose();
  };
  return (
    <Sheet {...texts} onClose={saveAndClose}>
      {children}
      <Button label={t("common.done")} onPress={saveAndClose} />
    </Sheet>
  );
}

export function WorkingHoursSheet({ onClose }: PlanningSheetProps): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const [workStart, setWorkStart] = useState(settings.workStart);
  const [workEnd, setWorkEnd] = useState(settings.workEnd);
  return (
    <SettingsSheet
      title={t("settings.workingHours")}
      subtitle={t("settings.workingHoursHint")}
      changes={{ workStart, workEnd }}
      onClose={onClose}
    >
      <Card hasDividers>
        <PickerRow
          mode="time"
          icon="sunny-outline"
          label={t("settings.start")}
          value={toInstant(PICKER_DATE, workStart)}
          onChange={(value) => setWorkStart(toClockTime(value))}
        />
        <PickerRow
          mode="time"
          icon="moon-outline"
          label={t("settings.end")}
          value={toInstant(PICKER_DATE, workEnd)}
          onChange={(value) => setWorkEnd(toClockTime(value))}
        />
      </Card>
      {workEnd <= workStart && (
        <Banner tone="info" icon="moon-outline" text={t("settings.endsNextDay")} />
      )}
    </SettingsSheet>
  );
}

export function WorkingDaysSheet({ onClose }: PlanningSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const { firstWeekday } = useDeviceLocale();
  const [workDays, setWorkDays] = useState(useSettings().workDays);

  const setWorkDay = (weekday: number, isOn: boolean): void => {
    const otherDays = workDays.filter((day) => day !== weekday);
    if (otherDays.length > 0) setWorkDays(isOn ? [...otherDays, weekday].sort() : otherDays);
  };

  return (
    <SettingsSheet
      title={t("settings.workingDays")}
      subtitle={t("settings.workingDaysHint")}
      changes={{ workDays }}
      onClose={onClose}
    >
      <Card hasDividers>
        {getOrderedWeekdays(firstWeekday).map((weekday) => (
          <SwitchRow
            key={weekday}
            label={formatWeekday(weekday, "weekday")}
            isOn={workDays.includes(weekday)}
            onChange={(isOn) => setWorkDay(weekday, isOn)}
          />
        ))}
      </Card>
    </SettingsSheet>
  );
}

export function MinimumGapSheet({ onClose }: PlanningSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [minGapMin, setMinGapMin] = useState(useSettings().minGapMin);
  return (
    <SettingsSheet
      title={t("settings.minimumGap")}
      subtitle={t("settings.minimumGapHint")}
      changes={{ minGapMin }}
      onClose={onClose}
    >
      <Card isPadded>
        <Stepper
          label={t("settings.minimumGap")}
          value={minGapMin}
          valueText={formatDuration(minGapMin)}
          minValue={0}
          maxValue={MAX_GAP_MIN}
          step={5}
          onChange={setMinGapMin}
        />
      </Card>
    </SettingsSheet>
  );
}
