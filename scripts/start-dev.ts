// Starts the development sync server and Expo. Further arguments go to `expo start`.
import { spawn, type ChildProcess } from "node:child_process";
import { existsSync } from "node:fs";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "./run-expo";

function startSyncServer(): ChildProcess | undefined {
  if (!existsSync("server/node_modules")) {
    console.error("The sync server is off. To install it, run: npm ci --prefix server");
    return undefined;
  }
  // When PostgreSQL is unreachable, the server prints what to set and exits; the app runs on.
  return spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: "server",
    env: { LOG_LEVEL: "warn", ...process.env },
    stdio: ["ignore", "inherit", "inherit"],
  });
}

const syncServer = startSyncServer();

// Expo keeps the terminal, so that its QR code and keys work.
const expo = spawn(
  process.execPath,
  [EXPO_CLI_PATH, "start", "dev", "--dev-client", ...process.argv.slice(2)],
  {
    env: EXPO_ENVIRONMENT,
    stdio: "inherit",
  },
);

expo.on("exit", (exitCode) => {
  syncServer?.kill();
  process.exitCode = exitCode ?? 0;
});
for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));
