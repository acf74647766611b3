const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const releaseConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);
// Modules are evaluated in the same order as in a release.
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
config.cacheVersion = releaseConfig.cacheVersion;
config.watchFolders = [path.join(__dirname, "..")];

module.exports = config;
