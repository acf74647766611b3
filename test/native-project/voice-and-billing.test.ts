import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

import { getNativePath, readNativeFile } from "./read-native-file";

const MANIFEST_PATH = "android/app/src/main/AndroidManifest.xml";

function resolveModules(platform: string): string {
  const commandArguments = [
    "expo-modules-autolinking",
    "resolve",
    "--platform",
    platform,
    "--json",
  ];
  return execFileSync("npx", commandArguments, { cwd: getNativePath("."), encoding: "utf8" });
}

test("the billing module autolinks on iOS", () => {
  assert.match(resolveModules("apple"), /"podName":"StoreBilling".*"StoreBillingModule"/);
});

test("the billing module autolinks on Android", () => {
  assert.match(resolveModules("android"), /"app\.fernday\.storebilling\.StoreBillingModule"/);
});

test("Android may record audio", () => {
  assert.match(
    readNativeFile(MANIFEST_PATH),
    /android:name="android\.permission\.RECORD_AUDIO"\/>/,
  );
});

test("Android has no backend for Google's usage reports", () => {
  assert.match(readNativeFile(MANIFEST_PATH), /TransportBackendDiscovery" tools:node="remove"/);
});

test("Android's cloud backup is off", () => {
  assert.match(readNativeFile(MANIFEST_PATH), /android:allowBackup="false"/);
});

test("iOS explains its use of the microphone", () => {
  assert.match(
    readNativeFile("ios/Fernday/Info.plist"),
    /NSMicrophoneUsageDescription<\/key>\s*<string>Fernday listens/,
  );
});
