import { isNotNull } from "drizzle-orm";
import {
  bigint,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

const INSTANT = { withTimezone: true, precision: 3 } as const;

export const taskSource = pgEnum("task_source", ["typed", "voice", "scan", "assistant"]);
export const taskPriority = pgEnum("task_priority", ["low", "medium", "high"]);

export const accounts = pgTable("accounts", {
  id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
  identityHash: text("identity_hash").notNull().unique(),
  epoch: uuid("epoch").notNull().defaultRandom(),
  lastChangedAt: timestamp("last_changed_at", INSTANT).notNull().default(new Date(0)),
  /** The number of tasks that are not deleted, so that a push need not count them. */
  activeTaskCount: integer("active_task_count").notNull().default(0),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    accountId: bigint("account_id", { mode: "number" })
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    expiresAt: timestamp("expires_at", INSTANT).notNull(),
  },
  (table) => [index("sessions_account_id_index").on(table.accountId)],
);

export const tasks = pgTable(
  "tasks",
  {
    accountId: bigint("account_id", { mode: "number" })
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    id: uuid("id").notNull(),
    source: taskSource("source").notNull(),
    createdAt: timestamp("created_at", INSTANT).notNull(),
    updatedAt: timestamp("updated_at", INSTANT).notNull(),
    deviceId: text("device_id").notNull(),
    title: text("title").notNull(),
    notes: text("notes").notNull(),
    priority: taskPriority("priority").notNull(),
    dueDate: date("due_date"),
    durationMin: smallint("duration_min").notNull(),
    scheduledStart: timestamp("scheduled_start", INSTANT),
    completedAt: timestamp("completed_at", INSTANT),
    deletedAt: timestamp("deleted_at", INSTANT),
    recurrence: jsonb("recurrence"),
    fieldUpdatedAt: jsonb("field_updated_at").notNull(),
    /** The pull cursor: set by the server, unique in an account, and in commit order. */
    changedAt: timestamp("changed_at", INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    uniqueIndex("tasks_cursor_index").on(table.accountId, table.changedAt),
    index("tasks_tombstone_index").on(table.changedAt).where(isNotNull(table.deletedAt)),
  ],
);

export const purgedTasks = pgTable(
  "purged_tasks",
  {
    accountId: bigint("account_id", { mode: "number" })
      .notNull()
      .references(() => accounts.id, { onDelete: "cascade" }),
    id: uuid("id").notNull(),
    changedAt: timestamp("changed_at", INSTANT).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    uniqueIndex("purged_tasks_cursor_index").on(table.accountId, table.changedAt),
  ],
);

/** Made UNLOGGED by a custom migration, because Drizzle cannot declare that. */
export const rateLimits = pgTable("rate_limits", {
  key: text("key").primaryKey(),
  hitCount: integer("hit_count").notNull(),
  resetsAt: timestamp("resets_at", INSTANT).notNull(),
});
