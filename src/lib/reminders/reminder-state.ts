import { z } from "zod";

import { instantSchema } from "@/domain/task/task";
import type { KeyValueStore } from "@/lib/services/key-value-store";
import { ObservableValue } from "@/lib/storage/observable-value";
import { SerialQueue } from "@/lib/storage/serial-queue";
import { loadStoredValue, type StoredValue } from "@/lib/storage/stored-value";

const reminderSettingsSchema = z.object({
  isEnabled: z.boolean().default(false),
  leadMin: z.int().min(0).default(0),
  dueTime: z.iso.time({ precision: -1 }).default("09:00"),
  /** The user has answered the offer on Today, or has used the switch in Settings. */
  hasAnsweredOffer: z.boolean().default(false),
  snoozesByTaskId: z
    .record(z.string(), z.object({ taskTime: z.string(), until: instantSchema }))
    .default({}),
  /** The system lists neither a dismissed notification nor one that was never scheduled. */
  earlyReminders: z
    .array(z.object({ taskId: z.string(), scheduledStart: instantSchema, fireAt: instantSchema }))
    .default([]),
  wasUnreadable: z.boolean().default(false),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export type ReminderState = {
  settings: StoredValue<ReminderSettings>;
  /** Reconciliations run one at a time. */
  queue: SerialQueue;
  /**
   * The notifications that this process has scheduled. Android drops an app's alarms when the app
   * is force-stopped, yet still lists them, so each process schedules them once more.
   */
  scheduledIds: Set<string>;
  /** The system refused the last reconciliation. */
  hasFailed: ObservableValue<boolean>;
  /** The task of a tapped notification, until the navigator has opened it. */
  tappedTaskId: ObservableValue<string | null>;
};

/**
 * Snooze and reconciliation write this record without a screen, before the user has seen that it was
 * reset. So the record itself stores `wasUnreadable` until `rewrite` is called.
 */
async function loadReminderSettings(
  storage: KeyValueStore,
): Promise<StoredValue<ReminderSettings>> {
  const settings = await loadStoredValue(storage, {
    key: "reminders",
    schema: reminderSettingsSchema,
    defaultValue: reminderSettingsSchema.parse({}),
    markUnreadable: (value) => ({ ...value, wasUnreadable: true }),
  });
  return {
    ...settings,
    wasUnreadable: settings.getSnapshot().wasUnreadable,
    rewrite: () => settings.update((value) => ({ ...value, wasUnreadable: false })),
  };
}

export async function loadReminderState(storage: KeyValueStore): Promise<ReminderState> {
  return {
    settings: await loadReminderSettings(storage),
    queue: new SerialQueue(),
    scheduledIds: new Set(),
    hasFailed: new ObservableValue(false),
    tappedTaskId: new ObservableValue<string | null>(null),
  };
}
