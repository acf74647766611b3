import assert from "node:assert/strict";
import { test } from "node:test";

import { readNativeFile } from "./read-native-file";

const manifest = readNativeFile("android/app/src/main/AndroidManifest.xml");

test("Firebase Messaging does not start by itself", () => {
  assert.match(manifest, /"firebase_messaging_auto_init_enabled" android:value="false"/);
});

test("the Android build has no Firebase configuration", () => {
  assert.doesNotMatch(readNativeFile("android/app/build.gradle"), /google-services/);
});

test("the user can allow exact alarms", () => {
  assert.match(manifest, /android\.permission\.SCHEDULE_EXACT_ALARM/);
});

test("notifications have their own icon", () => {
  assert.match(manifest, /expo\.modules\.notifications\.default_notification_icon/);
});
