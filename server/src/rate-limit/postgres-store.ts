import assert from "node:assert";

import { eq, sql } from "drizzle-orm";
import type { Store } from "express-rate-limit";

import type { Database } from "../db/database.js";
import { rateLimits } from "../db/schema.js";

export const WINDOW_MS = 60_000;

/** Counts hits in PostgreSQL, by its clock, so that all instances enforce one limit. */
export function createPostgresStore(database: Database): Store {
  const windowEnd = sql`now() + ${WINDOW_MS} * interval '1 millisecond'`;
  const isExpired = sql`${rateLimits.resetsAt} <= now()`;
  const countHit = database
    .insert(rateLimits)
    .values({ key: sql.placeholder("key"), hitCount: 1, resetsAt: windowEnd })
    .onConflictDoUpdate({
      target: rateLimits.key,
      set: {
        hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
        resetsAt: sql`case when ${isExpired} then excluded.resets_at else ${rateLimits.resetsAt} end`,
      },
    })
    .returning({ totalHits: rateLimits.hitCount, resetTime: rateLimits.resetsAt })
    .prepare("count_hit");

  return {
    async increment(key) {
      const [counter] = await countHit.execute({ key });
      assert(counter, "the rate limit upsert returned no row");
      return counter;
    },

    async decrement(key) {
      await database
        .update(rateLimits)
        .set({ hitCount: sql`${rateLimits.hitCount} - 1` })
        .where(eq(rateLimits.key, key));
    },

    async resetKey(key) {
      await database.delete(rateLimits).where(eq(rateLimits.key, key));
    },
  };
}
