import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { tasks } from "../db/schema.js";
import type { SyncTask } from "./schemas.js";

function formatInstant(column: PgColumn): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function omitUnsetFields(task: SyncTask): SyncTask {
  if (task.fieldUpdatedAt.recurrence === undefined) delete task.recurrence;
  return task;
}

/** A task row in its wire format, independent of the connection's time zone. */
export const taskJson: SQL<SyncTask | null> = sql`json_build_object(
  'id', ${tasks.id},
  'source', ${tasks.source},
  'createdAt', ${formatInstant(tasks.createdAt)},
  'updatedAt', ${formatInstant(tasks.updatedAt)},
  'deviceId', ${tasks.deviceId},
  'title', ${tasks.title},
  'notes', ${tasks.notes},
  'priority', ${tasks.priority},
  'dueDate', ${tasks.dueDate},
  'durationMin', ${tasks.durationMin},
  'scheduledStart', ${formatInstant(tasks.scheduledStart)},
  'completedAt', ${formatInstant(tasks.completedAt)},
  'deletedAt', ${formatInstant(tasks.deletedAt)},
  'recurrence', ${tasks.recurrence},
  'fieldUpdatedAt', ${tasks.fieldUpdatedAt}
)`.mapWith(omitUnsetFields);

/** Stands for the task of a purged id in a union with `taskJson`. */
export const purgedTaskJson: SQL<SyncTask | null> = sql`null::json`;
