import { readdir, readFile } from "node:fs/promises";

import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";

import * as schema from "../src/db/schema.js";
import { renderGeneratedFiles } from "./generated-files.js";

const SNAPSHOT_DIRECTORY = new URL("../migrations/meta/", import.meta.url);

async function hasUnmigratedChanges(): Promise<boolean> {
  const snapshotNames = (await readdir(SNAPSHOT_DIRECTORY)).filter((name) =>
    name.endsWith("_snapshot.json"),
  );
  const latestUrl = new URL(snapshotNames.sort().at(-1) ?? "", SNAPSHOT_DIRECTORY);
  const latestSnapshot: unknown = JSON.parse(await readFile(latestUrl, "utf8"));
  return (await generateMigration(latestSnapshot, generateDrizzleJson(schema))).length > 0;
}

const problems: string[] = [];
for (const { path, content } of await renderGeneratedFiles()) {
  if ((await readFile(path, "utf8")) !== content) {
    problems.push(`${path} is stale: run "npm run generate" in server/`);
  }
}
if (await hasUnmigratedChanges()) {
  problems.push('The migrations are stale: run "npm run generate:migration" in server/');
}

for (const problem of problems) console.error(problem);
process.exitCode = problems.length > 0 ? 1 : 0;
