import { randomUUID } from "node:crypto";

import type { SyncTask } from "../../src/sync/schemas.js";

type Edit = Partial<Pick<SyncTask, keyof SyncTask["fieldUpdatedAt"]>>;

/** Returns the instant `minuteCount` minutes after the creation time of a built task. */
export function getInstant(minuteCount: number): string {
  return new Date(Date.UTC(2027, 0, 11, 9, minuteCount)).toISOString();
}

export function buildTask(overrides: Partial<SyncTask> = {}): SyncTask {
  const createdAt = getInstant(0);
  return {
    id: randomUUID(),
    source: "typed",
    createdAt,
    updatedAt: createdAt,
    deviceId: "device-a",
    title: "Water the ferns",
    notes: "",
    priority: "medium",
    dueDate: null,
    durationMin: 30,
    scheduledStart: null,
    completedAt: null,
    deletedAt: null,
    fieldUpdatedAt: {
      title: createdAt,
      notes: createdAt,
      priority: createdAt,
      dueDate: createdAt,
      durationMin: createdAt,
      scheduledStart: createdAt,
      completedAt: createdAt,
      deletedAt: createdAt,
    },
    ...overrides,
  };
}

export function buildTasks(taskCount: number, overrides: Partial<SyncTask> = {}): SyncTask[] {
  return Array.from({ length: taskCount }, () => buildTask(overrides));
}

/** Applies `edit` as the app does: only the edited fields get the new stamp. */
export function editTask(
  task: SyncTask,
  edit: Edit,
  stamp: string,
  deviceId = task.deviceId,
): SyncTask {
  const stamps = Object.fromEntries(Object.keys(edit).map((field) => [field, stamp]));
  return {
    ...task,
    ...edit,
    deviceId,
    updatedAt: stamp > task.updatedAt ? stamp : task.updatedAt,
    fieldUpdatedAt: { ...task.fieldUpdatedAt, ...stamps },
  };
}

export function buildTombstone(): SyncTask {
  return editTask(buildTask(), { deletedAt: getInstant(1) }, getInstant(1));
}
