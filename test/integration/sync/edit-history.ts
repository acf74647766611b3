import { isDeepStrictEqual } from "node:util";

import { CONFLICT_FIELD_NAMES } from "@/domain/sync/conflict";
import { isUserTimestamp } from "@/domain/task/derived-task";
import { getStableId } from "@/domain/task/replacement-id";
import { TASK_FIELD_NAMES, type Task, type TaskFieldName } from "@/domain/task/task";
import type { ApiTypes } from "@/lib/api/response-schemas";

import type { Device } from "./sync-devices";

type ServerTask = ApiTypes["SyncTask"];

type Edit = { deviceId: string; id: string; name: TaskFieldName; value: unknown; stamp: string };

/** What the users of a simulation did, and the checks that none of it was lost. */
export class EditHistory {
  hasRestoredBackup = false;
  private readonly edits: Edit[] = [];
  private readonly purgedIds = new Set<string>();
  private readonly serverTexts = new Set<unknown>();

  recordEdit(deviceId: string, previousTask: Task | undefined, task: Task): void {
    const id = getStableId(task.id);
    for (const name of TASK_FIELD_NAMES) {
      if (previousTask && isDeepStrictEqual(previousTask[name], task[name])) continue;
      this.edits.push({ deviceId, id, name, value: task[name], stamp: task.fieldUpdatedAt[name] });
    }
  }

  recordServerTasks(tasks: readonly ServerTask[]): void {
    tasks.forEach(({ title, notes }) => this.serverTexts.add(title).add(notes));
  }

  recordPurge(tasks: readonly ServerTask[]): void {
    tasks.forEach(({ id }) => this.purgedIds.add(getStableId(id)));
  }

  /** Fields whose final value is not that of an edit with the latest stamp. */
  findLostEdits(serverTasks: readonly ServerTask[]): Edit[] {
    return this.getLastingIds().flatMap((id) => {
      const task = serverTasks.find((candidate) => getStableId(candidate.id) === id);
      return TASK_FIELD_NAMES.flatMap((name) => {
        const edits = this.getEdits(id, name);
        const latestEdits = edits.filter((edit) => edits.every(({ stamp }) => stamp <= edit.stamp));
        const isKept = latestEdits.some(({ value }) => isDeepStrictEqual(task?.[name], value));
        return isKept ? [] : latestEdits.filter((edit) => !this.isOverruledWithdrawal(edit));
      });
    });
  }

  /** Each device's last typed text that neither reached the server nor stayed as a conflict. */
  findLostTexts(devices: readonly Device[]): Edit[] {
    const ids = this.getLastingIds().filter((id) => !this.wasDeleted(id));
    return devices.flatMap(({ installation, tasks }) =>
      ids.flatMap((id) =>
        CONFLICT_FIELD_NAMES.flatMap((name) => {
          const edit = this.getEdits(id, name).findLast(
            ({ deviceId }) => deviceId === installation.deviceId,
          );
          const task = tasks.getSnapshot().find((candidate) => getStableId(candidate.id) === id);
          if (!edit || !isUserTimestamp(edit.stamp) || this.serverTexts.has(edit.value)) return [];
          return task?.conflictText?.[name] === edit.value ? [] : edit;
        }),
      ),
    );
  }

  /** Purged tasks that are back, although no user and no database restore brought them back. */
  findResurrectedTasks(serverTasks: readonly ServerTask[]): ServerTask[] {
    if (this.hasRestoredBackup) return [];
    return serverTasks.filter((task) => {
      const id = getStableId(task.id);
      // The first edit is the creation.
      const edits = this.getEdits(id, "deletedAt").slice(1);
      return this.purgedIds.has(id) && edits.every(({ value }) => value !== null);
    });
  }

  /** Undoing a completion must not remove a next occurrence that another device has edited. */
  private isOverruledWithdrawal({ deviceId, id, name, value, stamp }: Edit): boolean {
    if (name !== "deletedAt" || value === null || isUserTimestamp(stamp)) return false;
    return this.edits.some(
      (edit) => edit.id === id && edit.deviceId !== deviceId && isUserTimestamp(edit.stamp),
    );
  }

  private getEdits(id: string, name: TaskFieldName): Edit[] {
    return this.edits.filter((edit) => edit.id === id && edit.name === name);
  }

  private wasDeleted(id: string): boolean {
    return this.getEdits(id, "deletedAt").some(({ value }) => value !== null);
  }

  /** Leaves out the tasks whose last tombstone may be gone, since their edits go with it. */
  private getLastingIds(): string[] {
    return [...new Set(this.edits.map(({ id }) => id))].filter(
      (id) => !this.purgedIds.has(id) && !(this.hasRestoredBackup && this.wasDeleted(id)),
    );
  }
}
