import { gzipSync } from "node:zlib";

import fc from "fast-check";
import { expect, test } from "vitest";

import { errorResponseSchema } from "../src/http/api-error.js";
import { type ApiClient, signIn } from "./support/api-client.js";
import { buildTask, buildTasks } from "./support/build-task.js";
import { setUpDatabase, startServer } from "./support/test-server.js";

const FUZZ_OPTIONS = { seed: 20270111, numRuns: 150 };

const testDatabase = setUpDatabase();

async function createClient() {
  return signIn((await startServer(testDatabase.url)).url);
}

function postPush({ agent }: ApiClient) {
  // Without this serializer, superagent would encode a Buffer as JSON.
  return agent
    .post("/sync/push")
    .type("json")
    .serialize((body) => body);
}

test.each<[string, number, string, (client: ApiClient) => ReturnType<typeof postPush>]>([
  ["malformed JSON", 400, "not valid JSON", (client) => postPush(client).send('{"epoch":')],
  ["a missing epoch", 400, "epoch", (client) => postPush(client).send('{"tasks":[]}')],
  ["501 tasks", 400, "500", (client) => client.requestPush(buildTasks(501))],
  ["a body above 10 MB", 413, "10mb", (client) => client.requestPush(["a".repeat(11e6)])],
  [
    "a body that inflates above 10 MB",
    413,
    "10mb",
    (client) =>
      postPush(client)
        .set("Content-Encoding", "gzip")
        .send(gzipSync(" ".repeat(11e6))),
  ],
  [
    "a damaged gzip body",
    400,
    "body",
    (client) => postPush(client).set("Content-Encoding", "gzip").send("{}"),
  ],
  ["a form body", 415, "application/json", (client) => postPush(client).type("form").send("a=1")],
  [
    "an unsupported charset",
    415,
    "charset",
    (client) => postPush(client).type("application/json; charset=latin1").send("{}"),
  ],
  ["a since that is no instant", 400, "since", ({ agent }) => agent.get("/sync/pull?since=today")],
  [
    "a since in year 0000",
    400,
    "since",
    ({ agent }) => agent.get("/sync/pull?since=0000-01-01T00:00:00.000Z"),
  ],
  ["a repeated since", 400, "since", ({ agent }) => agent.get("/sync/pull?since=1&since=2")],
  [
    "an unknown provider",
    400,
    "provider",
    ({ agent }) => agent.post("/auth/session").send({ provider: "x", idToken: "a", nonce: "b" }),
  ],
  ["an unknown route", 404, "/tasks", ({ agent }) => agent.get("/tasks")],
  ["a malformed path", 404, "no route", ({ agent }) => agent.get("/%E0%A4%A")],
])("%s gets %i with its cause", async (_description, expectedStatus, cause, sendRequest) => {
  const response = await sendRequest(await createClient());
  expect(response.status).toBe(expectedStatus);
  expect(errorResponseSchema.parse(response.body).message).toContain(cause);
});

test("no fuzzed body or cursor causes a server error", async () => {
  const client = await createClient();
  const body = fc.oneof(fc.json(), fc.uint8Array().map(Buffer.from));

  await fc.assert(
    fc.asyncProperty(body, fc.string({ unit: "binary" }), async (content, since) => {
      const responses = await Promise.all([
        postPush(client).send(content),
        client.agent.post("/auth/session").type("json").send(content.toString()),
        client.agent.get("/sync/pull").query({ since }),
      ]);
      for (const { status } of responses) expect([400, 415]).toContain(status);
    }),
    FUZZ_OPTIONS,
  );
});

test("a task with a fuzzed field is either invalid or stored as it was answered", async () => {
  const client = await createClient();
  const instant = fc
    .date({ min: new Date("-000001-01-01"), max: new Date("+010001-01-01"), noInvalidDate: true })
    .map((date) => date.toISOString());
  const value = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: fc.nat(0xffff).map((code) => String.fromCharCode(code)) }),
    fc.string({ unit: "binary-ascii" }),
    fc.stringMatching(/^\d{4}-[01]\d-[0-3]\d(T[0-2]\d:[0-6]\d:[0-6]\d\.\d{3}Z)?$/),
    instant,
    fc.integer({ min: -10, max: 500 }),
  );
  const field = fc.constantFrom(...Object.keys(buildTask()), "recurrence", "__proto__", "status");
  let since: string | undefined;

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(field, value), { minLength: 20 }), async (mutations) => {
      const sentTasks = mutations.map(([name, content]) => buildTask({ [name]: content }));
      const expectedTasks = (await client.push(sentTasks)).flatMap((result, index) => {
        if (result.status === "merged") return result.task;
        return result.status === "saved" ? sentTasks[index] : [];
      });

      const page = await client.pull(since);
      since = page.nextSince;
      expect(page.tasks).toEqual(expectedTasks);
    }),
    FUZZ_OPTIONS,
  );
});
