import { createServer, type Server } from "node:http";

import sirv from "sirv";

import { runExpo } from "./run-expo";

/** Exports the dev entry for the browser, minified as a release is, and serves it on loopback. */
export function startPreviewServer(port: number): Server {
  runExpo(["export", "--platform", "web", "--output-dir", "dist", "dev"]);
  return createServer(sirv("dev/dist", { single: true })).listen(port, "localhost");
}
