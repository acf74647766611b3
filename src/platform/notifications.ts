import * as ExpoNotifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import type { TFunction } from "i18next";
import { Linking, Platform } from "react-native";

import { SNOOZE_DURATION_MIN } from "@/domain/reminders/get-expected-reminders";
import { createI18n } from "@/i18n/create-i18n";
import { formatReminder } from "@/i18n/format-reminder";
import { createFormatters, type Formatters } from "@/i18n/formatters";
import type { DeviceLocale } from "@/lib/services/device-locale";
import type {
  NotificationAction,
  NotificationPermission,
  Notifications,
} from "@/lib/services/notifications";

const CHANNEL_ID = "reminders";
const CATEGORY_ID = "reminder";
const RESPONSE_TASK_NAME = "notification-response";
const FIRST_API_LEVEL_WITH_ALARM_PERMISSION = 31;

type Texts = { t: TFunction; formatters: Formatters };

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

function toAction(actionIdentifier: string): NotificationAction | null {
  if (actionIdentifier === ExpoNotifications.DEFAULT_ACTION_IDENTIFIER) return "open";
  return actionIdentifier === "complete" || actionIdentifier === "snooze" ? actionIdentifier : null;
}

async function registerChannelAndActions({ t, formatters }: Texts): Promise<void> {
  if (Platform.OS === "android") {
    await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: t("reminders.title"),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  const options = { opensAppToForeground: false };
  const duration = formatters.formatDuration(SNOOZE_DURATION_MIN);
  await ExpoNotifications.setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: "complete", buttonTitle: t("common.done"), options },
    { identifier: "snooze", buttonTitle: t("reminders.snooze", { duration }), options },
  ]);
}

const setResponseHandler: Notifications["setResponseHandler"] = (handleResponse) => {
  // Android reports a response both to the listener and to the background task.
  const resultsByResponse = new Map<string, Promise<void>>();
  const handleOnce = async (response: ExpoNotifications.NotificationResponse): Promise<void> => {
    const notificationId = response.notification.request.identifier;
    const action = toAction(response.actionIdentifier);
    if (action === null) return;
    ExpoNotifications.clearLastNotificationResponse();
    const key = `${action} ${notificationId}`;
    if (!resultsByResponse.has(key)) {
      const result = handleResponse({ notificationId, action });
      resultsByResponse.set(
        key,
        result.finally(() => resultsByResponse.delete(key)),
      );
    }
    await resultsByResponse.get(key);
  };

  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  ExpoNotifications.addNotificationResponseReceivedListener((response) => {
    void handleOnce(response);
  });
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) void handleOnce(launchResponse);

  if (Platform.OS !== "android") return;
  defineTask<ExpoNotifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
    if ("actionIdentifier" in data) await handleOnce(data);
  });
  void ExpoNotifications.registerTaskAsync(RESPONSE_TASK_NAME);
};

export function createDeviceNotifications(getDeviceLocale: () => DeviceLocale): Notifications {
  let registration: { localeJson: string; texts: Texts } | undefined;

  /** Registers the channel and the buttons in the current language, unless that is done. */
  const prepareTexts = async (): Promise<Texts> => {
    const locale = getDeviceLocale();
    const localeJson = JSON.stringify(locale);
    if (registration?.localeJson !== localeJson) {
      const { t } = createI18n(locale.languageTag);
      const texts = { t, formatters: createFormatters(locale, t) };
      await registerChannelAndActions(texts);
      registration = { localeJson, texts };
    }
    return registration.texts;
  };

  return {
    setResponseHandler,
    getPermission: async () => toPermission(await ExpoNotifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await prepareTexts();
      const ios = { allowAlert: true, allowSound: true };
      return toPermission(await ExpoNotifications.requestPermissionsAsync({ ios }));
    },

    async listIds() {
      const waiting = await ExpoNotifications.getAllScheduledNotificationsAsync();
      const presented = await ExpoNotifications.getPresentedNotificationsAsync();
      return [...waiting, ...presented.map(({ request }) => request)].map(
        ({ identifier }) => identifier,
      );
    },

    async schedule(identifier, reminder) {
      const { t, formatters } = await prepareTexts();
      await ExpoNotifications.scheduleNotificationAsync({
        identifier,
        content: {
          title: reminder.title,
          body: formatReminder(reminder, t, formatters),
          sound: true,
          categoryIdentifier: CATEGORY_ID,
        },
        trigger: {
          type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.fireAt,
          channelId: CHANNEL_ID,
        },
      });
    },

    async remove(identifier) {
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
      await ExpoNotifications.dismissNotificationAsync(identifier);
    },

    openExactAlarmSettings:
      Platform.OS === "android" && Platform.Version >= FIRST_API_LEVEL_WITH_ALARM_PERMISSION
        ? () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
        : null,
  };
}
