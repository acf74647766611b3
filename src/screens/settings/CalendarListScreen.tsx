import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { CalendarLoadingIndicator } from "@/components/CalendarGate";
import { EmptyState } from "@/components/EmptyState";
import { Section } from "@/components/Section";
import { StackScreen } from "@/components/StackScreen";
import { SwitchRow } from "@/components/SwitchRow";
import {
  selectCalendars,
  toggleCalendarId,
  type DeviceCalendar,
} from "@/domain/calendar/calendar-event";
import { showMessage } from "@/hooks/message-store";
import { useCalendarList } from "@/hooks/use-calendar-list";
import { useCalendarRemedies } from "@/hooks/use-calendar-remedies";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

function CalendarSwitches({ calendars }: { calendars: DeviceCalendar[] }): ReactNode {
  const { t } = useTranslation();
  const { calendarIds } = useSettings();
  const updateSettings = useUpdateSettings();
  const selectedCalendars = selectCalendars(calendars, calendarIds);
  const accountNames = [...new Set(calendars.map(({ accountName }) => accountName))];

  const toggleCalendar = (id: string): void => {
    const nextIds = toggleCalendarId(calendars, calendarIds, id);
    if (nextIds === null) showMessage({ text: t("calendar.keepOne") });
    else void updateSettings({ calendarIds: nextIds });
  };

  return accountNames.map((accountName) => (
    <Section
      key={accountName}
      title={accountName || undefined}
      footer={accountName === accountNames.at(-1) ? t("calendar.listFooter") : undefined}
    >
      {calendars
        .filter((calendar) => calendar.accountName === accountName)
        .map((calendar) => (
          <SwitchRow
            key={calendar.id}
            icon="calendar-clear-outline"
            label={calendar.title || t("calendar.untitledCalendar")}
            isOn={selectedCalendars.includes(calendar)}
            onChange={() => toggleCalendar(calendar.id)}
          />
        ))}
    </Section>
  ));
}

export function CalendarListScreen(): ReactNode {
  const { t } = useTranslation();
  const { list, refresh } = useCalendarList();
  const remedies = useCalendarRemedies(refresh);
  const hints: Partial<Record<string, string>> = {
    denied: t("calendar.allowInSettings"),
    empty: t("calendar.addAccount"),
  };

  return (
    <StackScreen title={t("calendar.calendars")}>
      {list === null && <CalendarLoadingIndicator />}
      {list && !list.error && <CalendarSwitches calendars={list.calendars} />}
      {list?.error && (
        <EmptyState
          icon="calendar-outline"
          title={t(`calendar.error.${list.error}`)}
          message={hints[list.error]}
        >
          <Button {...remedies[list.error === "empty" ? "failed" : list.error]} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
