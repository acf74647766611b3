import { captureScreen } from "./capture-screen";
import { openApp, pressButton, test } from "../e2e/support/app";
import { openSpeakTab, recordUntil } from "../e2e/support/voice";

test("Speak, from the first tap to the time limit", async ({ page }) => {
  await page.clock.install();
  await openApp(page, { scenario: "sample-day" });
  await openSpeakTab(page);
  await captureScreen(page, "speak-idle");
  await recordUntil(page, "then buy stamps");
  await page.clock.fastForward(9000);
  await captureScreen(page, "speak-recording");
  await page.clock.fastForward(60_000);
  await captureScreen(page, "speak-time-limit");
});

test("Speak without words and without allowance", async ({ page }) => {
  await openApp(page, { scenario: "allowance-used,speech-silent" });
  await openSpeakTab(page);
  await pressButton(page, "Start recording");
  await captureScreen(page, "speak-listening");
  await pressButton(page, "Stop recording");
  await captureScreen(page, "speak-empty");
});

test("Speak while the system asks for the microphone", async ({ page }) => {
  await openApp(page, { scenario: "speech-asking" });
  await openSpeakTab(page);
  await pressButton(page, "Start recording");
  await captureScreen(page, "speak-asking");
});

test("Speak with the microphone denied", async ({ page }) => {
  await openApp(page, { scenario: "speech-denied" });
  await openSpeakTab(page);
  await pressButton(page, "Start recording");
  await captureScreen(page, "speak-denied");
});

test("Speak on an unsupported device", async ({ page }) => {
  await openApp(page, { scenario: "speech-unsupported-device" });
  await openSpeakTab(page);
  await captureScreen(page, "speak-unsupported-device");
});

test("Speak in an unsupported language, and the language chooser", async ({ page }) => {
  await openApp(page, { scenario: "speech-unsupported-language" });
  await openSpeakTab(page);
  await captureScreen(page, "speak-unsupported-language");
  await pressButton(page, "Choose a language");
  await captureScreen(page, "recognition-language");
});

test("Speak with a language to download", async ({ page }) => {
  await openApp(page, { scenario: "speech-download" });
  await openSpeakTab(page);
  await captureScreen(page, "speak-download");
  await pressButton(page, "Download language");
  await captureScreen(page, "speak-download-started");
});
