import { expect, onTestFinished, test, vi } from "vitest";

import { runStatement } from "../dev/local-database.js";
import { requestSession, signIn } from "./support/api-client.js";
import { buildTask } from "./support/build-task.js";
import { startDatabaseProxy } from "./support/tcp-proxy.js";
import { setUpDatabase, startServer } from "./support/test-server.js";

const testDatabase = setUpDatabase();

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(testDatabase.url);
  const server = await startServer(proxy.url);
  return { proxy, server, client: await signIn(server.url) };
}

/** Makes each write of a task fail with `condition` and a message that quotes the title. */
async function failTaskWrites(condition: string) {
  await runStatement(
    testDatabase.url,
    `create function fail_write() returns trigger language plpgsql as
       $$ begin raise exception E'failed\\n    at %', new.title using errcode = '${condition}'; end $$;
     create trigger fail_write before insert on tasks for each row execute function fail_write()`,
  );
  onTestFinished(() => runStatement(testDatabase.url, "drop function fail_write cascade"));
}

test("every route answers 503 while PostgreSQL is unreachable", async () => {
  const { proxy, server, client } = await startProxiedServer();
  proxy.disconnect();

  const responses = await Promise.all([
    client.agent.get("/health"),
    client.agent.get("/sync/pull"),
    client.requestPush([buildTask()]),
    client.agent.delete("/auth/session"),
    client.agent.delete("/account"),
    requestSession(server.url),
  ]);
  for (const { status, body } of responses)
    expect([status, body.code]).toEqual([503, "unavailable"]);
});

test("the server recovers by itself when PostgreSQL returns", async () => {
  const { proxy, client } = await startProxiedServer();
  proxy.disconnect();
  await client.agent.get("/health").expect(503);

  proxy.reconnect();
  await client.agent.get("/health").expect(200);
  expect(await client.push([buildTask()])).toEqual([{ status: "saved" }]);
});

test.each(["begin", 'insert into "tasks"', "commit"])(
  "a connection lost at %s gives 503, stores nothing and leaks no client",
  async (statement) => {
    const { proxy, server, client } = await startProxiedServer();
    proxy.cutAtStatement(statement);
    await client.requestPush([buildTask()]).expect(503);

    proxy.reconnect();
    expect((await client.pull()).tasks).toEqual([]);
    expect(server.database.$client.idleCount).toBe(server.database.$client.totalCount);
  },
);

test("a full disk gives 507 on push while pull still works", async () => {
  const client = await signIn((await startServer(testDatabase.url)).url);
  await failTaskWrites("disk_full");

  const { status, body } = await client.requestPush([buildTask()]);
  expect([status, body.code]).toEqual([507, "storageFull"]);
  await client.agent.get("/sync/pull").expect(200);
});

test("logs hold no task text, token or IP address, also on errors", async () => {
  const { url, logLines } = await startServer(testDatabase.url, { trustProxyHops: 1 });
  const client = await signIn(url);
  client.agent.set("X-Forwarded-For", "203.0.113.7");
  await client.push([buildTask({ title: "secret title", notes: "secret notes" })]);
  await client.agent.post("/sync/push").type("json").send("secret body").expect(400);
  await client.agent.get("/secret?since=secret").expect(404);
  await failTaskWrites("internal_error");
  await client.requestPush([buildTask({ title: "secret title" })]).expect(500);

  await vi.waitFor(() => expect(logLines.join()).toContain('"status":500'));
  expect(logLines.join()).toContain('"code":"XX000"');
  for (const text of ["secret", client.sessionToken, client.subject, "203.0.113.7", "127.0.0.1"]) {
    expect(logLines.join()).not.toContain(text);
  }
});
