import { spawnSync } from "node:child_process";

import { SERVER_DIRECTORY } from "./server-process.js";

/** Runs a TypeScript entry point of the server to its end. */
export function runScript(entry: string, env: NodeJS.ProcessEnv) {
  return spawnSync(process.execPath, ["--import", "tsx", entry], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env },
    encoding: "utf8",
    timeout: 30_000,
  });
}
