const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * Removes what library plugins always add and the app never uses: push notifications, Live
 * Activities and background fetch. List this plugin first: an earlier plugin's mods run later.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutUnusedCapabilities(config) {
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    delete infoPlist.NSSupportsLiveActivities;
    delete infoPlist.NSSupportsLiveActivitiesFrequentUpdates;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== "fetch");
    return modConfig;
  });
};
