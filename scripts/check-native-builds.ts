// Checks what can be checked without a platform SDK: it builds both Hermes bundles and generates
// both native projects, then runs test/native-project/ on the results. Everything is generated
// in a temporary copy, so that an existing ios/ or android/ directory is left alone.
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { runExpo } from "./run-expo";

const TEST_DIRECTORY = "test/native-project";
const RELEASE_PATHS = [
  "app.config.ts",
  "package.json",
  "tsconfig.json",
  "index.ts",
  "assets",
  "modules",
  "plugins",
  "scripts",
  "src",
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), "fernday-native-"));
try {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];
  runExpo([
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    path.join(projectDirectory, "dist"),
    ...bytecodeFlags,
  ]);

  for (const releasePath of RELEASE_PATHS) {
    cpSync(releasePath, path.join(projectDirectory, releasePath), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"), "dir");
  runExpo(["prebuild", "--no-install"], projectDirectory);

  const testPaths = readdirSync(TEST_DIRECTORY)
    .filter((fileName) => fileName.endsWith(".test.ts"))
    .map((fileName) => path.join(TEST_DIRECTORY, fileName));
  execFileSync(
    process.execPath,
    ["--import", "tsx", "--test", "--test-reporter", "spec", ...testPaths],
    {
      env: { ...process.env, NATIVE_PROJECT_DIRECTORY: projectDirectory },
      stdio: "inherit",
    },
  );
} finally {
  rmSync(projectDirectory, { recursive: true });
}
