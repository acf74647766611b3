import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { toSharedTask } from "@/domain/sync/reconcile";

import { createSessionApi } from "./sync-api";
import { buildTask } from "../../../test/support/build-task";

let server: Server;

async function startServer(listener: RequestListener) {
  server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return createSessionApi({ url: `http://127.0.0.1:${port}` }, "session-token");
}

function startJsonServer(body: object) {
  return startServer((_request, response) => response.end(JSON.stringify(body)));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test("a dropped connection is unreachable", async () => {
  const api = await startServer((request) => request.socket.destroy());

  await expect(api.pull(null)).rejects.toMatchObject({ failure: "unreachable" });
});

test("a page of HTML is a server error", async () => {
  const api = await startServer((_request, response) => response.end("<html>Wi-Fi login</html>"));

  await expect(api.pull(null)).rejects.toMatchObject({ failure: "serverError" });
});

test("a push response with too few results is a server error", async () => {
  const api = await startJsonServer({ results: [] });

  const push = api.push({ epoch: "epoch", tasks: [toSharedTask(buildTask())] });

  await expect(push).rejects.toMatchObject({ failure: "serverError" });
});

test("a field that a later server adds is ignored", async () => {
  const task = toSharedTask(buildTask());
  const fieldUpdatedAt = { ...task.fieldUpdatedAt, color: task.createdAt };
  const api = await startJsonServer({
    results: [{ status: "merged", task: { ...task, color: "green", fieldUpdatedAt } }],
  });

  expect(await api.push({ epoch: "epoch", tasks: [task] })).toEqual([{ status: "merged", task }]);
});
