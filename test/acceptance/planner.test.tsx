import { readFileSync } from "node:fs";

import { act, fireEvent, screen } from "@testing-library/react-native";

import { isTaskActive } from "@/domain/task/task-status";
import { registerNotificationHandler } from "@/lib/reminders/handle-notification-response";
import { reconcileReminders } from "@/lib/reminders/reconcile-reminders";

import { signIn } from "../integration/sync/sync-devices";
import { buildTask, toIsoInstant } from "../support/build-task";
import type { TestRuntime } from "../support/load-test-runtime";
import { advanceTime, captureText, changeAppState, press, renderApp } from "../support/render-app";

const OFFER = "Remind me of my tasks";
const block = buildTask({ scheduledStart: toIsoInstant("2027-02-10T13:00") });

async function enableReminders(runtime: TestRuntime) {
  runtime.services.notifications.permission = "granted";
  registerNotificationHandler(runtime.services.notifications, async () => runtime);
  await runtime.reminders.settings.update((settings) => ({ ...settings, isEnabled: true }));
  await reconcileReminders(runtime);
}

const listFireTimes = ({ services }: TestRuntime) =>
  services.notifications.listReminders().map(({ fireAt }) => fireAt);

describe("reminders", () => {
  test("are not offered before a task is scheduled", async () => {
    await renderApp({ tasks: [buildTask()] });

    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test("start when the offer is accepted", async () => {
    const runtime = await renderApp({ tasks: [block] });

    await press("Turn on");
    await advanceTime(1000);

    expect(listFireTimes(runtime)).toEqual([new Date("2027-02-10T13:00")]);
    expect(screen.queryByText(OFFER)).toBeNull();
  });

  test("go, like the widgets' tasks, when a switch of account removes the tasks", async () => {
    const runtime = await renderApp({ tasks: [block], prepare: enableReminders });
    await act(() => signIn(runtime));

    await act(() => signIn(runtime, "other-account", "remove"));
    await advanceTime(1000);

    expect(listFireTimes(runtime)).toEqual([]);
    expect(runtime.services.sharedStore.snapshot?.tasks).toEqual([]);
  });

  test("follow the lead time in Settings", async () => {
    const runtime = await renderApp({ url: "/settings", tasks: [block], prepare: enableReminders });

    await press("Scheduled tasks, At the start");
    await press("15 min before");
    await advanceTime(1000);

    expect(listFireTimes(runtime)).toEqual([new Date("2027-02-10T12:45")]);
  });

  test("come at the start of a block that is nearer than a new lead time", async () => {
    const start = new Date("2027-02-10T08:10");
    const tasks = [buildTask({ scheduledStart: start.toISOString() })];
    const runtime = await renderApp({ url: "/settings", tasks, prepare: enableReminders });

    await press("Scheduled tasks, At the start");
    await press("15 min before");
    await advanceTime(1000);

    expect(listFireTimes(runtime)).toEqual([start]);
  });

  test("are scheduled again on return from Android's permission for exact alarms", async () => {
    const { services } = await renderApp({
      url: "/settings",
      tasks: [block],
      prepare: (runtime) => {
        runtime.services.notifications.openExactAlarmSettings = async () => undefined;
        return enableReminders(runtime);
      },
    });

    await press(/^Remind on the minute/);
    await changeAppState("background");
    await changeAppState("active");
    await advanceTime(1000);

    expect(services.notifications.scheduleCount).toBe(2);
  });

  test("that the system denies are explained until it allows them", async () => {
    const runtime = await renderApp({ url: "/settings", tasks: [block] });
    runtime.services.notifications.permissionAnswer = "denied";
    fireEvent(screen.getByLabelText("Remind me"), "valueChange", true);
    await advanceTime();
    expect(screen.getByText("Notifications are off for Fernday")).toBeOnTheScreen();

    runtime.services.notifications.permission = "granted";
    await changeAppState("active");
    await advanceTime(1000);

    expect(screen.queryByText("Notifications are off for Fernday")).toBeNull();
    expect(listFireTimes(runtime)).toHaveLength(1);
  });

  test("are reconciled after a tap has finished, or when the app leaves the screen", async () => {
    const runtime = await renderApp({ tasks: [block], prepare: enableReminders });

    await press("Complete Call plumber");
    expect(listFireTimes(runtime)).toHaveLength(1);
    await changeAppState("background");

    expect(listFireTimes(runtime)).toEqual([]);
  });

  test("open their task when tapped", async () => {
    const runtime = await renderApp({ tasks: [block], prepare: enableReminders });

    await act(() => runtime.services.notifications.respond("Call plumber", "open"));
    await advanceTime();

    expect(screen).toHavePathname(`/task/${block.id}`);
  });

  test("open their task when the tap launched the app", async () => {
    await renderApp({
      tasks: [block],
      prepare: async (runtime) => {
        await enableReminders(runtime);
        await runtime.services.notifications.respond("Call plumber", "open");
      },
    });

    expect(screen).toHavePathname(`/task/${block.id}`);
  });
});

describe("a repeat", () => {
  test("is set by a phrase", async () => {
    const { tasks } = await renderApp();

    await captureText("Put the bins out every Friday");
    await press("Save");

    expect(tasks.getSnapshot()).toMatchObject([
      { recurrence: { anchorDate: "2027-02-12", frequency: "weekly", interval: 1 } },
    ]);
  });

  test("is set in the form", async () => {
    const { tasks } = await renderApp();
    await captureText("Pay the rent tomorrow");

    await press("Repeat, Never");
    await press("Monthly");
    await press("Increase Interval");
    await press("Done");
    await press("Save");

    expect(tasks.getSnapshot()).toMatchObject([
      { recurrence: { anchorDate: "2027-02-11", frequency: "monthly", interval: 2 } },
    ]);
  });
});

describe("the import screen", () => {
  async function chooseFile(text: string) {
    const runtime = await renderApp({ url: "/import" });
    runtime.services.textFiles.nextPick = { status: "read", name: "Home.csv", text };
    await press("Choose a file");
    return runtime;
  }
  const todoistText = readFileSync("test/fixtures/import/todoist.csv", "utf8");

  test("shows each skipped row with its reason before anything is saved", async () => {
    const { tasks } = await chooseFile(todoistText);

    expect(screen.getByText("Row 7 · A section heading, not a task")).toBeOnTheScreen();
    expect(tasks.getSnapshot()).toEqual([]);
  });

  test("names the row and the value of an ambiguous date", async () => {
    await chooseFile("TYPE,CONTENT,PRIORITY,DATE\ntask,Dentist,4,03/04/2027");

    expect(screen.getByText(/In row 2, “03\/04\/2027” could start with/)).toBeOnTheScreen();
  });

  test("keeps the preview for a retry when storage is full", async () => {
    const { services } = await chooseFile(todoistText);
    services.storage.isFull = true;
    await press("Import 6 tasks");
    expect(screen.getByText("Not every task could be saved")).toBeOnTheScreen();

    services.storage.isFull = false;
    await press("Import 6 tasks");

    expect(screen.getByText("6 tasks imported")).toBeOnTheScreen();
  });

  test("adds another project's equal rows on request, and Undo removes only those", async () => {
    const { tasks } = await chooseFile(todoistText);
    await press("Import 6 tasks");
    await press("Choose another file");
    fireEvent(screen.getByLabelText("Add tasks that are already here"), "valueChange", true);

    await press("Import 6 tasks");
    expect(tasks.getSnapshot().filter(isTaskActive)).toHaveLength(12);
    await press("Undo");

    expect(tasks.getSnapshot().filter(isTaskActive)).toHaveLength(6);
  });

  test("stays as it was when the picker is closed", async () => {
    await renderApp({ url: "/import" });

    await press("Choose a file");

    expect(screen.getByText("Bring your tasks along")).toBeOnTheScreen();
  });
});

test("a backup that cannot be shared is reported", async () => {
  const { services } = await renderApp({ url: "/settings", tasks: [block] });
  services.textFiles.isFailing = true;

  await press("Export a backup, 1 task");

  expect(screen.getByText(/The backup couldn’t be made/)).toBeOnTheScreen();
});
