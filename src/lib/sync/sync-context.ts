import { z } from "zod";

import { markAllPending } from "@/domain/sync/pending-tasks";
import type { Services } from "@/lib/services/services";
import { loadStoredValue, type StoredValue } from "@/lib/storage/stored-value";
import type { TaskRepository } from "@/lib/tasks/task-repository";

const accountSchema = z.object({
  /** "off" until sync is turned on, and again once the synced data is erased. */
  mode: z.enum(["off", "on", "signedOut"]),
  /** The account that this device's tasks belong to. It outlasts a sign-out and an erase. */
  accountId: z.string().nullable(),
});

const cursorSchema = z.object({ epoch: z.string().nullable(), since: z.string().nullable() });

export type SyncAccount = z.infer<typeof accountSchema>;

export type SyncDependencies = {
  services: Pick<
    Services,
    "storage" | "secureStore" | "getNow" | "syncServer" | "identityProvider"
  >;
  tasks: TaskRepository;
  clockOffsetMs: StoredValue<number>;
};

export type SyncContext = SyncDependencies & {
  account: StoredValue<SyncAccount>;
  cursor: StoredValue<z.infer<typeof cursorSchema>>;
};

export async function loadSyncContext(dependencies: SyncDependencies): Promise<SyncContext> {
  const { storage } = dependencies.services;
  return {
    ...dependencies,
    account: await loadStoredValue(storage, {
      key: "syncAccount",
      schema: accountSchema,
      defaultValue: { mode: "off", accountId: null },
      // The tasks may belong to any account, so the next sign-in must ask before it uploads them.
      unreadableValue: { mode: "signedOut", accountId: "unknown" },
    }),
    cursor: await loadStoredValue(storage, {
      key: "syncCursor",
      schema: cursorSchema,
      defaultValue: { epoch: null, since: null },
    }),
  };
}

/**
 * Makes the next sync download and upload everything. The epoch is stored last, so that an
 * interrupted reset runs again.
 */
export async function resetSync(
  { tasks, cursor }: SyncContext,
  epoch: string | null,
): Promise<void> {
  await tasks.write(() => ({ tasks: markAllPending(tasks.getSnapshot()) }));
  await cursor.update(() => ({ epoch, since: null }));
}
