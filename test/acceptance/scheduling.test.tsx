import { act, screen } from "@testing-library/react-native";

import { openSheet } from "@/hooks/sheet-store";

import { buildEvent } from "../support/build-event";
import { buildTask, toIsoInstant } from "../support/build-task";
import { buildBlock, renderWithCalendar } from "../support/planning";
import {
  advanceTime,
  captureText,
  changeAppState,
  pickDateTime,
  press,
  renderApp,
} from "../support/render-app";

const FIND_TIME = "Find Time for Call plumber";
const review = buildEvent("10:00", "11:00");
const fullWeek = buildEvent("00:00", "2027-02-20T00:00");

function getSlotLabels() {
  return screen.queryAllByLabelText(/^\d\d:\d\d–/).map((slot) => slot.props.accessibilityLabel);
}

describe("Find Time", () => {
  test("acceptance 5: around an event at 10:00–11:00, the slots are 09:00 and 11:05", async () => {
    await renderWithCalendar([review], { tasks: [buildTask({ durationMin: 60 })] });

    await press(FIND_TIME);

    expect(getSlotLabels()).toEqual([
      "09:00–10:00, Today, before Design review",
      "11:05–12:05, Today, after Design review",
      "09:00–10:00, Tomorrow",
    ]);
  });

  test("a slot after the due date says so", async () => {
    await renderApp({ tasks: [buildTask({ dueDate: "2027-02-11" })] });

    await press(FIND_TIME);

    expect(getSlotLabels().map((label) => label.endsWith("After the due date"))).toEqual([
      false,
      false,
      true,
    ]);
  });

  test("“On the due date” searches that day, also beyond the next 7 days", async () => {
    const event = buildEvent("2027-03-01T09:00", "2027-03-01T12:00");
    await renderWithCalendar([event], { tasks: [buildTask({ dueDate: "2027-03-01" })] });
    await press(FIND_TIME);

    await press("On the due date");

    expect(getSlotLabels()).toEqual(["12:05–12:35, 1 Mar, after Design review"]);
  });

  test("a full week has no free block", async () => {
    await renderWithCalendar([fullWeek], { tasks: [buildTask()] });

    await press(FIND_TIME);

    expect(screen.getByText("No free block in the next 7 days.")).toBeOnTheScreen();
  });

  test("a failed calendar read gives no slots until the user goes without it", async () => {
    await renderWithCalendar([], { tasks: [buildTask()], reader: { isFailing: true } });

    await press(FIND_TIME);
    expect(screen.getByText("Your calendar couldn’t be read.")).toBeOnTheScreen();
    expect(getSlotLabels()).toEqual([]);

    await press("Continue without calendar");
    expect(getSlotLabels()).toHaveLength(3);
  });

  test("a manual time warns of an overlap and can still be set", async () => {
    await renderWithCalendar([review], { tasks: [buildTask()] });
    await press(FIND_TIME);
    await press("Pick a time");

    await pickDateTime("Time", "2027-02-10T10:45");
    expect(screen.getByText("Overlaps Design review")).toBeOnTheScreen();
    await press("Set time");

    expect(screen.getByLabelText(/^Call plumber, 10:45–11:15/)).toBeOnTheScreen();
  });

  test("a failed write is shown in the sheet, which stays open", async () => {
    const { services } = await renderApp({ tasks: [buildTask()] });
    await press(FIND_TIME);
    services.storage.isFull = true;

    await press("09:00–09:30, Today");

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(getSlotLabels()).toHaveLength(3);
  });

  test("a new task that is scheduled for another day is shown on that day", async () => {
    await renderApp();
    await captureText("Call plumber");
    await press("Save & Find Time");

    await press("09:00–09:30, Tomorrow");

    expect(screen.getByLabelText(/^Call plumber, 09:00–09:30/)).toBeOnTheScreen();
  });

  test("several new tasks are scheduled together, except one that is left out", async () => {
    const tasks = [buildTask({ title: "Sign form" }), buildTask({ title: "Pay trip" })];
    const runtime = await renderApp({ tasks });
    await act(async () => openSheet({ kind: "reshuffle", taskIds: tasks.map(({ id }) => id) }));
    await advanceTime();

    await press("Not now, Sign form");
    await press("Schedule 1 task");

    expect(runtime.tasks.getSnapshot().map((task) => task.scheduledStart)).toEqual([
      null,
      toIsoInstant("2027-02-10T09:00"),
    ]);
  });

  test("several new tasks that are scheduled for another day are shown on that day", async () => {
    await renderApp({ now: "2027-02-10T20:00" });
    await captureText("Sign the form by 19 February.\nPay for the trip by 26 February.");
    await press("Save & Find Time");

    await press("Schedule 2 tasks");

    expect(screen.getByLabelText(/^Sign the form.*, 09:00–09:30/)).toBeOnTheScreen();
  });
});

describe("Reshuffle", () => {
  const now = "2027-02-10T14:00";

  test("acceptance 6: a block is missed on foreground, and confirming moves it", async () => {
    await renderApp({ tasks: [buildBlock("13:00")], now: "2027-02-10T12:00" });
    await changeAppState("background");
    jest.setSystemTime(new Date(now));
    await changeAppState("active");
    expect(screen.getByLabelText(/^Call plumber, 13:00–13:30, Missed/)).toBeOnTheScreen();
    expect(screen.getByText("1 block was missed")).toBeOnTheScreen();

    await press("Reshuffle");
    await press("Move 1 task");

    expect(screen.getByLabelText(/^Call plumber, 14:00–14:30/)).toBeOnTheScreen();
    expect(screen.queryByText("1 block was missed")).toBeNull();
  });

  async function confirmEveryChoice() {
    const tasks = ["09:00", "10:00", "11:00"].map((time) => buildBlock(time, { title: time }));
    const runtime = await renderApp({ tasks, now });
    await press("Reshuffle");
    await press("Already done, 09:00");
    await press("Unschedule, 10:00");
    await press("Update 3 tasks");
    return { runtime, tasks };
  }

  test("each task is moved, marked done or unscheduled as chosen", async () => {
    const { runtime } = await confirmEveryChoice();

    expect(runtime.tasks.getSnapshot()).toMatchObject([
      { completedAt: expect.any(String) },
      { scheduledStart: null },
      { scheduledStart: toIsoInstant(now) },
    ]);
  });

  test("one Undo restores the whole batch", async () => {
    const { runtime, tasks } = await confirmEveryChoice();

    await press("Undo");

    expect(runtime.tasks.getSnapshot()).toMatchObject(
      tasks.map(({ scheduledStart }) => ({ scheduledStart, completedAt: null })),
    );
  });

  test("the preview shows a task's due date", async () => {
    await renderApp({ tasks: [buildBlock("13:00", { dueDate: "2027-02-12" })], now });

    await press("Reshuffle");

    expect(screen.getByText("Due: Friday")).toBeOnTheScreen();
  });

  test("a task that does not fit stays missed", async () => {
    await renderWithCalendar([fullWeek], { tasks: [buildBlock("13:00")], now });

    await press("Reshuffle");

    expect(screen.getByText(/It stays missed\.$/)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Move 1 task")).toBeNull();
  });

  test("a slot that was taken since the preview is replaced, not applied", async () => {
    const task = buildBlock("13:00");
    const { services, tasks } = await renderWithCalendar([], { tasks: [task], now });
    await press("Reshuffle");
    services.calendarReader.events = [buildEvent("14:00", "15:00")];

    await press("Move 1 task");

    expect(tasks.getTask(task.id)).toEqual(task);
    expect(screen.getByText(/^Your day changed/)).toBeOnTheScreen();
    expect(screen.getByLabelText("From Today 13:00 to Today 15:05")).toBeOnTheScreen();
  });

  test("a slow confirmation does not close a sheet that was opened in the meantime", async () => {
    const { services } = await renderWithCalendar([], { tasks: [buildBlock("13:00")], now });
    await press("Reshuffle");
    services.calendarReader.delayMs = 3000;
    await press("Move 1 task");

    await act(async () => openSheet({ kind: "capture" }));
    await advanceTime(3000);

    expect(screen.getByLabelText("What do you need to do?")).toBeOnTheScreen();
  });

  test("a calendar that fails at the confirmation stops the batch", async () => {
    const task = buildBlock("13:00");
    const { services, tasks } = await renderWithCalendar([], { tasks: [task], now });
    await press("Reshuffle");
    services.calendarReader.isFailing = true;

    await press("Move 1 task");

    expect(tasks.getTask(task.id)).toEqual(task);
    expect(screen.getByText("Your calendar couldn’t be read.")).toBeOnTheScreen();
  });
});
