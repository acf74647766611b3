import { v4 as createUuidV4 } from "uuid";

import { createTask } from "@/domain/task/create-task";
import { PRIORITIES, type Task, type TaskFields } from "@/domain/task/task";
import { addMinutes } from "@/domain/time/interval";
import { addDays, toInstant, toLocalDate } from "@/domain/time/local-date";
import { TASK_KEY_PREFIX } from "@/lib/tasks/task-repository";

const TASKS_PER_DAY = 6;
const PLANNED_DAY_COUNT = 5;
const RECENT_DAY_COUNT = 10;

const VERBS = ["Call", "Email", "Book", "Pay", "Review", "Renew", "Pick up", "Prepare", "Clean"];
const OBJECTS = ["the dentist", "the café bill", "Zoë's forms", "the boiler", "the tax return"];
const NOTE = "Ask about the price, the opening hours and whether the résumé has arrived. ";

/** The fractions of past tasks that are still open or were missed. The others are done. */
export type StatusMix = { openFraction: number; missedFraction: number };

export const STATUS_MIXES = {
  /** Nearly everything older than ten days is done. */
  history: { openFraction: 0.02, missedFraction: 0.005 },
  backlog: { openFraction: 0.5, missedFraction: 0.3 },
} satisfies Record<string, StatusMix>;

const RECENT_MIX: StatusMix = { openFraction: 0.5, missedFraction: 0.3 };

/** The Park-Miller generator, with values in [0, 1). */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/**
 * Six tasks a day, from five days after `now` backwards, so a short history is the recent part of a
 * long one. They come in the order of their random ids, as from storage.
 */
export function buildTaskHistory(taskCount: number, mix: StatusMix, now: Date): Task[] {
  const getRandom = createRandom(20_270_210);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(getRandom() * items.length)]!;

  const buildStatusFields = (start: Date, ageDays: number): Partial<TaskFields> => {
    const { openFraction, missedFraction } = ageDays < RECENT_DAY_COUNT ? RECENT_MIX : mix;
    const sample = getRandom();
    if (sample < openFraction) return {};
    const scheduledStart = start.toISOString();
    if (ageDays <= 0 || sample < openFraction + missedFraction) return { scheduledStart };
    return { scheduledStart, completedAt: addMinutes(start, 25).toISOString() };
  };

  const tasks = Array.from({ length: taskCount }, (_value, taskIndex) => {
    const ageDays = Math.floor(taskIndex / TASKS_PER_DAY) - PLANNED_DAY_COUNT;
    const date = addDays(toLocalDate(now), -ageDays);
    const start = addMinutes(toInstant(date, "09:00"), (taskIndex % TASKS_PER_DAY) * 90);
    const instant = addMinutes(start, -(PLANNED_DAY_COUNT + 1) * 24 * 60).toISOString();
    return createTask(
      {
        id: createUuidV4({ random: Uint8Array.from({ length: 16 }, () => getRandom() * 256) }),
        source: "typed",
        title: `${pickItem(VERBS)} ${pickItem(OBJECTS)} ${taskIndex}`,
        notes: NOTE.repeat(pickItem([0, 0, 0, 1, 1, 6])),
        priority: pickItem(PRIORITIES),
        dueDate: getRandom() < 0.7 ? date : null,
        ...buildStatusFields(start, ageDays),
      },
      { instant, deviceId: "00000000-0000-4000-8000-000000000001" },
    );
  });
  return tasks.sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function toStorageValues(tasks: readonly Task[]): Record<string, string> {
  return Object.fromEntries(tasks.map((task) => [TASK_KEY_PREFIX + task.id, JSON.stringify(task)]));
}
