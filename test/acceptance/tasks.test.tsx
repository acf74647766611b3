import { act, fireEvent, screen } from "@testing-library/react-native";

import { buildTask, toIsoInstant } from "../support/build-task";
import {
  advanceTime,
  changeAppState,
  enterText,
  pickDateTime,
  press,
  pressDialogButton,
  renderApp,
  selectSegment,
} from "../support/render-app";

const task = buildTask({ title: "Call plumber" });

describe("All Tasks", () => {
  const tasks = [
    task,
    buildTask({ title: "Dentist", scheduledStart: toIsoInstant("2027-02-11T10:00") }),
    buildTask({ title: "Renew passport", scheduledStart: toIsoInstant("2027-02-09T10:00") }),
    buildTask({ title: "Pay rent", completedAt: toIsoInstant("2027-02-09T10:00") }),
  ];

  test.each([
    ["Open", "Call plumber"],
    ["Scheduled", "Dentist"],
    ["Missed", "Renew passport"],
    ["Done", "Pay rent"],
  ])("the %s filter lists only its tasks", async (filter, expectedTitle) => {
    await renderApp({ url: "/tasks", tasks });

    await selectSegment(filter);

    expect(screen.getByRole("checkbox")).toHaveAccessibleName(`Complete ${expectedTitle}`);
  });

  test("search ignores case and accents", async () => {
    await renderApp({ url: "/tasks", tasks: [task, buildTask({ title: "Book the Café" })] });

    await enterText("Search", "cafe");

    expect(screen.getByRole("checkbox")).toHaveAccessibleName("Complete Book the Café");
  });

  test("only the first rows of a long list are rendered", async () => {
    await renderApp({ url: "/tasks", tasks: Array.from({ length: 500 }, () => buildTask()) });

    expect(screen.getAllByRole("checkbox").length).toBeLessThan(30);
  });

  test("a completed row shows its tick, then leaves", async () => {
    await renderApp({ url: "/tasks", tasks: [task] });

    await press("Complete Call plumber");
    expect(screen.getByRole("checkbox")).toBeChecked();
    await advanceTime(1000);

    expect(screen.queryByText("Call plumber")).toBeNull();
  });

  test("Undo brings back a task deleted by the accessibility action", async () => {
    await renderApp({ url: "/tasks", tasks: [task] });
    fireEvent(screen.getByLabelText(/^Call plumber/), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });
    await advanceTime();
    expect(screen.queryByText("Call plumber")).toBeNull();

    await press("Undo");

    expect(screen.getByText("Call plumber")).toBeOnTheScreen();
  });

  test("a completion that cannot be saved says so", async () => {
    const { services } = await renderApp({ url: "/tasks", tasks: [task] });
    services.storage.isFull = true;

    await press("Complete Call plumber");

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe("Task Detail", () => {
  const renderDetail = (overrides = {}) =>
    renderApp({ url: `/task/${task.id}`, tasks: [{ ...task, ...overrides }] });

  test("an edit saves only the changed field", async () => {
    const { tasks } = await renderDetail({ syncState: "synced", pendingFields: [] });

    await enterText("Notes", "Kitchen tap");
    await advanceTime(1000);

    expect(tasks.getTask(task.id)).toMatchObject({
      notes: "Kitchen tap",
      pendingFields: ["notes"],
    });
  });

  test("going back saves the edit at once", async () => {
    const { tasks } = await renderDetail();
    await enterText("Title", "Call roofer");

    await press("Back");

    expect(screen).toHavePathname("/");
    expect(tasks.getTask(task.id).title).toBe("Call roofer");
  });

  test("leaving the app saves the edit at once", async () => {
    const { tasks } = await renderDetail();
    await enterText("Title", "Call roofer");

    await changeAppState("background");

    expect(tasks.getTask(task.id).title).toBe("Call roofer");
  });

  test("going back with a blank title asks first", async () => {
    const { services } = await renderDetail();
    await enterText("Title", "");

    await press("Back");

    expect(services.dialogs.current?.title).toBe("Discard your edits?");
  });

  test("a space typed at the end of the title stays", async () => {
    await renderDetail();

    await enterText("Title", "Call roofer ");
    await advanceTime(1000);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Call roofer ");
  });

  test("a change from elsewhere appears without replacing what is being typed", async () => {
    const { tasks } = await renderDetail();
    await enterText("Notes", "Typed here");

    await act(() =>
      tasks.editTasks([{ id: task.id, changes: { title: "Synced", notes: "Synced" } }]),
    );

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Synced");
    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Typed here");
  });

  test("an edit that is taken back during a slow save stays taken back", async () => {
    const { tasks, services } = await renderDetail();
    const multiSet = services.storage.multiSet.bind(services.storage);
    services.storage.multiSet = (entries) =>
      new Promise((resolve) => setTimeout(() => resolve(multiSet(entries)), 2000));
    await enterText("Notes", "Kitchen tap");
    await advanceTime(1000);

    await enterText("Notes", "");
    await advanceTime(2000);
    await advanceTime(5000);

    expect(tasks.getTask(task.id).notes).toBe("");
  });

  test("saved notes that held a NUL do not overwrite a later change from elsewhere", async () => {
    const { tasks } = await renderDetail();
    await enterText("Notes", "Kitchen\0 tap");
    await advanceTime(1000);
    await act(() => tasks.editTasks([{ id: task.id, changes: { notes: "Synced" } }]));

    await press("Back");

    expect(tasks.getTask(task.id).notes).toBe("Synced");
  });

  test("restoring a conflict's text replaces an unsaved edit of that field", async () => {
    await renderDetail({ syncState: "conflict", conflictText: { title: "Call roofer" } });
    await enterText("Title", "");

    await press(/^Restore/);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Call roofer");
  });

  test("Unschedule clears the time", async () => {
    await renderDetail({ scheduledStart: toIsoInstant("2027-02-11T10:00") });

    await press("Unschedule");

    expect(screen.getByLabelText("Time, Not scheduled")).toBeOnTheScreen();
  });

  test("reopening a done task clears its old block", async () => {
    const instant = toIsoInstant("2027-02-09T10:00");
    const { tasks } = await renderDetail({ scheduledStart: instant, completedAt: instant });

    await press("Reopen");

    expect(tasks.getTask(task.id)).toMatchObject({ completedAt: null, scheduledStart: null });
  });

  test("Delete waits for confirmation", async () => {
    const runtime = await renderDetail();

    await press("Delete task");
    expect(runtime.tasks.getTask(task.id).deletedAt).toBeNull();
    await pressDialogButton(runtime, "Delete");

    expect(runtime.tasks.getTask(task.id).deletedAt).not.toBeNull();
  });

  test("a link to a deleted task explains itself", async () => {
    await renderDetail({ deletedAt: toIsoInstant("2027-02-09T10:00") });

    expect(screen.getByText("This task no longer exists")).toBeOnTheScreen();
  });
});

describe("Settings", () => {
  test("working hours are saved", async () => {
    const { settings } = await renderApp({ url: "/settings" });
    await press(/^Working hours/);

    await pickDateTime("End", "2027-02-10T16:30");
    await press("Done");

    expect(settings.getSnapshot()).toMatchObject({ workStart: "09:00", workEnd: "16:30" });
  });

  test("the last working day cannot be turned off", async () => {
    const { settings } = await renderApp({ url: "/settings", settings: { workDays: [1] } });
    await press(/^Working days/);

    fireEvent(screen.getByLabelText("Monday"), "valueChange", false);
    fireEvent(screen.getByLabelText("Tuesday"), "valueChange", true);
    await press("Done");

    expect(settings.getSnapshot().workDays).toEqual([1, 2]);
  });

  test("the minimum gap moves in steps of five minutes", async () => {
    const { settings } = await renderApp({ url: "/settings" });
    await press(/^Minimum gap/);

    await press("Increase Minimum gap");
    await press("Done");

    expect(settings.getSnapshot().minGapMin).toBe(10);
  });

  test("the app version is shown", async () => {
    await renderApp({ url: "/settings" });

    expect(screen.getByText("1.2.3")).toBeOnTheScreen();
  });
});
