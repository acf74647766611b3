import assert from "node:assert/strict";
import { test } from "node:test";

import { readNativeFile } from "./read-native-file";

test("the Android database limit is raised", () => {
  assert.match(readNativeFile("android/gradle.properties"), /^AsyncStorage_db_size_in_MB=1024$/m);
});

test("Android backups follow the secure store's rules, which leave out the allowance", () => {
  assert.match(
    readNativeFile("android/app/src/main/AndroidManifest.xml"),
    /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/,
  );
});
