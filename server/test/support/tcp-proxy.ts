import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

import pg from "pg";
import { onTestFinished } from "vitest";

/** Forwards a loopback port to the test's database, and can cut the connections on demand. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  let isOnline = true;
  let cutText: string | undefined;

  const server = createServer((downstream) => {
    if (!isOnline) return downstream.destroy();
    const upstream = connect(target);
    const closeBoth = () => [downstream, upstream].forEach((socket) => socket.destroy());
    for (const socket of [downstream, upstream]) {
      sockets.add(socket.on("error", closeBoth).on("close", closeBoth));
    }
    downstream.on("data", (chunk) => {
      if (cutText && chunk.includes(cutText)) closeBoth();
      else upstream.write(chunk);
    });
    upstream.pipe(downstream);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());

  const parameters = new URLSearchParams({ user: user ?? "", password: password ?? "" });
  const proxyPort = (server.address() as AddressInfo).port;
  return {
    url: `postgresql://127.0.0.1:${proxyPort}/${database}?${parameters}`,
    disconnect() {
      isOnline = false;
      sockets.forEach((socket) => socket.destroy());
    },
    /** Cuts each connection when it sends a statement that contains `text`. */
    cutAtStatement(text: string) {
      cutText = text;
    },
    reconnect() {
      isOnline = true;
      cutText = undefined;
    },
  };
}
