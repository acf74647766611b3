import type { SharedTask } from "@/domain/task/task";

export type PulledChanges = { tasks: SharedTask[]; purgedIds: string[] };

export type PushResult =
  | { status: "saved" }
  | { status: "merged"; task: SharedTask }
  | { status: "purged" }
  | { status: "quotaExceeded" }
  | { status: "invalid"; message: string };
