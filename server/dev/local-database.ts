import { existsSync } from "node:fs";
import { userInfo } from "node:os";

import pg from "pg";

const DEBIAN_SOCKET_DIRECTORY = "/var/run/postgresql";

/**
 * Returns the address of a database on the local server, for the role of the current user.
 * Debian asks for a password on TCP but not on its socket; Homebrew trusts localhost.
 * pg itself reads PGPORT, PGPASSWORD and the other PG* variables.
 */
export function getLocalDatabaseUrl(databaseName: string): string {
  const { PGHOST, PGPORT = "5432", PGUSER } = process.env;
  const hasDebianSocket = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.${PGPORT}`);
  const parameters = new URLSearchParams({
    host: PGHOST ?? (hasDebianSocket ? DEBIAN_SOCKET_DIRECTORY : "localhost"),
    user: PGUSER ?? userInfo().username,
  });
  return `postgresql:///${databaseName}?${parameters.toString()}`;
}

/** A database belongs to the role that created it, so each user of a machine needs their own. */
export function getUserDatabaseName(prefix: string): string {
  return `${prefix}_${userInfo().username.replace(/\W/g, "_")}`;
}

export function replaceDatabaseName(url: string, databaseName: string): string {
  return url.replace(/^([^/]+\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

/** Runs one statement on a connection of its own. */
export async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function hasSqlState(error: unknown, ...sqlStates: string[]): boolean {
  return error instanceof pg.DatabaseError && sqlStates.includes(error.code ?? "");
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    return await runStatement(url, "select 1");
  } catch (error) {
    if (!hasSqlState(error, "3D000")) throw error; // invalid_catalog_name
  }

  const databaseName = pg.escapeIdentifier(new pg.Client(url).database ?? "");
  try {
    await runStatement(
      replaceDatabaseName(url, "postgres"),
      `create database ${databaseName} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    // duplicate_database or unique_violation: another process created it first.
    if (!hasSqlState(error, "42P04", "23505")) throw error;
  }
}
