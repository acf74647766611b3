import { z } from "zod";

import { allowanceCountsSchema } from "@/domain/allowance/allowance";
import { entitlementSchema } from "@/domain/billing/entitlement";
import { instantSchema, sharedTaskSchema } from "@/domain/task/task";
import { settingsSchema } from "@/lib/settings/settings";

const snapshotTaskSchema = sharedTaskSchema.pick({
  id: true,
  title: true,
  priority: true,
  dueDate: true,
  durationMin: true,
  scheduledStart: true,
  createdAt: true,
});

/** All that the widgets and the assistant know. It holds no notes and no calendar events. */
export const snapshotSchema = z.object({
  createdAt: instantSchema,
  locale: z.object({
    languageTag: z.string(),
    uses24HourClock: z.boolean(),
    firstWeekday: z.int(),
  }),
  settings: settingsSchema,
  allowance: z.object({ counts: allowanceCountsSchema, entitlement: entitlementSchema }),
  /** The tasks that are neither done nor deleted, in no given order. */
  tasks: z.array(snapshotTaskSchema),
  /** The number of tasks completed on the local date of `createdAt`. */
  doneCount: z.int().min(0),
  /** Commands that this snapshot already reflects, although they may still be in the queue. */
  appliedCommandIds: z.array(z.string()),
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type SnapshotTask = z.infer<typeof snapshotTaskSchema>;
