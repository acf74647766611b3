import { act, screen, within } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import * as TaskMarks from "@/components/TaskMarks";
import { useCaptureStore } from "@/hooks/capture-store";
import * as useTheme from "@/hooks/use-theme";

import { InMemoryKeyValueStore } from "../fakes/InMemoryKeyValueStore";
import { buildEvent } from "../support/build-event";
import { buildTask, toIsoInstant } from "../support/build-task";
import { buildBlock, dragBlock, performAction, renderWithCalendar } from "../support/planning";
import { advanceTime, changeAppState, press, renderApp } from "../support/render-app";
import { setTimeZone } from "../support/set-time-zone";

const HOUR_HEIGHT = 76;
const HIDDEN = { includeHiddenElements: true };

describe("the day", () => {
  test("acceptance 1: a fresh install shows the empty state and has no tasks", async () => {
    const { tasks } = await renderApp();

    expect(screen.getByText("No tasks yet. Tap + to capture one.")).toBeOnTheScreen();
    expect(tasks.getSnapshot()).toEqual([]);
  });

  test("a day without tasks is a free day once other tasks exist", async () => {
    await renderApp({ tasks: [buildBlock("13:00")] });

    await press(/^Friday,? 12 February/);

    expect(screen.getByText(/^A free day\./)).toBeOnTheScreen();
  });

  test("completing the last block says that all is done", async () => {
    await renderApp({ tasks: [buildBlock("13:00")] });

    await press("Complete Call plumber");

    expect(screen.getByText("1 of 1 done")).toBeOnTheScreen();
    expect(screen.getByText(/^All done\./)).toBeOnTheScreen();
  });

  test("the header shows the free working time that is left", async () => {
    await renderWithCalendar([buildEvent("15:00", "16:00")], {
      tasks: [buildBlock("13:00")],
      now: "2027-02-10T12:00",
    });

    expect(screen.getByText("4 h 30 min free")).toBeOnTheScreen();
  });

  test("the timeline reads in order of time", async () => {
    const tasks = [buildBlock("15:00", { title: "Late" }), buildBlock("09:00", { title: "Early" })];
    await renderWithCalendar([buildEvent("12:00", "13:00")], { tasks });

    const blocks = within(screen.getByTestId("timeline")).getAllByLabelText(/\d–\d/);

    expect(blocks.map((block) => block.props.accessibilityLabel.split(",")[0])).toEqual([
      "Early",
      "Design review",
      "Late",
    ]);
  });

  test("a block becomes missed in the minute that it ends, without a write", async () => {
    const tasks = [buildBlock("13:00")];
    const { services } = await renderApp({ tasks, now: "2027-02-10T13:29" });
    const storedTask = services.storage.values.get(`task:${tasks[0]!.id}`);

    await advanceTime(60_000);

    expect(screen.getByLabelText(/^Call plumber, 13:00–13:30, Missed/)).toBeOnTheScreen();
    expect(services.storage.values.get(`task:${tasks[0]!.id}`)).toBe(storedTask);
  });

  test("Today moves to the new date at midnight", async () => {
    await renderApp({ now: "2027-02-10T23:59" });

    await advanceTime(60_000);

    expect(screen.getByText(/^Thursday,? 11 February$/)).toBeOnTheScreen();
  });

  test.each([
    ["gives way to today once it has passed", /^Thursday,? 11 February/, /^Friday,? 12 February/],
    ["stays while it is ahead", /^Sunday,? 14 February/, /^Sunday,? 14 February/],
  ])("two days later, the selected day %s", async (_title, selectedDay, expectedDay) => {
    await renderApp();
    await press(selectedDay);

    jest.setSystemTime(new Date("2027-02-12T08:00"));
    await changeAppState("active");

    expect(screen.getByRole("radio", { name: expectedDay })).toBeChecked();
  });

  test("a double tap on a block's checkbox completes it and keeps its time", async () => {
    await renderApp({ tasks: [buildBlock("13:00")] });

    await press("Complete Call plumber");
    await press("Complete Call plumber");

    expect(screen.getByLabelText(/^Call plumber, 13:00–13:30, Done/)).toBeOnTheScreen();
  });

  test("blocks follow a change of time zone", async () => {
    await renderApp({ tasks: [buildBlock("13:00")] });

    setTimeZone("America/New_York");
    await changeAppState("active");

    expect(screen.getByLabelText(/^Call plumber, 07:00–07:30/)).toBeOnTheScreen();
  });

  test("the reload after a change of time zone waits until the open sheet is closed", async () => {
    const { timeZoneMonitor } = (await renderApp({ tasks: [buildTask()] })).services;
    await press("Find Time for Call plumber");

    timeZoneMonitor.hasChanged = true;
    await changeAppState("active");
    expect(timeZoneMonitor.reloadCount).toBe(0);

    await press("09:00–09:30, Today");
    expect(timeZoneMonitor.reloadCount).toBe(1);
  });

  test.each([
    ["2027-03-28", 0],
    ["2027-10-31", 2],
  ])("on %s the grid has %i lines for 02:00", async (date, expectedCount) => {
    await renderApp({ now: `${date}T12:30` });

    expect(screen.queryAllByText("02:00", HIDDEN)).toHaveLength(expectedCount);
  });

  test("a swipe on the week turns to the next week", async () => {
    await renderApp();

    await act(async () =>
      fireGestureHandler(getByGestureTestId("week-swipe"), [
        { state: State.BEGAN },
        { state: State.END, translationX: -120 },
      ]),
    );
    await advanceTime();

    expect(screen.getByLabelText(/^Wednesday,? 17 February/)).toBeChecked();
  });

  test("+ on another day presets that due date", async () => {
    await renderApp();
    await performAction(/^Wednesday,? 10 February/, "Next week");

    await press("Capture a task");

    expect(useCaptureStore.getState().presetFields).toEqual({ dueDate: "2027-02-17" });
  });

  test("an unreadable record is reported beside the tasks that loaded", async () => {
    const storage = new InMemoryKeyValueStore({ "task:damaged": "{" });

    await renderApp({ services: { storage }, tasks: [buildTask()] });

    expect(screen.getByText(/^1 saved task couldn’t be read/)).toBeOnTheScreen();
    expect(screen.getByText("Call plumber")).toBeOnTheScreen();
  });

  test("a long unscheduled list mounts only its first rows", async () => {
    await renderApp({ tasks: Array.from({ length: 500 }, () => buildTask()) });

    expect(screen.getAllByText("Call plumber").length).toBeLessThan(20);
  });
});

describe("moving blocks", () => {
  test.each([
    ["its body moves it, snapped to 5 minutes", { offsetY: HOUR_HEIGHT + 2 }, "14:00–14:30"],
    ["its lower edge resizes it", { pressY: 34, offsetY: HOUR_HEIGHT / 2 }, "13:00–14:00"],
    ["its edge past its start leaves 5 minutes", { pressY: 34, offsetY: -200 }, "13:00–13:05"],
    [
      "it and being interrupted changes nothing",
      { offsetY: 90, endState: State.CANCELLED },
      "13:00–13:30",
    ],
  ])("dragging %s", async (_title, drag, expectedTime) => {
    const task = buildBlock("13:00");
    await renderApp({ tasks: [task] });

    await dragBlock(task.id, drag);

    expect(screen.getByLabelText(new RegExp(`^Call plumber, ${expectedTime}`))).toBeOnTheScreen();
  });

  test("lifting a block without moving it keeps a start between two steps", async () => {
    const task = buildBlock("13:02");
    const { tasks } = await renderApp({ tasks: [task] });

    await dragBlock(task.id, { offsetY: 0 });

    expect(tasks.getTask(task.id)).toEqual(task);
  });

  test.each([
    ["Move 15 min earlier", "12:45–13:15"],
    ["Move 15 min later", "13:15–13:45"],
    ["Make 15 min longer", "13:00–13:45"],
    ["Make 15 min shorter", "13:00–13:15"],
  ])("the accessibility action “%s” gives %s", async (actionLabel, expectedTime) => {
    await renderApp({ tasks: [buildBlock("13:00")] });

    await performAction(/^Call plumber, /, actionLabel);

    expect(screen.getByLabelText(new RegExp(`^Call plumber, ${expectedTime}`))).toBeOnTheScreen();
  });

  test("an accessibility action captures a task in a free gap", async () => {
    await renderApp({ tasks: [buildBlock("13:00")] });

    await performAction(/^Free time/, "Capture at 13:35");

    expect(useCaptureStore.getState().presetFields).toEqual({
      scheduledStart: toIsoInstant("2027-02-10T13:35"),
    });
  });
});

describe("renders", () => {
  afterEach(() => jest.restoreAllMocks());

  /** Every block and row calls useTaskMarks once in each render. */
  function recordRenderedTitles() {
    const spy = jest.spyOn(TaskMarks, "useTaskMarks");
    return () => spy.mock.calls.map(([task]) => task.title);
  }

  function renderBusyDay() {
    const tasks = [
      buildBlock("13:00", { title: "Ending" }),
      buildBlock("16:00", { title: "Ahead" }),
      buildTask({ title: "Listed" }),
    ];
    return renderWithCalendar([buildEvent("10:00", "11:00")], { tasks, now: "2027-02-10T13:29" });
  }

  test("the minute tick renders only the block whose status changed", async () => {
    await renderBusyDay();
    const getRenderedTitles = recordRenderedTitles();

    await advanceTime(60_000);

    expect(getRenderedTitles()).toEqual(["Ending"]);
  });

  test("completing a block renders no other block or row", async () => {
    await renderBusyDay();
    const getRenderedTitles = recordRenderedTitles();

    await press("Complete Ahead");
    await advanceTime(1000);

    expect(getRenderedTitles()).toEqual(["Ahead"]);
  });

  test("moving a lifted block renders nothing", async () => {
    const task = buildBlock("13:00");
    const playHaptic = jest.fn();
    await renderApp({ tasks: [task], services: { playHaptic } });
    const { handlerTag } = getByGestureTestId(`drag-${task.id}`);
    const emit = async (name: string, event: object) => {
      await act(async () => DeviceEventEmitter.emit(name, { handlerTag, absoluteX: 0, ...event }));
      await advanceTime(16);
    };
    const lift = { oldState: State.BEGAN, state: State.ACTIVE, y: 5, absoluteY: 400 };
    await emit("onGestureHandlerStateChange", lift);
    // Every text and themed component calls useColors when it renders.
    const useColors = jest.spyOn(useTheme, "useColors");

    for (let frameIndex = 1; frameIndex <= 19; frameIndex += 1) {
      await emit("onGestureHandlerEvent", { state: State.ACTIVE, absoluteY: 400 + 4 * frameIndex });
    }

    // One haptic for the lift, and one for each 5 minutes of the hour that the block moved.
    expect(playHaptic).toHaveBeenCalledTimes(1 + 12);
    expect(useColors).not.toHaveBeenCalled();
  });
});
