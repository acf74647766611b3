import { FakeNotifications } from "../../test/fakes/FakeNotifications";
import type { Scenario } from "../scenario";
import { createTaskSeed } from "./task-scenarios";

export const plannerScenarios: Record<string, Scenario> = {
  "repeating-tasks": {
    seed: createTaskSeed(({ getDate }) => [
      {
        title: "Water the ferns",
        dueDate: getDate(0),
        recurrence: { anchorDate: getDate(0), frequency: "weekly", interval: 1 },
      },
    ]),
  },
  "notifications-denied": {
    replaceServices: () => ({
      notifications: Object.assign(new FakeNotifications(), { permission: "denied" as const }),
    }),
  },
  "notifications-failing": {
    replaceServices: () => ({
      notifications: Object.assign(new FakeNotifications(), { isFailing: true }),
    }),
  },
};
