import { fireEvent, screen } from "@testing-library/react-native";

import { FakeCalendarReader } from "../fakes/FakeCalendarReader";
import { buildEvent } from "../support/build-event";
import { buildBlock, renderWithCalendar } from "../support/planning";
import {
  advanceTime,
  changeAppState,
  press,
  pressDialogButton,
  renderApp,
} from "../support/render-app";

const review = buildEvent("10:00", "11:00");
const REVIEW_LABEL = "Design review, 10:00–11:00, Work, Calendar event";
const DENIED_TEXT = "Calendar access isn’t allowed.";

async function setSwitch(label: string, isOn: boolean) {
  fireEvent(screen.getByLabelText(label), "valueChange", isOn);
  await advanceTime();
}

describe("on Today", () => {
  test("acceptance 7: completing and deleting a matching task leaves the event", async () => {
    const task = buildBlock("10:00", { title: "Design review", durationMin: 60 });
    const runtime = await renderWithCalendar([review], { tasks: [task] });

    await press("Complete Design review");
    await press(/^Design review, 10:00–11:00, Done/);
    await press("Delete task");
    await pressDialogButton(runtime, "Delete");
    await changeAppState("active");

    expect(runtime.tasks.getTask(task.id)!.deletedAt).not.toBeNull();
    expect(runtime.services.calendarReader.events).toEqual([buildEvent("10:00", "11:00")]);
    expect(screen.getByLabelText(REVIEW_LABEL)).toBeOnTheScreen();
  });

  test("acceptance 8: with permission denied, only tasks show, with a Settings hint", async () => {
    const { services } = await renderWithCalendar([review], {
      tasks: [buildBlock("13:00")],
      reader: { isPermitted: false },
    });

    await press("Open Settings");

    expect(screen.getByText("Call plumber")).toBeOnTheScreen();
    expect(screen.queryByText("Design review")).toBeNull();
    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
    expect(services.openedTargets).toEqual(["system-settings"]);
  });

  test("a permission that is revoked later removes the events", async () => {
    const { services } = await renderWithCalendar([review]);

    services.calendarReader.isPermitted = false;
    await changeAppState("active");

    expect(screen.queryByText("Design review")).toBeNull();
    expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();
  });

  test("a slow calendar does not hold back the tasks", async () => {
    await renderWithCalendar([review], { tasks: [buildBlock("13:00")], reader: { delayMs: 5000 } });

    expect(screen.getByText("Call plumber")).toBeOnTheScreen();
    expect(screen.queryByText("Design review")).toBeNull();
    await advanceTime(5000);
    expect(screen.getByText("Design review")).toBeOnTheScreen();
  });

  test("events are read again on a change of date", async () => {
    const { services } = await renderWithCalendar([]);
    services.calendarReader.events = [buildEvent("2027-02-11T10:00", "2027-02-11T11:00")];

    await press(/^Thursday,? 11 February/);

    expect(screen.getByLabelText(REVIEW_LABEL)).toBeOnTheScreen();
  });

  test("a task that a new event overlaps is marked and offers Find Time", async () => {
    const { services } = await renderWithCalendar([], { tasks: [buildBlock("10:30")] });
    services.calendarReader.events = [review];
    await changeAppState("active");
    expect(screen.getByLabelText(/^Call plumber, .*Overlaps an event$/)).toBeOnTheScreen();

    await press("Find Time");
    await press(/^11:05–11:35/);

    expect(screen.queryByText("Call plumber overlaps Design review")).toBeNull();
    expect(screen.getByLabelText(/^Call plumber, 11:05–11:35/)).toBeOnTheScreen();
  });

  test.each([
    ["without a title", buildEvent("10:00", "11:00", { title: "" }), /^Untitled event, 10:00–/],
    ["of zero length", buildEvent("10:00", "10:00"), /^Design review, 10:00, Work/],
    ["of several days", buildEvent("15:00", "2027-02-12T10:00"), /10 Feb 15:00 – 12 Feb 10:00/],
    ["of a whole day", buildEvent("00:00", "23:59:59", { allDay: true }), /, All day, Work/],
  ])("an event %s is shown", async (_kind, event, expectedLabel) => {
    await renderWithCalendar([event]);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test("of 30 overlapping events, those that do not fit open in a list", async () => {
    const events = Array.from({ length: 30 }, (_, index) => ({
      ...review,
      title: `Talk ${index}`,
    }));
    await renderWithCalendar(events);

    await press(/^\+28 more/);

    expect(screen.getByText("Talk 29")).toBeOnTheScreen();
  });

  test("no event reaches storage", async () => {
    const { services } = await renderWithCalendar([review], { tasks: [buildBlock("10:30")] });

    await changeAppState("background");
    await advanceTime(5000);

    expect([...services.storage.values.values()].join()).not.toContain("Design review");
  });
});

describe("in Settings", () => {
  test("turning calendar access on shows the events", async () => {
    await renderApp({ services: { calendarReader: new FakeCalendarReader([review]) } });
    await press("Open Settings");

    await setSwitch("Calendar access", true);
    await press("Today");

    expect(screen.getByLabelText(REVIEW_LABEL)).toBeOnTheScreen();
  });

  test("a refused permission leaves calendar access off", async () => {
    const runtime = await renderApp({ url: "/settings" });
    runtime.services.calendarReader.isPermitted = false;

    await setSwitch("Calendar access", true);
    await pressDialogButton(runtime, "Cancel");

    expect(runtime.settings.getSnapshot().calendarEnabled).toBe(false);
  });

  test("a calendar that is turned off is no longer read", async () => {
    await renderWithCalendar([review], { url: "/settings" });
    await press("Calendars, All");

    await setSwitch("Work", false);
    await press("Back");
    expect(screen.getByLabelText("Calendars, 1 of 2")).toBeOnTheScreen();
    await press("Today");

    expect(screen.queryByText("Design review")).toBeNull();
  });

  test("when the chosen calendar is removed, Today leads to the list", async () => {
    await renderWithCalendar([review], { settings: { calendarIds: ["removed"] } });

    await press("Choose calendars");

    expect(screen).toHavePathname("/calendars");
  });
});
