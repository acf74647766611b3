import cors from "cors";
import express from "express";
import { pino } from "pino";
import { z } from "zod";

import { createApp } from "../src/app.js";
import { commandConfigSchema, loadConfig, logLevelSchema, portSchema } from "../src/config.js";
import { DEFAULT_POOL_SIZE, openDatabase } from "../src/db/database.js";
import { migrateDatabase } from "../src/db/migrate.js";
import { serve } from "../src/serve.js";
import { getSystemTime } from "../src/time.js";
import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
  getUserDatabaseName,
} from "./local-database.js";
import { verifyTestIdentity } from "./test-identity-verifier.js";

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

// Automated tests sign in many devices from one address.
const RATE_LIMITS = { signInPerMinute: 100_000, accountPerMinute: 100_000 };

const config = loadConfig(
  z.object({
    DATABASE_URL: commandConfigSchema.shape.DATABASE_URL.default(
      getLocalDatabaseUrl(getUserDatabaseName("fernday_dev")),
    ),
    HOST: z.string().min(1).default("127.0.0.1"),
    PORT: portSchema,
    LOG_LEVEL: logLevelSchema,
  }),
);

try {
  await createDatabaseIfMissing(config.DATABASE_URL);
} catch (error) {
  // The AggregateError of a host with two addresses has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  console.error(
    `The sync server cannot use PostgreSQL (${message || code}). Start PostgreSQL with a role that ` +
      "may create databases, or set DATABASE_URL=postgresql://user:password@host:5432/fernday_dev",
  );
  process.exit(1);
}
await migrateDatabase(config.DATABASE_URL);

const logger = pino({ level: config.LOG_LEVEL });
const database = openDatabase(config.DATABASE_URL, DEFAULT_POOL_SIZE, logger);
const app = createApp({
  database,
  logger,
  getTime: getSystemTime,
  verifyIdentity: verifyTestIdentity,
  rateLimits: RATE_LIMITS,
  trustProxyHops: 0,
});

const allowPreview = cors({ origin: PREVIEW_ORIGIN, exposedHeaders: ["Retry-After"] });
await serve(express().use(allowPreview, app), {
  host: config.HOST,
  port: config.PORT,
  database,
  logger,
});
