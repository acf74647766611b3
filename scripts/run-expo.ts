import { execFileSync } from "node:child_process";
import { createRequire } from "node:module";

export const EXPO_CLI_PATH = createRequire(__filename).resolve("expo/bin/cli");

/** Expo's tools send no telemetry and need no internet access. */
export const EXPO_ENVIRONMENT = { ...process.env, EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };

/** Runs the Expo CLI to completion, and throws when it fails. */
export function runExpo(args: readonly string[], workingDirectory = "."): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: workingDirectory,
    env: EXPO_ENVIRONMENT,
    stdio: ["ignore", "inherit", "inherit"],
  });
}
