import assert from "node:assert/strict";
import { test } from "node:test";

import { readNativeFile } from "./read-native-file";

function findPermissionTags(name: string): string[] {
  const manifest = readNativeFile("android/app/src/main/AndroidManifest.xml");
  return manifest.match(new RegExp(`<uses-permission[^>]*\\.${name}"[^>]*>`, "g")) ?? [];
}

test("the Android app can read the calendar", () => {
  assert.deepEqual(findPermissionTags("READ_CALENDAR"), [
    '<uses-permission android:name="android.permission.READ_CALENDAR"/>',
  ]);
});

test("the Android app cannot write to the calendar", () => {
  assert.deepEqual(findPermissionTags("WRITE_CALENDAR"), [
    '<uses-permission android:name="android.permission.WRITE_CALENDAR" tools:node="remove"/>',
  ]);
});

test("the iOS app explains why it reads the calendar, and does not ask for reminders", () => {
  const infoPlist = readNativeFile("ios/Fernday/Info.plist");

  assert.match(infoPlist, /NSCalendarsFullAccessUsageDescription<\/key>\s*<string>Fernday /);
  assert.doesNotMatch(infoPlist, /NSReminders/);
});
