import { type SQL, sql } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";

import { tasks } from "../db/schema.js";

function formatInstant(column: PgColumn): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const requiredMembers = sql`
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
  'fieldUpdatedAt', ${tasks.fieldUpdatedAt}`;

/** A task row as the JSON text of a SyncTask, independent of the connection's time zone. */
export const taskJson: SQL<string | null> = sql`
  case when ${tasks.fieldUpdatedAt} ? 'recurrence'
    then json_build_object(${requiredMembers}, 'recurrence', ${tasks.recurrence})
    else json_build_object(${requiredMembers})
  end::text`;

/** Stands for the task of a purged id in a union with `taskJson`. */
export const purgedTaskJson: SQL<string | null> = sql`null::text`;
