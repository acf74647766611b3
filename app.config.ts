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
    infoPlist: {
      NSPhotoLibraryAddUsageDescription: "Fernday saves the pages that you export to your photos.",
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The backup rules include SharedPreferences, where scheduled reminders keep task titles.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      // The launcher badges of expo-notifications. docs/permissions.md explains every entry.
      "com.sec.android.provider.badge.permission.READ",
      "com.sec.android.provider.badge.permission.WRITE",
      "com.htc.launcher.permission.READ_SETTINGS",
      "com.htc.launcher.permission.UPDATE_SHORTCUT",
      "com.sonyericsson.home.permission.BROADCAST_BADGE",
      "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
      "com.anddoes.launcher.permission.UPDATE_COUNT",
      "com.majeur.launcher.permission.UPDATE_BADGE",
      "com.huawei.android.launcher.permission.CHANGE_BADGE",
      "com.huawei.android.launcher.permission.READ_SETTINGS",
      "com.huawei.android.launcher.permission.WRITE_SETTINGS",
      "android.permission.READ_APP_BADGE",
      "com.oppo.launcher.permission.READ_SETTINGS",
      "com.oppo.launcher.permission.WRITE_SETTINGS",
      "me.everything.badger.permission.BADGE_COUNT_READ",
      "me.everything.badger.permission.BADGE_COUNT_WRITE",
    ],
  },
  plugins: [
    "./plugins/without-unused-capabilities",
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
    "./plugins/with-scene-lifecycle",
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
