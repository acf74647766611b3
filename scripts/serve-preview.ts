// Usage: tsx scripts/serve-preview.ts PORT
// Exports the dev entry for the browser, minified as a release is, and serves it on loopback.
import { createServer } from "node:http";

import sirv from "sirv";

import { runExpo } from "./run-expo";

runExpo(["export", "--platform", "web", "--output-dir", "dist", "dev"]);
createServer(sirv("dev/dist", { single: true })).listen(Number(process.argv[2]), "localhost");
