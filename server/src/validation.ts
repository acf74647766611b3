import type { z } from "zod";

import { ApiError } from "./http/api-error.js";

// An issue can quote unknown keys, whose size only the body limit bounds.
const MAX_DESCRIPTION_LENGTH = 500;

export function describeIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join(".")}: ${message}` : message))
    .join("; ")
    .slice(0, MAX_DESCRIPTION_LENGTH)
    .toWellFormed();
}

export function parseRequest<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = schema.safeParse(input);
  if (!result.success) throw new ApiError("invalidRequest", describeIssues(result.error));
  return result.data;
}
