import { AppRegistry } from "react-native";

import type { Task } from "@/domain/task/task";
import { refreshSharedStore } from "@/lib/shared-store/refresh-shared-store";

import { createSharedStore } from "./shared-store.android";
import { registerWidgetHandler } from "./widget-handler.android";
import { widgetAlarmModule } from "../../modules/widget-alarm";
import { buildTask, toIsoInstant } from "../../test/support/build-task";
import type { FakeServices } from "../../test/support/create-fake-services";
import { loadTestRuntime } from "../../test/support/load-test-runtime";

type Tree = { props: Record<string, unknown>; children?: Tree[] };

const mockWidget = { width: 340, height: 190, light: {} as Tree, dark: {} as Tree };

// The library's own JavaScript runs. Only its native module is replaced.
jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [
      { widgetId: 1, width: mockWidget.width, height: mockWidget.height },
    ],
    drawWidgetById: (trees: object) => Object.assign(mockWidget, trees),
  },
}));
jest.mock("../../modules/widget-alarm", () => ({
  widgetAlarmModule: { scheduleUpdate: jest.fn() },
}));

function listProps({ props, children = [] }: Tree): Tree["props"][] {
  return [props, ...children.flatMap(listProps)];
}

const getValues = (name: string) =>
  listProps(mockWidget.light).flatMap((props) => props[name] ?? []);

const plumber = buildTask({ scheduledStart: toIsoInstant("2027-02-10T12:00") });
const shoes = buildTask({ title: "Order shoes", durationMin: 20 });

async function showWidget(tasks: Task[], width = 340) {
  jest.useFakeTimers({ now: new Date("2027-02-10T11:40") });
  mockWidget.width = width;
  const sharedStore = createSharedStore() as FakeServices["sharedStore"];
  const runtime = await loadTestRuntime({ tasks, services: { sharedStore } });
  await refreshSharedStore(runtime);

  const registerTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();
  registerWidgetHandler(async () => runtime);
  const sendEvent = registerTask.mock.lastCall![1]();
  const tickTask = (taskId: string, tappedAt = "2027-02-10T11:38") =>
    sendEvent({
      widgetAction: "WIDGET_CLICK",
      clickAction: "COMPLETE_TASK",
      clickActionData: JSON.stringify({ taskId }),
      clickedAtMs: new Date(tappedAt).getTime(),
    });
  return { runtime, sendEvent, tickTask };
}

afterEach(() => jest.restoreAllMocks());

test("the widget shows the progress and the next three tasks", async () => {
  await showWidget([plumber, shoes, buildTask({ title: "Third" }), buildTask({ title: "Fourth" })]);

  expect(getValues("text").join("|")).toBe(
    "Today|0 of 4 done|Call plumber|12:00|Order shoes|20 min|Third|30 min",
  );
});

test.each([
  [340, ["speak", "scan", "type"]],
  [150, ["type"]],
])("at a width of %i dp the capture buttons are %j", async (width, tabs) => {
  await showWidget([], width);

  expect(getValues("clickActionData").slice(1)).toEqual(
    tabs.map((tab) => ({ uri: `fernday://capture?tab=${tab}` })),
  );
});

test("every click target has a label", async () => {
  await showWidget([plumber]);

  const targets = listProps(mockWidget.light).filter((props) => props.clickAction);

  expect(targets.map((props) => props.accessibilityLabel)).toEqual([
    "Today, 0 of 1 done",
    "Speak a task",
    "Scan a page",
    "Type a task",
    "Complete Call plumber",
    "Call plumber, 12:00",
  ]);
});

test("the dark theme is drawn along with the light one", async () => {
  await showWidget([]);

  expect(mockWidget.dark.props.backgroundColor).toBe("#19201C");
});

test.each([
  ["the end of the next block", [plumber], "2027-02-10T12:30"],
  ["midnight", [shoes], "2027-02-11T00:00"],
])("an alarm is set for %s", async (_name, tasks, expectedTime) => {
  await showWidget(tasks);

  expect(widgetAlarmModule.scheduleUpdate).toHaveBeenLastCalledWith(
    "NextTasksWidget",
    new Date(expectedTime).getTime(),
  );
});

test("the alarm's update shows a block that has ended as missed", async () => {
  const { sendEvent } = await showWidget([plumber]);
  jest.setSystemTime(new Date("2027-02-10T12:30"));

  await sendEvent({ widgetAction: "WIDGET_UPDATE" });

  expect(getValues("text")).toContain("Missed");
});

test("a tick completes the task at the time of the tap, although the handler runs later", async () => {
  const { runtime, tickTask } = await showWidget([plumber]);

  await tickTask(plumber.id, "2027-02-10T11:38");

  expect(runtime.tasks.getTask(plumber.id)!.completedAt).toBe(toIsoInstant("2027-02-10T11:38"));
});

test("ticking the last task shows the all-done text", async () => {
  const { tickTask } = await showWidget([plumber]);

  await tickTask(plumber.id);

  expect(getValues("text")).toEqual(["Today", "1 of 1 done", "All done for today."]);
});

test("a tick cancels the task's reminder", async () => {
  const { runtime, tickTask } = await showWidget([plumber, shoes]);
  runtime.services.notifications.permission = "granted";
  await runtime.reminders.settings.update((settings) => ({ ...settings, isEnabled: true }));
  await tickTask(shoes.id);
  expect(runtime.services.notifications.remindersById.size).toBe(1);

  await tickTask(plumber.id);

  expect(runtime.services.notifications.remindersById.size).toBe(0);
});

test("a click with malformed data writes nothing", async () => {
  const { runtime, tickTask } = await showWidget([plumber]);

  await tickTask("../not-a-task");

  expect(runtime.tasks.getSnapshot()).toEqual([plumber]);
});
