import { and, eq, isNotNull, lte, sql } from "drizzle-orm";

import { type Database, runInTransaction } from "../db/database.js";
import { accounts, purgedTasks, rateLimits, sessions, tasks } from "../db/schema.js";
import { DAY_MS } from "../time.js";

const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

/**
 * Replaces old tombstones by their ids, and deletes expired sessions and rate limit counters.
 * Returns the number of purged tombstones. Several instances may run it at once.
 */
export async function purgeExpiredRows(database: Database, now: Date): Promise<number> {
  const isOldTombstone = and(
    isNotNull(tasks.deletedAt),
    lte(tasks.changedAt, new Date(now.getTime() - TOMBSTONE_RETENTION_MS)),
  );
  const owners = await database
    .selectDistinct({ accountId: tasks.accountId })
    .from(tasks)
    .where(isOldTombstone);

  let purgedCount = 0;
  for (const { accountId } of owners) {
    purgedCount += await runInTransaction(database, async (connection) => {
      // Without the lock, a push could read a tombstone and write it back after its purge.
      await connection.select().from(accounts).where(eq(accounts.id, accountId)).for("update");
      const { rowCount } = await connection.execute(sql`
        with deleted as (
          delete from ${tasks} where ${eq(tasks.accountId, accountId)} and ${isOldTombstone}
          returning account_id, id, changed_at
        )
        insert into ${purgedTasks} (account_id, id, changed_at) select * from deleted`);
      return rowCount ?? 0;
    });
  }

  await database.delete(sessions).where(lte(sessions.expiresAt, now));
  await database.delete(rateLimits).where(lte(rateLimits.resetsAt, sql`now()`));
  return purgedCount;
}
