import { and, eq, gt, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";

import type { Database } from "../db/database.js";
import { purgedTasks, tasks } from "../db/schema.js";
import { MAX_BATCH_SIZE, type PullResponse } from "./schemas.js";
import { purgedTaskJson, taskJson } from "./task-json.js";

type Change = { id: string; changedAt: Date; json: string | null };
type PageRequest = { accountId: number; epoch: string; since: string | undefined; now: Date };

/** Resolves to the JSON text of a PullResponse. */
type PageReader = (request: PageRequest) => Promise<string>;

const INITIAL_CURSOR = new Date(0).toISOString();

// 500 tasks with the longest notes would not arrive within the app's timeout on a slow network.
const MAX_PAGE_JSON_LENGTH = 750_000;

function takePage(changes: Change[]): Change[] {
  let jsonLength = 0;
  return changes.slice(0, MAX_BATCH_SIZE).filter(({ json }) => {
    jsonLength += json?.length ?? 0;
    return jsonLength <= MAX_PAGE_JSON_LENGTH;
  });
}

/** Inserts PostgreSQL's JSON as it is; parsing and serializing it was most of a pull's CPU time. */
function serializePage(members: Omit<PullResponse, "tasks">, taskJsons: string[]): string {
  return `{"tasks":[${taskJsons.join(",")}],${JSON.stringify(members).slice(1)}`;
}

export function createPageReader(database: Database): PageReader {
  const selectChangesIn = (table: typeof tasks | typeof purgedTasks, json: typeof taskJson) =>
    database
      .select({ id: table.id, changedAt: table.changedAt, json })
      .from(table)
      .where(
        and(
          eq(table.accountId, sql.placeholder("accountId")),
          gt(table.changedAt, sql.placeholder("since")),
        ),
      )
      .orderBy(table.changedAt)
      // The extra row tells whether another page follows.
      .limit(MAX_BATCH_SIZE + 1);

  // One statement reads one snapshot, so a concurrent purge cannot hide or repeat a change.
  const selectChanges = unionAll(
    selectChangesIn(tasks, taskJson),
    selectChangesIn(purgedTasks, purgedTaskJson),
  )
    .orderBy(tasks.changedAt)
    .prepare("select_changes");

  return async ({ accountId, epoch, since = INITIAL_CURSOR, now }) => {
    const changes = await selectChanges.execute({ accountId, since });
    const page = takePage(changes);
    return serializePage(
      {
        epoch,
        serverTime: now.toISOString(),
        purgedIds: page.filter(({ json }) => json === null).map(({ id }) => id),
        nextSince: page.at(-1)?.changedAt.toISOString() ?? since,
        hasMore: page.length < changes.length,
      },
      page.map(({ json }) => json).filter((json) => json !== null),
    );
  };
}
