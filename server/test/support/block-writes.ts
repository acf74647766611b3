import pg from "pg";
import { expect, vi } from "vitest";

/**
 * Blocks writes to `table`, which stops a push inside its transaction at a known statement.
 * A push writes `tasks` first and `accounts` second.
 */
export async function blockWrites(databaseUrl: string, table: "tasks" | "accounts") {
  const client = new pg.Client(databaseUrl);
  // A test may stop PostgreSQL under this connection.
  client.on("error", () => undefined);
  await client.connect();
  await client.query(`begin; lock table ${table} in share mode`);

  return {
    waitUntilBlocked: (waiterCount = 1) =>
      vi.waitFor(async () => {
        await client.query("select pg_stat_clear_snapshot()");
        const { rowCount } = await client.query(
          "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
        );
        expect(rowCount).toBe(waiterCount);
      }, 8_000),
    release: () => client.end(),
  };
}
