import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import supertest from "supertest";
import { beforeAll, expect, onTestFinished, test, vi } from "vitest";

import { requestSession, resumeSession, signIn } from "./support/api-client.js";
import { blockWrites } from "./support/block-writes.js";
import { buildTask } from "./support/build-task.js";
import { runScript } from "./support/run-script.js";
import { SERVER_DIRECTORY, spawnServer } from "./support/server-process.js";
import { createEmptyTestDatabase } from "./support/test-database.js";
import { setUpDatabase, startServer } from "./support/test-server.js";

const testDatabase = setUpDatabase();
beforeAll(() => void execFileSync("npm", ["run", "build"], { cwd: SERVER_DIRECTORY }), 180_000);

// No provider for "apple" is configured, so that no test can make a request for its keys.
async function spawnProductionServer() {
  const server = await spawnServer("dist/main.js", {
    DATABASE_URL: testDatabase.url,
    APPLE_CLIENT_IDS: "",
    GOOGLE_CLIENT_IDS: "google-client",
    TRUST_PROXY_HOPS: "0",
  });
  onTestFinished(async () => void (await server.stop()));
  return server;
}

function readBuiltModules() {
  const outputDirectory = join(SERVER_DIRECTORY, "dist");
  return readdirSync(outputDirectory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".js"))
    .map((path) => `${path}\n${readFileSync(join(outputDirectory, path), "utf8")}`);
}

test("the build holds nothing from dev/ or test/", () => {
  const modules = readBuiltModules();
  expect(modules.length).toBeGreaterThan(0);
  for (const module of modules) expect(module).not.toMatch(/\b(dev|test)[/:.]|fernday_dev/);
});

test("the build imports only production dependencies", () => {
  const { dependencies } = JSON.parse(readFileSync(join(SERVER_DIRECTORY, "package.json"), "utf8"));
  const imports = [
    ...readBuiltModules()
      .join()
      .matchAll(/ from "(?!node:)([^./"]+)/g),
  ];
  expect(new Set(imports.map(([, name]) => name))).toEqual(new Set(Object.keys(dependencies)));
});

test("the built server refuses a test login", async () => {
  await requestSession((await spawnProductionServer()).url).expect(401);
});

test("the built server has no default database and exits naming the variable", () => {
  const { status, stderr } = runScript("dist/main.js", { DATABASE_URL: undefined });
  expect(status).toBe(1);
  expect(stderr).toContain("DATABASE_URL: is required");
});

test("the built migrate command prepares an empty database", async () => {
  const { url, drop } = await createEmptyTestDatabase();
  onTestFinished(drop);
  expect(runScript("dist/commands/migrate.js", { DATABASE_URL: url }).status).toBe(0);
  await requestSession((await startServer(url)).url).expect(200);
});

test("SIGTERM refuses new connections, finishes a running push and exits with 0", async () => {
  const { sessionToken } = await signIn((await startServer(testDatabase.url)).url);
  const server = await spawnProductionServer();
  const client = await resumeSession(server.url, sessionToken);
  const block = await blockWrites(testDatabase.url, "accounts");
  const pushing = client.push([buildTask()]);
  await block.waitUntilBlocked();

  const stopping = server.stop("SIGTERM");
  await vi.waitFor(() => expect(supertest(server.url).get("/health")).rejects.toThrow(), 5_000);
  await block.release();
  expect(await pushing).toEqual([{ status: "saved" }]);
  expect(await stopping).toBe(0);
});
