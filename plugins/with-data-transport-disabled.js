const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const BACKEND_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";

// Play Billing reports usage through Google's data transport library. That library finds its upload
// backend through this service, and drops every event when the manifest lacks it.
module.exports = function withDataTransportDisabled(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== BACKEND_SERVICE),
      { $: { "android:name": BACKEND_SERVICE, "tools:node": "remove" } },
    ];
    return manifestConfig;
  });
};
