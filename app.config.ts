import type { ExpoConfig } from "expo/config";

const APP_ID = "app.fernday.planner";
const LANGUAGES = ["en", "de", "fr", "es"];
const BRAND_COLOR = "#2A5A46";

const config: ExpoConfig = {
  name: "Fernday",
  slug: "fernday",
  version: "1.0.0",
  scheme: "fernday",
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  // The permission texts of the iOS system dialogs.
  locales: Object.fromEntries(LANGUAGES.map((code) => [code, `./assets/locales/${code}.json`])),
  primaryColor: BRAND_COLOR,
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CALENDAR",
    ],
  },
  plugins: [
    "./plugins/without-push-capabilities",
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 160,
        backgroundColor: "#EEF1EC",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#0F1411" },
      },
    ],
    ["expo-localization", { supportedLocales: LANGUAGES }],
    ["expo-secure-store", { faceIDPermission: false }],
    "@react-native-community/datetimepicker",
    [
      "expo-calendar",
      {
        calendarPermission:
          "Fernday shows your events beside your tasks and plans around them. It never changes or uploads them.",
        remindersPermission: false,
      },
    ],
    [
      "expo-speech-recognition",
      {
        microphonePermission:
          "Fernday listens while you speak a task. The audio stays on this device.",
        speechRecognitionPermission: "Fernday turns what you say into a task, on this device only.",
      },
    ],
    "./plugins/with-data-transport-disabled",
    "expo-apple-authentication",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    "./plugins/with-local-notifications",
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Fernday photographs a page to read its tasks. The photo stays on this device and is deleted afterwards.",
        photosPermission:
          "Fernday reads tasks from the photos that you choose. They stay on this device.",
      },
    ],
    "./plugins/with-tesseract-data",
    "./plugins/with-storage-limit",
    "./plugins/with-widgets",
    "./plugins/with-app-intents",
    "./plugins/with-shortcuts",
    "expo-background-task",
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    inlineModules: { watchedDirectories: ["modules/app-intents"] },
  },
};

export default config;
