const fs = require("node:fs");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
} = require("expo/config-plugins");

const readTranslations = require("./read-translations");
const writeAndroidStrings = require("./write-android-strings");
const writeProjectFile = require("./write-project-file");

const TEMPLATE_DIRECTORY = path.join(__dirname, "android-shortcuts");
const IOS_SYMBOLS = { type: "plus", speak: "mic", scan: "viewfinder" };
const TABS = Object.keys(IOS_SYMBOLS);

/** iOS looks the title of a quick action up in InfoPlist.strings. */
function getTitleKey(tab) {
  return `QuickAction_${tab}`;
}

function withIosQuickActions(config) {
  const translations = readTranslations();
  config.locales = Object.fromEntries(
    Object.entries(config.locales).map(([language, source]) => {
      const locale =
        typeof source === "string" ? require(path.join(__dirname, "..", source)) : source;
      const titles = TABS.map((tab) => [
        getTitleKey(tab),
        translations[language].widgets.capture[tab],
      ]);
      return [language, { ...locale, ios: { ...locale.ios, ...Object.fromEntries(titles) } }];
    }),
  );
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIApplicationShortcutItems = TABS.map((tab) => ({
      UIApplicationShortcutItemType: tab,
      UIApplicationShortcutItemTitle: getTitleKey(tab),
      UIApplicationShortcutItemIconSymbolName: IOS_SYMBOLS[tab],
      UIApplicationShortcutItemUserInfo: { url: `${config.scheme}://capture?tab=${tab}` },
    }));
    return modConfig;
  });
}

function withAndroidShortcuts(config) {
  withAndroidManifest(config, (modConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const name = "android.app.shortcuts";
    activity["meta-data"] = [
      ...(activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== name),
      { $: { "android:name": name, "android:resource": "@xml/shortcuts" } },
    ];
    return modConfig;
  });
  return withDangerousMod(config, [
    "android",
    (modConfig) => {
      const resourceDirectory = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/main/res",
      );
      fs.cpSync(TEMPLATE_DIRECTORY, resourceDirectory, { recursive: true });
      // Android resolves no placeholder or string resource in the intent of a shortcut.
      const shortcuts = fs
        .readFileSync(path.join(TEMPLATE_DIRECTORY, "xml/shortcuts.xml"), "utf8")
        .replaceAll("APP_PACKAGE", config.android.package)
        .replaceAll("APP_SCHEME", config.scheme);
      writeProjectFile(modConfig, "app/src/main/res/xml/shortcuts.xml", shortcuts);
      writeAndroidStrings(modConfig, "shortcuts", ({ widgets, assistant }) => ({
        ...Object.fromEntries(TABS.map((tab) => [`shortcut_${tab}`, widgets.shortcut[tab]])),
        ...Object.fromEntries(TABS.map((tab) => [`shortcut_${tab}_long`, widgets.capture[tab]])),
        add_task_queries: [assistant.androidQuery.addTask],
        schedule_task_queries: [assistant.androidQuery.scheduleTask],
      }));
      return modConfig;
    },
  ]);
}

/**
 * The launcher shortcuts for Type, Speak and Scan, and the capabilities of the Android assistant.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withShortcuts(config) {
  return withAndroidShortcuts(withIosQuickActions(config));
};
