import assert from "node:assert/strict";
import { test } from "node:test";

import { readNativeFile } from "./read-native-file";

const appDelegate = readNativeFile("ios/Fernday/AppDelegate.swift");

test("the iOS app has the scene delegate that the iOS 27 SDK requires", () => {
  assert.match(readNativeFile("ios/Fernday/Info.plist"), /EXExpoAppSceneDelegate/);
  assert.match(appDelegate, /ExpoReactNativeFactoryProvider/);
});

test("the app delegate leaves the window to the scene delegate", () => {
  assert.doesNotMatch(appDelegate, /startReactNative/);
});

test("a launch that connects no scene starts JavaScript without a window", () => {
  assert.match(appDelegate, /connectedScenes\.isEmpty[^#]+initializeReactHost/);
});
