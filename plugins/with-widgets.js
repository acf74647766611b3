const fs = require("node:fs");
const path = require("node:path");

const { withFinalizedMod, withPlugins, withXcodeProject } = require("expo/config-plugins");

const addStringsTable = require("./add-strings-table");
const readTranslations = require("./read-translations");
const writeAndroidStrings = require("./write-android-strings");

// Equals WIDGET_NAME in src/widgets/widget-names.ts.
const WIDGET_NAME = "NextTasksWidget";
const IOS_TARGET_NAME = "ExpoWidgetsTarget";

// The widget's own alarm redraws it on time. This period catches a change of time zone or language.
const ANDROID_UPDATE_PERIOD_MS = 60 * 60 * 1000;

function withIosGalleryTexts(config) {
  return withXcodeProject(config, (modConfig) => {
    addStringsTable(modConfig, {
      targetName: IOS_TARGET_NAME,
      tableName: "Localizable",
      selectTexts: ({ widgets: { name, description } }) => ({ name, description }),
    });
    return modConfig;
  });
}

/** The library's plugin has no option for the lock screen or for a translated description. */
function withAndroidProviderAttributes(config) {
  return withFinalizedMod(config, [
    "android",
    (modConfig) => {
      writeAndroidStrings(modConfig, "widget", ({ widgets }) => ({
        widget_name: widgets.name,
        widget_description: widgets.description,
      }));
      const providerPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        `app/src/main/res/xml/widgetprovider_${WIDGET_NAME.toLowerCase()}.xml`,
      );
      const provider = fs
        .readFileSync(providerPath, "utf8")
        .replace(
          'android:widgetCategory="home_screen"',
          'android:description="@string/widget_description" android:widgetCategory="home_screen|keyguard"',
        );
      fs.writeFileSync(providerPath, provider);
      return modConfig;
    },
  ]);
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withWidgets(config) {
  const { name, description } = readTranslations().en.widgets;
  const iosWidget = {
    name: WIDGET_NAME,
    displayName: name,
    description,
    ios: {
      supportedFamilies: ["systemSmall", "systemMedium", "accessoryRectangular"],
      contentMarginsDisabled: true,
    },
  };
  const androidWidget = {
    name: WIDGET_NAME,
    label: "@string/widget_name",
    minWidth: "140dp",
    minHeight: "110dp",
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: "horizontal|vertical",
    previewImage: "./assets/widget-preview.png",
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  };

  // The mods of an earlier plugin run later, so the first one finds the target that expo-widgets adds.
  return withPlugins(config, [
    withIosGalleryTexts,
    [
      "expo-widgets",
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
        widgets: [iosWidget],
      },
    ],
    ["react-native-android-widget", { widgets: [androidWidget] }],
    withAndroidProviderAttributes,
  ]);
};
