import { z } from "zod";

export const MAX_TITLE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 5000;
export const MIN_DURATION_MIN = 5;
export const MAX_DURATION_MIN = 480;
export const DEFAULT_DURATION_MIN = 30;
export const MAX_RECURRENCE_INTERVAL = 99;

export const PRIORITIES = ["low", "medium", "high"] as const;
export const FREQUENCIES = ["daily", "weekdays", "weekly", "monthly", "yearly"] as const;

/** UTC with three decimals, so that instants compare and sort as strings. */
export const instantSchema = z.iso.datetime({ precision: 3 });

const recurrenceSchema = z.object({
  anchorDate: z.iso.date(),
  frequency: z.enum(FREQUENCIES),
  interval: z.int().min(1).max(MAX_RECURRENCE_INTERVAL),
});

/** The fields that a user can change. Each has its own timestamp and syncs on its own. */
export const taskFieldsSchema = z.object({
  title: z.string().min(1).max(MAX_TITLE_LENGTH),
  notes: z.string().max(MAX_NOTES_LENGTH),
  priority: z.enum(PRIORITIES),
  dueDate: z.iso.date().nullable(),
  durationMin: z.int().min(MIN_DURATION_MIN).max(MAX_DURATION_MIN),
  scheduledStart: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  deletedAt: instantSchema.nullable(),
  recurrence: recurrenceSchema.nullable(),
});

const fieldNameSchema = taskFieldsSchema.keyof();
export const TASK_FIELD_NAMES = fieldNameSchema.options;

/** The part of a task that is the same on every device. */
export const sharedTaskSchema = taskFieldsSchema.extend({
  id: z.uuid(),
  source: z.enum(["typed", "voice", "scan", "assistant"]),
  createdAt: instantSchema,
  updatedAt: instantSchema,
  deviceId: z.string(),
  fieldUpdatedAt: z.record(fieldNameSchema, instantSchema),
});

/** A task as stored. Its status and scheduled end are computed; see task-status.ts. */
export const taskSchema = sharedTaskSchema.extend({
  syncState: z.enum(["pending", "synced", "conflict"]),
  /** Fields edited on this device that the server has not confirmed. */
  pendingFields: z.array(fieldNameSchema),
  /** This device's text that lost to a later edit, until the user restores or discards it. */
  conflictText: taskFieldsSchema.pick({ title: true, notes: true }).partial().optional(),
  /** The server's reason for refusing the task. Sync skips the task until it is edited. */
  rejectionMessage: z.string().optional(),
  /** The user brought the task back on this device, so a purge on the server must not remove it. */
  isRestored: z.boolean().optional(),
  /** A hash of the CSV row that this device imported. It would confirm a guess, so it never syncs. */
  importKey: z.string().optional(),
});

export type Task = z.infer<typeof taskSchema>;
export type SharedTask = z.infer<typeof sharedTaskSchema>;
export type TaskFields = z.infer<typeof taskFieldsSchema>;
export type TaskFieldName = keyof TaskFields;
export type TaskSource = Task["source"];
export type Priority = Task["priority"];
export type Recurrence = z.infer<typeof recurrenceSchema>;
export type GetTask = (id: string) => Task | undefined;
