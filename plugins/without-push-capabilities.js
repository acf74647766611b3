const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * expo-notifications and expo-widgets always ask for push notifications, and expo-widgets for Live
 * Activities. The app uses neither. List this plugin before both: an earlier plugin's mods run later.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutPushCapabilities(config) {
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
};
