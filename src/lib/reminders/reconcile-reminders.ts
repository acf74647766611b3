import {
  getExpectedReminders,
  getTaskReminder,
  type EarlyReminder,
  type Reminder,
} from "@/domain/reminders/get-expected-reminders";
import type { Runtime } from "@/lib/runtime/runtime";

import {
  getNotificationId,
  getNotificationIdPrefix,
  getNotificationTaskId,
} from "./notification-id";

function selectEarlyReminders(reminders: Reminder[]): EarlyReminder[] {
  return reminders.flatMap(({ taskId, scheduledStart, fireAt }) =>
    scheduledStart !== null && fireAt < new Date(scheduledStart)
      ? { taskId, scheduledStart, fireAt: fireAt.toISOString() }
      : [],
  );
}

/** Resolves with whether the system accepted every reminder. */
async function applyExpectedReminders({ services, tasks, reminders }: Runtime): Promise<boolean> {
  const { notifications } = services;
  const listedIds = new Set(await notifications.listIds());
  const settings = reminders.settings.getSnapshot();
  const isEnabled = settings.isEnabled && (await notifications.getPermission()) === "granted";
  const now = services.getNow();
  const locale = services.getDeviceLocale();
  const baseOptions = { ...settings, isEnabled, deliveredReminders: [] };

  // After a failed write, `earlyReminders` can hold a reminder that a later one has replaced.
  const isReplaced = ({ taskId, scheduledStart }: EarlyReminder): boolean => {
    const task = tasks.getTask(taskId);
    const reminder = task ? getTaskReminder(task, baseOptions, now) : null;
    return (
      reminder?.scheduledStart === scheduledStart &&
      listedIds.has(getNotificationId(reminder, locale))
    );
  };
  const deliveredReminders = settings.earlyReminders.filter(
    (reminder) => new Date(reminder.fireAt) <= now && !isReplaced(reminder),
  );
  const options = { ...baseOptions, deliveredReminders };
  const expectedById = new Map(
    getExpectedReminders(tasks.getSnapshot(), options, now).map((reminder) => [
      getNotificationId(reminder, locale),
      reminder,
    ]),
  );

  // Such a notification is on display, or Android is delivering it late.
  const isElapsedAndCurrent = (id: string): boolean => {
    const task = tasks.getTask(getNotificationTaskId(id));
    const reminder = task ? getTaskReminder(task, options, now) : null;
    return (
      reminder !== null &&
      reminder.fireAt <= now &&
      id.startsWith(getNotificationIdPrefix(reminder))
    );
  };

  for (const id of listedIds) {
    if (expectedById.has(id) || isElapsedAndCurrent(id)) continue;
    await notifications.remove(id);
    reminders.scheduledIds.delete(id);
  }
  // iOS refuses a fireAt that has passed since `now`, which must not block the later reminders.
  let isComplete = true;
  for (const [id, reminder] of expectedById) {
    if (listedIds.has(id) && reminders.scheduledIds.has(id)) continue;
    try {
      await notifications.schedule(id, reminder);
      reminders.scheduledIds.add(id);
    } catch {
      isComplete = false;
    }
  }

  // isElapsedAndCurrent needs a delivered reminder for as long as its notification is listed.
  const listedTaskIds = new Set([...listedIds].map(getNotificationTaskId));
  const acceptedReminders = [...expectedById].flatMap(([id, reminder]) =>
    listedIds.has(id) || reminders.scheduledIds.has(id) ? reminder : [],
  );
  const earlyReminders = [
    ...deliveredReminders.filter(
      ({ taskId, scheduledStart }) => new Date(scheduledStart) > now || listedTaskIds.has(taskId),
    ),
    ...selectEarlyReminders(acceptedReminders),
  ];
  await reminders.settings.update((current) => ({ ...current, earlyReminders }));
  return isComplete;
}

/**
 * Makes the system's notifications match the tasks. It never rejects: a failure is recorded in
 * `hasFailed`, and the next call tries again.
 */
export function reconcileReminders(runtime: Runtime): Promise<void> {
  const { queue, hasFailed } = runtime.reminders;
  return queue
    .run(() => applyExpectedReminders(runtime))
    .then(
      (isComplete) => hasFailed.set(!isComplete),
      () => hasFailed.set(true),
    );
}
