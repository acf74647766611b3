import { z } from "zod";

import {
  ENTITLEMENT_KEY,
  loadEntitlementCache,
  type EntitlementCache,
} from "@/lib/billing/entitlement-cache";
import { AllowanceCounters } from "@/lib/capture/allowance-counters";
import { loadReminderState, type ReminderState } from "@/lib/reminders/reminder-state";
import type { Services } from "@/lib/services/services";
import { loadSettings, type Settings } from "@/lib/settings/settings";
import { loadInstallation, type Installation } from "@/lib/storage/installation";
import { SerialQueue } from "@/lib/storage/serial-queue";
import { ensureStorageVersion } from "@/lib/storage/storage-version";
import { loadStoredValue, type StoredValue } from "@/lib/storage/stored-value";
import { SESSION_TOKEN_KEY } from "@/lib/sync/session";
import { SyncEngine } from "@/lib/sync/sync-engine";
import { TaskRepository } from "@/lib/tasks/task-repository";

/** The services and the loaded state. Screens and headless handlers share one instance. */
export type Runtime = {
  services: Services;
  installation: Installation;
  settings: StoredValue<Settings>;
  /** The server's clock minus this device's, added to the timestamp of each edit. */
  clockOffsetMs: StoredValue<number>;
  tasks: TaskRepository;
  /** Runs one refresh of the shared store at a time. */
  sharedStoreQueue: SerialQueue;
  reminders: ReminderState;
  sync: SyncEngine;
  allowance: AllowanceCounters;
  entitlement: EntitlementCache;
};

export async function loadRuntime(services: Services): Promise<Runtime> {
  const { storage, createId, getNow } = services;
  await ensureStorageVersion(storage);
  const installation = await loadInstallation({
    storage,
    createId,
    // The iOS keychain outlives a reinstall, and would hand the new installation old secrets.
    onFirstLaunch: async () => {
      await services.secureStore.removeItem(ENTITLEMENT_KEY);
      await services.secureStore.removeItem(SESSION_TOKEN_KEY);
    },
  });
  const settings = await loadSettings(storage);
  const reminders = await loadReminderState(storage);
  const clockOffsetMs = await loadStoredValue(storage, {
    key: "clockOffsetMs",
    schema: z.number(),
    defaultValue: 0,
  });
  const tasks = await TaskRepository.load(storage, () => ({
    instant: new Date(getNow().getTime() + clockOffsetMs.getSnapshot()).toISOString(),
    deviceId: installation.deviceId,
  }));
  const allowance = await AllowanceCounters.load(storage, tasks.getTask);
  const entitlement = await loadEntitlementCache(services.secureStore);
  const sync = await SyncEngine.load({ services, tasks, clockOffsetMs });
  return {
    services,
    sync,
    sharedStoreQueue: new SerialQueue(),
    allowance,
    entitlement,
    reminders,
    installation,
    settings,
    clockOffsetMs,
    tasks,
  };
}

/** Returns a function that loads the runtime on its first call, and again after a failure. */
export function createRuntimeLoader(services: Services): () => Promise<Runtime> {
  let runtime: Promise<Runtime> | undefined;
  return () => {
    runtime ??= loadRuntime(services).catch((error: unknown) => {
      runtime = undefined;
      throw error;
    });
    return runtime;
  };
}
