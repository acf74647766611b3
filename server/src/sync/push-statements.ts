import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";

import type { Executor } from "../db/database.js";
import { accounts, purgedTasks, tasks } from "../db/schema.js";
import { purgedTaskJson, taskJson } from "./task-json.js";

const accountId = sql.placeholder("accountId");

// The batch is one JSON parameter, which is much faster than Drizzle's values().
// The select list follows the column order of the tasks table.
const taskRows = sql`
  select
    ${accountId}, id, source, "createdAt", "updatedAt", "deviceId", title, notes, priority,
    "dueDate", "durationMin", "scheduledStart", "completedAt", "deletedAt", recurrence,
    "fieldUpdatedAt",
    ${sql.placeholder("firstChangedAt")}::timestamptz + (ordinality - 1) * interval '1 millisecond'
  from rows from (json_to_recordset(${sql.placeholder("tasksJson")}) as (
    id uuid, source task_source, "createdAt" timestamptz, "updatedAt" timestamptz,
    "deviceId" text, title text, notes text, priority task_priority, "dueDate" date,
    "durationMin" smallint, "scheduledStart" timestamptz, "completedAt" timestamptz,
    "deletedAt" timestamptz, recurrence jsonb, "fieldUpdatedAt" jsonb
  )) with ordinality`;

const incomingValues = Object.fromEntries(
  Object.entries(getTableColumns(tasks)).map(([key, column]) => [
    key,
    sql`excluded.${sql.identifier(column.name)}`,
  ]),
);

function prepareStatements(connection: Executor) {
  const selectTasksIn = (table: typeof tasks | typeof purgedTasks, json: typeof taskJson) =>
    connection
      .select({ id: table.id, json })
      .from(table)
      .where(
        and(eq(table.accountId, accountId), sql`${table.id} = any(${sql.placeholder("ids")})`),
      );

  return {
    lockAccount: connection
      .select()
      .from(accounts)
      .where(eq(accounts.id, accountId))
      .for("update")
      .prepare("lock_account"),

    selectStoredTasks: unionAll(
      selectTasksIn(tasks, taskJson),
      selectTasksIn(purgedTasks, purgedTaskJson),
    ).prepare("select_stored_tasks"),

    upsertTasks: connection
      .insert(tasks)
      .select(taskRows)
      .onConflictDoUpdate({ target: [tasks.accountId, tasks.id], set: incomingValues })
      .prepare("upsert_tasks"),

    updateAccount: connection
      .update(accounts)
      .set({
        lastChangedAt: sql`${sql.placeholder("lastChangedAt")}`,
        activeTaskCount: sql`${sql.placeholder("activeTaskCount")}`,
      })
      .where(eq(accounts.id, accountId))
      .prepare("update_account"),
  };
}

type PushStatements = ReturnType<typeof prepareStatements>;

const statementsByConnection = new WeakMap<Executor, PushStatements>();

/** Prepares once a connection: building and planning these took most of a small push. */
export function getPushStatements(connection: Executor): PushStatements {
  const statements = statementsByConnection.get(connection) ?? prepareStatements(connection);
  statementsByConnection.set(connection, statements);
  return statements;
}
