import { purgeExpiredRows } from "../maintenance/purge.js";
import { getSystemTime } from "../time.js";
import { runCommand } from "./run-command.js";

await runCommand(
  async (database) => `Purged tombstones: ${await purgeExpiredRows(database, getSystemTime())}`,
);
