import { sql } from "drizzle-orm";

import type { Database } from "../db/database.js";
import { accounts } from "../db/schema.js";

/** Makes every device upload all its tasks again. Returns the number of accounts. */
export async function renewEpochs(database: Database): Promise<number> {
  const { rowCount } = await database.update(accounts).set({ epoch: sql`gen_random_uuid()` });
  return rowCount ?? 0;
}
