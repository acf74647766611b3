import { act, fireEvent, screen } from "@testing-library/react-native";

import { FakeSpeechRecognizer } from "../fakes/FakeSpeechRecognizer";
import { advanceTime, changeAppState, press, renderApp } from "../support/render-app";
import {
  captureSpeech,
  createStorageWithCounts,
  openSpeakTab,
  speakText,
} from "../support/voice-capture";

async function renderSpeakTab(switches: Partial<FakeSpeechRecognizer> = {}) {
  const speechRecognizer = Object.assign(new FakeSpeechRecognizer(), switches);
  const runtime = await renderApp({ services: { speechRecognizer } });
  await openSpeakTab();
  return { runtime, speechRecognizer };
}

describe("the allowance", () => {
  test("acceptance 3: the third voice task is counted, and the fourth opens the Paywall", async () => {
    const storage = createStorageWithCounts({ voiceSaved: 2 });
    const runtime = await renderApp({ services: { storage } });

    await captureSpeech(runtime, "Call the plumber tomorrow");
    await press("Save");
    expect(runtime.allowance.getSnapshot().voiceSaved).toBe(3);

    await captureSpeech(runtime, "Buy stamps");
    await press("Save");
    expect(screen).toHavePathname("/paywall");
    expect(runtime.tasks.getSnapshot()).toMatchObject([{ source: "voice", dueDate: "2027-02-11" }]);
  });

  test("the Speak tab shows what is left before recording", async () => {
    await renderApp({ services: { storage: createStorageWithCounts({ voiceSaved: 2 }) } });
    await openSpeakTab();
    expect(screen.getByText(/1 free voice task left/)).toBeOnTheScreen();
  });

  test("two spoken tasks are saved and counted as two", async () => {
    const runtime = await renderApp();
    await captureSpeech(runtime, "Pick up the parcel on Friday at four and then buy stamps");
    await press("Save 2");
    expect(runtime.tasks.getSnapshot()).toHaveLength(2);
    expect(runtime.allowance.getSnapshot().voiceSaved).toBe(2);
  });

  test("a double tap on Save counts once", async () => {
    const runtime = await renderApp();
    await captureSpeech(runtime, "Buy stamps");
    const saveButton = screen.getByLabelText("Save");
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(runtime.allowance.getSnapshot().voiceSaved).toBe(1);
  });

  test("discarding in Review counts nothing", async () => {
    const runtime = await renderApp();
    await captureSpeech(runtime, "Buy stamps");
    await press("Discard");
    expect(screen).toHavePathname("/");
    expect(runtime.allowance.getSnapshot().voiceSaved).toBe(0);
  });
});

describe("recording", () => {
  test("closing the sheet releases the microphone and counts nothing", async () => {
    const { runtime, speechRecognizer } = await renderSpeakTab();
    await speakText(runtime, "Buy stamps");
    await act(async () => fireEvent(screen.getByLabelText("Capture"), "accessibilityEscape"));
    expect(speechRecognizer.isListening).toBe(false);
    expect(runtime.allowance.getSnapshot().voiceSaved).toBe(0);
  });

  test("changing to another tab releases the microphone", async () => {
    const { runtime, speechRecognizer } = await renderSpeakTab();
    await speakText(runtime, "Buy stamps");
    await press("Type");
    expect(speechRecognizer.isListening).toBe(false);
  });

  test("a double tap on the microphone starts one recording", async () => {
    const { speechRecognizer } = await renderSpeakTab();
    const recordButton = screen.getByLabelText("Start recording");
    fireEvent.press(recordButton);
    fireEvent.press(recordButton);
    await advanceTime();
    expect(speechRecognizer.startedLocales).toEqual(["en-GB"]);
  });

  test("a second recording adds to the transcript", async () => {
    const { runtime } = await renderSpeakTab();
    await speakText(runtime, "Call the plumber");
    await press("Stop recording");
    await speakText(runtime, "tomorrow");
    expect(screen.getByText("Call the plumber tomorrow")).toBeOnTheScreen();
  });

  test("Start over empties the transcript", async () => {
    const { runtime } = await renderSpeakTab();
    await speakText(runtime, "Buy stamps");
    await press("Stop recording");
    await press("Start over");
    expect(screen.getByLabelText("Continue")).toBeDisabled();
  });

  test.each<[string, string, (recognizer: FakeSpeechRecognizer) => Promise<void>]>([
    ["leaving the app", "Recording was interrupted", () => changeAppState("background")],
    ["a call", "Recording was interrupted", (fake) => act(async () => fake.emitEnd("interrupted"))],
    [
      "an error",
      "Speech recognition stopped working",
      (fake) => act(async () => fake.emitEnd("failed")),
    ],
    ["the time limit", "Recording stops after one minute", () => advanceTime(60_000)],
  ])("%s stops the recording and keeps the words", async (_name, expectedNotice, interrupt) => {
    const { runtime, speechRecognizer } = await renderSpeakTab();
    await speakText(runtime, "Buy stamps");
    await interrupt(speechRecognizer);
    expect(speechRecognizer.isListening).toBe(false);
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    expect(screen.getByText("Buy stamps")).toBeOnTheScreen();
  });

  test("silence shows “No text found”, and Try again records", async () => {
    const { speechRecognizer } = await renderSpeakTab();
    await press("Start recording");
    await press("Stop recording");
    expect(screen.getByText("No text found")).toBeOnTheScreen();
    await press("Try again");
    expect(speechRecognizer.isListening).toBe(true);
  });
});

describe("permission and support", () => {
  test("a permission that is granted after the tab was left starts no recording", async () => {
    let grantPermission: (isGranted: boolean) => void;
    const { speechRecognizer } = await renderSpeakTab({
      isPermitted: false,
      requestPermission: () => new Promise((resolve) => (grantPermission = resolve)),
    });
    await press("Start recording");
    expect(screen.getByText(/^Allow the microphone to speak/)).toBeOnTheScreen();
    await press("Type");
    await act(async () => grantPermission(true));
    expect(speechRecognizer.startedLocales).toEqual([]);
  });

  test("a recording goes on when the app returns from the permission dialog", async () => {
    const { runtime, speechRecognizer } = await renderSpeakTab();
    await speakText(runtime, "Buy stamps");
    speechRecognizer.locales = null;
    await changeAppState("active");
    expect(speechRecognizer.isListening).toBe(true);
  });

  test("a failed support check can be repeated", async () => {
    const { speechRecognizer } = await renderSpeakTab({ locales: null });
    speechRecognizer.locales = { installedLocales: ["en-GB"], downloadableLocales: [] };
    await press("Try again");
    expect(screen.getByLabelText("Start recording")).toBeOnTheScreen();
  });

  test("a denied microphone shows the reason and a Settings link", async () => {
    const { runtime } = await renderSpeakTab({ isPermitted: false });
    await press("Start recording");
    await press("Open Settings");
    expect(screen.getByText("Microphone access is off")).toBeOnTheScreen();
    expect(runtime.services.openedTargets).toEqual(["system-settings"]);
  });

  test("allowing the microphone in Settings brings the recorder back", async () => {
    const { speechRecognizer } = await renderSpeakTab({ isPermitted: false });
    await press("Start recording");
    speechRecognizer.isPermitted = true;
    await changeAppState("active");
    expect(screen.getByLabelText("Start recording")).toBeEnabled();
  });

  test("an unsupported device marks the tab, gives the reason and offers typing", async () => {
    await renderSpeakTab({ locales: { installedLocales: [], downloadableLocales: [] } });
    expect(screen.getByLabelText("Speak, unavailable")).toBeOnTheScreen();
    expect(screen.getByText("Speaking isn’t available on this device")).toBeOnTheScreen();
    await press("Type instead");
    expect(screen.getByLabelText("What do you need to do?")).toBeOnTheScreen();
  });

  test("an unsupported language leads to the language chooser", async () => {
    await renderSpeakTab({ locales: { installedLocales: ["de-DE"], downloadableLocales: [] } });
    await press("Choose a language");
    expect(screen.getByLabelText("French, No speech recognition on this device")).toBeOnTheScreen();
  });

  test("the recorder appears when a scheduled download has finished", async () => {
    const { speechRecognizer } = await renderSpeakTab({
      locales: { installedLocales: [], downloadableLocales: ["en-GB"] },
      downloadResult: "started",
    });
    await press("Download language");
    expect(screen.getByText("Waiting for the download")).toBeOnTheScreen();
    speechRecognizer.locales = { installedLocales: ["en-GB"], downloadableLocales: [] };
    await advanceTime(5000);
    expect(screen.getByLabelText("Start recording")).toBeOnTheScreen();
  });

  test("a failed download says so", async () => {
    await renderSpeakTab({
      locales: { installedLocales: [], downloadableLocales: ["en-GB"] },
      downloadResult: "failed",
    });
    await press("Download language");
    expect(screen.getByText("The language couldn’t be downloaded")).toBeOnTheScreen();
  });

  test("the language chosen in Settings is recognized and parsed", async () => {
    const runtime = await renderApp({ url: "/settings" });
    await press("Recognition language, Automatic");
    await press("German");
    await press("Back");
    await press(/^Today/);
    await captureSpeech(runtime, "Morgen den Klempner anrufen");
    await press("Save");
    expect(runtime.services.speechRecognizer.startedLocales).toEqual(["de-DE"]);
    expect(runtime.tasks.getSnapshot()).toMatchObject([{ dueDate: "2027-02-11" }]);
  });
});
