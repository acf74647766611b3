import assert from "node:assert/strict";
import { statSync } from "node:fs";
import { test } from "node:test";

import { TESSERACT_CODES } from "@/lib/services/text-recognizer";

import { getNativePath, readNativeFile } from "./read-native-file";

test("the Android app bundles recognition data for each language", () => {
  for (const code of Object.values(TESSERACT_CODES)) {
    const dataPath = getNativePath(`android/app/src/main/assets/tessdata/${code}.traineddata`);
    assert.ok(statSync(dataPath).size > 1_000_000, `${code}.traineddata is too small`);
  }
});

test("the Android build has the repository that serves Tesseract4Android", () => {
  assert.match(readNativeFile("android/build.gradle"), /jitpack\.io/);
});

test("iOS gives Fernday's own reason for the camera and for photos", () => {
  const infoPlist = readNativeFile("ios/Fernday/Info.plist");
  assert.match(infoPlist, /NSCameraUsageDescription<\/key>\s*<string>Fernday photographs/);
  assert.match(infoPlist, /NSPhotoLibraryUsageDescription<\/key>\s*<string>Fernday reads/);
});

test("iOS has the usage string without which the share sheet's Save Image crashes", () => {
  assert.match(readNativeFile("ios/Fernday/Info.plist"), /NSPhotoLibraryAddUsageDescription/);
});
