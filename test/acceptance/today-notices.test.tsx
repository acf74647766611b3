import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, Keyboard, Platform } from "react-native";

import { InMemoryKeyValueStore } from "../fakes/InMemoryKeyValueStore";
import { buildEvent } from "../support/build-event";
import { buildTask } from "../support/build-task";
import { loadTestRuntime } from "../support/load-test-runtime";
import { buildBlock, renderWithCalendar } from "../support/planning";
import { press, renderApp } from "../support/render-app";

const MISSED_TEXT = "1 block was missed";
const OVERLAP_TEXT = "Call plumber overlaps Design review";
const REMINDER_OFFER = "Remind me of my tasks";
const CALENDAR_OFFER = "See your events too.";

const missedBlock = buildBlock("07:00", { title: "Renew passport" });
const laterBlock = buildBlock("10:00", { title: "Call plumber" });

const renderThreeNotices = () =>
  renderWithCalendar([buildEvent("10:00", "11:00")], { tasks: [missedBlock, laterBlock] });

test("of three notices, the most urgent is a banner and the others are chips", async () => {
  await renderThreeNotices();

  expect(screen.getByLabelText("Reshuffle")).toBeOnTheScreen();
  expect(screen.getByLabelText("Overlap")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sync paused")).toBeOnTheScreen();
  expect(screen.queryByText(OVERLAP_TEXT)).toBeNull();
});

test("a pressed chip swaps with the banner", async () => {
  await renderThreeNotices();

  await press("Overlap");

  expect(screen.getByText(OVERLAP_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText(MISSED_TEXT)).toBeOnTheScreen();
});

describe("in a small window with 200% text", () => {
  const defaultWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { width: 320, height: 640, scale: 2, fontScale: 2 } }));
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test("the progress row is shown", async () => {
    await renderThreeNotices();

    expect(screen.getByText("0 of 2 done")).toBeOnTheScreen();
  });

  test("the most urgent notice is a chip too", async () => {
    await renderThreeNotices();

    expect(screen.getByLabelText(MISSED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Reshuffle")).toBeNull();
  });

  test("a pressed chip shows its banner", async () => {
    await renderThreeNotices();

    await press("Overlap");

    expect(screen.getByText(OVERLAP_TEXT)).toBeOnTheScreen();
  });

  test("a second press on the chip hides its banner", async () => {
    await renderThreeNotices();
    await press("Overlap");

    await press("Overlap");

    expect(screen.queryByText(OVERLAP_TEXT)).toBeNull();
  });
});

test("only one offer shows at a time", async () => {
  await renderApp({ tasks: [laterBlock] });

  expect(screen.getByText(REMINDER_OFFER)).toBeOnTheScreen();
  expect(screen.queryByText(CALENDAR_OFFER)).toBeNull();
});

test("offers wait while a block is missed", async () => {
  await renderApp({ tasks: [missedBlock, laterBlock] });

  expect(screen.queryByText(REMINDER_OFFER)).toBeNull();
  expect(screen.queryByText(CALENDAR_OFFER)).toBeNull();
});

test("a banner is announced only on iOS, which has no live regions", async () => {
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  await renderApp({ tasks: [missedBlock] });

  const missedCalls = announce.mock.calls.filter(([text]) => text === MISSED_TEXT);
  expect(missedCalls).toHaveLength(Platform.OS === "ios" ? 1 : 0);
});

test("a sheet hides the keyboard when it opens", async () => {
  await renderApp({ tasks: [buildTask()] });
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

  await press("Choose a date");

  expect(dismissKeyboard).toHaveBeenCalled();
});

describe.each(["settings", "reminders"])("an unreadable %s record", (key) => {
  const renderUnreadableRecord = () =>
    renderApp({ services: { storage: new InMemoryKeyValueStore({ [key]: "{" }) } });

  test("is reported", async () => {
    await renderUnreadableRecord();

    expect(screen.getByText(/^Some settings couldn’t be read/)).toBeOnTheScreen();
  });

  test("is replaced when its notice is dismissed", async () => {
    const { services } = await renderUnreadableRecord();

    await press("Dismiss");

    const { settings, reminders } = await loadTestRuntime({ services });
    expect([settings.wasUnreadable, reminders.settings.wasUnreadable]).toEqual([false, false]);
  });
});
