import {
  getLocalDatabaseUrl,
  getUserDatabaseName,
  replaceDatabaseName,
} from "../../server/dev/local-database";

/** The address of this user's database on the server of TEST_DATABASE_URL, or the local one. */
export function getTestDatabaseUrl(namePrefix: string): string {
  const serverUrl = process.env.TEST_DATABASE_URL ?? getLocalDatabaseUrl("postgres");
  return replaceDatabaseName(serverUrl, getUserDatabaseName(namePrefix));
}
