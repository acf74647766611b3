import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";

import { getTestDatabaseUrl } from "../../support/test-database-url";

/** Starts the development server on a free loopback port. It creates its database when missing. */
export async function startRealServer(): Promise<{ url: string; stop: () => Promise<unknown> }> {
  const DATABASE_URL = getTestDatabaseUrl("fernday_contract");
  const child = spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: path.join(__dirname, "../../../server"),
    env: { ...process.env, DATABASE_URL, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  const port = await Promise.race([
    once(createInterface(child.stdout), "line").then(([line]) => JSON.parse(line).port),
    exit.then(() => null),
  ]);
  if (port === null) throw new Error("server/dev/main.ts exited before it listened");
  return {
    url: `http://127.0.0.1:${port}`,
    stop: () => {
      child.kill();
      return exit;
    },
  };
}
