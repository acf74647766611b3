import supertest from "supertest";
import { afterAll, beforeAll, expect, test } from "vitest";

import { requestSession } from "./support/api-client.js";
import { runScript } from "./support/run-script.js";
import { SERVER_DIRECTORY, type ServerProcess, spawnServer } from "./support/server-process.js";
import { reserveTestDatabase } from "./support/test-database.js";

const testDatabase = reserveTestDatabase();
let server: ServerProcess;

beforeAll(async () => {
  server = await spawnServer("dev/main.ts", { DATABASE_URL: testDatabase.url });
});
afterAll(async () => {
  await server.stop();
  await testDatabase.drop();
});

test("it creates and migrates a missing database and accepts a test login", async () => {
  await requestSession(server.url).expect(200);
});

test.each([
  ["http://localhost:8081", true],
  ["http://127.0.0.1:19006", true],
  ["http://localhost.example.com", false],
])("origin %s is allowed: %s", async (origin, isAllowed) => {
  const { headers } = await supertest(server.url).options("/sync/push").set("Origin", origin);
  expect(headers["access-control-allow-origin"] === origin).toBe(isAllowed);
});

test("without PostgreSQL it prints one line that names DATABASE_URL and fails", () => {
  const { status, stdout, stderr } = runScript("dev/main.ts", {
    DATABASE_URL: `postgresql:///fernday_dev?host=${encodeURIComponent(SERVER_DIRECTORY)}`,
  });
  expect(status).toBe(1);
  expect(stdout + stderr).toMatch(/^.*DATABASE_URL.*\n$/);
});
