import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { SwitchRow } from "@/components/SwitchRow";
import { selectCalendars, type DeviceCalendar } from "@/domain/calendar/calendar-event";
import { useCalendarList } from "@/hooks/use-calendar-list";
import { useServices } from "@/hooks/use-runtime";
import { useSettings, useUpdateSettings } from "@/hooks/use-settings";

function CalendarChoiceRow(): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const { calendarIds } = useSettings();
  const { list } = useCalendarList();

  if (list?.error === "denied") {
    return (
      <ListRow
        icon="warning-outline"
        iconColor="priorityHigh"
        label={t("common.openSettings")}
        detail={t("calendar.error.denied")}
        isLink
        onPress={() => void openSystemSettings()}
      />
    );
  }

  const describeSelection = (calendars: DeviceCalendar[]): string => {
    const selected = selectCalendars(calendars, calendarIds).length;
    const total = calendars.length;
    return selected === total
      ? t("calendar.all")
      : t("calendar.selectedCount", { selected, total });
  };
  return (
    <ListRow
      icon="albums-outline"
      label={t("calendar.calendars")}
      value={list && !list.error ? describeSelection(list.calendars) : undefined}
      detail={list?.error && t(`calendar.error.${list.error}`)}
      isLink
      onPress={() => router.navigate("/calendars")}
    />
  );
}

export function CalendarSection(): ReactNode {
  const { t } = useTranslation();
  const { calendarReader, showDialog, openSystemSettings } = useServices();
  const { calendarEnabled } = useSettings();
  const updateSettings = useUpdateSettings();

  const enableCalendar = async (): Promise<void> => {
    const isPermitted = await calendarReader.requestPermission().catch(() => false);
    if (isPermitted) {
      await updateSettings({ calendarEnabled: true });
      return;
    }
    const shouldOpenSettings = await showDialog({
      title: t("calendar.error.denied"),
      message: t("calendar.allowInSettings"),
      buttons: [
        { label: t("common.cancel"), value: false, style: "cancel" },
        { label: t("common.openSettings"), value: true },
      ],
    });
    // Stored first: iOS ends the app when one of its permissions changes.
    if (shouldOpenSettings && (await updateSettings({ calendarEnabled: true }))) {
      await openSystemSettings();
    }
  };

  return (
    <Section title={t("calendar.title")} footer={t("calendar.footer")}>
      <SwitchRow
        icon="calendar-outline"
        label={t("calendar.access")}
        isOn={calendarEnabled}
        onChange={(isOn) =>
          void (isOn ? enableCalendar() : updateSettings({ calendarEnabled: false }))
        }
      />
      {calendarEnabled && <CalendarChoiceRow />}
    </Section>
  );
}
