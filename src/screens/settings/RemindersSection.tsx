import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Card } from "@/components/Card";
import { ListRow } from "@/components/ListRow";
import { PickerRow } from "@/components/PickerRow";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { SwitchRow } from "@/components/SwitchRow";
import { toClockTime, toInstant } from "@/domain/time/local-date";
import { useForegroundEffect } from "@/hooks/use-foreground-effect";
import { useFormatters } from "@/hooks/use-locale";
import { useToday } from "@/hooks/use-now";
import { useObservable } from "@/hooks/use-observable";
import { useReminderControls } from "@/hooks/use-reminders";
import { useRuntime } from "@/hooks/use-runtime";
import { reconcileReminders } from "@/lib/reminders/reconcile-reminders";

const LEAD_TIMES_MIN = [0, 5, 10, 15, 30, 60];

function LeadTimeRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { settings, updateSettings } = useReminderControls();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const formatLeadTime = (leadMin: number): string =>
    leadMin === 0
      ? t("reminders.atStart")
      : t("reminders.before", { duration: formatDuration(leadMin) });

  return (
    <>
      <ListRow
        icon="time-outline"
        label={t("reminders.blocks")}
        value={formatLeadTime(settings.leadMin)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t("reminders.blocks")} onClose={() => setIsSheetOpen(false)}>
          <Card hasDividers>
            {LEAD_TIMES_MIN.map((leadMin) => (
              <ListRow
                key={leadMin}
                label={formatLeadTime(leadMin)}
                isSelected={leadMin === settings.leadMin}
                onPress={() => {
                  setIsSheetOpen(false);
                  void updateSettings({ leadMin });
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

function ExactAlarmRow({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { scheduledIds } = useRuntime().reminders;
  // An alarm that was set before the permission stays inexact, so each is scheduled again.
  useForegroundEffect(() => scheduledIds.clear());

  return (
    <ListRow
      icon="alarm-outline"
      label={t("reminders.exact.label")}
      detail={t("reminders.exact.detail")}
      isLink
      onPress={onPress}
    />
  );
}

/** Says why reminders that are turned on will not arrive. */
function ReminderProblem(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { notifications, openSystemSettings } = runtime.services;
  const hasFailed = useObservable(runtime.reminders.hasFailed);
  const [permission, setPermission] = useState("granted");

  useEffect(() => void notifications.getPermission().then(setPermission), [notifications]);
  useForegroundEffect(() => void notifications.getPermission().then(setPermission));

  if (permission !== "granted") {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        text={t("reminders.denied")}
        action={{ label: t("common.openSettings"), onPress: () => void openSystemSettings() }}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      text={t("reminders.failed")}
      action={{ label: t("common.retry"), onPress: () => void reconcileReminders(runtime) }}
    />
  );
}

export function RemindersSection(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { openExactAlarmSettings } = useRuntime().services.notifications;
  const { settings, updateSettings, enableReminders } = useReminderControls();
  const { isEnabled } = settings;

  return (
    <>
      <Section title={t("reminders.title")} footer={t("reminders.footer")}>
        <SwitchRow
          icon="notifications-outline"
          label={t("reminders.enable")}
          isOn={isEnabled}
          onChange={(isOn) =>
            void (isOn ? enableReminders() : updateSettings({ isEnabled: false }))
          }
        />
        {isEnabled && <LeadTimeRow />}
        {isEnabled && (
          <PickerRow
            icon="sunny-outline"
            mode="time"
            label={t("reminders.dueTime")}
            value={toInstant(today, settings.dueTime)}
            onChange={(value) => void updateSettings({ dueTime: toClockTime(value) })}
          />
        )}
        {isEnabled && openExactAlarmSettings && (
          <ExactAlarmRow onPress={() => void openExactAlarmSettings()} />
        )}
      </Section>
      {isEnabled && <ReminderProblem />}
    </>
  );
}
