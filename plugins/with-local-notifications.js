const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// expo-notifications links Firebase Messaging, which would otherwise request a push token.
const DISABLED_FIREBASE_FLAGS = [
  "firebase_messaging_auto_init_enabled",
  "firebase_analytics_collection_enabled",
  "firebase_data_collection_default_enabled",
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withLocalNotifications(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = modConfig.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const flag of DISABLED_FIREBASE_FLAGS) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flag, "false");
    }
    // Without it, Android 12 and later may deliver a reminder up to an hour late.
    AndroidConfig.Permissions.ensurePermission(manifest, "android.permission.SCHEDULE_EXACT_ALARM");
    return modConfig;
  });
};
