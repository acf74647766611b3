import { and, eq, gt, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";

import type { Database } from "../db/database.js";
import { purgedTasks, tasks } from "../db/schema.js";
import { MAX_BATCH_SIZE, type PullResponse, type SyncTask } from "./schemas.js";
import { purgedTaskJson, taskJson } from "./task-json.js";

type Change = { id: string; changedAt: Date; task: SyncTask | null };
type Page = Omit<PullResponse, "epoch" | "serverTime">;
type PageReader = (accountId: number, since: string | undefined) => Promise<Page>;

const INITIAL_CURSOR = new Date(0).toISOString();

// 500 tasks with the longest notes would not arrive within the app's timeout on a slow network.
const MAX_PAGE_NOTES_LENGTH = 500_000;

function takePage(changes: Change[]): Change[] {
  let notesLength = 0;
  return changes.slice(0, MAX_BATCH_SIZE).filter(({ task }) => {
    notesLength += task?.notes.length ?? 0;
    return notesLength <= MAX_PAGE_NOTES_LENGTH;
  });
}

export function createPageReader(database: Database): PageReader {
  const selectChangesIn = (table: typeof tasks | typeof purgedTasks, task: typeof taskJson) =>
    database
      .select({ id: table.id, changedAt: table.changedAt, task })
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

  return async (accountId, since = INITIAL_CURSOR) => {
    const changes = await selectChanges.execute({ accountId, since });
    const page = takePage(changes);
    return {
      tasks: page.map(({ task }) => task).filter((task) => task !== null),
      purgedIds: page.filter(({ task }) => task === null).map(({ id }) => id),
      nextSince: page.at(-1)?.changedAt.toISOString() ?? since,
      hasMore: page.length < changes.length,
    };
  };
}
