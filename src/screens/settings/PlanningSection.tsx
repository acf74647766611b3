import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { getOrderedWeekdays } from "@/domain/time/local-date";
import { useDeviceLocale, useFormatters } from "@/hooks/use-locale";
import { useSettings } from "@/hooks/use-settings";

import { MinimumGapSheet, WorkingDaysSheet, WorkingHoursSheet } from "./PlanningSheets";

export function PlanningSection(): ReactNode {
  const { t } = useTranslation();
  const { formatClockTime, formatDuration, formatWeekday } = useFormatters();
  const { firstWeekday } = useDeviceLocale();
  const { workStart, workEnd, workDays, minGapMin } = useSettings();
  const [activeSheet, setActiveSheet] = useState<"hours" | "days" | "gap" | null>(null);
  const closeSheet = (): void => setActiveSheet(null);
  const workDayNames = getOrderedWeekdays(firstWeekday)
    .filter((weekday) => workDays.includes(weekday))
    .map((weekday) => formatWeekday(weekday, "shortWeekday"));

  return (
    <>
      <Section title={t("settings.planning")}>
        <ListRow
          icon="sunny-outline"
          label={t("settings.workingHours")}
          value={`${formatClockTime(workStart)}–${formatClockTime(workEnd)}`}
          onPress={() => setActiveSheet("hours")}
        />
        <ListRow
          icon="today-outline"
          label={t("settings.workingDays")}
          value={workDayNames.length === 7 ? t("settings.everyDay") : workDayNames.join(", ")}
          onPress={() => setActiveSheet("days")}
        />
        <ListRow
          icon="pause-outline"
          label={t("settings.minimumGap")}
          value={formatDuration(minGapMin)}
          onPress={() => setActiveSheet("gap")}
        />
      </Section>
      {activeSheet === "hours" && <WorkingHoursSheet onClose={closeSheet} />}
      {activeSheet === "days" && <WorkingDaysSheet onClose={closeSheet} />}
      {activeSheet === "gap" && <MinimumGapSheet onClose={closeSheet} />}
    </>
  );
}
