// A longer run: SIMULATION_SEED_COUNT=1000 npx jest simulation --selectProjects logic
import { isPending } from "@/domain/sync/pending-tasks";
import { toSharedTask } from "@/domain/sync/reconcile";

import { Simulation } from "./simulation";
import { SUBJECT } from "./sync-devices";

const seedCount = Number(process.env.SIMULATION_SEED_COUNT ?? 20);
const seeds = Array.from({ length: seedCount }, (_value, seedIndex) => seedIndex + 1);

function getActiveTasks<Task extends { id: string; deletedAt: string | null }>(tasks: Task[]) {
  return new Map(tasks.filter((task) => task.deletedAt === null).map((task) => [task.id, task]));
}

test.each(seeds)("four devices converge and lose no edit with seed %i", async (seed) => {
  const simulation = new Simulation(seed);

  await simulation.run();

  const { devices, fixture, history } = simulation;
  const serverTasks = fixture.server.getTasks(SUBJECT);
  for (const device of devices) {
    const tasks = device.tasks.getSnapshot();
    expect(tasks.filter(isPending)).toEqual([]);
    expect(getActiveTasks(tasks.map(toSharedTask))).toEqual(getActiveTasks(serverTasks));
  }
  expect(history.findLostEdits(serverTasks)).toEqual([]);
  expect(history.findLostTexts(devices)).toEqual([]);
  expect(history.findResurrectedTasks(serverTasks)).toEqual([]);
});
