const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module is evaluated on first use, so the scan editor, the importers and the other languages
// cost nothing at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// expo-router's native tabs, which the app does not use, would add a 1 MB icon font on Android.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "true";

// An export inlines this variable, and Metro's cache would keep the value of an earlier export.
config.cacheVersion += process.env.EXPO_PUBLIC_SYNC_URL ?? "";

module.exports = config;
