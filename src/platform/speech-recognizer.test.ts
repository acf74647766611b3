import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { deviceSpeechRecognizer } from "./speech-recognizer";

const mockHandlers = new Map<string, (event?: unknown) => void>();

jest.mock("expo-speech-recognition", () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    stop: jest.fn(),
    abort: jest.fn(),
    getSupportedLocales: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
    androidTriggerOfflineModelDownload: jest.fn(),
    addListener: (name: string, handler: () => void) => {
      mockHandlers.set(name, handler);
      return { remove: () => mockHandlers.delete(name) };
    },
  },
}));

const speechModule = jest.mocked(ExpoSpeechRecognitionModule);
const isIos = Platform.OS === "ios";
const emitEvent = (name: string, event?: unknown) => mockHandlers.get(name)?.(event);
const setSystemVersion = (version: number) =>
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);

function startSession({ hasStarted = true } = {}) {
  const listener = { onSegment: jest.fn(), onLevel: jest.fn(), onEnd: jest.fn() };
  const session = deviceSpeechRecognizer.start("en-GB", listener);
  if (hasStarted) emitEvent("audiostart");
  return { listener, session };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockHandlers.clear();
  setSystemVersion(33);
  speechModule.getSupportedLocales.mockResolvedValue({
    locales: ["de-DE", "en-GB"],
    installedLocales: ["en-GB"],
  });
});

test("a session requires on-device recognition and records no file", () => {
  startSession();
  const [options] = speechModule.start.mock.calls[0]!;
  expect(options).toMatchObject({ lang: "en-GB", requiresOnDeviceRecognition: true });
  expect(options.recordingOptions).toBeUndefined();
});

test("only Android offers a language that is not installed", async () => {
  expect(await deviceSpeechRecognizer.getLocales()).toEqual({
    installedLocales: ["en-GB"],
    downloadableLocales: isIos ? [] : ["de-DE"],
  });
});

test("only Android is unsupported below version 33", async () => {
  setSystemVersion(32);
  const locales = await deviceSpeechRecognizer.getLocales();
  expect(locales?.installedLocales).toEqual(isIos ? ["en-GB"] : []);
});

test("a failed locale query is not taken for an unsupported device", async () => {
  speechModule.getSupportedLocales.mockRejectedValue(new Error("error_8"));
  expect(await deviceSpeechRecognizer.getLocales()).toBeNull();
});

test.each([
  ["download_success", "installed"],
  ["download_scheduled", "started"],
  ["opened_dialog", "started"],
] as const)("the download status %s is %s", async (status, expectedResult) => {
  speechModule.androidTriggerOfflineModelDownload.mockResolvedValue({ status, message: "" });
  expect(await deviceSpeechRecognizer.downloadLanguage("de-DE")).toBe(expectedResult);
});

test("results become segments", () => {
  const { listener } = startSession();
  emitEvent("result", { isFinal: true, results: [{ transcript: "Buy stamps" }] });
  emitEvent("result", { isFinal: false, results: [] });
  expect(listener.onSegment.mock.calls).toEqual([[{ text: "Buy stamps", isFinal: true }]]);
});

test("volumes become levels from 0 to 1", () => {
  const { listener } = startSession();
  [-2, 5, 12].forEach((value) => emitEvent("volumechange", { value }));
  expect(listener.onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});

test.each([
  ["not-allowed", "denied"],
  ["service-not-allowed", isIos ? "disabled" : "denied"],
  ["language-not-supported", "unsupported"],
  ["no-speech", "empty"],
  ["interrupted", "interrupted"],
  ["audio-capture", "failed"],
])("the error %s ends the session once, as %s", (error, expectedError) => {
  const { listener } = startSession();
  emitEvent("error", { error });
  emitEvent("end");
  expect(listener.onEnd.mock.calls).toEqual([[expectedError]]);
});

test("a failure to start removes every subscription without an end event", () => {
  startSession({ hasStarted: false });
  emitEvent("error", { error: "not-allowed" });
  expect(mockHandlers.size).toBe(0);
});

test("the last events of the previous session are ignored", () => {
  const { listener } = startSession({ hasStarted: false });
  emitEvent("result", { isFinal: true, results: [{ transcript: "Old words" }] });
  emitEvent("error", { error: "aborted" });
  emitEvent("end");
  expect(listener.onSegment).not.toHaveBeenCalled();
  expect(listener.onEnd).not.toHaveBeenCalled();
});

test("a cancel during start-up aborts once the microphone is on", () => {
  const { session } = startSession({ hasStarted: false });
  session.cancel();
  expect(speechModule.abort).not.toHaveBeenCalled();
  emitEvent("audiostart");
  expect(speechModule.abort).toHaveBeenCalledTimes(1);
});

test("the end of a session releases the audio session on iOS", () => {
  startSession().session.cancel();
  emitEvent("end");
  expect(speechModule.setAudioSessionActiveIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
});
