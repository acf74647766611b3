import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { test } from "node:test";

import { getNativePath, readNativeFile } from "./read-native-file";

const GOOGLE_PACKAGE = "react-native-nitro-google-signin";

function listLinkedPackages(platform: string): string[] {
  const json = execFileSync(
    "npx",
    ["expo-modules-autolinking", "react-native-config", "--json", "--platform", platform],
    { cwd: getNativePath("."), encoding: "utf8" },
  );
  return Object.keys(JSON.parse(json).dependencies);
}

test("the iOS app may use Sign in with Apple", () => {
  assert.match(
    readNativeFile("ios/Fernday/Fernday.entitlements"),
    /com\.apple\.developer\.applesignin/,
  );
});

test("Google's sign-in library is linked on Android only", () => {
  assert.ok(listLinkedPackages("android").includes(GOOGLE_PACKAGE));
  assert.ok(!listLinkedPackages("ios").includes(GOOGLE_PACKAGE));
});
