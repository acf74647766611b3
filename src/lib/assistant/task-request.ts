import { z } from "zod";

import { clampDuration } from "@/domain/task/clamp-duration";
import { sanitizeText } from "@/domain/task/task-text";

// The sync server refuses the year 0000, and dayjs reads the years below 100 as 19xx.
const dateSchema = z.iso.date().refine((date) => date >= "1900-01-01");
const durationSchema = z.union([z.number(), z.string().regex(/^\d{1,6}$/)]);

/**
 * The parameters of an App Intent or of an assistant link. Any app can send a link, so an invalid
 * value counts as absent and every other parameter, such as `source`, is dropped.
 */
const taskRequestSchema = z.object({
  title: z
    .string()
    .transform((title) => sanitizeText(title).trim())
    .catch(""),
  date: dateSchema.optional().catch(undefined),
  /** In minutes. */
  duration: durationSchema
    .transform((duration) => clampDuration(Math.round(Number(duration))))
    .optional()
    .catch(undefined),
});

export type TaskRequest = z.infer<typeof taskRequestSchema>;

export function parseTaskRequest(parameters: Record<string, unknown>): TaskRequest {
  return taskRequestSchema.parse(parameters);
}
