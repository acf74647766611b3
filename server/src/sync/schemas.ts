import { z } from "zod";

export const MAX_BATCH_SIZE = 500;

// ISO 8601 has a year 0000 and PostgreSQL does not.
const hasValidYear = (value: string): boolean => !value.startsWith("0000");
const YEAR_MESSAGE = "year must be from 0001 to 9999";

// Every instant has the same width, so two instants compare correctly as strings.
const instantSchema = z.iso
  .datetime({ precision: 3, error: "must be a UTC instant such as 2027-01-31T09:30:00.000Z" })
  .refine(hasValidYear, YEAR_MESSAGE);

const dateSchema = z.iso.date().refine(hasValidYear, YEAR_MESSAGE);

// PostgreSQL returns UUIDs in lowercase, so an uppercase id would come back as a second task.
const uuidSchema = z.guid().lowercase("must be a lowercase UUID").meta({ format: "uuid" });

function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .refine(
      (text) => text.length >= minLength && text.length <= maxLength,
      `length must be from ${minLength} to ${maxLength} UTF-16 code units`,
    )
    .refine(
      (text) => text.isWellFormed() && !text.includes("\0"),
      "must not contain NUL or a lone surrogate",
    )
    .meta({ minLength, maxLength, description: "Length is counted in UTF-16 code units." });
}

const recurrenceSchema = z.strictObject({
  anchorDate: dateSchema,
  frequency: z.enum(["daily", "weekdays", "weekly", "monthly", "yearly"]),
  interval: z.int().min(1).max(99),
});

const fieldUpdatedAtSchema = z.strictObject({
  title: instantSchema,
  notes: instantSchema,
  priority: instantSchema,
  dueDate: instantSchema,
  durationMin: instantSchema,
  scheduledStart: instantSchema,
  completedAt: instantSchema,
  deletedAt: instantSchema,
  recurrence: instantSchema.optional(),
});

export const MERGED_FIELDS = fieldUpdatedAtSchema.keyof().options;

export const syncTaskSchema = z
  .strictObject({
    id: uuidSchema,
    source: z.enum(["typed", "voice", "scan", "assistant"]),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    deviceId: createTextSchema(1, 128),
    title: createTextSchema(1, 200),
    notes: createTextSchema(0, 5000),
    priority: z.enum(["low", "medium", "high"]),
    dueDate: dateSchema.nullable(),
    durationMin: z.int().min(5).max(480),
    scheduledStart: instantSchema.nullable(),
    completedAt: instantSchema.nullable(),
    deletedAt: instantSchema.nullable(),
    recurrence: recurrenceSchema.nullable().optional().meta({
      description: "When absent from a push, the stored value is kept.",
    }),
    fieldUpdatedAt: fieldUpdatedAtSchema,
  })
  .refine(
    (task) => (task.recurrence === undefined) === (task.fieldUpdatedAt.recurrence === undefined),
    { path: ["recurrence"], error: "must be sent together with fieldUpdatedAt.recurrence" },
  )
  .meta({ id: "SyncTask" });

export const pushRequestSchema = z
  .object({ epoch: uuidSchema, tasks: z.array(syncTaskSchema).max(MAX_BATCH_SIZE) })
  .meta({ id: "PushRequest" });

// Tasks are validated one by one afterwards, so that an invalid task does not block the batch.
export const pushEnvelopeSchema = pushRequestSchema.extend({
  tasks: z.array(z.unknown()).max(MAX_BATCH_SIZE),
});

const pushResultSchema = z
  .union([
    z.object({ status: z.literal("saved") }),
    z.object({ status: z.literal("merged"), task: syncTaskSchema }),
    z.object({ status: z.literal("purged") }),
    z.object({ status: z.literal("quotaExceeded") }),
    z.object({ status: z.literal("invalid"), message: z.string() }),
  ])
  .meta({ id: "PushResult" });

export const pushResponseSchema = z
  .object({ results: z.array(pushResultSchema) })
  .meta({ id: "PushResponse" });

export const pullQuerySchema = z.object({ since: instantSchema.optional() });

export const pullResponseSchema = z
  .object({
    epoch: uuidSchema,
    serverTime: instantSchema,
    tasks: z.array(syncTaskSchema),
    purgedIds: z.array(uuidSchema),
    nextSince: instantSchema,
    hasMore: z.boolean(),
  })
  .meta({ id: "PullResponse" });

export type SyncTask = z.infer<typeof syncTaskSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
