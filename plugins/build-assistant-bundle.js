const path = require("node:path");

const { buildSync } = require("esbuild");

/** The script that the App Intents evaluate. It defines the global `assistant.runIntent`. */
module.exports = function buildAssistantBundle() {
  const { outputFiles } = buildSync({
    absWorkingDir: path.join(__dirname, ".."),
    entryPoints: ["src/intents/run-intent.ts"],
    bundle: true,
    format: "iife",
    globalName: "assistant",
    // The JavaScriptCore of the oldest supported iOS.
    target: "safari16.4",
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
};
