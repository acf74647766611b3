import { fireEvent, screen } from "@testing-library/react-native";

import { getTaskStatus } from "@/domain/task/task-status";

import { toIsoInstant } from "../support/build-task";
import {
  advanceTime,
  captureText,
  enterText,
  pickDateTime,
  press,
  pressDialogButton,
  renderApp,
  selectSegment,
} from "../support/render-app";

const TITLE_SWITCH_LABEL = "Remove date words from the title";
const LETTER = [
  "Dear Parents,",
  "Please return the consent form by 19 February.",
  "Parents’ evening is on 3 March at 5.30pm.",
  "Please pay for the museum trip by 26 February.",
].join("\n");

async function setTitleSwitch(isOn) {
  fireEvent(screen.getByLabelText(TITLE_SWITCH_LABEL), "valueChange", isOn);
  await advanceTime();
}

test("acceptance 2: a typed task is reviewed with its date, duration and priority, and saved open", async () => {
  const { tasks } = await renderApp();

  await captureText("Call plumber tomorrow 45 min urgent");
  expect(screen.getByLabelText("Due date, Tomorrow")).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "45 min" })).toBeChecked();
  expect(screen.UNSAFE_getAllByProps({ selectedIndex: 2 })[0].props.values[2]).toBe("High");
  await press("Save");

  expect(tasks.getSnapshot()).toMatchObject([
    { dueDate: "2027-02-11", durationMin: 45, priority: "high", source: "typed" },
  ]);
  expect(getTaskStatus(tasks.getSnapshot()[0], new Date())).toBe("open");
});

describe("Review", () => {
  test("a clock time schedules the task", async () => {
    const { tasks } = await renderApp();
    await captureText("Dentist tomorrow 2-3pm");

    await press("Save");

    expect(tasks.getSnapshot()).toMatchObject([
      { scheduledStart: toIsoInstant("2027-02-11T14:00"), durationMin: 60 },
    ]);
  });

  test("edited fields are saved", async () => {
    const { tasks } = await renderApp();
    await captureText("Call plumber");

    await enterText("Title", "Call roofer");
    await press(/^Due date/);
    await pickDateTime("Date", "2027-03-01T12:00");
    await press("Done");
    await press("1 h");
    await selectSegment("Low");
    await press("Save");

    expect(tasks.getSnapshot()).toMatchObject([
      { title: "Call roofer", dueDate: "2027-03-01", durationMin: 60, priority: "low" },
    ]);
  });

  test("the title switch removes the recognized words", async () => {
    await renderApp();
    await captureText("Call plumber tomorrow 45 min urgent");

    await setTitleSwitch(true);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Call plumber");
  });

  test("the title switch keeps an edit of the title", async () => {
    await renderApp();
    await captureText("Call plumber tomorrow");
    await enterText("Title", "Call roofer tomorrow");

    await setTitleSwitch(true);

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Call roofer");
  });

  test("the title switch is remembered", async () => {
    await renderApp();
    await captureText("Call plumber tomorrow");
    await setTitleSwitch(true);
    await press("Save");

    await captureText("Buy stamps on Friday");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Buy stamps");
  });

  test("a clamped duration is pointed out", async () => {
    await renderApp();

    await captureText("Paint the fence for 12 hours");

    expect(screen.getByText(/so the duration is 8 h/)).toBeOnTheScreen();
  });

  test("notes past 5,000 characters are counted and block Save", async () => {
    const { tasks } = await renderApp();
    await captureText(`Read this\n${"x".repeat(6000)}`);

    await press("Save");

    expect(screen.getByText("6,000 of 5,000 characters")).toBeOnTheScreen();
    expect(tasks.getSnapshot()).toEqual([]);
  });

  test("trimmed notes can be saved", async () => {
    const { tasks } = await renderApp();
    await captureText(`Read this\n${"x".repeat(6000)}`);

    await press("Trim to fit");
    await press("Save");

    expect(tasks.getSnapshot()[0].notes).toHaveLength(5000);
  });

  test("a failed write keeps the draft and says so", async () => {
    const { services } = await renderApp();
    await captureText("Call plumber");
    services.storage.isFull = true;

    await press("Save");

    expect(screen.getByText(/Saving failed/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Call plumber");
  });

  test("a double tap on Save makes one task", async () => {
    const { tasks } = await renderApp();
    await captureText("Call plumber");

    fireEvent.press(screen.getByLabelText("Save"));
    fireEvent.press(screen.getByLabelText("Save"));
    await advanceTime();

    expect(tasks.getSnapshot()).toHaveLength(1);
  });

  test("the confirmation links to the saved task", async () => {
    const { tasks } = await renderApp();
    await captureText("Call plumber");
    await press("Save");

    await press("View");

    expect(screen).toHavePathname(`/task/${tasks.getSnapshot()[0].id}`);
  });

  test("Discard saves nothing and leaves Review", async () => {
    const { tasks } = await renderApp();
    await captureText("Call plumber");

    await press("Discard");

    expect(screen).toHavePathname("/");
    expect(tasks.getSnapshot()).toEqual([]);
  });

  test("going back shows the typed text again", async () => {
    await renderApp();
    await captureText("Call plumber");

    await press("Back");

    expect(await screen.findByLabelText("What do you need to do?")).toHaveProp(
      "value",
      "Call plumber",
    );
  });

  test("going back with edits can be cancelled", async () => {
    const runtime = await renderApp();
    await captureText("Call plumber");
    await enterText("Notes", "Kitchen tap");

    await press("Back");
    await pressDialogButton(runtime, "Keep editing");

    expect(screen.getByLabelText("Notes")).toHaveDisplayValue("Kitchen tap");
  });
});

describe("Review with several tasks", () => {
  test("only the ticked tasks are saved", async () => {
    const { tasks } = await renderApp();
    await captureText(LETTER);

    await press(/^Include .*museum/);
    await press("Save 2");

    expect(tasks.getSnapshot().map((task) => task.dueDate)).toEqual(["2027-02-19", "2027-03-03"]);
  });

  test("an edited candidate is saved with its edit", async () => {
    const { tasks } = await renderApp();
    await captureText(LETTER);

    await press(/^Edit .*consent/);
    await enterText("Title", "Sign the form");
    await press("Done");
    await press("Save 3");

    expect(tasks.getSnapshot()[0]).toMatchObject({ title: "Sign the form", dueDate: "2027-02-19" });
  });

  describe("that fill more than a page", () => {
    const text = Array.from({ length: 25 }, (_, index) => `Pay bill ${index} by 3 March`).join(
      "\n",
    );

    test("the rest are shown on request", async () => {
      await renderApp();
      await captureText(text);
      expect(screen.getAllByRole("checkbox")).toHaveLength(20);

      await press("Show 5 more");

      expect(screen.getAllByRole("checkbox")).toHaveLength(25);
    });

    test("Save includes those that are not shown", async () => {
      const { tasks } = await renderApp();
      await captureText(text);

      await press("Save 25");

      expect(tasks.getSnapshot()).toHaveLength(25);
    });
  });

  test("as one task, the due date is the first deadline", async () => {
    const { tasks } = await renderApp();
    await captureText(LETTER);

    await selectSegment("One task");
    await press("Save");

    expect(tasks.getSnapshot()).toMatchObject([{ dueDate: "2027-02-19" }]);
  });
});
