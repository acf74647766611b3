import { z } from "zod";

import { instantSchema, sharedTaskSchema, TASK_FIELD_NAMES } from "@/domain/task/task";
import { sanitizeText } from "@/domain/task/task-text";
import type { ApiTypes } from "@/lib/api/response-schemas";

type SyncTask = ApiTypes["SyncTask"];

/** `task` is null once it is purged. */
type Row = { id: string; changedAtMs: number; task: SyncTask | null };

const TOMBSTONE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

const pushedTaskSchema = z
  .strictObject({
    ...sharedTaskSchema.shape,
    recurrence: sharedTaskSchema.shape.recurrence.optional(),
    fieldUpdatedAt: z.partialRecord(z.enum(TASK_FIELD_NAMES), instantSchema),
  })
  .refine(
    ({ title, notes }) => [title, notes].every((text) => sanitizeText(text) === text),
    "title and notes must not contain NUL or a lone surrogate",
  );

function mergeFields(storedTask: SyncTask, sentTask: SyncTask): SyncTask {
  let task = storedTask;
  for (const name of TASK_FIELD_NAMES) {
    const stamp = sentTask.fieldUpdatedAt[name];
    if (stamp === undefined || stamp <= (task.fieldUpdatedAt[name] ?? "")) continue;
    task = {
      ...task,
      ...(stamp > task.updatedAt && { updatedAt: stamp, deviceId: sentTask.deviceId }),
      [name]: sentTask[name],
      fieldUpdatedAt: { ...task.fieldUpdatedAt, [name]: stamp },
    };
  }
  return task;
}

function matchesSentTask(task: SyncTask, { fieldUpdatedAt, ...fields }: SyncTask): boolean {
  const containsAll = (actual: object, expected: object): boolean =>
    JSON.stringify({ ...actual, ...expected }) === JSON.stringify(actual);
  return containsAll(task, fields) && containsAll(task.fieldUpdatedAt, fieldUpdatedAt);
}

/** One account's data in InMemorySyncServer. */
export class InMemoryAccount {
  /** In the order of `changedAtMs`. */
  private rows = new Map<string, Row>();
  private lastChangedAtMs = 0;

  constructor(public epoch: string) {}

  get tasks(): SyncTask[] {
    return [...this.rows.values()].flatMap(({ task }) => task ?? []);
  }

  push(items: unknown[], nowMs: number, taskQuota: number): ApiTypes["PushResult"][] {
    let activeCount = this.tasks.filter((task) => task.deletedAt === null).length;
    return items.map((item) => {
      const parsed = pushedTaskSchema.safeParse(item);
      if (!parsed.success) return { status: "invalid", message: z.prettifyError(parsed.error) };

      const sentTask = parsed.data as SyncTask;
      const storedTask = this.rows.get(sentTask.id)?.task;
      if (storedTask === null) return { status: "purged" };
      if (!storedTask && sentTask.deletedAt === null && activeCount >= taskQuota) {
        return { status: "quotaExceeded" };
      }

      const task = storedTask ? mergeFields(storedTask, sentTask) : sentTask;
      if (task !== storedTask) {
        activeCount += Number(task.deletedAt === null) - Number(storedTask?.deletedAt === null);
        this.lastChangedAtMs = Math.max(nowMs, this.lastChangedAtMs + 1);
        this.rows.delete(task.id);
        this.rows.set(task.id, { id: task.id, changedAtMs: this.lastChangedAtMs, task });
      }
      return matchesSentTask(task, sentTask) ? { status: "saved" } : { status: "merged", task };
    });
  }

  pull(sinceMs: number, pageSize: number): Omit<ApiTypes["PullResponse"], "serverTime"> {
    const rows = [...this.rows.values()].filter((row) => row.changedAtMs > sinceMs);
    const page = rows.slice(0, pageSize);
    return {
      epoch: this.epoch,
      tasks: page.flatMap(({ task }) => task ?? []),
      purgedIds: page.filter(({ task }) => task === null).map(({ id }) => id),
      nextSince: new Date(page.at(-1)?.changedAtMs ?? sinceMs).toISOString(),
      hasMore: rows.length > pageSize,
    };
  }

  purgeTombstones(nowMs: number): void {
    for (const row of this.rows.values()) {
      if (row.task?.deletedAt && row.changedAtMs < nowMs - TOMBSTONE_RETENTION_MS) {
        this.rows.set(row.id, { ...row, task: null });
      }
    }
  }

  clone(): InMemoryAccount {
    const account = new InMemoryAccount(this.epoch);
    account.rows = new Map(this.rows);
    account.lastChangedAtMs = this.lastChangedAtMs;
    return account;
  }
}
