import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { readNativeFile } from "./read-native-file";

const APP_MANIFEST = readNativeFile("android/app/src/main/AndroidManifest.xml");
const INFO_PLIST = readNativeFile("ios/Fernday/Info.plist");

/** The sorted, distinct values of the first group of `pattern`. */
function findValues(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]!))].sort();
}

/** The names in the first column of the table under `heading`. */
function readDocumentedNames(heading: string): string[] {
  const sections = readFileSync("docs/permissions.md", "utf8").split(/^## /m);
  const section = sections.find((text) => text.startsWith(`${heading}\n`))!;
  return findValues(findValues(section, /^\|(.*?)\|/gm).join(), /`(.+?)`/g);
}

function findPermissions(manifest: string, isBlocked: boolean): string[] {
  const elements = manifest.match(/<uses-permission[^>]*>/g) ?? [];
  return findValues(
    elements.filter((element) => element.includes('tools:node="remove"') === isBlocked).join(),
    /android:name="(?:android\.permission\.)?(.+?)"/g,
  );
}

function runAutolinking(command: string): string {
  const commandLine = ["expo-modules-autolinking", command, "--platform", "android", "--json"];
  return execFileSync("npx", commandLine, { encoding: "utf8" });
}

/** The release manifests of the Expo modules and React Native libraries that Gradle links. */
function readLibraryManifests(): string[] {
  const output = runAutolinking("resolve") + runAutolinking("react-native-config");
  return findValues(output, /"sourceDir":"(.+?)"/g)
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath))
    .map((manifestPath) => readFileSync(manifestPath, "utf8"));
}

const readEntitlements = (target: string) =>
  findValues(readNativeFile(`ios/${target}/${target}.entitlements`), /<key>(.+?)<\/key>/g);

test("the iOS usage strings are the documented ones", () => {
  assert.deepEqual(
    findValues(INFO_PLIST, /<key>(\w+UsageDescription)<\/key>/g),
    readDocumentedNames("iOS usage strings"),
  );
});

test("every usage string of a release is translated", () => {
  const expectedKeys = readDocumentedNames("iOS usage strings").filter(
    (key) => key !== "NSLocalNetworkUsageDescription",
  );
  for (const language of ["de", "fr", "es"]) {
    const strings = readNativeFile(`ios/Fernday/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(findValues(strings, /^(\w+UsageDescription) =/gm), expectedKeys);
  }
});

test("the app's entitlements are the documented ones", () => {
  assert.deepEqual(readEntitlements("Fernday"), readDocumentedNames("iOS entitlements"));
});

test("the widget extension's only entitlement is the App Group", () => {
  assert.deepEqual(readEntitlements("ExpoWidgetsTarget"), [
    "com.apple.security.application-groups",
  ]);
});

test("the iOS background modes are the documented ones", () => {
  const [modes] = findValues(INFO_PLIST, /<key>UIBackgroundModes<\/key>(.+?)<\/array>/gs);

  assert.deepEqual(
    findValues(modes!, /<string>(.+?)</g),
    readDocumentedNames("iOS background modes"),
  );
});

test("the blocked Android permissions are the documented ones", () => {
  assert.deepEqual(
    findPermissions(APP_MANIFEST, true),
    readDocumentedNames("Blocked Android permissions"),
  );
});

test("the Android permissions of the app and its libraries are the documented ones", () => {
  const blockedPermissions = findPermissions(APP_MANIFEST, true);
  const declaredPermissions = findPermissions(
    [APP_MANIFEST, ...readLibraryManifests()].join(),
    false,
  );

  assert.deepEqual(
    declaredPermissions.filter((name) => !blockedPermissions.includes(name)),
    readDocumentedNames("Android permissions"),
  );
});
