import { expect, onTestFinished, test, vi } from "vitest";

import type { SyncTask } from "../../src/sync/schemas.js";
import { signIn } from "../support/api-client.js";
import { blockWrites } from "../support/block-writes.js";
import { buildTasks, editTask, getInstant } from "../support/build-task.js";
import { runScript } from "../support/run-script.js";
import { spawnServer } from "../support/server-process.js";
import { startCluster } from "./postgres-cluster.js";
import { ProtocolDevice } from "./protocol-device.js";

async function startInstance(databaseUrl: string) {
  const server = await spawnServer("dev/main.ts", { DATABASE_URL: databaseUrl });
  onTestFinished(async () => void (await server.stop()));
  return server;
}

/** Starts a cluster and an instance, with two devices of one account that share 50 tasks. */
async function startDeployment() {
  const cluster = await startCluster();
  const databaseUrl = cluster.getUrl("fernday");
  const server = await startInstance(databaseUrl);
  const phone = new ProtocolDevice((await signIn(server.url, "owner")).sessionToken);
  const tablet = new ProtocolDevice((await signIn(server.url, "owner")).sessionToken);

  const syncedTasks = buildTasks(50);
  phone.saveTasks(syncedTasks);
  await phone.sync(server.url);
  await tablet.sync(server.url);
  return { cluster, databaseUrl, server, phone, tablet, syncedTasks };
}

async function expectConvergence(
  url: string,
  devices: ProtocolDevice[],
  expectedTasks: SyncTask[],
) {
  const newDevice = new ProtocolDevice((await signIn(url, "owner")).sessionToken);
  for (const device of [...devices, ...devices, newDevice]) await device.sync(url);
  for (const device of [...devices, newDevice]) {
    expect(device.getTasks()).toEqual(new Map(expectedTasks.map((task) => [task.id, task])));
  }
}

/** Resolves when a push of 300 new tasks has written them and has not committed. */
async function startBlockedPush(databaseUrl: string, url: string, device: ProtocolDevice) {
  const newTasks = buildTasks(300);
  device.saveTasks(newTasks);
  const block = await blockWrites(databaseUrl, "accounts");
  const failure = device.sync(url).catch((error: Error) => error.message);
  await block.waitUntilBlocked();
  return { newTasks, failure, release: block.release };
}

test("devices converge on a second instance after the first is killed during a push", async () => {
  const { databaseUrl, server, phone, tablet, syncedTasks } = await startDeployment();
  const secondServer = await startInstance(databaseUrl);
  const { newTasks, failure, release } = await startBlockedPush(databaseUrl, server.url, phone);

  await server.stop("SIGKILL");
  await release();
  expect(await failure).toMatch(/socket hang up|ECONNRESET/);
  await expectConvergence(secondServer.url, [phone, tablet], [...syncedTasks, ...newTasks]);
});

test.each(["fast", "immediate"] as const)(
  "devices converge on the same instance after PostgreSQL restarts in %s mode during a push",
  async (mode) => {
    const { cluster, databaseUrl, server, phone, tablet, syncedTasks } = await startDeployment();
    const { newTasks, failure } = await startBlockedPush(databaseUrl, server.url, phone);

    cluster.restart(mode);
    expect(await failure).toContain("503");
    await vi.waitFor(() => tablet.sync(server.url), 10_000);
    await expectConvergence(server.url, [phone, tablet], [...syncedTasks, ...newTasks]);
  },
);

// The commands are those of "Backup and restore" in docs/deployment.md.
test("devices converge with their later changes after a restore of an older dump", async () => {
  const { cluster, databaseUrl, server, phone, tablet, syncedTasks } = await startDeployment();
  const dumpOptions = ["--format=custom", "--no-unlogged-table-data", "--file=fernday.dump"];
  cluster.runProgram("pg_dump", ...dumpOptions, databaseUrl);

  const [firstTask, secondTask, ...unchangedTasks] = syncedTasks;
  const phoneTasks = [editTask(firstTask, { title: "New" }, getInstant(1)), ...buildTasks(20)];
  const tombstone = editTask(secondTask, { deletedAt: getInstant(2) }, getInstant(2));
  phone.saveTasks(phoneTasks);
  tablet.saveTasks([tombstone]);
  await phone.sync(server.url);
  await tablet.sync(server.url);

  await server.stop();
  const restoredUrl = cluster.getUrl("fernday_restored");
  cluster.runProgram("psql", databaseUrl, "--command=create database fernday_restored");
  const restoreOptions = ["--no-owner", "--single-transaction", `--dbname=${restoredUrl}`];
  cluster.runProgram("pg_restore", ...restoreOptions, "fernday.dump");
  for (const command of ["migrate", "renew-epochs"]) {
    expect(runScript(`src/commands/${command}.ts`, { DATABASE_URL: restoredUrl }).status).toBe(0);
  }

  const { url } = await startInstance(restoredUrl);
  await expectConvergence(url, [phone, tablet], [...phoneTasks, tombstone, ...unchangedTasks]);
});
