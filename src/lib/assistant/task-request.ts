import { z } from "zod";

import { MAX_DURATION_MIN, MIN_DURATION_MIN } from "@/domain/task/task";
import { sanitizeText } from "@/domain/task/task-text";

function clampDuration(durationMin: number): number {
  return Math.min(MAX_DURATION_MIN, Math.max(MIN_DURATION_MIN, Math.round(durationMin)));
}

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
  date: z.iso.date().optional().catch(undefined),
  /** In minutes. */
  duration: durationSchema
    .transform((duration) => clampDuration(Number(duration)))
    .optional()
    .catch(undefined),
});

export type TaskRequest = z.infer<typeof taskRequestSchema>;

export function parseTaskRequest(parameters: Record<string, unknown>): TaskRequest {
  return taskRequestSchema.parse(parameters);
}
