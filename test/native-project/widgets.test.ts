import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";
import { runInNewContext } from "node:vm";

import { IOSConfig } from "expo/config-plugins";

import { getNativePath, readNativeFile } from "./read-native-file";
import { WIDGET_NAME } from "../../src/widgets/widget-names";

const RESOURCES = "android/app/src/main/res";
const CAPTURE_LINKS = ["type", "speak", "scan"].map((tab) => `fernday://capture?tab=${tab}`);

const project = IOSConfig.XcodeUtils.getPbxproj(getNativePath(""));

function listResources(targetName: string): string[] {
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  return project
    .pbxTargetByName(targetName)
    .buildPhases.flatMap(({ value }: { value: string }) => phases[value]?.files ?? [])
    .map(({ comment }: { comment: string }) => comment.replace(" in Resources", ""));
}

test("the iOS widget has its own target, for the home screen and the lock screen", () => {
  assert.match(project.pbxTargetByName("ExpoWidgetsTarget").productType, /app-extension/);
  assert.match(
    readNativeFile(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`),
    /\[\.systemSmall, \.systemMedium, \.accessoryRectangular\]/,
  );
});

test("the app and the widget share one App Group", () => {
  for (const target of ["Fernday", "ExpoWidgetsTarget"]) {
    const entitlements = readNativeFile(`ios/${target}/${target}.entitlements`);
    assert.match(entitlements, /<string>group\.app\.fernday\.planner<\/string>/);
  }
});

test("the widget's gallery texts are translated in its own target", () => {
  assert.deepEqual(listResources("ExpoWidgetsTarget"), ["Localizable.strings"]);
  assert.match(readNativeFile("ios/ExpoWidgetsTarget/de.lproj/Localizable.strings"), /für heute/);
});

test("the app target compiles the App Intents and ships their bundle and texts", () => {
  const [group] = project.pbxTargetByName("Fernday").fileSystemSynchronizedGroups;

  assert.equal(group.comment, "modules/app-intents");
  for (const name of ["assistant.js", "Localizable.strings", "AppShortcuts.strings"]) {
    assert.ok(listResources("Fernday").includes(name), name);
  }
});

test("the shipped assistant bundle answers in an empty context", () => {
  const input = {
    action: "addTask",
    title: "Milch kaufen",
    commands: [],
    nowMs: 0,
    uuid: "0b5a3c6e-8f0d-4c5b-9a57-3f1f3d2a7c10",
    languageTag: "de-DE",
  };
  const bundle = runInNewContext(`${readNativeFile("ios/Fernday/assistant.js")}; assistant`);

  assert.match(JSON.parse(bundle.runIntent(JSON.stringify(input))).answer, /^Öffne Fernday/);
});

test("every translated key of the App Intents occurs in their Swift source", () => {
  const source = readdirSync("modules/app-intents")
    .map((name) => readFileSync(`modules/app-intents/${name}`, "utf8"))
    .join()
    .replaceAll("\\(.applicationName)", "${applicationName}");
  const tables = ["Localizable", "AppShortcuts"]
    .map((name) => readNativeFile(`ios/Fernday/fr.lproj/${name}.strings`))
    .join("");

  for (const key of tables.match(/^".+?"(?= = )/gm)!) assert.ok(source.includes(key), key);
});

test("both launchers offer Type, Speak and Scan", () => {
  for (const file of ["ios/Fernday/Info.plist", `${RESOURCES}/xml/shortcuts.xml`]) {
    assert.deepEqual(readNativeFile(file).match(/fernday:\/\/capture\?tab=\w+/g), CAPTURE_LINKS);
  }
});

test("the Android assistant's capabilities lead to the prefill routes", () => {
  const shortcuts = readNativeFile(`${RESOURCES}/xml/shortcuts.xml`);

  assert.match(shortcuts, /ADD_TASK".+?fernday:\/\/assistant\/add\{\?title\}/s);
  assert.match(shortcuts, /SCHEDULE_TASK".+?fernday:\/\/assistant\/schedule\{\?title\}/s);
  assert.match(
    readNativeFile("android/app/src/main/AndroidManifest.xml"),
    /android:name="android.app.shortcuts" android:resource="@xml\/shortcuts"/,
  );
});

test("every text of shortcuts.xml exists in every language", () => {
  const references = readNativeFile(`${RESOURCES}/xml/shortcuts.xml`).matchAll(
    /@(?:string|array)\/(\w+)/g,
  );

  for (const [, name] of references) {
    for (const directory of ["values", "values-de", "values-fr", "values-es"]) {
      assert.ok(
        readNativeFile(`${RESOURCES}/${directory}/shortcuts.xml`).includes(`"${name}"`),
        name,
      );
    }
  }
});

test("no other app can send clicks to the Android widget", () => {
  assert.ok(
    readNativeFile("android/app/src/main/AndroidManifest.xml").includes(
      `android:name=".widget.${WIDGET_NAME}" android:exported="false"`,
    ),
  );
});

test("the Android widget is offered for the lock screen too", () => {
  const provider = readNativeFile(
    `${RESOURCES}/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`,
  );

  assert.match(provider, /widgetCategory="home_screen\|keyguard"/);
});

test("the installed image provider of the Android widget requires its token", () => {
  const directory = "node_modules/react-native-android-widget/android/src/main/java";

  assert.match(
    readFileSync(`${directory}/com/reactnativeandroidwidget/RNWidgetImageProvider.java`, "utf8"),
    /if \(!hasValidToken\(getContext\(\), uri\)\)/,
  );
});
