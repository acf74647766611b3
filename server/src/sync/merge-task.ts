import { isDeepStrictEqual } from "node:util";

import { MERGED_FIELDS, type SyncTask } from "./schemas.js";

const METADATA_FIELDS = ["source", "createdAt", "updatedAt", "deviceId"] as const;

function getLatestStamp(stamps: SyncTask["fieldUpdatedAt"]): string {
  return Object.values(stamps).reduce((latest, stamp) => (stamp > latest ? stamp : latest));
}

/**
 * Takes each field from the side with the later stamp, and from `stored` on a tie.
 * Returns `stored` itself when no field of `incoming` wins.
 */
export function mergeTask(stored: SyncTask | undefined, incoming: SyncTask): SyncTask {
  if (!stored) return { ...incoming, updatedAt: getLatestStamp(incoming.fieldUpdatedAt) };

  const winningFields = MERGED_FIELDS.filter(
    (field) => (incoming.fieldUpdatedAt[field] ?? "") > (stored.fieldUpdatedAt[field] ?? ""),
  );
  if (winningFields.length === 0) return stored;

  const merged = { ...stored, fieldUpdatedAt: { ...stored.fieldUpdatedAt } };
  for (const field of winningFields) {
    Object.assign(merged, { [field]: incoming[field] });
    Object.assign(merged.fieldUpdatedAt, { [field]: incoming.fieldUpdatedAt[field] });
  }
  merged.updatedAt = getLatestStamp(merged.fieldUpdatedAt);
  if (merged.updatedAt > stored.updatedAt) merged.deviceId = incoming.deviceId;
  return merged;
}

/** Compares only the fields of `sent`, which lacks the optional fields in an older app. */
export function matchesSentTask(task: SyncTask, sent: SyncTask): boolean {
  return (
    METADATA_FIELDS.every((field) => task[field] === sent[field]) &&
    MERGED_FIELDS.every(
      (field) =>
        sent[field] === undefined ||
        (task.fieldUpdatedAt[field] === sent.fieldUpdatedAt[field] &&
          isDeepStrictEqual(task[field], sent[field])),
    )
  );
}
