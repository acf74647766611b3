const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// AsyncStorage's default of 6 MB holds about 1,000 tasks with long notes. This is a ceiling, not
// an allocation, and fits the sync server's quota of 50,000 tasks.
const DATABASE_SIZE_MB = "1024";

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      DATABASE_SIZE_MB,
    );
    return modConfig;
  });
};
