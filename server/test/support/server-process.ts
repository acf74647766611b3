import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

export type ServerProcess = {
  url: string;
  /** Sends `signal` and resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
};

/** Runs `entry` on a free loopback port, and resolves when it logs that port. */
export async function spawnServer(entry: string, env: NodeJS.ProcessEnv): Promise<ServerProcess> {
  const child = spawn(process.execPath, ["--import", "tsx", entry], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", LOG_LEVEL: "info", ...env },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");

  for await (const line of createInterface(child.stdout)) {
    const { port } = JSON.parse(line) as { port: number };
    // The process would block on a full pipe, so its further log lines are discarded.
    setImmediate(() => child.stdout.resume());
    return {
      url: `http://127.0.0.1:${port}`,
      async stop(signal = "SIGTERM") {
        child.kill(signal);
        await exit;
        return child.exitCode;
      },
    };
  }
  throw new Error(`${entry} exited before it listened`);
}
