import dayjs from "dayjs";

import type { Task } from "@/domain/task/task";
import { DEFAULT_SETTINGS } from "@/lib/settings/settings";

import { getReshuffleEdits, planReshuffle } from "./plan-reshuffle";
import { buildEvent } from "../../../test/support/build-event";
import { buildTask, toIsoInstant } from "../../../test/support/build-task";

const now = new Date("2027-02-10T14:00");

function buildBlock(id: string, time: string, overrides: Partial<Task> = {}) {
  return buildTask({ id, scheduledStart: toIsoInstant(`2027-02-10T${time}`), ...overrides });
}

function buildPlan(overrides: Partial<Parameters<typeof planReshuffle>[0]>) {
  return planReshuffle({ now, tasks: [], events: [], settings: DEFAULT_SETTINGS, ...overrides });
}

function describePlan(overrides: Parameters<typeof buildPlan>[0]) {
  return buildPlan(overrides).map(
    ({ task, slot }) => `${task.id} ${slot ? dayjs(slot.start).format("HH:mm") : "none"}`,
  );
}

test("high priority goes first, then the older block, and each is busy for the next", () => {
  const tasks = [
    buildBlock("newer", "11:00"),
    buildBlock("older", "09:00"),
    buildBlock("urgent", "12:00", { priority: "high" }),
  ];

  expect(describePlan({ tasks })).toEqual(["urgent 14:00", "older 14:35", "newer 15:10"]);
});

test("a block that is running, done or ahead is not moved", () => {
  const tasks = [
    buildBlock("running", "13:45"),
    buildBlock("done", "09:00", { completedAt: now.toISOString() }),
    buildBlock("ahead", "16:00"),
  ];

  expect(buildPlan({ tasks })).toEqual([]);
});

test("placements avoid events and scheduled tasks", () => {
  const tasks = [buildBlock("missed", "09:00"), buildBlock("ahead", "15:05")];

  expect(describePlan({ tasks, events: [buildEvent("14:00", "15:00")] })).toEqual(["missed 15:40"]);
});

test("a block that ends at this minute leaves no gap before its own new slot", () => {
  expect(describePlan({ tasks: [buildBlock("missed", "13:30")] })).toEqual(["missed 14:00"]);
});

test("a task that does not fit gets no slot, and a shorter one after it still does", () => {
  const tasks = [buildBlock("long", "09:00", { durationMin: 120 }), buildBlock("short", "12:00")];
  const events = [buildEvent("15:00", "2027-02-20T00:00")];

  expect(describePlan({ tasks, events })).toEqual(["long none", "short 14:00"]);
});

test("a task that is marked done leaves its slot to the next", () => {
  const tasks = [buildBlock("first", "09:00"), buildBlock("second", "10:00")];

  const plan = describePlan({ tasks, choices: { first: "complete" } });

  expect(plan).toEqual(["first none", "second 14:00"]);
});

test("each choice becomes one edit", () => {
  const tasks = [buildBlock("a", "09:00"), buildBlock("b", "10:00"), buildBlock("c", "11:00")];

  const placements = buildPlan({ tasks, choices: { b: "complete", c: "unschedule" } });

  expect(getReshuffleEdits(placements, now)).toEqual([
    { id: "a", changes: { scheduledStart: now.toISOString() } },
    { id: "b", changes: { completedAt: now.toISOString() } },
    { id: "c", changes: { scheduledStart: null } },
  ]);
});

test("given taskIds, only those tasks are placed, the earliest due first", () => {
  const tasks = [
    buildBlock("missed", "09:00"),
    buildTask({ id: "undated", priority: "high" }),
    buildTask({ id: "due", dueDate: "2027-02-10" }),
  ];

  const plan = describePlan({ tasks, taskIds: ["undated", "due"] });

  expect(plan).toEqual(["due 14:00", "undated 14:35"]);
});
