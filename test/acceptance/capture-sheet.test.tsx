import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { toIsoInstant } from "../support/build-task";
import { advanceTime, captureText, enterText, press, renderApp } from "../support/render-app";
import { createStorageWithCounts, openSpeakTab, speakText } from "../support/voice-capture";

const INPUT_LABEL = "What do you need to do?";

async function cancelCapture(text) {
  await press("Capture a task");
  await enterText(INPUT_LABEL, text);
  fireEvent(screen.getByLabelText("Capture"), "accessibilityEscape");
  await advanceTime();
}

describe("the Capture sheet", () => {
  test("blank text cannot continue", async () => {
    await renderApp();
    await press("Capture a task");

    await enterText(INPUT_LABEL, " \n ");

    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  });

  test("a dismissed chip gives no value", async () => {
    await renderApp();
    await press("Capture a task");
    await enterText(INPUT_LABEL, "Read the Friday report");

    await press(/^Remove Fri/);
    await press("Continue");

    expect(screen.getByLabelText("Due date, No due date")).toBeOnTheScreen();
  });

  test("the screen reader reaches its controls and not the screen behind", async () => {
    await renderApp();

    await press("Capture a task");

    expect(screen.getByRole("tab", { name: "Type" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Capture a task")).toBeNull();
  });

  test("Undo brings back the text of a closed sheet", async () => {
    await renderApp();
    await cancelCapture("Call plumber");

    await press("Undo");

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveProp("value", "Call plumber");
  });

  test("the Undo of a closed sheet is not offered in the next capture's Review", async () => {
    await renderApp();
    await cancelCapture("Call plumber");

    await captureText("Buy stamps");

    expect(screen.queryByLabelText("Undo")).toBeNull();
  });

  test("after a double tap on Continue, going back still opens the sheet", async () => {
    await renderApp();
    await press("Capture a task");
    await enterText(INPUT_LABEL, "Call plumber");
    // On a phone the sheet takes taps while it slides out. In jest it unmounts at once.
    const pressContinue = screen.UNSAFE_getAllByProps({ label: "Continue" })[0].props.onPress;
    await press("Continue");
    await act(async () => pressContinue());

    await press("Back");

    expect(await screen.findByLabelText(INPUT_LABEL)).toHaveProp("value", "Call plumber");
  });

  test("typed text is still there after a spoken task is saved", async () => {
    const runtime = await renderApp();
    await press("Capture a task");
    await enterText(INPUT_LABEL, "Call plumber");
    await press("Speak");
    await speakText(runtime, "Buy stamps");
    await press("Continue");
    await press("Save");

    await press("Capture a task");

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveProp("value", "Call plumber");
  });

  test("a capture survives an assistant's task that is saved above it", async () => {
    const { tasks } = await renderApp();
    await captureText("Call plumber");
    await act(async () => router.push("/assistant/add?title=Buy%20milk"));
    await advanceTime();

    await press("Save");
    await press("Save");

    expect(tasks.getSnapshot().map(({ title }) => title)).toEqual(["Buy milk", "Call plumber"]);
    expect(screen).toHavePathname("/");
  });
});

describe("a screen that is opened from the Capture sheet", () => {
  async function openPaywallFromScanTab() {
    await renderApp({ services: { storage: createStorageWithCounts({ scanSaved: 3 }) } });
    await press("Capture a task");
    await enterText(INPUT_LABEL, "Call plumber");
    await press("Scan");
    await press("See plans");
  }

  test.each<[string, () => Promise<void>]>([
    ["closing", () => press("Close")],
    ["the back gesture", () => act(async () => router.back())],
    ["buying", () => press("Buy").then(() => press("Continue"))],
  ])("the Paywall returns to the Scan tab after %s", async (_name, leavePaywall) => {
    await openPaywallFromScanTab();

    await leavePaywall();

    expect(await screen.findByRole("tab", { name: "Scan" })).toBeSelected();
  });

  test("the typed text is still there after the Paywall", async () => {
    await openPaywallFromScanTab();

    await press("Close");
    await press("Type");

    expect(screen.getByLabelText(INPUT_LABEL)).toHaveProp("value", "Call plumber");
  });

  test("the language chooser returns to the Speak tab", async () => {
    const { services } = await renderApp();
    services.speechRecognizer.locales = { installedLocales: ["de-DE"], downloadableLocales: [] };
    await openSpeakTab();
    await press("Choose a language");
    await press("German");

    await press("Back");

    expect(await screen.findByLabelText("Start recording")).toBeOnTheScreen();
  });
});

test("the Paywall that is opened from Settings does not return to the Capture sheet", async () => {
  await renderApp({ url: "/settings" });
  await press("Get Pro");

  await press("Close");

  expect(screen.queryByLabelText(INPUT_LABEL)).toBeNull();
});

describe("a capture that is started on Friday's page", () => {
  async function renderFriday() {
    const runtime = await renderApp();
    await press(/^Friday,? 12 February/);
    return runtime;
  }

  test.each([
    ["Dentist at 3pm", "2027-02-12T15:00"],
    ["Dentist tomorrow at 3pm", "2027-02-11T15:00"],
  ])("schedules “%s” at %s", async (text, expectedStart) => {
    const { tasks } = await renderFriday();

    await captureText(text);
    await press("Save");

    expect(tasks.getSnapshot()).toMatchObject([{ scheduledStart: toIsoInstant(expectedStart) }]);
  });

  test("keeps Friday's chip beside a typed clock time", async () => {
    await renderFriday();
    await press("Capture a task");

    await enterText(INPUT_LABEL, "Dentist at 3pm");

    expect(screen.getByLabelText(/^Remove Fri/)).toBeOnTheScreen();
  });
});
