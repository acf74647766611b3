import { z } from "zod";

import { DEFAULT_POOL_SIZE } from "./db/database.js";
import { DEFAULT_RATE_LIMITS } from "./rate-limit/limiters.js";
import { describeIssues } from "./validation.js";

const integerSchema = z
  .string("is required")
  .regex(/^\d{1,9}$/, "must be a non-negative integer")
  .transform(Number);

const countSchema = integerSchema.pipe(z.int().min(1));

const clientIdsSchema = z
  .string()
  .default("")
  .transform((list) => list.split(/[\s,]+/).filter((clientId) => clientId !== ""));

export const commandConfigSchema = z.object({
  DATABASE_URL: z.string("is required").regex(/^postgres(ql)?:\/\//, "must be a postgresql:// URL"),
});

export const portSchema = integerSchema.pipe(z.int().max(65_535)).default(4000);

export const logLevelSchema = z.enum(["error", "warn", "info", "silent"]).default("info");

export const serverConfigSchema = commandConfigSchema
  .extend({
    APPLE_CLIENT_IDS: clientIdsSchema,
    GOOGLE_CLIENT_IDS: clientIdsSchema,
    // No default is safe: too few hops share one limit among all clients, too many allow spoofing.
    TRUST_PROXY_HOPS: integerSchema,
    HOST: z.string().min(1).default("0.0.0.0"),
    PORT: portSchema,
    DATABASE_POOL_SIZE: countSchema.default(DEFAULT_POOL_SIZE),
    SIGN_IN_REQUESTS_PER_MINUTE: countSchema.default(DEFAULT_RATE_LIMITS.signInPerMinute),
    ACCOUNT_REQUESTS_PER_MINUTE: countSchema.default(DEFAULT_RATE_LIMITS.accountPerMinute),
    LOG_LEVEL: logLevelSchema,
  })
  .refine((config) => config.APPLE_CLIENT_IDS.length + config.GOOGLE_CLIENT_IDS.length > 0, {
    error: "at least one of APPLE_CLIENT_IDS and GOOGLE_CLIENT_IDS is required",
  });

/** Parses the environment, or prints every invalid variable on one line and exits. */
export function loadConfig<Config>(schema: z.ZodType<Config>): Config {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  console.error(`Invalid configuration: ${describeIssues(result.error)}`);
  process.exit(1);
}
