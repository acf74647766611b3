import type { Reminder } from "@/domain/reminders/get-expected-reminders";
import type {
  NotificationAction,
  NotificationPermission,
  NotificationResponse,
  Notifications,
} from "@/lib/services/notifications";

export class FakeNotifications implements Notifications {
  readonly remindersById = new Map<string, Reminder>();
  permission: NotificationPermission = "undetermined";
  /** What the user answers when the system asks. */
  permissionAnswer: NotificationPermission = "granted";
  /** Makes scheduling reject. */
  isFailing = false;
  scheduleCount = 0;
  openExactAlarmSettings: Notifications["openExactAlarmSettings"] = null;
  private handleResponse?: (response: NotificationResponse) => Promise<void>;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === "undetermined") this.permission = this.permissionAnswer;
    return this.permission;
  }

  async listIds(): Promise<string[]> {
    return [...this.remindersById.keys()];
  }

  async schedule(notificationId: string, reminder: Reminder): Promise<void> {
    if (this.isFailing) throw new Error(`cannot schedule notification "${notificationId}"`);
    this.scheduleCount += 1;
    this.remindersById.set(notificationId, reminder);
  }

  async remove(notificationId: string): Promise<void> {
    this.remindersById.delete(notificationId);
  }

  setResponseHandler(handleResponse: (response: NotificationResponse) => Promise<void>): void {
    this.handleResponse = handleResponse;
  }

  listReminders(): Reminder[] {
    return [...this.remindersById.values()];
  }

  /** Presses `action` on the notification with `title`. */
  async respond(title: string, action: NotificationAction): Promise<void> {
    const entry = [...this.remindersById].find(([, reminder]) => reminder.title === title);
    if (!entry) throw new Error(`no notification has the title "${title}"`);
    await this.handleResponse?.({ notificationId: entry[0], action });
  }
}
