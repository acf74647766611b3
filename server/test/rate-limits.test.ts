import { beforeEach, expect, test } from "vitest";

import { runStatement } from "../dev/local-database.js";
import { requestSession, resumeSession, signIn } from "./support/api-client.js";
import { setUpDatabase, startServer } from "./support/test-server.js";

const rateLimits = { signInPerMinute: 2, accountPerMinute: 3 };

const testDatabase = setUpDatabase();
beforeEach(() => runStatement(testDatabase.url, "truncate rate_limits"));

async function getSignInStatuses(trustProxyHops: number, forwardedForHeaders: string[]) {
  const { url } = await startServer(testDatabase.url, { rateLimits, trustProxyHops });
  const statuses = [];
  for (const header of forwardedForHeaders) {
    statuses.push((await requestSession(url).set("X-Forwarded-For", header)).status);
  }
  return statuses;
}

async function exhaustAccountLimit() {
  const { url } = await startServer(testDatabase.url, { rateLimits });
  const client = await signIn(url);
  await Promise.all([client.pull(), client.pull()]);
  return { url, client };
}

test("a request past the limit gets 429 with Retry-After", async () => {
  const { client } = await exhaustAccountLimit();
  const { status, body, headers } = await client.agent.get("/sync/pull");
  expect([status, body.code]).toEqual([429, "rateLimited"]);
  expect(Number(headers["retry-after"])).toBeGreaterThan(0);
});

test("an account's limit does not affect another account at the same address", async () => {
  const { url } = await exhaustAccountLimit();
  await (await signIn(url)).agent.get("/sync/pull").expect(200);
});

test("the count restarts when the window has ended", async () => {
  const { client } = await exhaustAccountLimit();
  await runStatement(testDatabase.url, "update rate_limits set resets_at = now() - interval '1s'");
  await Promise.all([client.pull(), client.pull(), client.pull()]);
  await client.agent.get("/sync/pull").expect(429);
});

test("two instances enforce one limit", async () => {
  const first = await signIn((await startServer(testDatabase.url, { rateLimits })).url);
  const secondServer = await startServer(testDatabase.url, { rateLimits });
  const second = await resumeSession(secondServer.url, first.sessionToken);

  const responses = await Promise.all(
    [first, second, first, second].map(({ agent }) => agent.get("/sync/pull")),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
});

test("behind a proxy each client address has its own sign-in limit", async () => {
  const headers = ["203.0.113.1", "203.0.113.1", "203.0.113.1", "203.0.113.2"];
  expect(await getSignInStatuses(1, headers)).toEqual([200, 200, 429, 200]);
});

test("behind a proxy the entries that a client adds to X-Forwarded-For are ignored", async () => {
  const headers = [1, 2, 3].map((index) => `198.51.100.${index}, 203.0.113.1`);
  expect(await getSignInStatuses(1, headers)).toEqual([200, 200, 429]);
});

test("without a proxy X-Forwarded-For is ignored", async () => {
  const headers = [1, 2, 3].map((index) => `198.51.100.${index}`);
  expect(await getSignInStatuses(0, headers)).toEqual([200, 200, 429]);
});

test("the addresses of one IPv6 subnet share a limit", async () => {
  const headers = [1, 2, 3].map((index) => `2001:db8::${index}`);
  expect(await getSignInStatuses(1, headers)).toEqual([200, 200, 429]);
});
