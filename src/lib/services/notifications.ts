import type { Reminder } from "@/domain/reminders/get-expected-reminders";

export type NotificationPermission = "granted" | "denied" | "undetermined";

export type NotificationAction = "open" | "complete" | "snooze";

export type NotificationResponse = { notificationId: string; action: NotificationAction };

/** Local notifications. The app never asks for a push token. */
export type Notifications = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** The ids of the notifications that are waiting, and of those that are on display. */
  listIds(): Promise<string[]>;
  /** Replaces a waiting notification with the same id. */
  schedule(notificationId: string, reminder: Reminder): Promise<void>;
  /** Removes the notification, whether it is waiting or on display. */
  remove(notificationId: string): Promise<void>;
  /** Call once, while the bundle loads: the system may have started the app for a response. */
  setResponseHandler(handleResponse: (response: NotificationResponse) => Promise<void>): void;
  /** Null where the system delivers on time without a further permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
};
