import { z, type ZodType } from "zod";

/** Returns undefined when `json` is absent, malformed or does not match `schema`. */
export function parseJson<Value>(json: string | null, schema: ZodType<Value>): Value | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/**
 * Like `parseJson`, but first omits each top-level field that does not match `schema`, so that the
 * field's default applies. Returns undefined when such a field is required.
 */
export function parseValidFields<Value>(
  json: string | null,
  schema: ZodType<Value>,
): Value | undefined {
  const record = parseJson(json, z.record(z.string(), z.unknown()));
  if (record === undefined) return undefined;
  const invalidKeys = schema.safeParse(record).error?.issues.map(({ path }) => path[0]) ?? [];
  const validEntries = Object.entries(record).filter(([key]) => !invalidKeys.includes(key));
  return schema.safeParse(Object.fromEntries(validEntries)).data;
}
