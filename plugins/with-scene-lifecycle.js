const { CodeGenerator, withAppDelegate, withPlugins } = require("expo/config-plugins");

// The scene delegate starts React Native, but a launch for a reminder's button or for the background
// task connects no scene. At didFinishLaunching both kinds of launch look alike, hence the delay.
// A scene that connects later reuses the host. A debug build gets its bundle from the launcher.
const START_HEADLESS_HOST = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
      )
    }
#endif`;

function withHeadlessHost(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: START_HEADLESS_HOST,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      tag: "headless-host",
      comment: "//",
    }).contents;
    return modConfig;
  });
}

/**
 * Adopts the UIKit scene life cycle, without which an app built with the iOS 27 SDK does not launch.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withSceneLifecycle(config) {
  return withPlugins(config, [
    withHeadlessHost,
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
  ]);
};
