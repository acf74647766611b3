import { z } from "zod";

import type { KeyValueStore } from "@/lib/services/key-value-store";
import { loadStoredValue, type StoredValue } from "@/lib/storage/stored-value";

const clockTimeSchema = z.iso.time({ precision: -1 });

// Every field has a default, so a record with a missing or invalid field keeps its other fields.
export const settingsSchema = z.object({
  calendarEnabled: z.boolean().default(false),
  /** Empty reads every calendar. */
  calendarIds: z.array(z.string()).default([]),
  isCalendarHintDismissed: z.boolean().default(false),
  workStart: clockTimeSchema.default("09:00"),
  workEnd: clockTimeSchema.default("18:00"),
  /** 0 is Sunday. */
  workDays: z.array(z.int().min(0).max(6)).min(1).default([0, 1, 2, 3, 4, 5, 6]),
  minGapMin: z.int().min(0).default(5),
  /** The recognition language for speech and scans. Null follows the device. */
  locale: z.string().nullable().default(null),
  removePhrasesFromTitle: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function loadSettings(storage: KeyValueStore): Promise<StoredValue<Settings>> {
  return loadStoredValue(storage, {
    key: "settings",
    schema: settingsSchema,
    defaultValue: DEFAULT_SETTINGS,
  });
}
