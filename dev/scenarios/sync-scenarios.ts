import type { Task } from "@/domain/task/task";
import type { Runtime } from "@/lib/runtime/runtime";

import { FakeIdentityProvider } from "../../test/fakes/FakeIdentityProvider";
import { InMemoryKeyValueStore } from "../../test/fakes/InMemoryKeyValueStore";
import { InMemorySyncServer } from "../../test/InMemorySyncServer";
import type { Scenario } from "../scenario";
import { createTaskSeed } from "./task-scenarios";

const seedSyncedTasks = createTaskSeed(({ getDate }) => [
  { title: "Book the van", notes: "Saturday morning, if possible.", dueDate: getDate(0) },
  { title: "Renew the library books", dueDate: getDate(1) },
]);

const seedPendingTasks = createTaskSeed(() => [{ title: "Buy stamps" }, { title: "Call the vet" }]);

/** Starts signed in and synced with a server in memory, and then calls `changeState`. */
function createSyncScenario(
  changeState?: (server: InMemorySyncServer, runtime: Runtime) => unknown,
): Scenario {
  const server = new InMemorySyncServer();
  return {
    replaceServices: ({ identityProvider }) => ({
      syncServer: server,
      identityProvider: { ...identityProvider, signIn: new FakeIdentityProvider().signIn },
      // The server forgets everything on a reload, so the device must too.
      storage: new InMemoryKeyValueStore(),
      secureStore: new InMemoryKeyValueStore(),
    }),
    seed: async (runtime) => {
      await seedSyncedTasks(runtime);
      await runtime.sync.signIn(async () => "add");
      await runtime.sync.run();
      await changeState?.(server, runtime);
      await seedPendingTasks(runtime);
    },
  };
}

function addSyncProblems(_server: InMemorySyncServer, { tasks }: Runtime): Promise<unknown> {
  const problems: Partial<Task>[] = [
    {
      syncState: "conflict",
      conflictText: { title: "Book the large van", notes: "Ask for the one with a tail lift." },
    },
    { syncState: "pending", rejectionMessage: "dueDate: year must be from 0001 to 9999" },
  ];
  return tasks.write(() => ({
    tasks: tasks.getSnapshot().map((task, taskIndex) => ({ ...task, ...problems[taskIndex] })),
  }));
}

export const syncScenarios: Record<string, Scenario> = {
  "sync-on": createSyncScenario(),
  "sync-offline": createSyncScenario((server) => (server.isOffline = true)),
  "sync-slow": createSyncScenario((server) => (server.delayMs = 20_000)),
  "sync-expired": createSyncScenario((server) => (server.refusalStatus = 401)),
  "sync-full": createSyncScenario((server) => (server.taskQuota = 0)),
  "sync-conflict": createSyncScenario(addSyncProblems),
  "sync-unavailable": { replaceServices: () => ({ syncServer: null }) },
};
