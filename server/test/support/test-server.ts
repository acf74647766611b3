import { once } from "node:events";
import type { AddressInfo } from "node:net";

import { pino } from "pino";
import { afterAll, beforeAll, onTestFinished } from "vitest";

import { verifyTestIdentity } from "../../dev/test-identity-verifier.js";
import { type AppOptions, createApp } from "../../src/app.js";
import { type Database, DEFAULT_POOL_SIZE, openDatabase } from "../../src/db/database.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { getSystemTime } from "../../src/time.js";
import { createEmptyTestDatabase, type TestDatabase } from "./test-database.js";

type TestServer = { url: string; database: Database; logLines: string[] };

/** Gives the test file a migrated database of its own. Its `url` is set before the first test. */
export function setUpDatabase(): { url: string } {
  const handle = { url: "" };
  let testDatabase: TestDatabase | undefined;
  beforeAll(async () => {
    testDatabase = await createEmptyTestDatabase();
    handle.url = testDatabase.url;
    await migrateDatabase(handle.url);
  });
  afterAll(() => testDatabase?.drop());
  return handle;
}

/** Starts an instance with a pool of its own on loopback, until the current test ends. */
export async function startServer(
  databaseUrl: string,
  overrides: Partial<AppOptions> = {},
): Promise<TestServer> {
  const logLines: string[] = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const database = openDatabase(databaseUrl, DEFAULT_POOL_SIZE, logger);
  const server = createApp({
    database,
    logger,
    verifyIdentity: verifyTestIdentity,
    getTime: getSystemTime,
    rateLimits: { signInPerMinute: 100_000, accountPerMinute: 100_000 },
    trustProxyHops: 0,
    ...overrides,
  }).listen(0, "127.0.0.1");
  await once(server, "listening");

  onTestFinished(async () => {
    server.close().closeAllConnections();
    await database.$client.end();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, database, logLines };
}
