import type { ZodType } from "zod";

/** Returns undefined when `json` is absent, malformed or does not match `schema`. */
export function parseJson<Value>(json: string | null, schema: ZodType<Value>): Value | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
