import { randomBytes } from "node:crypto";

import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
  replaceDatabaseName,
  runStatement,
} from "../../dev/local-database.js";

export type TestDatabase = { url: string; drop: () => Promise<void> };

/** Names a database that does not exist yet, on the server of TEST_DATABASE_URL or the local one. */
export function reserveTestDatabase(): TestDatabase {
  const serverUrl = process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl("postgres");
  const name = `fernday_test_${randomBytes(6).toString("hex")}`;
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () =>
      runStatement(
        replaceDatabaseName(serverUrl, "postgres"),
        `drop database if exists ${name} with (force)`,
      ),
  };
}

export async function createEmptyTestDatabase(): Promise<TestDatabase> {
  const testDatabase = reserveTestDatabase();
  await createDatabaseIfMissing(testDatabase.url);
  return testDatabase;
}
