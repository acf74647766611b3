import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import type { Logger } from "pino";

import type { Database } from "./db/database.js";
import { schedulePurge } from "./maintenance/purge-schedule.js";

type ServeOptions = { host: string; port: number; database: Database; logger: Logger };

// Above the usual 60 s of a load balancer, which would otherwise reuse a closing connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function drainConnections(server: Server): Promise<void> {
  // close() ends only the connections that are idle now; the others become idle later.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

/** Serves until SIGTERM or SIGINT, then finishes running requests and closes the database. */
export async function serve(listener: RequestListener, options: ServeOptions): Promise<void> {
  const { host, database, logger } = options;
  const shutdownSignal = new Promise((resolve) => {
    process.on("SIGTERM", resolve).on("SIGINT", resolve);
  });

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, listener);
  await once(server.listen(options.port, host), "listening");
  logger.info({ port: (server.address() as AddressInfo).port }, "listening");
  const stopPurge = schedulePurge(database, logger);

  await shutdownSignal;
  logger.info("shutting down");
  await Promise.all([drainConnections(server), stopPurge()]);
  await database.$client.end();
}
