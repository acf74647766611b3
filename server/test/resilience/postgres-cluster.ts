import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { chownSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { onTestFinished } from "vitest";

const BINARY_DIRECTORY = execFileSync("pg_config", ["--bindir"], { encoding: "utf8" }).trim();

// PostgreSQL refuses to run as root, which is the user of many CI containers.
const NOBODY = { uid: 65_534, gid: 65_534 };
const CLUSTER_OWNER = process.getuid?.() === 0 ? NOBODY : undefined;

async function findFreePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Starts a PostgreSQL cluster in a temporary directory on loopback, until the test ends. */
export async function startCluster() {
  const directory = mkdtempSync(join(tmpdir(), "fernday-cluster-"));
  if (CLUSTER_OWNER) chownSync(directory, CLUSTER_OWNER.uid, CLUSTER_OWNER.gid);
  const port = await findFreePort();

  const runProgram = (name: string, ...args: string[]) =>
    execFileSync(join(BINARY_DIRECTORY, name), args, { cwd: directory, ...CLUSTER_OWNER });
  const controlServer = (...args: string[]) =>
    runProgram("pg_ctl", "--pgdata=data", "--log=postgres.log", "--wait", ...args);

  runProgram("initdb", "--username=fernday", "--auth=trust", "--no-sync", "--no-locale", "data");
  writeFileSync(
    join(directory, "data/postgresql.auto.conf"),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\n`,
  );
  controlServer("start");
  onTestFinished(() => {
    controlServer("stop", "--mode=immediate");
    rmSync(directory, { recursive: true });
  });

  return {
    getUrl: (databaseName: string) => `postgresql://fernday@127.0.0.1:${port}/${databaseName}`,
    runProgram,
    /** The mode "immediate" skips the shutdown checkpoint, as a crash does. */
    restart: (mode: "fast" | "immediate") => controlServer("restart", `--mode=${mode}`),
  };
}
