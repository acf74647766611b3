import { getLocalDatabaseUrl, replaceDatabaseName } from "../../server/dev/local-database";

/** The address of `databaseName` on the PostgreSQL server of TEST_DATABASE_URL, or the local one. */
export function getTestDatabaseUrl(databaseName: string): string {
  const serverUrl = process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl("postgres");
  return replaceDatabaseName(serverUrl, databaseName);
}
