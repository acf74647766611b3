import fc from "fast-check";

import { ALLOWANCE_KEY } from "@/lib/capture/allowance-counters";
import { refreshSharedStore } from "@/lib/shared-store/refresh-shared-store";

import { InMemoryKeyValueStore } from "../fakes/InMemoryKeyValueStore";
import { buildTask } from "../support/build-task";
import { createFakeServices } from "../support/create-fake-services";
import { loadTestRuntime, type TestRuntimeOptions } from "../support/load-test-runtime";
import { runIntentBundle } from "../support/run-intent-bundle";

const LIMIT_ANSWER = /^You’ve reached the free limit of 3 voice tasks/;
const getNow = () => new Date("2027-02-10T08:00");

/** An app that has published its snapshot and is no longer running. */
async function loadAssistant({
  voiceSaved = 0,
  ...options
}: TestRuntimeOptions & { voiceSaved?: number } = {}) {
  const storage = new InMemoryKeyValueStore({
    [ALLOWANCE_KEY]: JSON.stringify({ scanSaved: 0, voiceSaved }),
  });
  const runtime = await loadTestRuntime({
    ...options,
    services: { storage, getNow, ...options.services },
  });
  await refreshSharedStore(runtime);
  return {
    runtime,
    addTask: (title: string, parameters = {}) =>
      runIntentBundle(runtime.services, { action: "addTask", title, ...parameters }),
    scheduleTask: (title: string, calendar: object | null = null) =>
      runIntentBundle(runtime.services, { action: "scheduleTask", title }, () =>
        JSON.stringify(calendar),
      ),
    openApp: async () => {
      await refreshSharedStore(runtime);
      return runtime.tasks.getSnapshot();
    },
  };
}

function buildCalendar(overrides = {}) {
  const event = {
    calendarId: "work",
    startMs: new Date("2027-02-10T09:00").getTime(),
    endMs: new Date("2027-02-10T11:00").getTime(),
    allDay: false,
    isCancelled: false,
    isDeclined: false,
  };
  return { calendarIds: ["work", "home"], events: [{ ...event, ...overrides }] };
}

describe("Add task", () => {
  test("acceptance 11: with 3 voice tasks saved, the bundle reports the limit and adds no task", async () => {
    const { addTask, openApp } = await loadAssistant({ voiceSaved: 3 });

    expect(addTask("Buy milk")).toMatch(LIMIT_ANSWER);
    expect(await openApp()).toEqual([]);
  });

  test("queued tasks count against the allowance", async () => {
    const { addTask } = await loadAssistant({ voiceSaved: 2 });

    expect(addTask("Buy milk")).toBe("Added “Buy milk”.");
    expect(addTask("Buy bread")).toMatch(LIMIT_ANSWER);
  });

  test("a Pro user has no limit", async () => {
    const { runtime, addTask, openApp } = await loadAssistant({ voiceSaved: 3 });
    await runtime.entitlement.set({
      ...runtime.entitlement.getSnapshot(),
      isPro: true,
      lastVerified: getNow().toISOString(),
    });
    await openApp();

    expect(addTask("Buy milk")).toBe("Added “Buy milk”.");
  });

  test("the title is read by the app's own parser", async () => {
    const { addTask, openApp } = await loadAssistant();

    addTask("Call plumber tomorrow 45 min urgent");

    expect(await openApp()).toMatchObject([
      { dueDate: "2027-02-11", durationMin: 45, priority: "high", source: "assistant" },
    ]);
  });

  test("the date and duration parameters are saved, the date in local time", async () => {
    const { addTask, openApp } = await loadAssistant();
    const dateMs = new Date("2027-03-01T00:00").getTime();

    expect(addTask("Pay rent", { dateMs, durationMin: 10 })).toBe("Added “Pay rent”. Due: 1 Mar.");
    expect(await openApp()).toMatchObject([{ dueDate: "2027-03-01", durationMin: 10 }]);
  });

  test.each([
    ["de-DE", "Zahnarzt morgen um 15 Uhr", "„Zahnarzt“ hinzugefügt und eingeplant: Morgen 15:00."],
    ["fr-FR", "Dentiste demain", "«\u00a0Dentiste\u00a0» a été ajoutée. Échéance\u00a0: Demain."],
    ["es-ES", "Dentista mañana", "He añadido «Dentista». Vence: Mañana."],
  ])("it understands and answers in %s", async (languageTag, title, expectedAnswer) => {
    const { addTask } = await loadAssistant({
      settings: { removePhrasesFromTitle: true },
      services: {
        getDeviceLocale: () => ({ languageTag, uses24HourClock: true, firstWeekday: 1 }),
      },
    });

    expect(addTask(title)).toBe(expectedAnswer);
  });

  test.each([
    ["a blank title", " \n", /needs a title/],
    ["more text than a task holds", "word ".repeat(1200), /too long/],
  ])("%s is refused", async (_name, title, expectedAnswer) => {
    const { addTask, openApp } = await loadAssistant();

    expect(addTask(title)).toMatch(expectedAnswer);
    expect(await openApp()).toEqual([]);
  });

  test("every task that it confirms is saved, whatever the title", async () => {
    const title = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.constantFrom("$t(common.back) {{date}}"),
    );

    await fc.assert(
      fc.asyncProperty(title, fc.integer(), async (title, durationMin) => {
        const { addTask, openApp } = await loadAssistant();
        const answer = addTask(title, { durationMin });
        const tasks = await openApp();
        expect(tasks).toHaveLength(answer.startsWith("Added") ? 1 : 0);
        expect(answer).toContain(tasks[0]?.title ?? "needs a title");
      }),
      { seed: 8, numRuns: 15 },
    );
  });

  test("before the app's first launch it asks for the app", () => {
    expect(runIntentBundle(createFakeServices(), { action: "addTask", title: "Buy milk" })).toBe(
      "Open Fernday once, then ask again.",
    );
  });
});

describe("Schedule task", () => {
  const tasks = [buildTask({ durationMin: 60 })];

  test("it takes the first Find Time slot", async () => {
    const { scheduleTask, openApp } = await loadAssistant({ tasks: [buildTask()] });

    expect(scheduleTask("plumber")).toBe("Scheduled “Call plumber”: Today 09:00.");
    expect(await openApp()).toMatchObject([{ scheduledStart: "2027-02-10T08:00:00.000Z" }]);
  });

  test("a queued task can be scheduled, and a queued placement is busy", async () => {
    const { addTask, scheduleTask } = await loadAssistant({ tasks });
    addTask("Buy milk");
    scheduleTask("Call plumber");

    expect(scheduleTask("Buy milk")).toBe("Scheduled “Buy milk”: Today 10:05.");
  });

  test.each([
    ["a timed event is busy", {}, "11:05"],
    ["a cancelled event is free", { isCancelled: true }, "09:00"],
    ["a declined event is free", { isDeclined: true }, "09:00"],
    ["an all-day event is free", { allDay: true }, "09:00"],
    ["an event of a calendar that is not selected is free", { calendarId: "home" }, "09:00"],
  ])("%s", async (_name, overrides, expectedTime) => {
    const settings = { calendarEnabled: true, calendarIds: ["work"] };
    const { scheduleTask } = await loadAssistant({ tasks, settings });

    expect(scheduleTask("Call plumber", buildCalendar(overrides))).toContain(expectedTime);
  });

  test("the calendar is not read while calendar access is off", async () => {
    const { runtime } = await loadAssistant({ tasks });
    const readCalendar = jest.fn();

    runIntentBundle(runtime.services, { action: "scheduleTask", title: "plumber" }, readCalendar);

    expect(readCalendar).not.toHaveBeenCalled();
  });

  test.each([
    ["access is denied", null],
    ["the selected calendar is gone", buildCalendar()],
  ])("it schedules nothing when %s", async (_name, calendar) => {
    const settings = { calendarEnabled: true, calendarIds: ["removed"] };
    const { runtime, scheduleTask } = await loadAssistant({ tasks, settings });

    expect(scheduleTask("Call plumber", calendar)).toMatch(/^Your calendar couldn’t be read/);
    expect(runtime.services.sharedStore.commands).toEqual([]);
  });

  test("it says when no task matches", async () => {
    const { scheduleTask } = await loadAssistant({ tasks });

    expect(scheduleTask("Walk the dog")).toBe("No open task matches “Walk the dog”.");
  });

  test("it says when there is no free block", async () => {
    const { scheduleTask } = await loadAssistant({ tasks, settings: { workEnd: "09:30" } });

    expect(scheduleTask("Call plumber")).toBe("No free block in the next 7 days.");
  });
});
