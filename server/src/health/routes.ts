import { sql } from "drizzle-orm";
import { Router } from "express";

import type { Database } from "../db/database.js";

export function createHealthRouter(database: Database): Router {
  return Router().get("/health", async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: "ok" });
  });
}
