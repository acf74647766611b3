import { and, eq, sql } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";

import { type Database, type Executor, runInTransaction } from "../db/database.js";
import { accounts, purgedTasks, tasks } from "../db/schema.js";
import { ApiError } from "../http/api-error.js";
import { describeIssues } from "../validation.js";
import { type InvalidResult, planPush } from "./plan-push.js";
import { type PushResult, type SyncTask, syncTaskSchema } from "./schemas.js";
import { purgedTaskJson, taskJson } from "./task-json.js";

type Push = { accountId: number; epoch: string; tasks: unknown[]; now: Date };

function validateTask(input: unknown): SyncTask | InvalidResult {
  const result = syncTaskSchema.safeParse(input);
  return result.success
    ? result.data
    : { status: "invalid", message: describeIssues(result.error) };
}

async function selectStoredTasks(
  transaction: Executor,
  accountId: number,
  ids: string[],
): Promise<Map<string, SyncTask | null>> {
  const selectIn = (table: typeof tasks | typeof purgedTasks, task: typeof taskJson) =>
    transaction
      .select({ id: table.id, task })
      .from(table)
      .where(and(eq(table.accountId, accountId), sql`${table.id} = any(${sql.param(ids)})`));
  const rows = await unionAll(selectIn(tasks, taskJson), selectIn(purgedTasks, purgedTaskJson));
  return new Map(rows.map(({ id, task }) => [id, task]));
}

/** Sends the batch as one JSON parameter, which is much faster than Drizzle's `values()`. */
async function upsertTasks(
  transaction: Executor,
  accountId: number,
  changedTasks: SyncTask[],
  firstChangedAt: Date,
): Promise<void> {
  await transaction.execute(sql`
    insert into ${tasks} (
      id, source, created_at, updated_at, device_id, title, notes, priority, due_date,
      duration_min, scheduled_start, completed_at, deleted_at, recurrence, field_updated_at,
      account_id, changed_at
    )
    select
      id, source, "createdAt", "updatedAt", "deviceId", title, notes, priority, "dueDate",
      "durationMin", "scheduledStart", "completedAt", "deletedAt", recurrence, "fieldUpdatedAt",
      ${accountId}, ${firstChangedAt}::timestamptz + (ordinality - 1) * interval '1 millisecond'
    from rows from (json_to_recordset(${JSON.stringify(changedTasks)}) as (
      id uuid, source task_source, "createdAt" timestamptz, "updatedAt" timestamptz,
      "deviceId" text, title text, notes text, priority task_priority, "dueDate" date,
      "durationMin" smallint, "scheduledStart" timestamptz, "completedAt" timestamptz,
      "deletedAt" timestamptz, recurrence jsonb, "fieldUpdatedAt" jsonb
    )) with ordinality
    on conflict (account_id, id) do update set
      updated_at = excluded.updated_at, device_id = excluded.device_id, title = excluded.title,
      notes = excluded.notes, priority = excluded.priority, due_date = excluded.due_date,
      duration_min = excluded.duration_min, scheduled_start = excluded.scheduled_start,
      completed_at = excluded.completed_at, deleted_at = excluded.deleted_at,
      recurrence = excluded.recurrence, field_updated_at = excluded.field_updated_at,
      changed_at = excluded.changed_at`);
}

export async function pushTasks(database: Database, push: Push): Promise<PushResult[]> {
  const items = push.tasks.map(validateTask);
  const ids = items.flatMap((item) => ("id" in item ? item.id : []));
  const isAccount = eq(accounts.id, push.accountId);

  return runInTransaction(database, async (transaction) => {
    // The lock serializes an account's pushes, which keeps its cursors in commit order.
    const [account] = await transaction.select().from(accounts).where(isAccount).for("update");
    if (!account) throw new ApiError("unauthorized", "the account has been erased");
    if (account.epoch !== push.epoch) {
      throw new ApiError("epochMismatch", `epoch ${push.epoch} is not the account's epoch`);
    }

    const { results, changedTasks, activeTaskCount } = planPush(items, {
      activeTaskCount: account.activeTaskCount,
      storedTasks: await selectStoredTasks(transaction, account.id, ids),
    });
    if (changedTasks.length === 0) return results;

    const firstChangedAtMs = Math.max(push.now.getTime(), account.lastChangedAt.getTime() + 1);
    const lastChangedAt = new Date(firstChangedAtMs + changedTasks.length - 1);
    await upsertTasks(transaction, account.id, changedTasks, new Date(firstChangedAtMs));
    await transaction.update(accounts).set({ lastChangedAt, activeTaskCount }).where(isAccount);
    return results;
  });
}
