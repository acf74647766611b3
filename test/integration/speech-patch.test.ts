// Reads the installed library, so these fail when patches/expo-speech-recognition is not applied.
import { readFileSync } from "node:fs";

const ANDROID_DIRECTORY = "android/src/main/java/expo/modules/speechrecognition";

const readLibraryFile = (path: string) =>
  readFileSync(`node_modules/expo-speech-recognition/${path}`, "utf8");

test("iOS refuses a locale without on-device support before it builds a request", () => {
  expect(readLibraryFile("ios/ExpoSpeechRecognizer.swift")).toMatch(
    /guard !options\.requiresOnDeviceRecognition \|\| recognizer\.supportsOnDeviceRecognition else \{[^}]*return\s+\}\s+do \{\s+let request/,
  );
});

test("iOS sets requiresOnDeviceRecognition on every request", () => {
  const source = readLibraryFile("ios/ExpoSpeechRecognizer.swift");
  expect(source).toContain(
    "request.requiresOnDeviceRecognition = options.requiresOnDeviceRecognition",
  );
  expect(source).not.toContain("if recognizer.supportsOnDeviceRecognition");
});

test("iOS reports on-device support for each locale", () => {
  expect(readLibraryFile("ios/ExpoSpeechRecognitionModule.swift")).toMatch(
    /installedLocales = supportedLocales\.filter \{[^}]*supportsOnDeviceRecognition/,
  );
});

test("Android throws before it would create a network recognizer", () => {
  expect(readLibraryFile(`${ANDROID_DIRECTORY}/ExpoSpeechService.kt`)).toMatch(
    /createOnDeviceSpeechRecognizer\(reactContext\)\s+\}[^{]*options\.requiresOnDeviceRecognition == true -> \{\s+throw/,
  );
});

test("Android does not list languages that only a server recognizes", () => {
  const source = readLibraryFile(`${ANDROID_DIRECTORY}/ExpoSpeechRecognitionModule.kt`);
  expect(source).not.toContain("onlineLanguages");
});

test("Android logs no transcript", () => {
  const source = readLibraryFile(`${ANDROID_DIRECTORY}/ExpoSpeechService.kt`);
  expect(source).not.toMatch(/log\(.*\$(resultsList|partialResultsList|nonEmptyStrings)/);
});
