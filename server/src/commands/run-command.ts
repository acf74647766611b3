import { drizzle } from "drizzle-orm/node-postgres";

import { commandConfigSchema, loadConfig } from "../config.js";
import type { Database } from "../db/database.js";

/** Runs `command` on DATABASE_URL, without the server's statement timeout, and prints its result. */
export async function runCommand(command: (database: Database) => Promise<string>): Promise<void> {
  const database = drizzle(loadConfig(commandConfigSchema).DATABASE_URL);
  try {
    console.log(await command(database));
  } finally {
    await database.$client.end();
  }
}
