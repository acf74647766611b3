import { commandConfigSchema, loadConfig } from "../config.js";
import { migrateDatabase } from "../db/migrate.js";

await migrateDatabase(loadConfig(commandConfigSchema).DATABASE_URL);
console.log("Migrations are up to date.");
