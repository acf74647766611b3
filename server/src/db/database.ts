import { DrizzleQueryError } from "drizzle-orm";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

import { describeError } from "../logging.js";
import { ConnectionError } from "./errors.js";

/** Runs statements, on the pool or on one connection. */
export type Executor = NodePgDatabase;
export type Database = Executor & { $client: pg.Pool };

export const DEFAULT_POOL_SIZE = 10;

export function openDatabase(url: string, poolSize: number, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    // These end before the app's request timeout of 15 s, so that it receives a 503.
    connectionTimeoutMillis: 5_000,
    statement_timeout: 10_000,
    query_timeout: 12_000,
    // Frees the account lock of an instance that stopped without closing its connections.
    idle_in_transaction_session_timeout: 10_000,
  });

  // An "error" event without a listener ends the process. The pool listens only to idle clients;
  // the error of a client in use also rejects its query, and is reported from there.
  pool.on("error", (error) => logger.warn({ error: describeError(error) }, "idle connection lost"));
  pool.on("connect", (client) => client.on("error", () => undefined));

  return drizzle({ client: pool });
}

const connectionsByClient = new WeakMap<pg.PoolClient, Executor>();

/**
 * Runs `operation` in a transaction. It receives the same `connection` whenever the pool provides
 * the same client, so it can keep prepared statements.
 *
 * Drizzle's own `transaction` on a pool leaks the client when BEGIN fails, and reuses a client
 * whose ROLLBACK timed out, so the client is managed here.
 */
export async function runInTransaction<Result>(
  database: Database,
  operation: (connection: Executor) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect().catch((cause: unknown) => {
    throw new ConnectionError(cause);
  });
  const connection = connectionsByClient.get(client) ?? drizzle({ client });
  connectionsByClient.set(client, connection);
  try {
    const result = await connection.transaction(() => operation(connection));
    client.release();
    return result;
  } catch (error) {
    client.release(error instanceof DrizzleQueryError);
    throw error;
  }
}
