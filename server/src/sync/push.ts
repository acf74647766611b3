import { z } from "zod";

import { type Database, runInTransaction } from "../db/database.js";
import { ApiError } from "../http/api-error.js";
import { describeIssues } from "../validation.js";
import { type InvalidResult, planPush } from "./plan-push.js";
import { getPushStatements } from "./push-statements.js";
import { type PushResult, type SyncTask, syncTaskSchema } from "./schemas.js";

type Push = { accountId: number; epoch: string; tasks: unknown[]; now: Date };

const compiledTaskSchema = z.compile(syncTaskSchema);

function validateTask(input: unknown): SyncTask | InvalidResult {
  const result = compiledTaskSchema.safeParse(input);
  return result.success
    ? result.data
    : { status: "invalid", message: describeIssues(result.error) };
}

export async function pushTasks(database: Database, push: Push): Promise<PushResult[]> {
  const { accountId, epoch, now } = push;
  const items = push.tasks.map(validateTask);
  const ids = items.flatMap((item) => ("id" in item ? item.id : []));

  return runInTransaction(database, async (connection) => {
    const statements = getPushStatements(connection);

    // The lock serializes an account's pushes, which keeps its cursors in commit order.
    const [account] = await statements.lockAccount.execute({ accountId });
    if (!account) throw new ApiError("unauthorized", "the account has been erased");
    if (account.epoch !== epoch) {
      throw new ApiError("epochMismatch", `epoch ${epoch} is not the account's epoch`);
    }

    const storedRows = await statements.selectStoredTasks.execute({ accountId, ids });
    const { results, changedTasks, activeTaskCount } = planPush(items, {
      activeTaskCount: account.activeTaskCount,
      storedTasks: new Map(
        storedRows.map(({ id, json }) => [
          id,
          json === null ? null : (JSON.parse(json) as SyncTask),
        ]),
      ),
    });
    if (changedTasks.length === 0) return results;

    const firstChangedAtMs = Math.max(now.getTime(), account.lastChangedAt.getTime() + 1);
    await statements.upsertTasks.execute({
      accountId,
      tasksJson: JSON.stringify(changedTasks),
      firstChangedAt: new Date(firstChangedAtMs),
    });
    await statements.updateAccount.execute({
      accountId,
      activeTaskCount,
      lastChangedAt: new Date(firstChangedAtMs + changedTasks.length - 1),
    });
    return results;
  });
}
