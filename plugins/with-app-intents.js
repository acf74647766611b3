const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const addStringsTable = require("./add-strings-table");
const buildAssistantBundle = require("./build-assistant-bundle");
const writeProjectFile = require("./write-project-file");

const INTENTS_DIRECTORY = "modules/app-intents";

/**
 * Adds the App Intents to the app target, where iOS looks for Siri phrases, with their texts and
 * the bundle that they run. Every prebuild builds that bundle again.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAppIntents(config) {
  if (!config.experiments?.inlineModules?.watchedDirectories?.includes(INTENTS_DIRECTORY)) {
    throw new Error(`experiments.inlineModules.watchedDirectories must list ${INTENTS_DIRECTORY}`);
  }
  return withXcodeProject(config, (modConfig) => {
    const targetName = modConfig.modRequest.projectName;
    const bundlePath = `${targetName}/assistant.js`;
    writeProjectFile(modConfig, bundlePath, buildAssistantBundle());
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      project: modConfig.modResults,
      filepath: bundlePath,
      groupName: targetName,
      isBuildFile: true,
    });
    addStringsTable(modConfig, {
      targetName,
      tableName: "Localizable",
      selectTexts: ({ assistant }) => assistant.intent,
    });
    addStringsTable(modConfig, {
      targetName,
      tableName: "AppShortcuts",
      selectTexts: ({ assistant }) => assistant.siriPhrase,
    });
    return modConfig;
  });
};
