import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** The pool could not provide a connection. */
export class ConnectionError extends Error {
  constructor(cause: unknown) {
    super("Could not connect to PostgreSQL", { cause });
    this.name = "ConnectionError";
  }
}

const DISK_FULL = "53100";

// https://www.postgresql.org/docs/current/errcodes-appendix.html
const TRANSIENT_SQLSTATE_PREFIXES = [
  "08", // connection exception
  "25006", // read-only transaction, during a failover
  "25P03", // idle-in-transaction timeout
  "28", // invalid authorization, during a credential rotation
  "3D000", // unknown database, during a restore
  "40", // serialization failure or deadlock
  "53", // insufficient resources
  "55000", // database not accepting connections
  "57", // shutdown or statement timeout
];

/** Returns undefined for an error that is a defect rather than a state of the database. */
export function classifyDatabaseError(error: unknown): "storageFull" | "unavailable" | undefined {
  if (error instanceof ConnectionError) return "unavailable";
  if (!(error instanceof DrizzleQueryError)) return undefined;
  // A query that failed without an answer from PostgreSQL lost its connection or timed out.
  if (!(error.cause instanceof pg.DatabaseError)) return "unavailable";

  const sqlState = error.cause.code ?? "";
  if (sqlState === DISK_FULL) return "storageFull";
  return TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => sqlState.startsWith(prefix))
    ? "unavailable"
    : undefined;
}
