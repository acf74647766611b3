import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import { getNativePath } from "./read-native-file";

type Platform = "ios" | "android";

const TEST_LOGIN_TEXTS = ["test account", "test-nonce", "first-account"];

function readBundleFile(platform: Platform, extension: RegExp): Buffer {
  const directory = getNativePath(`dist/_expo/static/js/${platform}`);
  const fileNames = readdirSync(directory).filter((fileName) => extension.test(fileName));
  assert.equal(fileNames.length, 1, `${directory} must hold one file that matches ${extension}`);
  return readFileSync(path.join(directory, fileNames[0]!));
}

/** The paths of the bundled files, relative to the repository and with a leading slash. */
function findSources(platform: Platform, pattern: RegExp): string[] {
  const { sources } = JSON.parse(readBundleFile(platform, /\.map$/).toString());
  return (sources as string[]).filter((source) => pattern.test(source));
}

for (const platform of ["ios", "android"] as const) {
  describe(`the ${platform} bundle`, () => {
    test("starts from the production entry", () => {
      assert.deepEqual(findSources(platform, /^\/index\.ts$/), ["/index.ts"]);
    });

    test("holds nothing from dev/, test/, bench/ or server/", () => {
      assert.deepEqual(
        findSources(platform, /^\/(dev|test|bench|server)\/|^\/src\/.*\.test\./),
        [],
      );
    });

    test("holds no test login", () => {
      // Hermes bytecode stores ASCII strings as they are.
      const bundle = readBundleFile(platform, /\.(hbc|js)$/);
      assert.ok(bundle.includes("/auth/session"));
      for (const text of TEST_LOGIN_TEXTS) assert.ok(!bundle.includes(text), `found "${text}"`);
    });
  });
}

test("Google's sign-in is in the Android bundle only", () => {
  const pattern = /google-signin|google-identity/;
  assert.notDeepEqual(findSources("android", pattern), []);
  assert.deepEqual(findSources("ios", pattern), []);
});

test("the Android bundle holds no Material Symbols font", () => {
  assert.deepEqual(findSources("android", /expo-symbols|material-symbols/), []);
});

test("chrono-node is bundled in one module format only", () => {
  const formats = findSources("ios", /chrono-node\/dist\//).map(
    (source) => /dist\/(\w+)/.exec(source)?.[1],
  );
  assert.equal(new Set(formats).size, 1);
});

test("react-hook-form is bundled in one module format only", () => {
  assert.equal(findSources("ios", /\/react-hook-form\/dist\//).length, 1);
});

test("the Android widget's library is in the Android bundle only", () => {
  const pattern = /react-native-android-widget/;
  assert.notDeepEqual(findSources("android", pattern), []);
  assert.deepEqual(findSources("ios", pattern), []);
});
