import type { Logger } from "pino";

import type { Database } from "../db/database.js";
import { describeError } from "../logging.js";
import { getSystemTime } from "../time.js";
import { purgeExpiredRows } from "./purge.js";

const PURGE_INTERVAL_MS = 60 * 60 * 1000;

/** Purges now and then every hour. The returned function stops that and awaits a running purge. */
export function schedulePurge(database: Database, logger: Logger): () => Promise<void> {
  async function runPurge(): Promise<void> {
    try {
      const purgedCount = await purgeExpiredRows(database, getSystemTime());
      if (purgedCount > 0) logger.info({ purgedCount }, "tombstones purged");
    } catch (error) {
      logger.error({ error: describeError(error) }, "purge failed");
    }
  }

  let lastPurge = runPurge();
  const timer = setInterval(() => {
    lastPurge = lastPurge.then(runPurge);
  }, PURGE_INTERVAL_MS);

  return () => {
    clearInterval(timer);
    return lastPurge;
  };
}
