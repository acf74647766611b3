import type { TaskFields, TaskSource } from "@/domain/task/task";
import { addDays, toInstant, toLocalDate } from "@/domain/time/local-date";
import type { Runtime } from "@/lib/runtime/runtime";
import { v5 as createUuidV5 } from "uuid";

import { InMemoryKeyValueStore } from "../../test/fakes/InMemoryKeyValueStore";
import type { Scenario } from "../scenario";

type SampleTask = Partial<TaskFields> & { title: string; source?: TaskSource };

type SampleClock = {
  getDate: (dayOffset: number) => string;
  getInstant: (dayOffset: number, time: string) => string;
};

/** A seed that adds tasks dated relative to today. Ids follow titles, so a reload adds none. */
export function createTaskSeed(
  buildTasks: (clock: SampleClock) => SampleTask[],
): (runtime: Runtime) => Promise<unknown> {
  return ({ tasks, services }) => {
    const getDate = (dayOffset: number): string =>
      addDays(toLocalDate(services.getNow()), dayOffset);
    const getInstant = (dayOffset: number, time: string): string =>
      toInstant(getDate(dayOffset), time).toISOString();
    return tasks.createTasks(
      buildTasks({ getDate, getInstant }).map((task) => ({
        id: createUuidV5(task.title, createUuidV5.URL),
        source: "typed",
        ...task,
      })),
    );
  };
}

const seedSampleDay = createTaskSeed(({ getDate, getInstant }) => [
  {
    title: "Reply to landlord",
    scheduledStart: getInstant(0, "09:00"),
    completedAt: getInstant(0, "09:20"),
  },
  {
    title: "Call plumber",
    notes: "Ask about the kitchen tap and the boiler service.",
    scheduledStart: getInstant(0, "12:00"),
    dueDate: getDate(1),
    durationMin: 45,
    priority: "high",
  },
  { title: "Draft quote", scheduledStart: getInstant(0, "13:05"), durationMin: 45 },
  {
    title: "Swimming lesson",
    scheduledStart: getInstant(0, "16:30"),
    durationMin: 60,
    priority: "low",
  },
  { title: "Prepare slides", scheduledStart: getInstant(1, "10:00"), durationMin: 90 },
  { title: "Dentist", scheduledStart: getInstant(2, "14:00"), durationMin: 45 },
  { title: "Pay the water bill", dueDate: getDate(-1), durationMin: 10, priority: "high" },
  { title: "Order school shoes", dueDate: getDate(2), durationMin: 20, priority: "low" },
  { title: "Pick up the parcel", dueDate: getDate(2), source: "voice" },
  { title: "Return the consent form", dueDate: getDate(9), source: "scan" },
  { title: "Clear out the shed", durationMin: 120, priority: "low" },
]);

export const taskScenarios: Record<string, Scenario> = {
  "sample-day": { seed: seedSampleDay },
  "long-titles": {
    seed: createTaskSeed(({ getDate, getInstant }) => [
      {
        title:
          "Ask the building management whether the bicycle store can be unlocked on Saturday mornings",
        scheduledStart: getInstant(0, "11:00"),
        priority: "high",
      },
      { title: "Take the tablets", scheduledStart: getInstant(0, "11:45"), durationMin: 5 },
      {
        title:
          "Kraftfahrzeughaftpflichtversicherungsbescheinigung beim Straßenverkehrsamt einreichen",
        dueDate: getDate(0),
      },
    ]),
  },
  "storage-full": {
    replaceServices: () => ({ storage: new InMemoryKeyValueStore() }),
    seed: async (runtime) => {
      await seedSampleDay(runtime);
      (runtime.services.storage as InMemoryKeyValueStore).isFull = true;
    },
  },
  "unreadable-record": {
    replaceServices: () => ({ storage: new InMemoryKeyValueStore({ "task:damaged": "{" }) }),
  },
  "unreadable-settings": {
    replaceServices: () => ({ storage: new InMemoryKeyValueStore({ settings: "{" }) }),
  },
  /** Opening the Capture sheet throws. */
  "render-error": {
    replaceServices: () => ({
      StyledTextInput: () => {
        throw new Error("StyledTextInput failed in scenario render-error");
      },
    }),
  },
  "newer-storage": {
    replaceServices: () => ({ storage: new InMemoryKeyValueStore({ storageVersion: "999" }) }),
  },
};
