import { randomUUID } from "node:crypto";

import { createTask } from "@/domain/task/create-task";
import type { Task } from "@/domain/task/task";

const CREATION_STAMP = { instant: "2027-02-09T08:00:00.000Z", deviceId: "test-device" };

/** An open, pending task. */
export function buildTask(overrides: Partial<Task> = {}): Task {
  const draft = { id: randomUUID(), title: "Call plumber", source: "typed" } as const;
  return { ...createTask(draft, CREATION_STAMP), ...overrides };
}

/** "2027-02-10T13:00" in the test's time zone, as a stored instant. */
export function toIsoInstant(localDateTime: string): string {
  return new Date(localDateTime).toISOString();
}
