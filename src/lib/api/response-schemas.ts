import { z } from "zod";

import { instantSchema, sharedTaskSchema } from "@/domain/task/task";

import type { components } from "./generated-types";

export type ApiTypes = components["schemas"];

// Objects drop unknown keys, so this release keeps syncing after the server gains a field.
// `recurrence` is optional on the wire, where a task from a release without it lacks it.
const serverTaskSchema = sharedTaskSchema.extend({
  recurrence: sharedTaskSchema.shape.recurrence.default(null),
  fieldUpdatedAt: z.object({
    title: instantSchema,
    notes: instantSchema,
    priority: instantSchema,
    dueDate: instantSchema,
    durationMin: instantSchema,
    scheduledStart: instantSchema,
    completedAt: instantSchema,
    deletedAt: instantSchema,
    recurrence: instantSchema.default(new Date(0).toISOString()),
  }),
}) satisfies z.ZodType<ApiTypes["SyncTask"]>;

export const sessionResponseSchema = z.object({
  sessionToken: z.string().min(1),
  accountId: z.string().min(1),
}) satisfies z.ZodType<ApiTypes["SessionResponse"]>;

export const pullResponseSchema = z.object({
  epoch: z.string(),
  serverTime: instantSchema,
  tasks: z.array(serverTaskSchema),
  purgedIds: z.array(z.string()),
  nextSince: instantSchema,
  hasMore: z.boolean(),
}) satisfies z.ZodType<ApiTypes["PullResponse"]>;

export const pushResponseSchema = z.object({
  results: z.array(
    z.discriminatedUnion("status", [
      z.object({ status: z.literal("saved") }),
      z.object({ status: z.literal("merged"), task: serverTaskSchema }),
      z.object({ status: z.literal("purged") }),
      z.object({ status: z.literal("quotaExceeded") }),
      z.object({ status: z.literal("invalid"), message: z.string() }),
    ]),
  ),
}) satisfies z.ZodType<ApiTypes["PushResponse"]>;

export type PullPage = z.infer<typeof pullResponseSchema>;
