// The fixture is what storage version 1 holds on a user's device. When a test here fails, add a
// migration and a fixture for the new version; never edit this one.
import { screen } from "@testing-library/react-native";

import { getTaskStatus } from "@/domain/task/task-status";
import { TASK_KEY_PREFIX } from "@/lib/tasks/task-repository";

import { InMemoryKeyValueStore } from "../fakes/InMemoryKeyValueStore";
import fixture from "../fixtures/storage/version-1.json";
import { InMemorySyncServer } from "../InMemorySyncServer";
import { loadTestRuntime } from "../support/load-test-runtime";
import { renderApp } from "../support/render-app";

const NOW = "2027-02-10T13:10";

const readValue = (key: keyof typeof fixture.storage) => JSON.parse(fixture.storage[key]);

function createFixtureServices() {
  return {
    storage: new InMemoryKeyValueStore(fixture.storage),
    secureStore: new InMemoryKeyValueStore(fixture.secureStore),
    syncServer: new InMemorySyncServer(),
  };
}

const loadFixture = () => loadTestRuntime({ services: createFixtureServices() });

test("every task loads with every stored field", async () => {
  const { tasks } = await loadFixture();

  const storedTasks = Object.entries(fixture.storage)
    .filter(([key]) => key.startsWith(TASK_KEY_PREFIX))
    .map(([, json]) => JSON.parse(json));
  expect(tasks.getSnapshot()).toEqual(storedTasks);
});

test("every task keeps its status and sync state", async () => {
  const { tasks } = await loadFixture();

  const descriptions = tasks
    .getSnapshot()
    .map((task) => `${task.title}: ${getTaskStatus(task, new Date(NOW))}, ${task.syncState}`);
  expect(descriptions.sort()).toEqual([
    "Assistant task: open, synced",
    "Conflicting task: open, conflict",
    "Deleted task: deleted, synced",
    "Done task: done, synced",
    "Edited task: open, pending",
    "Imported task: open, synced",
    "Missed task: missed, synced",
    "Open task: open, synced",
    "Rejected task: open, pending",
    "Repeating task: done, synced",
    "Repeating task: open, synced",
    "Restored task: open, pending",
    "Scanned task: open, pending",
    "Scheduled task: scheduled, synced",
    "Spoken task: open, synced",
  ]);
});

test("no stored value falls back to its default", async () => {
  const runtime = await loadFixture();

  expect(runtime.installation).toEqual(readValue("installation"));
  expect(runtime.settings.getSnapshot()).toMatchObject(readValue("settings"));
  expect(runtime.reminders.settings.getSnapshot()).toMatchObject(readValue("reminders"));
  expect(runtime.clockOffsetMs.getSnapshot()).toBe(readValue("clockOffsetMs"));
  expect(runtime.sync.account.getSnapshot()).toEqual(readValue("syncAccount"));
  expect(runtime.sync.dismissedCause.getSnapshot()).toBe(readValue("syncDismissedCause"));
  expect(runtime.entitlement.getSnapshot()).toEqual(JSON.parse(fixture.secureStore.entitlement));
});

test("the allowance includes the scan whose count was not stored yet", async () => {
  const { allowance } = await loadFixture();

  expect(allowance.getSnapshot()).toEqual({ scanSaved: 1, voiceSaved: 2 });
});

test("sync resumes with the stored session and cursor", async () => {
  const { sync, services } = await loadFixture();

  await sync.run();

  expect(services.syncServer?.requests[0]).toMatchObject({
    route: "GET /sync/pull",
    sessionToken: fixture.secureStore.syncSessionToken,
    since: readValue("syncCursor").since,
  });
});

test("the time of the last sync is shown", async () => {
  await renderApp({ services: createFixtureServices(), now: NOW, url: "/sync" });

  expect(await screen.findByText(/Last synced: Today 13:00/)).toBeOnTheScreen();
});

test("the fixture holds every key that the app reads at launch", async () => {
  const services = createFixtureServices();
  const readSpies = [services.storage, services.secureStore].map((store) =>
    jest.spyOn(store, "getItem"),
  );

  await renderApp({ services, now: NOW });

  const readKeys = new Set(readSpies.flatMap((spy) => spy.mock.calls.map(([key]) => key)));
  const fixtureKeys = Object.keys({ ...fixture.storage, ...fixture.secureStore });
  expect(readKeys).toEqual(new Set(fixtureKeys.filter((key) => !key.startsWith(TASK_KEY_PREFIX))));
});
